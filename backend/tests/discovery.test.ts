import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { restoreProfile, suspendProfile } from '../controllers/profiles/operator';
import { tidyListings } from '../models/listings';
import {
  hoursFromNow,
  newOrganizer,
  newSponsorManager,
  orgInput,
  publishCampaign,
  publishVolunteering,
  roleInput,
  signUp,
} from './support/builders';
import { eventually, eventuallyPasses } from './support/eventually';
import { give } from './support/gifts';
import { assertInvalid, startTestServer } from './support/testServer';

const { url, db, guest, context } = await startTestServer();

const areaAt = (centerLat, radiusMiles = 25) => ({
  label: `At ${centerLat}`,
  centerLat,
  centerLng: -100,
  radiusMiles,
});
const search = async (lat, kind = 'nonprofits', widen = 0) =>
  (await guest.get(`/discover?kind=${kind}&lat=${lat}&lng=-100&widen=${widen}`)).items;
const names = async (...query) => (await search(...query)).map(({ name }) => name);

test('a publish, an edit and a suspension each show in the very next search', async () => {
  const owner = await signUp(url);
  const { id } = await owner.post('/orgs', orgInput({ areas: [areaAt(30)] }));
  assert.deepEqual(await names(30), []);
  await owner.post(`/orgs/${id}/publish`);
  await publishCampaign(owner);
  assert.deepEqual([await names(30), await names(30, 'campaigns')], [['Maple Pantry'], ['Winter shelves']]);

  await owner.patch(`/orgs/${id}`, { name: 'Moved', areas: [areaAt(32)] });
  assert.deepEqual(
    [await names(30), await names(32), await names(30, 'campaigns')],
    [[], ['Moved'], ['Winter shelves']],
  );

  await suspendProfile(context, id);
  assert.deepEqual([await names(32), await names(30, 'campaigns')], [[], []]);
  await restoreProfile(context, id);
  assert.deepEqual([await names(32), await names(30, 'campaigns')], [['Moved'], ['Winter shelves']]);
});

test('a gift lifts a farther nonprofit, and its campaigns, above a nearer one', async () => {
  const near = await newOrganizer(url, { name: 'Near', areas: [areaAt(36)] });
  const far = await newOrganizer(url, { name: 'Far', areas: [areaAt(36.2)] });
  await publishVolunteering(near, undefined, { title: 'Near shifts' });
  const campaign = await publishCampaign(far, { title: 'Far fund' });
  assert.deepEqual(await names(36), ['Near', 'Far']);

  await give(await signUp(url), campaign, 1250);
  const rows = (await search(36)).map(({ name, impactScore, openToGive, openToVolunteer }) => [
    name,
    impactScore,
    openToGive,
    openToVolunteer,
  ]);
  assert.deepEqual(rows, [
    ['Far', 12.5, true, false],
    ['Near', 0, false, true],
  ]);
  assert.deepEqual(await names(36, 'campaigns'), ['Far fund', 'Near shifts']);
});

test('a row says Give or Volunteer only where a gift or a pledge would be taken', async () => {
  const person = await signUp(url);
  const pastShift = roleInput({ shiftStart: hoursFromNow(-3), shiftEnd: hoursFromNow(-1) });
  const dropPayee = (organizer) => organizer.patch(`/orgs/${organizer.org.id}`, { paypalEmail: '' });
  const cases = [
    [{}, true, false],
    [{ startAt: hoursFromNow(5) }, false, false],
    [{}, false, false, dropPayee],
    [{ type: 'volunteering', startAt: hoursFromNow(5), roles: [pastShift, roleInput()] }, false, true],
    [{ type: 'volunteering', roles: [pastShift] }, false, false],
    [{ type: 'volunteering', roles: [] }, false, false],
  ];
  for (const [index, [changes, gives, volunteers, then]] of cases.entries()) {
    const lat = -10 - 2 * index;
    const organizer = await newOrganizer(url, { areas: [areaAt(lat)] });
    const { id, roles } = await publishCampaign(organizer, changes);
    await then?.(organizer);
    const answers = [
      await person.attempt('POST', '/donations', { campaignId: id, amountCents: 500, method: 'paypal' }),
      await person.attempt('POST', '/pledges', { roleId: roles.at(-1)?.id }),
    ];
    const rows = [...(await search(lat)), ...(await search(lat, 'campaigns'))];
    assert.deepEqual(
      [
        answers.map(({ status }) => status === 201),
        ...rows.map((row) => [row.openToGive, row.openToVolunteer]),
      ],
      Array(3).fill([gives, volunteers]),
      `case ${index}`,
    );
  }
});

test('widening finds a circle that ends nearby, and says how far off it ends', async () => {
  await newSponsorManager(url, { areas: [areaAt(42.2, 5)] });
  assert.deepEqual(await names(42, 'sponsors'), []);
  const [{ milesOutside, distanceMiles, areaLabel }] = await search(42, 'sponsors', 10);
  assert.deepEqual(
    [milesOutside.toFixed(1), distanceMiles.toFixed(1), areaLabel],
    ['8.8', '13.8', 'At 42.2'],
  );
});

test('a campaign leaves the list as it ends, before any job has run', async () => {
  const organizer = await newOrganizer(url, { areas: [areaAt(48)] });
  const { id, orgName, type, startAt, endAt, timeZone } = await publishCampaign(organizer, {
    startAt: hoursFromNow(1),
  });
  assert.deepEqual(
    (await search(48, 'campaigns')).map(({ campaign }) => campaign),
    [{ orgName, type, startAt, endAt, timeZone }],
  );
  // On a busy machine the end can pass before its request is read, which is refused.
  await eventuallyPasses(() =>
    organizer.patch(`/campaigns/${id}`, { startAt: hoursFromNow(-1), endAt: hoursFromNow(2 / 3600) }),
  );
  await eventually(async () => (await guest.get(`/campaigns/${id}`)).state === 'ended');
  assert.deepEqual(await search(48, 'campaigns'), []);
  assert.equal((await search(48))[0].openToGive, false);

  await tidyListings(db);
  assert.deepEqual((await sql`select from listings where listed_until < now()`.execute(db)).rows, []);
});

test("a sponsor's upcoming campaigns are those that overlap its own circle", async () => {
  await publishCampaign(await newOrganizer(url, { areas: [areaAt(55, 10)] }), { title: 'Overlapping' });
  await publishCampaign(await newOrganizer(url, { areas: [areaAt(55.3, 10)] }), { title: 'Too far' });
  const manager = await newSponsorManager(url, { areas: [areaAt(20), areaAt(53, 137)] });
  assert.deepEqual(
    (await manager.get('/me/sponsor/upcoming?area=1')).items.map(({ name }) => name),
    ['Overlapping'],
  );
  await assertInvalid(manager.attempt('GET', '/me/sponsor/upcoming?area=2'), 'area');
});

test('a point a hair from zero is searched like zero', async () => {
  await newOrganizer(url, { areas: [{ ...areaAt(0), centerLng: 1e-300 }] });
  assert.equal((await guest.get('/discover?kind=nonprofits&lat=1e-200&lng=0')).items[0].distanceMiles, 0);
});

test('a bad search is a 400 that names the field', async () => {
  const cases = [
    ['lat', '91'],
    ['lat', 'NaN'],
    ['lng', '-181'],
    ['lng', ''],
    ['widen', '15'],
    ['kind', 'people'],
    ['limit', '101'],
    ['cursor', 'broken'],
    ['cursor', btoa('9999999999 1 0')],
  ];
  for (const [field, value] of cases) {
    const query = new URLSearchParams({ kind: 'nonprofits', lat: '1', lng: '1', [field]: value });
    await assertInvalid(guest.attempt('GET', `/discover?${query}`), field);
  }
  await assertInvalid(
    guest.attempt('POST', '/areas/coverage', { areas: [areaAt(30, 201)] }),
    'areas.0.radiusMiles',
  );
  await assertInvalid(guest.attempt('GET', `/places?q=${'x'.repeat(201)}`), 'q');
});
