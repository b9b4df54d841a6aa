import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

export interface SegmentsProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-xl bg-line ${disabled ? 'opacity-60' : ''}`}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow items-center justify-center rounded-xl border-[3px] border-line px-1 py-1 active:opacity-70 ${checked ? 'bg-surface' : ''}`}
          >
            <Text className={`text-center text-sm font-semibold ${checked ? 'text-accent' : 'text-muted'}`}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
