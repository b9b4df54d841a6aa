import { formatCents, giftQualifies } from '@goodround/contract';
import type { Updateable } from 'kysely';
import { selectCoupons } from '../models/coupons';
import { readGift } from '../models/donations';
import type { Row, Tables, Trx } from '../models/tables';
import { chargeFee, feeOn } from './fees';
import { FAILURES, giftFailed, receipt, taxStatementFor } from './giftTexts';
import { addImpact } from './impact';
import { issueCoupons } from './issueCoupons';
import { notify } from './notices';
import { lockCampaign, type LockedCampaign } from './transaction';

type Gift = Row<'donations'>;
export type LockedGift = LockedCampaign & { gift: Gift };

export async function lockGift(trx: Trx, { id, campaignId }: Gift): Promise<LockedGift> {
  const locked = await lockCampaign(trx, campaignId);
  return {
    ...locked,
    gift: await readGift(trx, id),
  };
}

export function updateGift(trx: Trx, { id }: Gift, columns: Updateable<Tables['donations']>): Promise<Gift> {
  return trx
    .updateTable('donations')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Moves the campaign's total and the scores. A sponsor counts a gift once, however many coupons it earned. */
async function countGift(
  trx: Trx,
  gift: Gift,
  giftCents: number,
  offers: { sponsorId: string }[],
): Promise<void> {
  await trx
    .updateTable('campaigns')
    .set((eb) => ({ raisedCents: eb('raisedCents', '+', giftCents) }))
    .where('id', '=', gift.campaignId)
    .execute();
  const profileIds = new Set(offers.map(({ sponsorId }) => sponsorId));
  if (gift.inScore) profileIds.add(gift.orgId);
  await addImpact(
    trx,
    [...profileIds].map((profileId) => ({ profileId, giftCents })),
  );
}

/** Writes the total, scores, fee, coupons and receipt, each once however often it is called. */
export async function succeedGift(
  trx: Trx,
  { gift, campaign, org }: LockedGift,
  { captureId, feeBasisPoints }: { captureId: string; feeBasisPoints: number },
): Promise<void> {
  if (gift.succeededAt) return;
  const { id: donationId, userId, amountCents } = gift;
  const offers = await issueCoupons(trx, campaign, { userId, donationId, amountCents });
  const succeeded = await updateGift(trx, gift, {
    state: 'succeeded',
    succeededAt: new Date(),
    providerRef: captureId,
    captureUnsettled: false,
    failureReason: null,
    taxStatement: taxStatementFor(offers),
    feeBasisPoints,
    feeCents: feeOn(amountCents, feeBasisPoints),
    inScore: true,
  });
  await countGift(trx, succeeded, amountCents, offers);
  await chargeFee(
    trx,
    org,
    succeeded.feeCents,
    `Fee on a ${formatCents(amountCents)} gift to ${gift.campaignTitle}`,
  );
  await notify(trx, userId, receipt(succeeded));
}

/** A gift fails once, unless it failed unconfirmed and PayPal's final word is now known. */
export async function failGift(trx: Trx, gift: Gift, failureReason: string): Promise<void> {
  const isFinal = failureReason !== FAILURES.unconfirmed;
  if (gift.state !== 'pending' && !(gift.captureUnsettled && isFinal)) return;
  await updateGift(trx, gift, { state: 'failed', failureReason, captureUnsettled: !isFinal });
  // Someone who cancelled, or never reached PayPal, saw it happen and may have given again since.
  const isNews = gift.orderId !== null && failureReason !== FAILURES.cancelled;
  if (isNews) await notify(trx, gift.userId, giftFailed(gift, failureReason));
}

/** Applies each refund once, to a gift that has succeeded. */
export async function refundGift(
  trx: Trx,
  { gift, org }: LockedGift,
  refund: { id: string; cents: number },
): Promise<void> {
  // A reversal can follow a refund of the same money.
  const amountCents = Math.min(refund.cents, gift.amountCents - gift.refundedCents);
  const isNew = await trx
    .insertInto('refunds')
    .values({ providerRef: refund.id, donationId: gift.id, amountCents })
    .onConflict((clash) => clash.doNothing())
    .returning('providerRef')
    .executeTakeFirst();
  if (!isNew || amountCents === 0) return;

  const keptCents = gift.amountCents - gift.refundedCents - amountCents;
  const feeCents = feeOn(keptCents, gift.feeBasisPoints);
  const state = keptCents === 0 ? 'refunded' : 'succeeded';
  await updateGift(trx, gift, { state, feeCents, refundedCents: gift.amountCents - keptCents });
  await chargeFee(trx, org, feeCents - gift.feeCents, `Fee returned on a ${formatCents(amountCents)} refund`);
  const coupons = await selectCoupons(trx).where('donationId', '=', gift.id).execute();
  await countGift(
    trx,
    gift,
    -amountCents,
    coupons.map(({ offer }) => offer),
  );
  for (const { id, state: couponState, offer } of coupons) {
    if (couponState !== 'issued' || (keptCents > 0 && giftQualifies(offer, keptCents))) continue;
    await trx.updateTable('coupons').set({ state: 'expired' }).where('id', '=', id).execute();
  }
}
