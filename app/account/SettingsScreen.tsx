import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { DetailsFields } from '@/components/account/DetailsFields';
import { NotificationToggles } from '@/components/account/NotificationToggles';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDetailsForm } from '@/hooks/useDetailsForm';
import { useOffline } from '@/stores/offline';
import { useUser } from '@/stores/session';

export function SettingsScreen(): ReactElement | null {
  const user = useUser();
  const offline = useOffline();
  const [saved, setSaved] = useState(false);
  const form = useDetailsForm(() => setSaved(true));
  if (!user) return null;
  return (
    <Screen>
      <Section title="Your details" hint={user.email}>
        <DetailsFields form={form} />
        <Notice tone="danger" message={form.error} />
        <Notice tone="good" message={saved && !form.dirty ? 'Your details are saved.' : undefined} />
        <Button label="Save" onPress={form.submit} busy={form.busy} disabled={offline || !form.dirty} />
      </Section>
      <Section title="Notifications">
        <NotificationToggles user={user} />
      </Section>
      <View className="-mx-4 border-t border-line pt-2">
        <SignOutRow />
        <DeleteAccountRow user={user} />
      </View>
      <LeaveGuard dirty={form.dirty} />
    </Screen>
  );
}
