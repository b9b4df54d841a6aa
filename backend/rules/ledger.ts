import { SIGN_UP_CREDIT_CENTS } from '@goodround/contract';
import { newId, type Trx } from '../models/tables';

export interface CreditChange {
  deltaCents: number;
  reason: string;
}

export const SIGN_UP_CREDIT: CreditChange = { deltaCents: SIGN_UP_CREDIT_CENTS, reason: 'Sign-up credit' };

/** The only writer of credit, so that a balance always equals its ledger's sum. */
export async function changeCredit(trx: Trx, profileIds: string[], change: CreditChange): Promise<void> {
  if (change.deltaCents === 0 || profileIds.length === 0) return;
  await trx
    .insertInto('ledgerEntries')
    .values(profileIds.map((profileId) => ({ id: newId(), profileId, ...change })))
    .execute();
  await trx
    .updateTable('profiles')
    .set((eb) => ({ creditCents: eb('creditCents', '+', change.deltaCents) }))
    .where('id', 'in', profileIds)
    .execute();
}
