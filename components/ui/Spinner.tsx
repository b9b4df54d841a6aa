import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/utils/theme';

export function Spinner(): ReactElement {
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent.DEFAULT} />
    </View>
  );
}
