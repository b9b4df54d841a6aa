import { formatCents, parseDollars } from '@goodround/contract';
import type { Money } from './types';

export function toMoney(cents: number): Money {
  return { currency_code: 'USD', value: formatCents(cents).replace(/[$,]/g, '') };
}

/** Null for anything but dollars. The sign is dropped, since a reversal can carry its amount as a debit. */
export function centsOf(money: Money | undefined): number | null {
  return money?.currency_code === 'USD' ? parseDollars(String(money.value).replace(/^-/, '')) : null;
}
