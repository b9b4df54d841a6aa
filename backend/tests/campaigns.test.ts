import assert from 'node:assert/strict';
import { test } from 'node:test';
import { announceCampaigns } from '../controllers/campaigns/announceCampaigns';
import { mailTo } from './support/apiClient';
import {
  approvedOffer,
  approvedPledge,
  BARRE,
  campaignInput,
  completedPledge,
  hoursFromNow,
  newOrganizer,
  newSponsorManager,
  offerInput,
  publishCampaign,
  publishVolunteering,
  roleInput,
  signUp,
  sponsoredCampaign,
  startedRoleInput,
} from './support/builders';
import { give } from './support/gifts';
import { assertChangesNothing } from './support/inspect';
import { assertInvalid, assertRefused, startTestServer } from './support/testServer';

const { url, db, guest, context } = await startTestServer({}, { jobs: false });

const subjects = async ({ email }) =>
  (await mailTo(url, email))
    .map(({ subject }) => subject)
    .filter((subject) => !subject.startsWith('Sign in'));

test("a campaign follows the clock, and takes its nonprofit's first circle", async () => {
  const organizer = await newOrganizer(url);
  const { id, state, area } = await organizer.post('/campaigns', campaignInput({ startAt: hoursFromNow(1) }));
  assert.deepEqual([state, area], ['draft', BARRE]);
  await assertRefused(guest.attempt('GET', `/campaigns/${id}`), 404);
  assert.equal((await organizer.post(`/campaigns/${id}/publish`)).state, 'scheduled');
  await assertRefused(organizer.attempt('POST', `/campaigns/${id}/publish`), 409);
  await assertRefused(organizer.attempt('PATCH', `/campaigns/${id}`, { type: 'volunteering' }), 409);
  assert.equal((await organizer.patch(`/campaigns/${id}`, { startAt: hoursFromNow(-1) })).state, 'active');
  await db.updateTable('campaigns').set({ endAt: new Date() }).where('id', '=', id).execute();
  assert.equal((await guest.get(`/campaigns/${id}`)).state, 'ended');
  await assertRefused(
    organizer.attempt('PATCH', `/campaigns/${id}`, { title: 'Late' }),
    409,
    /already ended/,
  );
});

test('fundraising needs a PayPal address, and volunteering neither needs one nor costs credit', async () => {
  const organizer = await newOrganizer(url, { paypalEmail: null });
  const { id } = await organizer.post('/campaigns', campaignInput({ type: 'coupon_night' }));
  await assertRefused(organizer.attempt('POST', `/campaigns/${id}/publish`), 409, /PayPal/);
  const { roles } = await publishVolunteering(organizer, [startedRoleInput()]);
  await completedPledge(await signUp(url), organizer, roles[0]);
  assert.equal((await organizer.get(`/orgs/${organizer.org.id}`)).creditCents, 20_000);
});

test('bad dates, zones and roles name their field and change nothing', async () => {
  const organizer = await newOrganizer(url);
  const { id } = await publishCampaign(organizer);
  const cases = [
    ['endAt', { endAt: hoursFromNow(-3) }],
    ['startAt', { startAt: '2030-02-30T10:00:00Z' }],
    ['startAt', { startAt: '2030-03-20T10:00' }],
    ['timeZone', { timeZone: 'Eastern' }],
    ['goalCents', { goalCents: 12.5 }],
    ['roles', { roles: [roleInput()] }],
    ['roles.0.shiftEnd', { type: 'volunteering', roles: [roleInput({ shiftEnd: hoursFromNow(1) })] }],
    ['roles.0.slots', { type: 'volunteering', roles: [roleInput({ slots: 0 })] }],
  ];
  await assertChangesNothing(db, async () => {
    for (const [field, changes] of cases) {
      await assertInvalid(organizer.attempt('POST', '/campaigns', campaignInput(changes)), field);
      await assertInvalid(organizer.attempt('PATCH', `/campaigns/${id}`, changes), field);
    }
  });
});

test('cancelling ends a campaign early once it holds a gift', async () => {
  const organizer = await newOrganizer(url);
  const [empty, funded] = [await publishCampaign(organizer), await publishCampaign(organizer)];
  await give(await signUp(url), funded);
  await assertInvalid(
    organizer.attempt('PATCH', `/campaigns/${funded.id}`, { startAt: hoursFromNow(1) }),
    'startAt',
  );
  assert.equal((await organizer.post(`/campaigns/${empty.id}/cancel`)).state, 'cancelled');
  assert.equal((await organizer.post(`/campaigns/${funded.id}/cancel`)).state, 'ended');
  assert.deepEqual((await guest.get(`/orgs/${organizer.org.id}/campaigns`)).items, []);
});

test('cancelling calls off shifts not yet begun, and leaves the rest to be reported', async () => {
  const [organizer, volunteer] = [await newOrganizer(url), await signUp(url)];
  const { id, roles } = await publishVolunteering(organizer, [
    roleInput({ title: 'Later' }),
    startedRoleInput(),
  ]);
  const [future, begun] = [
    await approvedPledge(volunteer, organizer, roles[0]),
    await approvedPledge(volunteer, organizer, roles[1]),
  ];
  assert.deepEqual(
    (await organizer.post(`/campaigns/${id}/cancel`)).roles.map(({ filled }) => filled),
    [0, 1],
  );
  assert.equal((await volunteer.get(`/pledges/${future.id}`)).state, 'cancelled');
  assert.ok((await subjects(volunteer)).includes('Pledge cancelled: Later'));
  await volunteer.post(`/pledges/${begun.id}/report`, { hours: 2 });
  assert.equal((await organizer.post(`/pledges/${begun.id}/confirm`)).state, 'completed');
});

test('a shift that outlasts its campaign can still be called off', async () => {
  const [organizer, volunteer] = [await newOrganizer(url), await signUp(url)];
  const { id, roles } = await publishVolunteering(organizer);
  const pledge = await approvedPledge(volunteer, organizer, roles[0]);
  assert.deepEqual((await volunteer.get(`/campaigns/${id}`)).pledgedRoleIds, [roles[0].id]);
  await db.updateTable('campaigns').set({ endAt: new Date() }).where('id', '=', id).execute();
  assert.equal((await organizer.post(`/campaigns/${id}/cancel`)).state, 'ended');
  assert.equal((await volunteer.get(`/pledges/${pledge.id}`)).state, 'cancelled');
  assert.deepEqual((await volunteer.get(`/campaigns/${id}`)).pledgedRoleIds, []);
  assert.ok((await subjects(volunteer)).includes('Pledge cancelled: Sorter'));
  await assertRefused(organizer.attempt('POST', `/campaigns/${id}/cancel`), 409, /already ended/);
});

test('a campaign that is cancelled or ends shows no offers, and declines those that wait', async () => {
  const cancel = (organizer, id) => organizer.post(`/campaigns/${id}/cancel`);
  const end = (_organizer, id) =>
    db.updateTable('campaigns').set({ endAt: new Date() }).where('id', '=', id).execute();
  for (const close of [cancel, end]) {
    const { organizer, manager, campaign } = await sponsoredCampaign(url);
    await manager.post('/sponsorships', { campaignId: campaign.id, offer: offerInput() });
    await close(organizer, campaign.id);
    await announceCampaigns(context);
    const { items } = await manager.get('/me/sponsor/sponsorships');
    assert.deepEqual(
      items.map(({ state }) => state),
      ['declined', 'approved'],
    );
    assert.deepEqual((await guest.get(`/campaigns/${campaign.id}`)).offers, []);
    assert.ok((await subjects(manager)).includes('Sponsorship declined: Winter shelves'));
  }
});

test("a change of place is told too, without a virtual role's way in", async () => {
  const [organizer, volunteer] = [await newOrganizer(url), await signUp(url)];
  const { id, roles } = await publishVolunteering(organizer);
  await volunteer.post('/pledges', { roleId: roles[0].id });
  const moveTo = async (place) => {
    await organizer.patch(`/campaigns/${id}`, { roles: [{ ...roles[0], ...place }] });
    return (await mailTo(url, volunteer.email))[0].text;
  };
  assert.match(await moveTo({ location: '99 Other Rd' }), /99 Other Rd/);
  const virtual = await moveTo({ mode: 'virtual', location: 'call 555' });
  assert.deepEqual([virtual.includes('Virtual'), virtual.includes('call 555')], [true, false]);
});

test('editing roles keeps their pledges, and tells volunteers of a move', async () => {
  const [organizer, first, second] = [await newOrganizer(url), await signUp(url), await signUp(url)];
  const {
    id,
    roles: [role, spare],
  } = await publishVolunteering(organizer, [roleInput(), roleInput({ title: 'Spare' })]);
  for (const volunteer of [first, second]) await approvedPledge(volunteer, organizer, role);
  const edit = (roles) => organizer.attempt('PATCH', `/campaigns/${id}`, { roles });
  await assertRefused(edit([{ ...role, slots: 1 }]), 409, /2 approved/);
  await assertRefused(edit([spare]), 409, /has pledges/);
  await assertInvalid(edit([role, role]), 'roles.1.id');

  assert.deepEqual(
    (await edit([roleInput({ title: 'New' }), role])).body.roles.map(({ title, filled }) => [title, filled]),
    [
      ['New', 0],
      ['Sorter', 2],
    ],
  );
  assert.ok(!(await subjects(first)).includes('Shift moved: Sorter'));
  await edit([{ ...role, shiftEnd: hoursFromNow(30) }]);
  assert.ok((await subjects(first)).includes('Shift moved: Sorter'));
  await assertRefused(first.attempt('POST', '/pledges', { roleId: spare.id }), 404);
});

test('each follower hears once that a campaign started, and once that it ended', async () => {
  const [organizer, manager] = [await newOrganizer(url), await newSponsorManager(url)];
  const campaign = await publishCampaign(organizer, { startAt: hoursFromNow(1) });
  await approvedOffer(manager, organizer, campaign);
  const targets = [`org/${organizer.org.id}`, `sponsor/${manager.sponsor.id}`, `campaign/${campaign.id}`];
  const fans = [];
  for (const favorites of [targets, ...targets.map((target) => [target]), []]) {
    fans.push(await signUp(url));
    for (const target of favorites) await fans.at(-1).put(`/me/favorites/${target}`);
  }
  for (const change of [{}, { startAt: hoursFromNow(-1) }, { endAt: new Date() }]) {
    await db
      .updateTable('campaigns')
      .set({ title: 'Fund', ...change })
      .where('id', '=', campaign.id)
      .execute();
    await Promise.all([announceCampaigns(context), announceCampaigns(context)]);
    await mailTo(url, organizer.email);
  }
  const both = ['Fund has ended', 'Fund has started'];
  assert.deepEqual(await Promise.all(fans.map(subjects)), [both, both, both, both, []]);
});
