import { formatDate, isUsedUp, type Coupon, type Page, type PageQuery } from '@goodround/contract';
import { conflict, forbidden, notFound, tooMany } from '../config/refusal';
import { selectCoupons, toCoupon } from '../models/coupons';
import { pageOf } from '../models/paging';
import type { Db, Trx } from '../models/tables';
import { once } from '../rules/idempotency';
import { addImpact } from '../rules/impact';
import { lockCampaign, takeTurn, write } from '../rules/transaction';
import { isOutOfGuesses, recordWrongGuess, type GuessLimit } from '../rules/wrongGuesses';
import type { Context } from '../services/context';

const WRONG_CODES: GuessLimit = { guesses: 20, minutes: 10 };

export function listOwnCoupons({ db }: Context, userId: string, page: PageQuery): Promise<Page<Coupon>> {
  return pageOf(selectCoupons(db).where('userId', '=', userId), { ...page, table: 'coupons' }, toCoupon);
}

export async function readOwnCoupon({ db }: Context, userId: string, id: string): Promise<Coupon> {
  const own = selectCoupons(db).where('coupons.id', '=', id).where('userId', '=', userId);
  return toCoupon(await own.executeTakeFirstOrThrow(() => notFound('coupon')));
}

async function readCoupon(db: Db, id: string): Promise<Coupon> {
  return toCoupon(await selectCoupons(db).where('coupons.id', '=', id).executeTakeFirstOrThrow());
}

function requireRedeemable({ state, redeemedAt, offer, campaign }: Coupon): void {
  if (redeemedAt) throw conflict(`Already redeemed on ${formatDate(redeemedAt, campaign.timeZone)}`);
  if (state === 'expired') throw conflict('This coupon has expired');
  if (isUsedUp(offer)) throw conflict('Offer fully redeemed');
}

/** Gives the coupon's id, or null for an unknown code, whose count as a wrong guess must be committed. */
async function redeem(trx: Trx, userId: string, code: string): Promise<string | null> {
  await takeTurn(trx, userId);
  if (await isOutOfGuesses(trx, userId, WRONG_CODES)) {
    throw tooMany(`Too many unknown codes. Try again in ${WRONG_CODES.minutes} minutes.`);
  }
  const found = await selectCoupons(trx).where('code', '=', code).executeTakeFirst();
  if (!found) {
    await recordWrongGuess(trx, userId);
    return null;
  }
  const { id, offer, campaign } = found;
  const { sponsors } = await lockCampaign(trx, campaign.id);
  if (!sponsors.some((sponsor) => sponsor.id === offer.sponsorId && sponsor.ownerUserId === userId)) {
    throw forbidden('Not your offer');
  }
  requireRedeemable(await readCoupon(trx, id));
  await trx
    .updateTable('coupons')
    .set({ state: 'redeemed', redeemedAt: new Date() })
    .where('id', '=', id)
    .execute();
  await trx
    .updateTable('sponsorships')
    .set((eb) => ({ redeemedCount: eb('redeemedCount', '+', 1) }))
    .where('id', '=', offer.id)
    .execute();
  await addImpact(
    trx,
    [campaign.orgId, offer.sponsorId].map((profileId) => ({ profileId, redemptions: 1 })),
  );
  return id;
}

export async function redeemCoupon(
  { db }: Context,
  userId: string,
  code: string,
  key?: string,
): Promise<Coupon> {
  const attempt = { userId, key, request: ['redeem', code] };
  const id = await write(db, (trx) => once(trx, attempt, () => redeem(trx, userId, code)));
  if (!id) throw notFound('coupon code');
  return readCoupon(db, id);
}
