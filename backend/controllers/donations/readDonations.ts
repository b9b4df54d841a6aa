import type { Donation, Page, PageQuery } from '@goodround/contract';
import { notFound } from '../../config/refusal';
import { selectCoupons, toCoupon } from '../../models/coupons';
import { readGift } from '../../models/donations';
import { pageOf } from '../../models/paging';
import type { Row } from '../../models/tables';
import type { Context } from '../../services/context';
import { payPagePath } from '../../services/payLinks';
import { isUnsettled } from './checkSchedule';
import { settleDonation } from './settle';

function approveUrlOf(publicUrl: string, gift: Row<'donations'>): string | null {
  if (gift.state !== 'pending' || gift.captureUnsettled || !gift.approveUrl) return null;
  return gift.method === 'wallet' ? publicUrl + payPagePath(gift.id, 'wallet') : gift.approveUrl;
}

export async function toDonations(
  { db, publicUrl }: Context,
  gifts: Row<'donations'>[],
): Promise<Donation[]> {
  const paidIds = gifts.filter(({ succeededAt }) => succeededAt).map(({ id }) => id);
  const coupons =
    paidIds.length > 0 ? await selectCoupons(db).where('donationId', 'in', paidIds).execute() : [];
  return gifts.map((gift) => ({
    id: gift.id,
    userId: gift.userId,
    campaignId: gift.campaignId,
    amountCents: gift.amountCents,
    method: gift.method,
    state: gift.state,
    createdAt: gift.createdAt.toISOString(),
    approveUrl: approveUrlOf(publicUrl, gift),
    providerRef: gift.providerRef,
    succeededAt: gift.succeededAt?.toISOString() ?? null,
    refundedCents: gift.refundedCents,
    failureReason: gift.failureReason,
    mayStillSucceed: gift.state === 'failed' && gift.captureUnsettled,
    campaignTitle: gift.campaignTitle,
    orgName: gift.orgName,
    orgTaxId: gift.orgTaxId,
    timeZone: gift.timeZone,
    coupons: coupons.filter(({ donationId }) => donationId === gift.id).map(toCoupon),
    taxStatement: gift.taxStatement,
  }));
}

/** Reading an unsettled donation asks PayPal about it first. */
export async function readDonation(context: Context, userId: string, id: string): Promise<Donation> {
  let gift = await readGift(context.db, id);
  if (gift.userId !== userId) throw notFound('donation');
  if (isUnsettled(gift)) {
    await settleDonation(context, id);
    gift = await readGift(context.db, id);
  }
  return (await toDonations(context, [gift]))[0]!;
}

export async function listOwnDonations(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Donation>> {
  const own = context.db.selectFrom('donations').selectAll().where('userId', '=', userId);
  const { items, nextCursor } = await pageOf(own, { ...page, table: 'donations' }, (gift) => gift);
  return { items: await toDonations(context, items), nextCursor };
}
