import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Segments } from './Segments';

const VIEWS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
] as const;

interface QueueSwitchProps {
  /** Names the switch for a screen reader. */
  label: string;
  children: (isWaiting: boolean) => ReactNode;
}

/** An organizer's queue, shown either as what waits or as what was approved. */
export function QueueSwitch({ label, children }: QueueSwitchProps): ReactElement {
  const [view, setView] = useState<'waiting' | 'approved'>('waiting');
  return (
    <>
      <View className="p-4 pb-2">
        <Segments label={label} options={VIEWS} value={view} onChange={setView} />
      </View>
      {children(view === 'waiting')}
    </>
  );
}
