import { useState, type ReactElement } from 'react';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/stores/offline';
import { outlastDoubleTap } from '@/utils/outlastDoubleTap';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  question: string;
  message: string;
  confirmLabel: string;
  act: () => Promise<unknown>;
}

/** A button for something that cannot be undone, which asks first. */
export function ConfirmButton({
  question,
  message,
  confirmLabel,
  act,
  ...button
}: ConfirmButtonProps): ReactElement {
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const action = useAction(
    () => outlastDoubleTap(act()),
    () => setAsking(false),
  );
  return (
    <>
      <Button variant="outline" disabled={offline} {...button} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={question}
        message={message}
        confirmLabel={confirmLabel}
        busy={action.busy}
        error={action.error}
        onConfirm={action.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
