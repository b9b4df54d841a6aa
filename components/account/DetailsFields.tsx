import type { ReactElement } from 'react';
import { FormText } from '@/components/ui/FormFields';
import type { Form } from '@/hooks/useCheckedForm';
import type { Details } from '@/hooks/useDetailsForm';

export function DetailsFields({ form }: { form: Form<Details> }): ReactElement {
  return (
    <>
      <FormText
        form={form}
        name="displayName"
        label="Display name"
        hint="Organizers see this when you volunteer."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name="homeZip"
        label="Home ZIP code"
        hint="Discover starts here when your location is off."
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
