import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Form } from '@/hooks/useCheckedForm';
import { useOffline } from '@/stores/offline';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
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

/** Asks before the screen closes on something typed and not saved. */
export function LeaveGuard({ dirty }: { dirty: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const { name, params } = useRoute();
  usePreventRemove(dirty, ({ data }) => {
    setLeaving(data.action);
    // The question can be seen only on its own screen, which a link may have covered.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(name, params));
  });
  return (
    <ConfirmSheet
      visible={Boolean(leaving)}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={() => {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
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
