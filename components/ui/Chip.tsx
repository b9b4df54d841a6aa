import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { colors } from '@/utils/theme';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes it one choice among several. Without it the chip is a button. */
  selected?: boolean;
  icon?: IconName;
  className?: string;
}

export function Chip({ label, onPress, selected, icon, className = '' }: ChipProps): ReactElement {
  const look = selected ? 'border-accent bg-accent' : 'border-outline bg-surface';
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 active:opacity-70 ${look} ${className}`}
    >
      {icon && <Icon name={icon} size={16} color={selected ? colors.surface : colors.muted} />}
      <Text className={`shrink text-[15px] font-semibold ${selected ? 'text-surface' : 'text-ink'}`}>
        {label}
      </Text>
    </Pressable>
  );
}
