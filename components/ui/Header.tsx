import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_GRADIENT } from '@/utils/theme';
import { GradientBox } from './GradientBox';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  right?: ReactNode;
}

export function Header({ title, onBack, right }: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <GradientBox colors={HEADER_GRADIENT} style={{ paddingTop: top }}>
      <View
        className={`min-h-14 flex-row items-center gap-1 border-b border-line pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}
      >
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-xl font-bold text-ink"
        >
          {title}
        </Text>
        {right}
      </View>
    </GradientBox>
  );
}
