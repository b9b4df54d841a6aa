import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailTo } from './support/apiClient';
import {
  approvedOffer,
  campaignInput,
  completedPledge,
  dayFromNow,
  hoursFromNow,
  newSponsorManager,
  offerInput,
  publishVolunteering,
  signUp,
  sponsoredCampaign,
  startedRoleInput,
} from './support/builders';
import { give } from './support/gifts';
import { assertBooksBalance, assertChangesNothing } from './support/inspect';
import { onlyOnPostgres } from './support/testDatabase';
import { assertInvalid, assertRefused, startTestServer } from './support/testServer';

const { url, db, guest } = await startTestServer({}, { jobs: false });
const donor = await signUp(url);

const redeem = (manager, { code }, key?) =>
  manager.attempt('POST', '/coupons/redeem', { code }, key && { 'Idempotency-Key': key });
const earn = async (campaign, cents?) => (await give(donor, campaign, cents)).coupons;
const expire = ({ id }) =>
  db
    .updateTable('sponsorships')
    .set({ expiresAt: dayFromNow(-2) })
    .where('id', '=', id)
    .execute();

test('a gift earns one coupon from each approved offer whose minimum it meets, and counts once for the sponsor', async () => {
  const { organizer, manager, campaign } = await sponsoredCampaign(url);
  await approvedOffer(manager, organizer, campaign, { kind: 'fixed', value: 500, minDonationCents: 5000 });
  await manager.post('/sponsorships', {
    campaignId: campaign.id,
    offer: offerInput({ minDonationCents: 0 }),
  });
  assert.deepEqual(
    [
      (await earn(campaign, 2499)).length,
      (await earn(campaign, 2500)).length,
      (await earn(campaign, 5000)).length,
    ],
    [0, 1, 2],
  );
  const { impactScore, campaignsSponsored } = await guest.get(`/sponsors/${manager.sponsor.id}`);
  assert.deepEqual([impactScore, campaignsSponsored], [75, 1]);
  assert.deepEqual(
    (await guest.get(`/sponsors/${manager.sponsor.id}/campaigns`)).items.map(({ id }) => id),
    [campaign.id],
  );
  assert.ok(
    (await mailTo(url, donor.email)).some(
      ({ subject }) => subject === 'You earned a coupon from Granite Pizza',
    ),
  );
});

test('a completed pledge earns a coupon whatever the minimum', async () => {
  const { organizer, campaign } = await sponsoredCampaign(url, {}, (owner) =>
    publishVolunteering(owner, [startedRoleInput()]),
  );
  const volunteer = await signUp(url);
  await completedPledge(volunteer, organizer, campaign.roles[0]);
  const { items } = await volunteer.get('/me/coupons');
  assert.deepEqual(
    items.map(({ state }) => state),
    ['issued'],
  );
  assert.match(items[0].code, /^[34679ACDEFGHJKMNPQRTWXY]{8}$/);
});

test('redeeming moves both scores, and refusals come in their order', async () => {
  const { organizer, manager, campaign, sponsorship } = await sponsoredCampaign(url, { maxRedemptions: 1 });
  const [[first], [second]] = [await earn(campaign), await earn(campaign)];
  const typed = { code: ` ${first.code.slice(0, 4).toLowerCase()}-${first.code.slice(4)} ` };
  assert.equal((await redeem(manager, typed)).body.state, 'redeemed');
  assert.deepEqual(
    [
      (await guest.get(`/orgs/${organizer.org.id}`)).impactScore,
      (await guest.get(`/sponsors/${manager.sponsor.id}`)).impactScore,
    ],
    [60, 60],
  );

  await assertRefused(redeem(manager, { code: 'AAAAAAAA' }), 404);
  await assertRefused(redeem(await newSponsorManager(url), first), 403, /^Not your offer$/);
  await assertRefused(redeem(manager, second), 409, /^Offer fully redeemed$/);
  assert.deepEqual([await earn(campaign), (await guest.get(`/campaigns/${campaign.id}`)).offers], [[], []]);
  await expire(sponsorship);
  await assertRefused(redeem(manager, first), 409, /^Already redeemed on \w{3} \d+, \d{4}$/);
  await assertRefused(redeem(manager, second), 409, /expired/);
  assert.equal((await donor.get(`/coupons/${second.id}`)).state, 'expired');
});

test('a retry with the same key repeats the success', async () => {
  const { manager, campaign } = await sponsoredCampaign(url);
  const [[first], [second]] = [await earn(campaign), await earn(campaign)];
  const answers = await Promise.all([redeem(manager, first, 'scan'), redeem(manager, first, 'scan')]);
  assert.deepEqual(
    answers.map(({ status, body }) => [status, body.offer.redeemedCount]),
    [
      [200, 1],
      [200, 1],
    ],
  );
  await assertRefused(redeem(manager, second, 'scan'), 409, /different request/);
});

test('a campaign or an offer sent twice under one key is made once', async () => {
  const { organizer, manager, campaign } = await sponsoredCampaign(url);
  for (const [person, path, body] of [
    [organizer, '/campaigns', campaignInput()],
    [manager, '/sponsorships', { campaignId: campaign.id, offer: offerInput() }],
  ]) {
    const send = (fields) => person.post(path, Object.fromEntries(fields), { 'Idempotency-Key': 'save' });
    assert.equal((await send(Object.entries(body))).id, (await send(Object.entries(body).reverse())).id);
  }
});

test('wrong guesses are limited', async () => {
  const { manager, campaign } = await sponsoredCampaign(url);
  const guesses = await Promise.all(
    Array.from({ length: 22 }, (_, guess) => redeem(manager, { code: `WRONG${guess}` })),
  );
  assert.equal(guesses.filter(({ status }) => status === 404).length, 20);
  await assertRefused(redeem(manager, (await earn(campaign))[0]), 429);
});

test('withdrawing stops new coupons, and issued ones outlive it and the campaign', async () => {
  const { organizer, manager, campaign, sponsorship } = await sponsoredCampaign(url);
  const [coupon] = await earn(campaign);
  await manager.post(`/sponsorships/${sponsorship.id}/withdraw`);
  assert.deepEqual(await earn(campaign), []);
  await organizer.post(`/campaigns/${campaign.id}/cancel`);
  assert.equal((await redeem(manager, coupon)).status, 200);
  await assertRefused(
    manager.attempt('POST', '/sponsorships', { campaignId: campaign.id, offer: offerInput() }),
    409,
    /ended/,
  );
});

test('an offer that would expire before its campaign starts is neither made nor approved', async () => {
  const { organizer, manager, campaign } = await sponsoredCampaign(url);
  const offer = { campaignId: campaign.id, offer: offerInput({ expiresAt: dayFromNow(3) }) };
  const { id } = await manager.post('/sponsorships', offer);
  await organizer.patch(`/campaigns/${campaign.id}`, { startAt: hoursFromNow(24 * 9) });
  await assertInvalid(
    manager.attempt('POST', '/sponsorships', offer),
    'offer.expiresAt',
    /before the campaign starts/,
  );
  await assertRefused(
    organizer.attempt('POST', `/sponsorships/${id}/approve`),
    409,
    /before the campaign starts/,
  );
});

test('bad terms and forbidden moves are refused and change nothing', async () => {
  const { organizer, manager, campaign, sponsorship: approved } = await sponsoredCampaign(url);
  const declined = await manager.post('/sponsorships', { campaignId: campaign.id, offer: offerInput() });
  await organizer.post(`/sponsorships/${declined.id}/decline`, { reason: 'We have a pizza sponsor' });
  assert.ok(
    (await mailTo(url, manager.email)).some(({ text }) => text.includes('"We have a pizza sponsor"')),
  );
  assert.ok(
    (await mailTo(url, organizer.email)).some(({ subject }) => subject.startsWith('Sponsorship requested')),
  );
  await assertChangesNothing(db, async () => {
    for (const [field, value] of [
      ['value', 0],
      ['value', 101],
      ['expiresAt', dayFromNow(-2)],
      ['expiresAt', '2030-02-30'],
      ['maxRedemptions', 0],
      ['minDonationCents', -1],
    ]) {
      await assertInvalid(
        manager.attempt('POST', '/sponsorships', {
          campaignId: campaign.id,
          offer: offerInput({ [field]: value }),
        }),
        `offer.${field}`,
      );
    }
    const moves = [
      [organizer, approved, 'approve', 409],
      [organizer, approved, 'decline', 409],
      [organizer, approved, 'withdraw', 403],
      [organizer, declined, 'approve', 409],
      [manager, declined, 'withdraw', 409],
      [manager, declined, 'approve', 403],
    ];
    for (const [person, { id }, move, status] of moves)
      await assertRefused(person.attempt('POST', `/sponsorships/${id}/${move}`), status);
  });
});

test("50 scans at once redeem a coupon once, and never pass an offer's cap", onlyOnPostgres, async () => {
  const { manager, campaign } = await sponsoredCampaign(url, { maxRedemptions: 10 });
  const [one, ...others] = (await Promise.all(Array.from({ length: 51 }, () => earn(campaign)))).flat();
  const outcomes = async (coupons) =>
    (await Promise.all(coupons.map((coupon) => redeem(manager, coupon)))).map(({ status }) => status).sort();
  assert.deepEqual(await outcomes(Array(50).fill(one)), [200, ...Array(49).fill(409)]);
  assert.deepEqual(await outcomes(others), [...Array(9).fill(200), ...Array(41).fill(409)]);
  await assertBooksBalance(db);
});
