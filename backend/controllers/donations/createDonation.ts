import type { Donation, DonationInput } from '@goodround/contract';
import { conflict, invalid, Refusal } from '../../config/refusal';
import { readGift } from '../../models/donations';
import { newId, type Row, type Trx } from '../../models/tables';
import { failGift, lockGift } from '../../rules/giftOutcomes';
import { giftsClosedReason } from '../../rules/giftsClosedReason';
import { FAILURES } from '../../rules/giftTexts';
import { once } from '../../rules/idempotency';
import { lockCampaign, write } from '../../rules/transaction';
import type { Context } from '../../services/context';
import { payPagePath } from '../../services/payLinks';
import { nextCheck } from './checkSchedule';
import { toDonations } from './readDonations';

async function insertPending(
  { settings }: Context,
  trx: Trx,
  userId: string,
  input: DonationInput,
): Promise<string> {
  if (input.method === 'wallet' && !settings.WALLETS_ENABLED) {
    throw invalid({ method: 'Apple Pay and Google Pay are not switched on here. Please use PayPal.' });
  }
  const { campaign, org } = await lockCampaign(trx, input.campaignId);
  const closedReason = giftsClosedReason(settings, org, campaign);
  if (closedReason) throw conflict(closedReason);
  const fresh = { id: newId(), state: 'pending', captureUnsettled: false, createdAt: new Date() } as const;
  await trx
    .insertInto('donations')
    .values({
      ...input,
      ...fresh,
      userId,
      orgId: org.id,
      campaignTitle: campaign.title,
      orgName: org.name,
      orgTaxId: org.taxId!,
      timeZone: campaign.timeZone,
      payeeEmail: org.paypalEmail,
      checkAt: nextCheck(settings, fresh),
    })
    .execute();
  return fresh.id;
}

async function openOrder({ db, paypal, publicUrl, log }: Context, gift: Row<'donations'>): Promise<void> {
  const order = await paypal
    .createOrder({
      donationId: gift.id,
      amountCents: gift.amountCents,
      payeeEmail: gift.payeeEmail!,
      description: `Gift to ${gift.orgName}: ${gift.campaignTitle}`,
      returnUrl: publicUrl + payPagePath(gift.id, 'return'),
      cancelUrl: publicUrl + payPagePath(gift.id, 'cancel'),
      forWallet: gift.method === 'wallet',
    })
    .catch((err: unknown) => {
      log.warn({ err, donationId: gift.id }, 'order not created');
      throw new Refusal(503, 'We could not reach PayPal. You were not charged. Please try again.');
    });
  if (order === 'refused') {
    await write(db, async (trx) => failGift(trx, (await lockGift(trx, gift)).gift, FAILURES.orderRefused));
    throw conflict(FAILURES.orderRefused);
  }
  await db
    .updateTable('donations')
    .set(order)
    .where('id', '=', gift.id)
    .where('orderId', 'is', null)
    .execute();
}

/** The row is committed, and then its order's id, before anyone holds a link that can move money. */
export async function createDonation(
  context: Context,
  userId: string,
  input: DonationInput,
  key?: string,
): Promise<Donation> {
  const attempt = {
    userId,
    key,
    request: ['donate', input],
  };
  const id = await write(context.db, (trx) =>
    once(trx, attempt, () => insertPending(context, trx, userId, input)),
  );
  const gift = await readGift(context.db, id);
  if (gift.state === 'pending' && !gift.orderId) await openOrder(context, gift);
  return (await toDonations(context, [await readGift(context.db, id)]))[0]!;
}
