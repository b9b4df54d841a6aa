import type { User } from '@goodround/contract';
import type { ReactElement } from 'react';
import { editUser } from '@/api/account';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/stores/offline';

interface ToggleProps {
  user: User;
  setting: 'notifyEmail' | 'notifyPush';
  label: string;
  hint: string;
}

function Toggle({ user, setting, label, hint }: ToggleProps): ReactElement {
  const offline = useOffline();
  const save = useAction((on: boolean) => editUser({ [setting]: on }));
  return (
    <>
      <SwitchRow
        label={label}
        hint={hint}
        value={save.pendingInput ?? user[setting]}
        onChange={save.run}
        disabled={offline}
      />
      <Notice tone="danger" message={save.error} />
    </>
  );
}

export function NotificationToggles({ user }: { user: User }): ReactElement {
  return (
    <>
      <Toggle
        user={user}
        setting="notifyEmail"
        label="E-mail notifications"
        hint="Sign-in links and receipts are always sent."
      />
      <Toggle
        user={user}
        setting="notifyPush"
        label="Push notifications"
        hint="Pledges, coupons and favorite campaigns."
      />
    </>
  );
}
