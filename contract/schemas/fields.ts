import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { withCommas } from '../counts';
import { isId } from '../ids';

// PostgreSQL cannot store NUL or half a surrogate pair, and no other control code belongs in prose.
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

function printable(schema: Joi.StringSchema): Joi.StringSchema {
  return schema
    .pattern(UNPRINTABLE, { invert: true })
    .message('{#label} has a character that cannot be shown');
}

/** What people put between the groups of a code or number: spaces, and any kind of hyphen or dash. */
export const SEPARATORS = /[\s\u2010-\u2015-]/g;

export const required = (field: Joi.Schema): Joi.Schema => field.required();

/** Text on one line: any run of spaces or line breaks becomes one space. */
export function lineField(label: string, maxLength: number): Joi.StringSchema {
  return printable(Joi.string().replace(/\s+/g, ' ').trim().max(maxLength).label(label));
}

export function paragraphsField(label: string, maxLength: number): Joi.StringSchema {
  return printable(Joi.string().replace(/\r\n?/g, '\n').trim().max(maxLength).label(label));
}

/** Text that `read` turns into its clean form. Where `read` gives null, the field fails with `advice`. */
export function parsedField(
  label: string,
  advice: string,
  read: (text: string) => unknown,
): Joi.StringSchema {
  return Joi.string()
    .trim()
    .label(label)
    .custom((text: string, helpers) => read(text) ?? helpers.message({ custom: `{#label} ${advice}` }));
}

export function emailField(label: string): Joi.StringSchema {
  return printable(Joi.string().trim().lowercase().max(254).label(label))
    .email({ tlds: false })
    .message('{#label} must look like pat@example.org');
}

export function idField(label: string): Joi.StringSchema {
  return parsedField(label, 'is not a valid id', (text) => (isId(text) ? text : null));
}

const INSTANT = /^2[0-8]\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** An ISO instant, cleaned to UTC so that two of them compare as text. */
export function instantField(label: string): Joi.StringSchema {
  return parsedField(label, 'must be a date and time with its offset, like 2030-03-20T10:00:00Z', (text) =>
    INSTANT.test(text) && isValid(parseISO(text)) ? parseISO(text).toISOString() : null,
  );
}

/** An instant that must come after its sibling field `startKey`. */
export function endInstantField(label: string, startKey: string): Joi.StringSchema {
  return instantField(label).custom((end: string, helpers) => {
    const sibling: unknown = helpers.state.ancestors[0][startKey];
    const start = typeof sibling === 'string' ? sibling : '';
    return start.endsWith('Z') && parseISO(end) <= parseISO(start)
      ? helpers.message({ custom: '{#label} must be after the start' })
      : end;
  });
}

export function dayField(label: string): Joi.StringSchema {
  return parsedField(label, 'must be a real date, written as YYYY-MM-DD', (text) =>
    /^2\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text)) ? text : null,
  );
}

const JoiWithCommas: Joi.Root = Joi.extend({
  type: 'number',
  base: Joi.number(),
  prepare: (value: unknown) =>
    typeof value === 'string' && /^\s*\d{1,3}(,\d{3})+\s*$/.test(value)
      ? { value: value.replaceAll(',', '') }
      : undefined,
});

/** A whole number in a range, typed with or without commas. One message states the range, whatever the fault. */
export function wholeNumberField(label: string, min: number, max: number): Joi.NumberSchema {
  const range = `{#label} must be a whole number from ${min} to ${withCommas(max)}`;
  return JoiWithCommas.number()
    .integer()
    .min(min)
    .max(max)
    .label(label)
    .messages({ 'number.base': range, 'number.integer': range, 'number.min': range, 'number.max': range });
}

/** A list whose items are not looked at once it is too long, so that a huge one is refused quickly. */
export function listField(
  label: string,
  item: Joi.Schema,
  max: number,
  tooMany: string,
  afterItems = (list: Joi.ArraySchema): Joi.ArraySchema => list,
): Joi.ArraySchema {
  return Joi.array()
    .label(label)
    .when('.length', {
      is: Joi.number().max(max),
      then: afterItems(Joi.array().items(item)),
      otherwise: Joi.array().max(max).message(tooMany),
    });
}
