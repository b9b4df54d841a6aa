import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { colors } from '@/utils/theme';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      <Icon name={icon} size={64} color={colors.accent.pale} />
      <Text className="text-center text-lg font-semibold text-ink">{title}</Text>
      {message ? <Text className="max-w-sm text-center text-base text-muted">{message}</Text> : null}
      {children ? <View className="mt-3 w-full max-w-64 gap-2">{children}</View> : null}
    </View>
  );
}
