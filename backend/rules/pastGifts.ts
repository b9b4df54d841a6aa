import { GIFT_RANGE } from '@goodround/contract';
import { newId, type Trx } from '../models/tables';
import { addImpact } from './impact';

const ROWS_PER_INSERT = 2000;

export interface PastGift {
  id: string;
  campaignId: string;
  orgId: string;
  amountCents: number;
  campaignTitle: string;
  orgName: string;
  orgTaxId: string;
  timeZone: string;
}

/** A total, as gifts no larger than a donor can make. */
export function splitIntoGifts(
  totalCents: number,
  campaign: Omit<PastGift, 'id' | 'amountCents'>,
): PastGift[] {
  return Array.from({ length: Math.ceil(totalCents / GIFT_RANGE.max) }, (_, index) => ({
    ...campaign,
    id: newId(),
    amountCents: Math.min(GIFT_RANGE.max, totalCents - index * GIFT_RANGE.max),
  }));
}

/** For seeds and samples: succeeded gifts with no donor and no fee, scored as any other. The caller sets totals. */
export async function insertPastGifts(trx: Trx, gifts: PastGift[], succeededAt: Date): Promise<void> {
  for (let start = 0; start < gifts.length; start += ROWS_PER_INSERT) {
    const rows = gifts.slice(start, start + ROWS_PER_INSERT);
    await trx
      .insertInto('donations')
      .values(
        rows.map((gift) => ({ ...gift, method: 'paypal', state: 'succeeded', inScore: true, succeededAt })),
      )
      .execute();
    await addImpact(
      trx,
      rows.map(({ orgId, amountCents }) => ({ profileId: orgId, giftCents: amountCents })),
    );
  }
}
