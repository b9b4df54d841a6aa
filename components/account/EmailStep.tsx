import { APP_NAME } from '@goodround/contract';
import { signInRequestSchema } from '@goodround/contract/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { sendSignInMail } from '@/hooks/signInGate';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useOffline } from '@/stores/offline';
import { usePendingSignIn, type Intent } from '@/stores/pendingSignIn';
import { useSession } from '@/stores/session';
import { SignInIntro } from './SignInIntro';

function purposeOf(intent: Intent | undefined): string {
  if (intent && 'favorite' in intent) return 'Sign in to save favorites';
  if (intent?.open.name === 'Donate') return 'Sign in to donate';
  if (intent?.open.name === 'Pledge') return 'Sign in to volunteer';
  return `Welcome to ${APP_NAME}`;
}

export function EmailStep({ lastEmail }: { lastEmail: string }): ReactElement {
  const offline = useOffline();
  const expired = useSession((session) => session.expired);
  const intent = usePendingSignIn((pending) => pending.intent);
  const form = useCheckedForm({
    defaults: { email: lastEmail },
    schema: signInRequestSchema,
    save: ({ email }) => sendSignInMail(email),
  });
  return (
    <>
      <SignInIntro
        icon="heart"
        title={expired ? 'Please sign in again' : purposeOf(intent)}
        message={`We will e-mail you a one-time link. ${expired ? 'Use it to carry on where you were: going back signs you out.' : 'No password is needed, and new accounts start here too.'}`}
      />
      <FormText
        form={form}
        name="email"
        label="E-mail"
        placeholder="you@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.error} />
      <Button label="E-mail me a link" onPress={form.submit} busy={form.busy} disabled={offline} />
    </>
  );
}
