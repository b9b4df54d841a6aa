import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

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
      onConfirm={() => {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
