import { useEffect, useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { Screen } from '@/components/ui/Screen';
import { abandonSignIn } from '@/hooks/signInGate';
import { rememberSignIn, usePendingSignIn } from '@/stores/pendingSignIn';
import { useUser } from '@/stores/session';
import type { ScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const mail = usePendingSignIn((pending) => pending.mail);
  const [lastEmail, setLastEmail] = useState(useUser()?.email ?? '');
  useEffect(() => navigation.addListener('beforeRemove', abandonSignIn), [navigation]);

  function changeEmail(): void {
    setLastEmail(mail?.email ?? '');
    rememberSignIn({ mail: undefined });
  }

  return (
    <Screen>
      {mail ? <CodeStep {...mail} onChangeEmail={changeEmail} /> : <EmailStep lastEmail={lastEmail} />}
    </Screen>
  );
}
