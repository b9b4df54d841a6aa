import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className="h-2.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
