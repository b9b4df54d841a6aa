import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { visible, title, message, children, error, busy, onConfirm, onClose } = props;
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {message ? <Text className="mb-1 text-base text-muted">{message}</Text> : null}
      {children}
      <Notice tone="danger" message={error} />
      <Button label={props.confirmLabel} variant="danger" busy={busy} onPress={onConfirm} />
      <Button label={props.cancelLabel ?? 'Not now'} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
