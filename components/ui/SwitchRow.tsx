import type { ReactElement } from 'react';
import { Platform, Switch, Text, View } from 'react-native';
import { colors } from '@/utils/theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// The web's switch is small and green unless told otherwise.
const WEB_LOOK = { activeThumbColor: colors.surface, style: { height: 28, width: 52 } };

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-4">
      <View className="flex-1">
        <Text className="text-base font-medium text-ink">{label}</Text>
        {hint ? <Text className="text-sm text-muted">{hint}</Text> : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={10}
        thumbColor={colors.surface}
        trackColor={{ true: colors.accent.DEFAULT, false: colors.outline }}
        {...(Platform.OS === 'web' && WEB_LOOK)}
      />
    </View>
  );
}
