import { youTubeId } from '@goodround/contract';
import { useState, type ReactElement } from 'react';
import { Linking, Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/utils/theme';
import { VideoFrame } from './VideoFrame';

/** YouTube is not contacted until someone asks for the video. */
export function Video({ url, number }: { url: string; number: number }): ReactElement {
  const [isPlaying, setIsPlaying] = useState(false);
  return (
    <View>
      <View className="aspect-video overflow-hidden rounded-xl bg-ink">
        {isPlaying ? (
          <VideoFrame
            src={`https://www.youtube-nocookie.com/embed/${youTubeId(url)}?autoplay=1&playsinline=1`}
          />
        ) : (
          <Pressable
            role="button"
            aria-label={`Play video ${number}`}
            onPress={() => setIsPlaying(true)}
            className="flex-1 items-center justify-center active:opacity-70"
          >
            <Icon name="play-circle" size={64} color={colors.surface} />
          </Pressable>
        )}
      </View>
      <Button
        compact
        variant="plain"
        icon="open-outline"
        label="Open in YouTube"
        onPress={() => Linking.openURL(url)}
      />
    </View>
  );
}
