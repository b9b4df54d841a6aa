import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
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
  // A browser asks its own question before a reload or the tab's closing.
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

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
