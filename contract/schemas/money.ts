import Joi from 'joi';
import { formatCentsShort, parseDollars, type CentsRange } from '../money';

export type MoneyField = (label: string, range: CentsRange) => Joi.Schema;

function rangeAdvice({ min, max }: CentsRange): string {
  return `{#label} must be from ${formatCentsShort(min)} to ${formatCentsShort(max)}`;
}

/** Whole cents, as the API takes them. */
export function centsField(label: string, range: CentsRange): Joi.NumberSchema {
  return Joi.number()
    .strict()
    .integer()
    .message('{#label} must be in whole cents')
    .min(range.min)
    .message(rangeAdvice(range))
    .max(range.max)
    .message(rangeAdvice(range))
    .label(label);
}

/** Dollars as typed in a form, converted to cents. */
export function typedDollarsField(label: string, range: CentsRange): Joi.StringSchema {
  return Joi.string()
    .trim()
    .label(label)
    .custom((text: string, helpers) => {
      const cents = parseDollars(text);
      if (cents === null) {
        return helpers.message({ custom: '{#label} must be dollars with at most two decimals, like 19.99' });
      }
      return cents < range.min || cents > range.max ? helpers.message({ custom: rangeAdvice(range) }) : cents;
    });
}
