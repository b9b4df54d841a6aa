import { APP_NAME } from '@goodround/contract';
import type { ReactElement } from 'react';
import { isRefusal } from '@/api/apiError';
import { SignInIntro } from '@/components/account/SignInIntro';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { completeSignIn } from '@/hooks/signInGate';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/stores/offline';
import { rememberSignIn } from '@/stores/pendingSignIn';
import type { ScreenProps } from '@/types/navigation';

/** Mail scanners load links and run their scripts, so only a tap spends the token. */
export function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const offline = useOffline();
  // A mail program may have cut the link short.
  const token: string | undefined = route.params?.token;
  const signIn = useAction(() => completeSignIn({ token }));

  function startOver(): void {
    rememberSignIn({ mail: undefined });
    navigation.popTo('SignIn');
  }

  return (
    <Screen>
      <SignInIntro
        icon="key"
        title="One tap to go"
        message={`Finish signing in to ${APP_NAME} on this device.`}
      />
      <Notice
        tone="danger"
        message={token ? signIn.error : 'That link is incomplete. Ask for a new e-mail.'}
      />
      {!token || isRefusal(signIn.failure) ? (
        <Button label="Get a new e-mail" onPress={startOver} />
      ) : (
        <Button label="Finish signing in" onPress={signIn.run} busy={signIn.busy} disabled={offline} />
      )}
    </Screen>
  );
}
