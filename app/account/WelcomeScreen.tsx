import type { ReactElement } from 'react';
import { DetailsFields } from '@/components/account/DetailsFields';
import { SignInIntro } from '@/components/account/SignInIntro';
import { FormScreen } from '@/components/ui/FormScreen';
import { continueSignIn } from '@/hooks/signInGate';
import { useDetailsForm } from '@/hooks/useDetailsForm';

export function WelcomeScreen(): ReactElement {
  const form = useDetailsForm(continueSignIn);
  return (
    <FormScreen form={form} submitLabel="Continue">
      <SignInIntro icon="person" title="Nice to meet you" message="Two details, and you are on your way." />
      <DetailsFields form={form} />
    </FormScreen>
  );
}
