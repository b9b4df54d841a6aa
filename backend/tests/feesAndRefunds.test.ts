import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verifyOrg } from '../controllers/profiles/operator';
import { allItems } from './support/apiClient';
import { approvedOffer, newSponsorManager } from './support/builders';
import { decide, give, refundAtPayPal, startGift } from './support/gifts';
import { startGiftScene } from './support/giftScene';
import { assertBooksBalance, assertChangesNothing } from './support/inspect';

const scene = await startGiftScene();
const { url, db, context, paypal, read, stored, orderOf, sweep } = scene;

const giveCents = (cents) => give(scene.donor, scene.campaign, cents);
const lastEvent = () => [...paypal.webhooks.sent.values()].at(-1);
const deliver = async ({ headers, body }) =>
  (await fetch(`${url}/api/paypal/webhook`, { method: 'POST', headers, body })).status;

async function money() {
  const { creditCents, feesOwedCents, impactScore } = await scene.org();
  return [creditCents, feesOwedCents, impactScore];
}

test('a fee is rounded half up, taken from credit and then owed, and a refund undoes that in reverse', async () => {
  await giveCents(150);
  assert.deepEqual(await money(), [19_995, 0, 1.5]);
  const large = await giveCents(1_000_000);
  assert.deepEqual(await money(), [0, 10_005, 10_001.5]);

  paypal.books.refund(large.providerRef, 500_000);
  await deliver(lastEvent());
  assert.deepEqual([await money(), (await read(large)).state], [[4995, 0, 5001.5], 'succeeded']);
  paypal.books.refund(large.providerRef, undefined, 'REVERSED');
  await deliver(lastEvent());
  assert.deepEqual([await money(), (await read(large)).state], [[19_995, 0, 1.5], 'refunded']);
  await assertBooksBalance(db);
});

test('a refund expires an unused coupon once the gift no longer earns it', async () => {
  const manager = await newSponsorManager(url);
  await approvedOffer(manager, scene.organizer, scene.campaign);
  const gift = await giveCents(3000);
  assert.match(gift.taxStatement, /a coupon from Granite Pizza.*20% off.*Only the part/);
  for (const [cents, state] of [
    [500, 'issued'],
    [1, 'expired'],
  ]) {
    await refundAtPayPal(url, gift, cents);
    await sweep(gift);
    assert.equal((await read(gift)).coupons[0].state, state);
  }
  assert.equal((await manager.get(`/sponsors/${manager.sponsor.id}`)).impactScore, 24.99);
});

test('webhooks settle a gift and apply a refund once, repeated and in reverse order', async () => {
  const gift = await startGift(scene.donor, scene.campaign, 5000);
  await decide(gift);
  const approved = lastEvent();
  paypal.script.mishap = (call) => (call === 'capture' ? 'drop reply' : undefined);
  assert.equal(await deliver(approved), 503);
  const completed = lastEvent();
  paypal.books.refund(orderOf(gift).capture.id, 1000);
  for (const event of [lastEvent(), completed, approved, lastEvent(), completed])
    assert.equal(await deliver(event), 200);
  assert.deepEqual([(await stored(gift)).refundedCents, await money()], [1000, [19_880, 0, 40]]);
});

test('a reversal that the order does not list is believed from its signed event', async () => {
  const gift = await giveCents(2500);
  const links = [{ rel: 'up', href: `https://api.paypal.invalid/v2/payments/captures/${gift.providerRef}` }];
  paypal.webhooks.send(
    'PAYMENT.CAPTURE.REVERSED',
    { id: 'CHARGEBACK', status: 'COMPLETED', amount: { currency_code: 'USD', value: '-25.00' }, links },
    [],
  );
  await deliver(lastEvent());
  assert.equal((await read(gift)).state, 'refunded');
});

test('a reversal with no event at all is seen from its capture', async () => {
  const gift = await giveCents(2500);
  orderOf(gift).capture.status = 'REFUNDED';
  await sweep(gift);
  assert.deepEqual([(await read(gift)).state, await money()], ['refunded', [20_000, 0, 0]]);
});

test('a forged or altered webhook is refused and changes nothing', async () => {
  paypal.books.refund((await giveCents(2500)).providerRef, 100);
  const { headers, body } = lastEvent();
  const forgeries = [
    { headers: {}, body },
    { headers: { ...headers, 'paypal-transmission-sig': 'forged' }, body },
    { headers, body: body.replace('1.00', '9.00') },
    { headers, body: `${body},"webhook_id":"mine"` },
    { headers, body: '' },
  ];
  await assertChangesNothing(db, async () => {
    for (const forgery of forgeries) assert.equal(await deliver(forgery), 400);
  });
});

test('with live PayPal, only a verified nonprofit takes gifts', async (t) => {
  const { organizer, donor, campaign } = scene;
  // The client keeps the simulator's address: only the setting that says what is live changes.
  context.settings.PAYPAL_BASE_URL = 'https://paypal.invalid';
  t.after(() => delete context.settings.PAYPAL_BASE_URL);
  assert.equal((await scene.org()).awaitingVerification, true);
  assert.match((await donor.get(`/campaigns/${campaign.id}`)).giftsClosedReason, /awaiting verification/);
  await assert.rejects(startGift(donor, campaign), /409.*awaiting verification/);
  const saysGive = async () =>
    (await allItems(donor, '/discover?kind=campaigns&lat=44.2&lng=-72.5')).find(
      ({ id }) => id === campaign.id,
    ).openToGive;
  assert.equal(await saysGive(), false);
  await verifyOrg(context, organizer.org.id);
  assert.equal(await saysGive(), true);
  assert.equal((await giveCents(2500)).state, 'succeeded');
});
