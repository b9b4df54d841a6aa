import type { Row, Trx } from '../models/tables';
import { changeCredit } from './ledger';

/** Rounded once to the nearest cent, a half up. */
export function feeOn(cents: number, basisPoints: number): number {
  return Math.floor((cents * basisPoints + 5000) / 10_000);
}

/** A fee comes from a locked nonprofit's credit and the rest is owed. A negative one undoes that in reverse. */
export async function chargeFee(
  trx: Trx,
  org: Row<'profiles'>,
  feeCents: number,
  reason: string,
): Promise<void> {
  const owedChange =
    feeCents > 0 ? Math.max(0, feeCents - org.creditCents) : Math.max(feeCents, -org.feesOwedCents);
  await changeCredit(trx, [org.id], { deltaCents: owedChange - feeCents, reason });
  if (owedChange === 0) return;
  await trx
    .updateTable('profiles')
    .set({ feesOwedCents: org.feesOwedCents + owedChange })
    .where('id', '=', org.id)
    .execute();
}
