import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { Gradient } from '@/utils/theme';

export interface GradientBoxProps {
  /** From top to bottom. */
  colors: Gradient;
  style: ViewStyle;
  children: ReactNode;
}

export function GradientBox(props: GradientBoxProps): ReactElement {
  return <LinearGradient {...props} />;
}
