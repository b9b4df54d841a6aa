import { MAX_IMAGES, TOO_MANY_IMAGES } from '@goodround/contract';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '@/api/apiError';
import { uploadImage } from '@/api/profiles';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useOffline } from '@/stores/offline';
import { pickImages, toUploadForm } from '@/utils/pickImages';
import { colors } from '@/utils/theme';

interface ImagesFieldProps {
  urls: string[];
  onChange: (urls: string[]) => void;
  error?: string;
  /** Given a reason not to save yet, or none. */
  onHold: (reason: string | undefined) => void;
}

export function ImagesField({ urls, onChange, error, onHold }: ImagesFieldProps): ReactElement {
  const offline = useOffline();
  const [isUploading, setIsUploading] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function add(): Promise<void> {
    const room = MAX_IMAGES - urls.length;
    const added: string[] = [];
    setProblem(undefined);
    try {
      const picked = await pickImages(room);
      setIsUploading(true);
      onHold('Your pictures are still uploading.');
      if (picked.length > room) setProblem(TOO_MANY_IMAGES);
      for (const image of picked.slice(0, room)) {
        added.push((await uploadImage(await toUploadForm(image))).url);
        onChange([...urls, ...added]);
      }
    } catch (cause) {
      setProblem(
        cause instanceof ApiError
          ? cause.message
          : 'That file is not a picture that we can read. Use a JPEG or PNG.',
      );
    }
    setIsUploading(false);
    onHold(undefined);
  }

  return (
    <Field label="Pictures" hint={`Up to ${MAX_IMAGES}. The first is your cover.`} error={problem ?? error}>
      <View className="flex-row flex-wrap gap-2">
        {urls.map((url, index) => (
          <View key={url} className="h-24 w-24 overflow-hidden rounded-xl bg-line">
            <Image source={url} accessibilityLabel={`Picture ${index + 1}`} style={StyleSheet.absoluteFill} />
            <IconButton
              icon="close"
              label={`Remove picture ${index + 1}`}
              color={colors.surface}
              disabled={isUploading}
              onPress={() => onChange(urls.filter((other) => other !== url))}
              className="self-end bg-black/50"
            />
          </View>
        ))}
      </View>
      {urls.length < MAX_IMAGES && (
        <Button
          compact
          variant="secondary"
          icon="image-outline"
          label="Add pictures"
          busy={isUploading}
          disabled={offline}
          onPress={add}
        />
      )}
    </Field>
  );
}
