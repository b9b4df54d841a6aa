import { isPast } from 'date-fns';
import { readGift } from '../../models/donations';
import type { Row, Trx } from '../../models/tables';
import {
  failGift,
  lockGift,
  refundGift,
  succeedGift,
  updateGift,
  type LockedGift,
} from '../../rules/giftOutcomes';
import { giftsClosedReason } from '../../rules/giftsClosedReason';
import { FAILURES } from '../../rules/giftTexts';
import { write } from '../../rules/transaction';
import type { Context } from '../../services/context';
import { captureIn, wasDeclined, wasPaid } from '../../services/paypal/captures';
import { centsOf } from '../../services/paypal/money';
import type { Capture, Order, Refund } from '../../services/paypal/types';
import { deadlineOf, isUnsettled, nextCheck } from './checkSchedule';

type Gift = Row<'donations'>;

/** What the caller has heard. Only a refund, from a verified event, is believed without asking PayPal. */
export interface News {
  payerCancelled?: boolean;
  refund?: Refund;
}

function change<T>(
  { db }: Context,
  gift: Gift,
  action: (trx: Trx, locked: LockedGift) => Promise<T>,
): Promise<T> {
  return write(db, async (trx) => action(trx, await lockGift(trx, gift)));
}

/** Why no capture may start now, if there is a reason. */
function obstacleTo({ settings }: Context, { gift, org, campaign }: LockedGift): string | undefined {
  if (isPast(deadlineOf(settings, gift))) return FAILURES.timedOut;
  const closedReason = giftsClosedReason(settings, org, campaign);
  if (closedReason) return FAILURES.closed(closedReason);
  return org.paypalEmail === gift.payeeEmail ? undefined : FAILURES.payeeChanged;
}

/** For an order with no capture: fails the gift, waits, or commits the mark that lets a capture be sent. */
function clearForCapture(context: Context, seen: Gift, order: Order | 'gone', news: News): Promise<boolean> {
  return change(context, seen, async (trx, locked) => {
    const { gift } = locked;
    const isDead = order === 'gone' || order.status === 'VOIDED';
    if (!isUnsettled(gift) || gift.providerRef) return false;
    if (gift.captureUnsettled && !isDead) return true;
    const isApproved = !isDead && order.status === 'APPROVED';
    const cancelled = news.payerCancelled && !isApproved ? FAILURES.cancelled : undefined;
    const obstacle = isDead ? FAILURES.timedOut : (cancelled ?? obstacleTo(context, locked));
    if (obstacle) await failGift(trx, gift, obstacle);
    else if (isApproved) await updateGift(trx, gift, { captureUnsettled: true });
    return !obstacle && isApproved;
  });
}

/** Sends the capture, always under one request id, and gives the order as it then stands. */
async function sendCapture(context: Context, seen: Gift, orderId: string): Promise<Order | 'gone'> {
  const answer = await context.paypal.capture(orderId);
  if (typeof answer !== 'string') return answer;
  const order = await context.paypal.readOrder(orderId);
  if (captureIn(order) || answer === 'already captured') return order;
  await change(context, seen, async (trx, { gift }) => {
    if (answer === 'not approved' && gift.state === 'pending')
      await updateGift(trx, gift, { captureUnsettled: false });
    else await failGift(trx, gift, FAILURES.declined);
  });
  return order;
}

/** Judges by the capture, never by its order: a completed order can hold one that is held or declined. */
async function recordCapture(context: Context, seen: Gift, capture: Capture): Promise<void> {
  if (seen.succeededAt) return;
  const isExpected = centsOf(capture.amount) === seen.amountCents && capture.custom_id === seen.id;
  if (!isExpected) context.log.error({ donationId: seen.id }, 'a capture does not match its donation');
  await change(context, seen, async (trx, locked) => {
    const { gift } = locked;
    if (wasDeclined(capture)) return failGift(trx, gift, FAILURES.declined);
    if (isExpected && wasPaid(capture)) {
      return succeedGift(trx, locked, {
        captureId: capture.id,
        feeBasisPoints: context.settings.FEE_BASIS_POINTS,
      });
    }
    if (isUnsettled(gift)) await updateGift(trx, gift, { captureUnsettled: true, providerRef: capture.id });
  });
}

async function recordRefund(
  context: Context,
  seen: Gift,
  { id, status = 'COMPLETED', amount }: Refund,
): Promise<void> {
  const cents = centsOf(amount);
  if (status !== 'COMPLETED' || cents === null) return;
  await change(context, seen, async (trx, locked) => {
    if (!locked.gift.succeededAt) throw new Error('A refund came for a gift that has not succeeded');
    await refundGift(trx, locked, { id, cents });
  });
}

/** Gives whether PayPal has nothing more to say of this gift. */
async function followOrder(context: Context, gift: Gift, orderId: string, news: News): Promise<boolean> {
  let order = await context.paypal.readOrder(orderId);
  if (!captureIn(order) && isUnsettled(gift) && (await clearForCapture(context, gift, order, news))) {
    order = await sendCapture(context, gift, orderId);
  }
  const capture = captureIn(order);
  if (capture) await recordCapture(context, gift, capture);
  const refunds = (order !== 'gone' && order.purchase_units?.[0]?.payments?.refunds) || [];
  for (const refund of refunds) await recordRefund(context, gift, refund);
  // A reversal is not always listed, and its webhook may never come. Only what is left is taken.
  if (capture?.status === 'REFUNDED')
    await recordRefund(context, gift, { id: `rest of ${capture.id}`, amount: capture.amount });
  const isFruitless = !capture || wasDeclined(capture);
  return isFruitless && !isUnsettled(gift);
}

async function failIfOverdue(context: Context, seen: Gift): Promise<void> {
  if (seen.state !== 'pending' || !isPast(deadlineOf(context.settings, seen))) return;
  await change(context, seen, (trx, { gift }) =>
    failGift(trx, gift, gift.captureUnsettled ? FAILURES.unconfirmed : FAILURES.timedOut),
  );
}

/**
 * Brings a donation into line with what PayPal says. The return pages, the app's polling, webhooks and the sweeper
 * all call it, in any order and at once. Gives false where PayPal could not be asked; the sweeper tries again.
 */
export async function settleDonation(context: Context, id: string, news: News = {}): Promise<boolean> {
  const { db, settings, log } = context;
  const before = await readGift(db, id);
  let [wasAsked, isClosed] = [true, !before.orderId && !isUnsettled(before)];
  try {
    if (before.orderId) isClosed = await followOrder(context, before, before.orderId, news);
    if (news.refund) await recordRefund(context, before, news.refund);
  } catch (err) {
    wasAsked = false;
    log.warn({ err, donationId: id }, 'donation not settled yet');
  }
  await failIfOverdue(context, before);
  const after = await readGift(db, id);
  const checkAt = isClosed && after.state === before.state ? null : nextCheck(settings, after);
  await db.updateTable('donations').set({ checkAt }).where('id', '=', id).execute();
  return wasAsked;
}
