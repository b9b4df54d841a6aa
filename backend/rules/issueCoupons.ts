import { giftQualifies, type CouponOffer } from '@goodround/contract';
import { liveOffers } from '../models/offers';
import { newId, type Row, type Trx } from '../models/tables';
import { notify } from './notices';
import { couponIssued } from './noticeTexts';
import { randomCode } from './secrets';

// No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: a cashier may have to type it from a cracked screen.
const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
const CODE_LENGTH = 8;

export const newCouponCode = (): string => randomCode(CODE_ALPHABET, CODE_LENGTH);

type Source = { donationId: string } | { pledgeId: string };

export type Earning = { userId: string | null } & (
  { donationId: string; amountCents: number } | { pledgeId: string }
);

async function insertCoupon(trx: Trx, coupon: Source & { offerId: string; userId: string }): Promise<string> {
  const inserted = await trx
    .insertInto('coupons')
    .values({ ...coupon, id: newId(), code: newCouponCode() })
    .onConflict((clash) => clash.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return inserted?.code ?? insertCoupon(trx, coupon);
}

/** One coupon from each live offer that the gift or completed pledge earns, on a locked campaign. */
export async function issueCoupons(
  trx: Trx,
  campaign: Row<'campaigns'>,
  earning: Earning,
): Promise<CouponOffer[]> {
  const { userId } = earning;
  if (!userId) return [];
  const isGift = 'donationId' in earning;
  const source: Source = isGift ? { donationId: earning.donationId } : { pledgeId: earning.pledgeId };
  const live = await liveOffers(trx, campaign);
  const earned = live.filter((offer) => !isGift || giftQualifies(offer, earning.amountCents));
  for (const offer of earned) {
    const code = await insertCoupon(trx, { ...source, offerId: offer.id, userId });
    await trx
      .updateTable('sponsorships')
      .set((eb) => ({ issuedCount: eb('issuedCount', '+', 1) }))
      .where('id', '=', offer.id)
      .execute();
    await notify(trx, userId, couponIssued(offer, code));
  }
  return earned;
}
