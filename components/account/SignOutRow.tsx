import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  return (
    <MenuRow danger icon="log-out-outline" label="Sign out" onPress={signOut.run} disabled={signOut.busy} />
  );
}
