import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { colors } from '@/utils/theme';
import { Icon, IconBadge, type IconName } from './Icon';

interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  /** Before the chevron: a count in a `Pill`, say. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  hint,
  trailing,
  danger,
  disabled,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-16 flex-row items-center gap-3.5 px-4 py-3 active:bg-line ${disabled ? 'opacity-40' : ''}`}
    >
      <IconBadge name={icon} tone={danger ? 'danger' : 'info'} />
      <View className="flex-1">
        <Text className={`text-base font-medium ${danger ? 'text-danger' : 'text-ink'}`}>{label}</Text>
        {hint ? <Text className="text-sm text-muted">{hint}</Text> : null}
      </View>
      {trailing}
      {!danger && <Icon name="chevron-forward" size={18} color={colors.outline} />}
    </Pressable>
  );
}
