import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, Text } from 'react-native';
import { colors } from '@/utils/theme';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { box: 'bg-accent', color: colors.surface },
  secondary: { box: 'border border-accent-pale bg-accent-tint', color: colors.accent.deep },
  outline: { box: 'border border-outline bg-surface', color: colors.ink },
  danger: { box: 'bg-danger', color: colors.surface },
  plain: { box: '', color: colors.accent.DEFAULT },
  plainDanger: { box: '', color: colors.danger.DEFAULT },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a button inside a row or card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone would not tell a screen reader which of several this is. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    compact,
    busy = false,
    disabled = false,
    className = '',
  } = props;
  const { box, color } = VARIANTS[variant];
  const size = compact ? 'min-h-11 px-4 py-2' : 'min-h-[52px] px-5 py-3';
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${size} ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && !busy && <Icon name={icon} color={color} />}
      {/* The label stays, unseen, so that the button keeps its size. */}
      <Text
        className={`shrink text-center font-semibold ${compact ? 'text-sm' : 'text-base'}`}
        style={{ color, opacity: busy ? 0 : 1 }}
      >
        {label}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={color} className="absolute" />}
    </Pressable>
  );
}
