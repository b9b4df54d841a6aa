import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { openSignIn } from '@/hooks/signInGate';
import { useUser } from '@/stores/session';

interface SignedInOnlyProps {
  icon?: IconName;
  title?: string;
  message?: string;
  children: ReactNode;
}

/** Shows a guest the way to sign in. What it wraps starts afresh for each person. */
export function SignedInOnly({
  icon = 'lock-closed-outline',
  title = 'Sign in to continue',
  message,
  children,
}: SignedInOnlyProps): ReactElement {
  const user = useUser();
  if (user) return <Fragment key={user.id}>{children}</Fragment>;
  return (
    <Screen canvas flush>
      <EmptyState icon={icon} title={title} message={message}>
        <Button label="Sign in" onPress={openSignIn} />
      </EmptyState>
    </Screen>
  );
}
