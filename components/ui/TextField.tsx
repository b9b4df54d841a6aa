import { useState, type ReactElement } from 'react';
import { Text, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/utils/theme';
import { Field, inputBoxClass, type FieldLabels } from './Field';

export interface TextFieldProps extends FieldLabels, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** Such as `$`. */
  prefix?: string;
}

export function TextField({ label, hint, error, className, prefix, ...input }: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={inputBoxClass(error, focused)}>
        {prefix ? <Text className="-mr-3 pl-4 text-base text-muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.hint}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={`min-w-0 flex-1 px-4 py-3 text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-28' : 'min-h-12'}`}
        />
      </View>
    </Field>
  );
}
