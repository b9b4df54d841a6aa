const NUMBERS = new Intl.NumberFormat('en-US');

/** `1,250.5`. */
export function withCommas(number: number): string {
  return NUMBERS.format(number);
}

/** `1 hour`, `1,200 hours`. */
export function countOf(count: number, noun: string): string {
  return `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;
}
