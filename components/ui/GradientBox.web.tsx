import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientBoxProps } from './GradientBox';

/** The library's web version measures itself and draws twice, which a scrolling list pays for on every row. */
export function GradientBox({ colors, style, children }: GradientBoxProps): ReactElement {
  return (
    <View style={[style, { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle]}>
      {children}
    </View>
  );
}
