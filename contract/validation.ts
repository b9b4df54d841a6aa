import type Joi from 'joi';

/** Messages by field path, such as `areas.0.radiusMiles`. */
export type FieldErrors = Record<string, string>;

export interface RefusalBody {
  message: string;
  fields?: FieldErrors;
}

export type Checked<T> = { value: T; fields?: undefined } | { value?: undefined; fields: FieldErrors };

const plainWords: Joi.ValidationOptions = {
  abortEarly: false,
  errors: { wrap: { label: false } },
  messages: {
    'string.empty': '{#label} is required',
    'string.base': '{#label} must be text',
    'string.max': '{#label} must be at most {#limit} characters',
    'number.min': '{#label} must be at least {#limit}',
    'number.max': '{#label} must be at most {#limit}',
    'number.integer': '{#label} must be a whole number',
    'object.unknown': '{#child} is not a known field',
  },
};

/** Cleans and converts the input, or gives the first fault in each field. Forms and routes both use it. */
export function check<T>(schema: Joi.Schema<T>, input: unknown): Checked<T> {
  const { value, error } = schema.validate(input, plainWords);
  if (!error) return { value: value as T };
  const faults = new Map<string, string>();
  for (const { path, message } of error.details) {
    const field = path.join('.') || 'body';
    if (!faults.has(field)) faults.set(field, message);
  }
  return { fields: Object.fromEntries(faults) };
}
