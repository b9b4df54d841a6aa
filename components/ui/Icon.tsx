import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, TONES, type Tone } from '@/utils/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.muted }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export function IconBadge({ name, tone = 'info' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: TONES[tone].tint }}
    >
      <Icon name={name} size={19} color={TONES[tone].color} />
    </View>
  );
}
