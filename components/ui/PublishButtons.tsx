import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PublishingForm } from '@/hooks/usePublishingForm';
import { useOffline } from '@/stores/offline';
import { Button } from './Button';

interface PublishButtonsProps<Values> {
  form: PublishingForm<Values>;
  isDraft: boolean;
}

export function PublishButtons<Values>({ form, isDraft }: PublishButtonsProps<Values>): ReactElement {
  const disabled = useOffline();
  if (!isDraft)
    return <Button label="Save changes" busy={form.busy} disabled={disabled} onPress={form.submit} />;
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label="Save draft"
        disabled={disabled || form.busy}
        onPress={form.submit}
        className="flex-1"
      />
      <Button
        label="Publish"
        busy={form.busy}
        disabled={disabled}
        onPress={form.publish}
        className="flex-1"
      />
    </View>
  );
}
