import type { DeepValue } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import type { FieldName, Form } from '@/hooks/useCheckedForm';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { Field } from './Field';
import { Segments, type SegmentsProps } from './Segments';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values> {
  form: Form<Values>;
  name: FieldName<Values>;
}

type Bound<Values, Props> = Binding<Values> & Omit<Props, 'value' | 'onChange'>;

function bind<Values>({ form, name }: Binding<Values>): {
  value: string;
  error?: string;
  onChange: (value: string) => void;
} {
  return {
    value: String(form.get(name) ?? ''),
    error: form.errorOf(name),
    onChange: (value) => form.set(name, value as DeepValue<Values, typeof name>),
  };
}

export function FormText<Values>({ form, name, ...props }: Bound<Values, TextFieldProps>): ReactElement {
  const { onChange, ...state } = bind({ form, name });
  return <TextField {...state} onChangeText={onChange} {...props} />;
}

export function FormDateTime<Values>({
  form,
  name,
  ...props
}: Bound<Values, DateTimeFieldProps>): ReactElement {
  return <DateTimeField {...bind({ form, name })} {...props} />;
}

export function FormChoice<Values>({
  form,
  name,
  hint,
  ...props
}: Bound<Values, SegmentsProps<string>> & { hint?: string }): ReactElement {
  const { error, ...state } = bind({ form, name });
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Segments {...state} {...props} />
    </Field>
  );
}
