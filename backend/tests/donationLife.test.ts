import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  campaignInput,
  hoursFromNow,
  newOrganizer,
  publishCampaign,
  publishVolunteering,
  signUp,
} from './support/builders';
import { decide, give, startGift, visit } from './support/gifts';
import { startGiftScene } from './support/giftScene';
import { assertChangesNothing } from './support/inspect';
import { assertInvalid, assertRefused } from './support/testServer';

const scene = await startGiftScene();
const { url, db, paypal, read, stored, orderOf, mails, sweep, passDeadline } = scene;

const start = (cents?, headers?) => startGift(scene.donor, scene.campaign, cents, headers);
const raised = async () => (await scene.organizer.get(`/campaigns/${scene.campaign.id}`)).raisedCents;
const failing = (failedCall, mishap) =>
  (paypal.script.mishap = (call) => (call === failedCall ? mishap : undefined));

async function assertFailedUncharged(gift, reason) {
  const { state, failureReason, mayStillSucceed } = await read(gift);
  assert.deepEqual(
    [state, mayStillSucceed, paypal.books.keptCents(orderOf(gift)), await raised()],
    ['failed', false, 0, 0],
  );
  assert.match(failureReason, reason);
}

test('a gift is paid to the nonprofit, and brings one receipt', async () => {
  const gift = await start(3741);
  assert.deepEqual(
    [gift.state, orderOf(gift).unit.payee.email_address, orderOf(gift).unit.amount.value],
    ['pending', 'gifts@maple.example.org', '37.41'],
  );
  const returnUrl = await decide(gift);
  assert.deepEqual(
    new Set(await Promise.all([visit(returnUrl), visit(returnUrl), visit(returnUrl)])),
    new Set([`${url}/donations/${gift.id}`]),
  );

  const { state, providerRef } = await read(gift);
  assert.deepEqual([state, providerRef, await raised()], ['succeeded', orderOf(gift).capture.id, 3741]);
  const receipts = await mails(/^Receipt/);
  assert.equal(receipts.length, 1);
  for (const fact of ['Maple Pantry', '00-1234567', '$37.41', providerRef, 'No goods or services'])
    assert.ok(receipts[0].text.includes(fact), fact);
});

test('a repeat with the same key is the same donation, also after PayPal was down', async () => {
  const key = { 'Idempotency-Key': 'tap' };
  failing('create', 'drop reply');
  await assert.rejects(start(2500, key), /503.*not charged/);
  failing();
  const [first, second] = await Promise.all([start(2500, key), start(2500, key)]);
  assert.deepEqual([second, (await scene.donor.get('/me/donations')).items.length], [first, 1]);
  assert.equal(first.approveUrl.split('=')[1], orderOf(first).id);
  await assert.rejects(start(2600, key), /409/);
  assert.notEqual((await startGift(await signUp(url), scene.campaign, 2500, key)).id, first.id);
});

test('visiting our pages proves nothing about money', async () => {
  const [unapproved, approved] = [await start(), await start()];
  await visit(`${url}/pay/${unapproved.id}/return`);
  assert.equal((await read(unapproved)).state, 'pending');
  await visit(await decide(unapproved, 'cancel'));
  await assertFailedUncharged(unapproved, /cancelled/);
  await decide(approved);
  await visit(`${url}/pay/${approved.id}/cancel`);
  assert.equal((await stored(approved)).state, 'succeeded');
});

test('a phone is led back to the app', async () => {
  const gift = await scene.donor.post('/donations', {
    campaignId: scene.campaign.id,
    amountCents: 500,
    method: 'paypal',
    returnTo: 'app',
  });
  assert.equal(await visit(await decide(gift)), `goodround://donations/${gift.id}`);
});

test('the sweeper captures an approval that nobody came back from', async () => {
  const gift = await start();
  await decide(gift);
  await sweep(gift);
  assert.equal((await stored(gift)).state, 'succeeded');
});

test('a decline fails the gift, whether it is a refusal or a declined capture in a completed order', async () => {
  for (const outcome of [{ issue: 'INSTRUMENT_DECLINED' }, 'DECLINED', 'FAILED']) {
    paypal.script.capture = () => outcome;
    await assertFailedUncharged(await give(scene.donor, scene.campaign), /declined/);
  }
});

test('after ten minutes a gift fails, even with PayPal down, and a late approval is not charged', async () => {
  const [unanswered, late] = [await start(), await start()];
  await passDeadline(unanswered);
  failing('read', 'fail');
  await sweep(unanswered);
  assert.equal((await stored(unanswered)).state, 'failed');
  failing();
  await passDeadline(late);
  for (const gift of [unanswered, late]) {
    await visit(await decide(gift));
    await assertFailedUncharged(gift, /not confirmed in time/);
    await sweep(gift);
    assert.equal((await stored(gift)).checkAt, null);
  }
  assert.equal((await mails(/did not go through/)).length, 2);
});

test('no capture starts once the payee has changed or the campaign has closed', async () => {
  const repaid = await start();
  await scene.organizer.patch(`/orgs/${scene.organizer.org.id}`, { paypalEmail: 'new@example.org' });
  await decide(repaid);
  await assertFailedUncharged(repaid, /changed its PayPal account/);
  const closed = await start();
  assert.equal((await scene.organizer.post(`/campaigns/${scene.campaign.id}/cancel`)).state, 'cancelled');
  await decide(closed);
  await assertFailedUncharged(closed, /was cancelled/);
});

test('a capture whose outcome is unknown is asked about until it is known, and is made once', async () => {
  for (const trouble of [
    () => failing('capture', 'drop reply'),
    () => failing('capture', 'fail'),
    () => (paypal.script.capture = () => ({ issue: 'ORDER_COMPLETION_IN_PROGRESS' })),
  ]) {
    const gift = await start();
    trouble();
    await visit(await decide(gift));
    assert.equal((await stored(gift)).state, 'pending');
    failing();
    paypal.script.capture = () => 'COMPLETED';
    await passDeadline(gift);
    await sweep(gift);
    assert.equal((await stored(gift)).providerRef, orderOf(gift).capture.id);
  }
  assert.equal(await raised(), 7500);
});

test('a held capture fails at ten minutes with a warning, ends its campaign early, and then settles either way', async () => {
  paypal.script.capture = () => 'PENDING';
  const [cleared, denied] = [
    await give(scene.donor, scene.campaign),
    await give(scene.donor, scene.campaign),
  ];
  assert.equal((await scene.organizer.post(`/campaigns/${scene.campaign.id}/cancel`)).state, 'ended');
  for (const [gift, status] of [
    [cleared, 'COMPLETED'],
    [denied, 'DECLINED'],
  ]) {
    await passDeadline(gift);
    const { state, mayStillSucceed } = await read(gift);
    assert.deepEqual([state, mayStillSucceed], ['failed', true]);
    paypal.books.setCapture(orderOf(gift), status);
    await sweep(gift);
  }
  assert.deepEqual(
    [(await stored(cleared)).state, (await read(denied)).mayStillSucceed, await raised()],
    ['succeeded', false, 2500],
  );
  assert.match(
    (await mails(/not confirmed yet/))[0].text,
    /may still go through, so please do not pay again/,
  );
  assert.deepEqual([(await mails(/^Receipt/)).length, (await mails(/did not go through/)).length], [1, 1]);
});

test('a capture of another amount is not counted', async () => {
  const gift = await start();
  orderOf(gift).unit.amount.value = '1.00';
  await visit(await decide(gift));
  assert.deepEqual([(await read(gift)).state, await raised()], ['pending', 0]);
});

test('the access token is shared, renewed on a 401, and not remembered when it fails', async () => {
  paypal.tokens.clear();
  failing('token', 'fail');
  await assert.rejects(start(), /503/);
  failing();
  await Promise.all([start(), start(), start()]);
  assert.equal(paypal.tokens.size, 1);
});

test('gifts that cannot be taken are refused with the reason, and change nothing', async () => {
  const { organizer, donor, campaign } = scene;
  const cancelled = await organizer.post(`/campaigns/${(await publishCampaign(organizer)).id}/cancel`);
  const [ended, suspended] = [
    await publishCampaign(organizer),
    await publishCampaign(await newOrganizer(url)),
  ];
  await db.updateTable('campaigns').set({ endAt: new Date() }).where('id', '=', ended.id).execute();
  await db.updateTable('profiles').set({ status: 'suspended' }).where('id', '=', suspended.orgId).execute();
  const closed = [
    [await organizer.post('/campaigns', campaignInput()), /not published/],
    [await publishCampaign(organizer, { startAt: hoursFromNow(5) }), /takes gifts from/],
    [await publishVolunteering(organizer), /volunteers, not gifts/],
    [cancelled, /cancelled/],
    [ended, /ended/],
    [suspended, /not taking gifts/],
  ];
  const donate = (changes) =>
    donor.attempt('POST', '/donations', {
      campaignId: campaign.id,
      amountCents: 500,
      method: 'paypal',
      ...changes,
    });
  await assertChangesNothing(db, async () => {
    for (const [{ id }, reason] of closed) await assertRefused(donate({ campaignId: id }), 409, reason);
    for (const amountCents of [99, 1_000_001, 100.5, '1e3'])
      await assertInvalid(donate({ amountCents }), 'amountCents');
    await assertInvalid(donate({ method: 'wallet' }), 'method', /not switched on/);
  });
});
