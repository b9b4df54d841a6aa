import type { ReactElement, ReactNode } from 'react';
import type { Form } from '@/hooks/useCheckedForm';
import { useOffline } from '@/stores/offline';
import { Button } from './Button';
import { LeaveGuard } from './LeaveGuard';
import { Notice } from './Notice';
import { Screen } from './Screen';

interface FormScreenProps<Values> {
  form: Form<Values>;
  children: ReactNode;
  /** Gives the form its submit button, which is disabled while offline. */
  submitLabel?: string;
  /** Further buttons, or the only ones. */
  footer?: ReactNode;
}

export function FormScreen<Values>({
  form,
  children,
  submitLabel,
  footer,
}: FormScreenProps<Values>): ReactElement {
  const offline = useOffline();
  // The faulty field may be scrolled out of sight.
  const problem = form.error ?? (form.firstFieldError && `Check the fields above. ${form.firstFieldError}.`);
  return (
    <>
      <Screen
        footer={
          <>
            <Notice tone="danger" message={problem} />
            {submitLabel ? (
              <Button label={submitLabel} onPress={form.submit} busy={form.busy} disabled={offline} />
            ) : null}
            {footer}
          </>
        }
      >
        {children}
      </Screen>
      <LeaveGuard dirty={form.dirty} />
    </>
  );
}
