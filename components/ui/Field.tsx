import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function inputBoxClass(error: string | undefined, focused = false): string {
  const border = error ? 'border-danger' : focused ? 'border-accent' : 'border-outline';
  return `min-h-[50px] flex-row items-center rounded-xl border bg-card ${border}`;
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" className="text-sm text-danger">
      {error}
    </Text>
  );
}

/** A label above any input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldLabels & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text className="text-sm font-medium text-ink">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text className="text-sm text-muted">{hint}</Text> : null}
    </View>
  );
}
