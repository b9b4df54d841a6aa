import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { apiRoutes } from '../routes';
import {
  approvedOffer,
  approvedPledge,
  BARRE,
  campaignInput,
  newEmail,
  newOrganizer,
  newSponsorManager,
  offerInput,
  orgInput,
  publishCampaign,
  publishVolunteering,
  requestSignInMail,
  roleInput,
  signUp,
  sponsorInput,
  startedRoleInput,
} from './support/builders';
import { give } from './support/gifts';
import { startTestServer } from './support/testServer';

const { url, guest } = await startTestServer({}, { jobs: false });
const png = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

/** One of everything, each ready for its next move, and a stranger with profiles of their own. */
async function setScene() {
  const [organizer, manager, person, stranger] = await Promise.all([
    newOrganizer(url),
    newSponsorManager(url),
    signUp(url),
    newOrganizer(url),
  ]);
  await stranger.post(`/sponsors/${(await stranger.post('/sponsors', sponsorInput())).id}/publish`);
  const [campaign, shifts] = [
    await publishCampaign(organizer),
    await publishVolunteering(
      organizer,
      [1, 2, 3, 4].map(() => startedRoleInput()),
    ),
  ];
  const draft = await organizer.post('/campaigns', campaignInput());
  await approvedOffer(manager, organizer, campaign);
  const offer = await manager.post('/sponsorships', { campaignId: campaign.id, offer: offerInput() });
  const gift = await give(person, campaign);
  const pending = await person.post('/pledges', { roleId: shifts.roles[0].id });
  const approved = await approvedPledge(person, organizer, shifts.roles[1]);
  const reported = await person.post(
    `/pledges/${(await approvedPledge(person, organizer, shifts.roles[2])).id}/report`,
    { hours: 1 },
  );
  await person.put(`/me/favorites/campaign/${campaign.id}`);
  const image = new FormData();
  image.append('file', new Blob([png]), 'a.png');
  const secrets = await requestSignInMail(url, newEmail());
  return {
    organizer,
    manager,
    person,
    stranger,
    campaign,
    draft,
    offer,
    gift,
    pending,
    approved,
    reported,
    image,
    secrets,
    org: organizer.org,
    sponsor: manager.sponsor,
    coupon: gift.coupons[0],
    role: shifts.roles[3],
  };
}

const readOnlyScene = await setScene();

const reason = () => ({ reason: 'No' });

// Route, its owner, the thing its id names, what guest, stranger and owner get, and the body.
// A stranger's 200 on a list is the stranger's own list, which the test checks holds nothing of the owner's.
// prettier-ignore
const RULES = [
  ['GET /health', 'person', null, [200, 200, 200]],
  ['GET /discover?kind=campaigns&lat=1&lng=1', 'person', null, [200, 200, 200]],
  ['GET /places?q=barre', 'person', null, [200, 200, 200]],
  ['POST /places/nearest', 'person', null, [200, 200, 200], () => ({ lat: 44, lng: -72 })],
  ['POST /areas/coverage', 'person', null, [200, 200, 200], () => ({ areas: [BARRE] })],
  ['POST /auth/link', 'person', null, [200, 200, 200], () => ({ email: newEmail() })],
  ['POST /auth/verify', 'person', null, [200, 400, 400], (s) => ({ token: s.secrets.token })],
  ['POST /auth/sign-out', 'person', null, [401, 204, 204]],
  ['GET /me', 'person', null, [401, 200, 200]],
  ['PATCH /me', 'person', null, [401, 200, 200], () => ({ displayName: 'A', homeZip: '10001', pushToken: 'a', notifyPush: true })],
  ['DELETE /me', 'person', null, [401, 204, 204]],
  ...['favorites', 'donations', 'pledges', 'coupons'].map((list) => [`GET /me/${list}`, 'person', null, [401, 200, 200]]),
  ...['campaigns', 'pledges', 'sponsorships', 'ledger', 'waiting'].map((list) => [`GET /me/org/${list}`, 'organizer', null, [401, 200, 200]]),
  ...['upcoming', 'sponsorships', 'ledger'].map((list) => [`GET /me/sponsor/${list}`, 'manager', null, [401, 200, 200]]),
  ['PUT /me/favorites/:targetType/:targetId', 'person', 'campaign', [401, 200, 200]],
  ['DELETE /me/favorites/:targetType/:targetId', 'person', 'campaign', [401, 204, 204]],
  ['POST /orgs', 'person', null, [401, 409, 201], () => orgInput({ story: 'a', videoUrls: [], imageUrls: [] })],
  ['GET /orgs/:id', 'organizer', 'org', [200, 200, 200]],
  ['PATCH /orgs/:id', 'organizer', 'org', [401, 403, 200], () => orgInput({ story: 'a', contact: 'b', videoUrls: ['youtu.be/aqz-KE-bpKQ'], imageUrls: [] })],
  ['POST /orgs/:id/publish', 'organizer', 'org', [401, 403, 200]],
  ['GET /orgs/:id/campaigns', 'organizer', 'org', [200, 200, 200]],
  ['POST /sponsors', 'person', null, [401, 409, 201], () => sponsorInput()],
  ['GET /sponsors/:id', 'manager', 'sponsor', [200, 200, 200]],
  ['PATCH /sponsors/:id', 'manager', 'sponsor', [401, 403, 200], () => sponsorInput({ offerings: 'a' })],
  ['POST /sponsors/:id/publish', 'manager', 'sponsor', [401, 403, 200]],
  ['GET /sponsors/:id/campaigns', 'manager', 'sponsor', [200, 200, 200]],
  ['POST /media', 'person', null, [401, 201, 201], (s) => s.image],
  ['POST /campaigns', 'organizer', null, [401, 201, 201], () => campaignInput({ type: 'volunteering', area: BARRE, roles: [roleInput()] })],
  ['GET /campaigns/:id', 'organizer', 'draft', [404, 404, 200]],
  ['PATCH /campaigns/:id', 'organizer', 'campaign', [401, 403, 200], () => campaignInput({ goalCents: 500, description: 'a', area: BARRE })],
  ['POST /campaigns/:id/publish', 'organizer', 'draft', [401, 403, 200]],
  ['POST /campaigns/:id/cancel', 'organizer', 'draft', [401, 403, 200]],
  ['POST /donations', 'person', null, [401, 201, 201], (s) => ({ campaignId: s.campaign.id, amountCents: 500, method: 'paypal' })],
  ['GET /donations/:id', 'person', 'gift', [401, 404, 200]],
  ['POST /paypal/webhook', 'person', null, [400, 400, 400], () => ({ event_type: 'PAYMENT.CAPTURE.REFUNDED', resource: { id: 'a' } })],
  ['POST /pledges', 'person', null, [401, 201, 201], (s) => ({ roleId: s.role.id, note: 'a' })],
  ['GET /pledges/:id', 'person', 'pending', [401, 404, 200]],
  ['POST /pledges/:id/approve', 'organizer', 'pending', [401, 404, 200]],
  ['POST /pledges/:id/decline', 'organizer', 'pending', [401, 404, 200], reason],
  ['POST /pledges/:id/cancel', 'person', 'pending', [401, 404, 200]],
  ['POST /pledges/:id/report', 'person', 'approved', [401, 404, 200], () => ({ hours: 1, note: 'a' })],
  ['POST /pledges/:id/confirm', 'organizer', 'reported', [401, 404, 200]],
  ['POST /pledges/:id/dispute', 'organizer', 'reported', [401, 404, 200], reason],
  ['POST /sponsorships', 'manager', null, [401, 201, 201], (s) => ({ campaignId: s.campaign.id, offer: offerInput() })],
  ['POST /sponsorships/:id/approve', 'organizer', 'offer', [401, 403, 200]],
  ['POST /sponsorships/:id/decline', 'organizer', 'offer', [401, 403, 200], reason],
  ['POST /sponsorships/:id/withdraw', 'manager', 'offer', [401, 403, 200]],
  ['GET /coupons/:id', 'person', 'coupon', [401, 404, 200]],
  ['POST /coupons/redeem', 'manager', null, [401, 403, 200], (s) => ({ code: s.coupon.code })],
];

const pathFor = (route, id) =>
  route
    .split(' ')[1]
    .replace(':targetType', 'campaign')
    .replace(/:\w+/, () => id);
const methodOf = (route) => route.split(' ')[0];

test('every route has a rule', () => {
  const routes = apiRoutes.stack
    .flatMap(({ handle }) => handle.stack)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);
  assert.deepEqual(routes.sort(), RULES.map(([route]) => route.split('?')[0]).sort());
});

for (const [route, owner, thing, statuses, bodyOf] of RULES) {
  test(`${route} gives guest, stranger and owner ${statuses.join(', ')}`, async () => {
    const scene = methodOf(route) === 'GET' ? readOnlyScene : await setScene();
    const answers = [];
    for (const caller of [guest, scene.stranger, scene[owner]])
      answers.push(await caller.attempt(methodOf(route), pathFor(route, scene[thing]?.id), bodyOf?.(scene)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      statuses,
    );
    if (!route.startsWith('GET /me/') || /waiting|upcoming/.test(route)) return;
    const [strangers, owners] = answers
      .slice(1)
      .map(({ body }) => body.items.map(({ id, targetId }) => id ?? targetId));
    assert.ok(owners.length > 0 && !strangers.some((id) => owners.includes(id)));
  });
}

const JUNK = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'x'.repeat(6000),
  "'; drop table users; --",
  '{#label}',
  '__proto__',
  '%',
  'NaN',
  '1e999',
  '1e-320',
  '0000-00-00T00:00:00Z',
  '2999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
  -1,
  0,
  -0.1,
  5e-324,
  2 ** 31,
  2 ** 53,
  1e308,
  null,
  true,
  [],
  [[]],
  [null],
  Array(5000).fill(0),
  {},
  { length: 3 },
  { toString: 1 },
];

function pathsIn(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

function withValueAt(value, [key, ...rest], junk) {
  if (key === undefined) return junk;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: withValueAt(value[key], rest, junk),
  });
}

test('malformed bodies, queries and ids never get a 500', async () => {
  const scene = await setScene();
  const rules = RULES.filter(([route]) => !/DELETE \/me$|sign-out/.test(route));
  const spoil = fc.record({
    rule: fc.nat(rules.length - 1),
    part: fc.nat(999),
    junk: fc.nat(JUNK.length - 1),
    where: fc.constantFrom('body', 'body', 'body', 'id', 'query', 'raw'),
  });
  const RAW_BODIES = [
    '{',
    '[]',
    '"a"',
    '{"__proto__":{"a":1}}',
    `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
    `{"areas":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    `{"name":"${'x'.repeat(300_000)}"}`,
  ];
  const statuses = new Set();

  async function survives({ rule, part, junk, where }) {
    const [route, owner, thing, , bodyOf] = rules[rule];
    const text =
      part % 9 === 0
        ? '%E0%A4%A'
        : encodeURIComponent(
            Buffer.from(typeof JUNK[junk] === 'string' ? JUNK[junk] : JSON.stringify(JUNK[junk])).toString(),
          );
    const [path, query = ''] = pathFor(route, where === 'id' ? text.slice(0, 2000) : scene[thing]?.id).split(
      '?',
    );
    const names = ['cursor', 'limit', 'state', 'area', 'lat', 'lng', 'widen', 'kind', 'q'];
    const name = names[part % names.length];
    const spoiltQuery =
      where === 'query'
        ? `${query.replace(new RegExp(`\\b${name}=[^&]*`), '')}&${name}=${text.slice(0, 8000)}`
        : query;
    const body = bodyOf?.(scene) ?? {};
    const paths = pathsIn(body);
    const sent =
      where === 'raw'
        ? RAW_BODIES[part % RAW_BODIES.length]
        : JSON.stringify(where === 'body' ? withValueAt(body, paths[part % paths.length], JUNK[junk]) : body);
    const headers = { Authorization: `Bearer ${scene[owner].token}`, 'Content-Type': 'application/json' };
    const response = await fetch(`${url}/api${path}?${spoiltQuery}`, {
      method: methodOf(route),
      headers,
      body: methodOf(route) === 'GET' ? undefined : sent,
    });
    assert.ok(
      response.status < 500,
      `${route} ${spoiltQuery.slice(0, 99)} ${sent.slice(0, 400)}: ${await response.text()}`,
    );
    statuses.add(response.status);
  }
  await fc.assert(fc.asyncProperty(spoil, survives), {
    seed: 7,
    numRuns: Number(process.env.FUZZ_RUNS ?? 2500),
    unbiased: true,
    endOnFailure: true,
  });
  assert.deepEqual(
    [200, 400, 404, 413].filter((status) => !statuses.has(status)),
    [],
  );
});
