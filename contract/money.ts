// Made once, since making one costs far more than using it.
const DOLLARS = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** `$1,250.00`. */
export function formatCents(cents: number): string {
  return DOLLARS.format(cents / 100);
}

/** `$25`, but `$19.99`. */
export function formatCentsShort(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

/** `19.99` or `1,250`: as it would be typed after a field's dollar sign. */
export function formatCentsPlain(cents: number): string {
  return formatCentsShort(cents).replace('$', '');
}

// Each captures the dollars and the cents. A comma before one or two last digits is a decimal mark.
const AMOUNT_SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/,
];

/** Cents from dollars as people type them, or null where the text is not one plain amount. */
export function parseDollars(typed: string): number | null {
  const text = typed
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(usd|us\$|\$) ?| ?(usd|dollars?|\$)$/gi, '');
  const parts = AMOUNT_SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!parts || !/\d/.test(text)) return null;
  const [, dollars = '', cents = ''] = parts;
  return Number(dollars.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

export interface CentsRange {
  min: number;
  max: number;
}
