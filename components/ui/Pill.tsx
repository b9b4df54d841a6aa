import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { TONES, type Tone } from '@/utils/theme';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { color, tint } = TONES[tone];
  return (
    // The outer row keeps the pill to its own width inside a column.
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: tint }}
      >
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text className="shrink text-xs font-semibold" style={{ color }}>
          {label}
        </Text>
      </View>
    </View>
  );
}
