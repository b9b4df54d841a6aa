import type { ReactElement } from 'react';
import type { DateTimeFieldProps } from './DateTimeField';
import { Field, inputBoxClass } from './Field';

export function DateTimeField({ mode, value, onChange, ...labels }: DateTimeFieldProps): ReactElement {
  return (
    <Field {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        aria-invalid={Boolean(labels.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`${inputBoxClass(labels.error)} w-full min-w-0 px-3 font-sans text-base text-ink`}
      />
    </Field>
  );
}
