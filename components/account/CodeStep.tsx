import { SIGN_IN_MINUTES } from '@goodround/contract';
import { signInCodeField } from '@goodround/contract/schemas';
import Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { completeSignIn, sendSignInMail } from '@/hooks/signInGate';
import { useAction } from '@/hooks/useAction';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useOffline } from '@/stores/offline';
import { SignInIntro } from './SignInIntro';

const codeSchema = Joi.object<{ code: string }>({ code: signInCodeField.required() });

interface CodeStepProps {
  email: string;
  mailboxUrl?: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, mailboxUrl, onChangeEmail }: CodeStepProps): ReactElement {
  const offline = useOffline();
  const [resent, setResent] = useState(false);
  const resend = useAction(
    () => sendSignInMail(email),
    () => setResent(true),
  );
  const form = useCheckedForm({
    defaults: { code: '' },
    schema: codeSchema,
    save: ({ code }) => completeSignIn({ email, code }),
  });
  return (
    <>
      <SignInIntro
        icon="mail-unread"
        title="Check your e-mail"
        message={`Open the link that we sent to ${email}, or type its code here. Either works for ${SIGN_IN_MINUTES} minutes.`}
      />
      {mailboxUrl ? (
        <Notice message="This demo sends no real e-mail.">
          <Button
            compact
            variant="outline"
            icon="open-outline"
            label="Open the demo mailbox"
            onPress={() => Linking.openURL(mailboxUrl)}
          />
        </Notice>
      ) : null}
      <FormText
        form={form}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.error ?? resend.error} />
      <Notice tone="good" message={resent && !resend.error ? 'We sent a new e-mail.' : undefined} />
      <Button label="Sign in" onPress={form.submit} busy={form.busy} disabled={offline} />
      <View className="-mt-2 flex-row flex-wrap justify-center">
        <Button
          compact
          variant="plain"
          label="Send again"
          onPress={resend.run}
          busy={resend.busy}
          disabled={offline}
        />
        <Button compact variant="plain" label="Change address" onPress={onChangeEmail} />
      </View>
    </>
  );
}
