import { targetPath, type Target } from '@goodround/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { addFavorite, removeFavorite } from '@/api/favorites';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { requireSignIn } from '@/hooks/signInGate';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/stores/offline';
import { SERVER_URL } from '@/utils/serverUrl';
import { shareLink } from '@/utils/shareLink';

interface FavoriteAndShareProps {
  target: Target;
  favorited: boolean;
  /** The words that go with the link. */
  shareText: string;
}

export function FavoriteAndShare({ target, favorited, shareText }: FavoriteAndShareProps): ReactElement {
  const offline = useOffline();
  const [shareNote, setShareNote] = useState<string>();
  const toggle = useAction((on: boolean) => (on ? addFavorite : removeFavorite)(target));
  const isOn = toggle.pendingInput ?? favorited;

  function share(): void {
    const url = SERVER_URL + targetPath(target);
    shareLink(shareText, url).then(
      (outcome) => setShareNote(outcome === 'copied' ? 'Link copied. Paste it anywhere.' : undefined),
      () => setShareNote(`Share this link: ${url}`),
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Button
          compact
          variant={isOn ? 'secondary' : 'outline'}
          icon={isOn ? 'heart' : 'heart-outline'}
          label={isOn ? 'Favorited' : 'Favorite'}
          disabled={offline}
          onPress={() => requireSignIn({ favorite: target }) && toggle.run(!isOn)}
          className="flex-1"
        />
        <Button
          compact
          variant="outline"
          icon="share-outline"
          label="Share"
          onPress={share}
          className="flex-1"
        />
      </View>
      <Notice tone="danger" message={toggle.error} />
      <Notice tone="good" message={shareNote} />
    </View>
  );
}
