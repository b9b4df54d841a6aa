import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailTo } from './support/apiClient';
import {
  approvedOffer,
  approvedPledge,
  BARRE,
  completedPledge,
  newOrganizer,
  newSponsorManager,
  publishCampaign,
  publishVolunteering,
  roleInput,
  signUp,
  sponsoredCampaign,
  startedRoleInput,
} from './support/builders';
import { decide, give, startGift, visit } from './support/gifts';
import { assertBooksBalance, tablesHolding } from './support/inspect';
import { plainPng, upload } from './support/pictures';
import { assertRefused, startTestServer } from './support/testServer';

const { url, db, guest } = await startTestServer();

const scoreOf = async (path) => (await guest.get(path)).impactScore;

test("a supporter's address goes, and totals and scores stay", async () => {
  const [organizer, manager, person] = [
    await newOrganizer(url),
    await newSponsorManager(url),
    await signUp(url),
  ];
  const campaign = await publishCampaign(organizer);
  const shifts = await publishVolunteering(organizer, [startedRoleInput(), roleInput()]);
  await approvedOffer(manager, organizer, campaign);
  await manager.post('/coupons/redeem', { code: (await give(person, campaign)).coupons[0].code });
  await completedPledge(person, organizer, shifts.roles[0], 2);
  await organizer.post(
    `/pledges/${(await person.post('/pledges', { roleId: shifts.roles[1].id, note: `Write to ${person.email}` })).id}/approve`,
  );
  await person.put(`/me/favorites/org/${organizer.org.id}`);
  await guest.post('/auth/link', { email: person.email });
  const underWay = await startGift(person, campaign, 3000);

  await person.delete('/me');
  await assertRefused(person.attempt('GET', '/me'), 401);
  assert.deepEqual([await tablesHolding(db, person.email), await tablesHolding(db, person.id)], [[], []]);
  assert.deepEqual(
    [await scoreOf(`/orgs/${organizer.org.id}`), await scoreOf(`/sponsors/${manager.sponsor.id}`)],
    [85, 35],
  );
  assert.deepEqual(
    (await guest.get(`/campaigns/${shifts.id}`)).roles.map(({ filled }) => filled),
    [1, 0],
  );

  await visit(await decide(underWay));
  const { raisedCents, offers } = await guest.get(`/campaigns/${campaign.id}`);
  assert.deepEqual([raisedCents, offers[0].issuedCount], [5500, 1]);
  await assertBooksBalance(db);
});

test("an organizer's profile, pictures and campaigns go, and receipts keep its name", async () => {
  const [organizer, donor] = [
    await newOrganizer(url, { areas: [{ ...BARRE, centerLat: 20 }] }),
    await signUp(url),
  ];
  const { email, org } = organizer;
  const picture = (await upload(organizer, await plainPng())).body.url;
  await organizer.patch(`/orgs/${org.id}`, {
    paypalEmail: email,
    contact: email,
    story: email,
    imageUrls: [picture],
  });
  const campaign = await publishCampaign(organizer, { description: email });
  const shifts = await publishVolunteering(organizer, [roleInput({ location: email })]);
  const [gift, unpaid] = [await give(donor, campaign), await startGift(donor, campaign)];
  const pledge = await approvedPledge(donor, organizer, shifts.roles[0]);
  await donor.put(`/me/favorites/org/${org.id}`);
  await mailTo(url, donor.email);

  await organizer.delete('/me');
  assert.deepEqual(await tablesHolding(db, email), []);
  assert.equal((await fetch(picture)).status, 404);
  await assertRefused(guest.attempt('GET', `/orgs/${org.id}`), 404);
  for (const kind of ['nonprofits', 'campaigns'])
    assert.deepEqual((await guest.get(`/discover?kind=${kind}&lat=20&lng=-72.5`)).items, []);
  assert.deepEqual(await donor.get(`/donations/${gift.id}`), gift);
  const {
    state,
    campaign: { orgName },
  } = await donor.get(`/pledges/${pledge.id}`);
  assert.deepEqual(
    [state, orgName, (await donor.get('/me/favorites')).items],
    ['cancelled', 'Maple Pantry', []],
  );
  await visit(await decide(unpaid));
  assert.equal((await donor.get(`/donations/${unpaid.id}`)).state, 'failed');
});

test('nothing is left waiting on a nonprofit that is gone, and its sponsor keeps the credit', async () => {
  const { organizer, manager, campaign } = await sponsoredCampaign(url, {}, (owner) =>
    publishVolunteering(
      owner,
      [1, 2, 3].map(() => startedRoleInput()),
    ),
  );
  const volunteer = await signUp(url);
  await completedPledge(volunteer, organizer, campaign.roles[0]);
  await volunteer.post(
    `/pledges/${(await approvedPledge(volunteer, organizer, campaign.roles[1])).id}/report`,
    { hours: 1 },
  );
  await volunteer.post('/pledges', { roleId: campaign.roles[2].id });
  await organizer.delete('/me');
  const closed = ['cancelled', 'The nonprofit closed its account'];
  assert.deepEqual(
    (await volunteer.get('/me/pledges')).items.map(({ state, decisionReason }) => [state, decisionReason]),
    [closed, closed, ['completed', null]],
  );
  const sponsorPath = `/sponsors/${manager.sponsor.id}`;
  assert.deepEqual(
    [(await guest.get(sponsorPath)).campaignsSponsored, (await guest.get(`${sponsorPath}/campaigns`)).items],
    [1, []],
  );
  await assertBooksBalance(db);
});

test("a sponsor's unused coupons expire, and their holders are told", async () => {
  const [{ organizer, manager, campaign }, donor] = [await sponsoredCampaign(url), await signUp(url)];
  await manager.post('/coupons/redeem', { code: (await give(donor, campaign)).coupons[0].code });
  await give(donor, campaign);

  await manager.delete('/me');
  assert.deepEqual(
    (await donor.get('/me/coupons')).items.map(({ state }) => state),
    ['expired', 'redeemed'],
  );
  assert.equal(
    (await mailTo(url, donor.email)).filter(({ subject }) => subject.endsWith('has expired')).length,
    1,
  );
  assert.deepEqual(
    [await scoreOf(`/orgs/${organizer.org.id}`), (await give(donor, campaign)).coupons],
    [60, []],
  );
});
