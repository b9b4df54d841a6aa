import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restoreProfile, suspendProfile, verifyOrg } from '../controllers/profiles/operator';
import {
  BARRE,
  campaignInput,
  newOrganizer,
  newSponsorManager,
  orgInput,
  publishCampaign,
  signUp,
  sponsorInput,
} from './support/builders';
import { assertInvalid, assertRefused, startTestServer } from './support/testServer';

const { url, guest, context } = await startTestServer();

test('an account has one nonprofit and one sponsor, each with $200 in its ledger', async () => {
  const owner = await signUp(url);
  const attempts = await Promise.all(
    [1, 2, 3].map(() => owner.attempt('POST', '/orgs', orgInput({ taxId: '00-1234567' }))),
  );
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [201, 409, 409]);
  const org = attempts.find(({ status }) => status === 201).body;
  const sponsor = await owner.post('/sponsors', sponsorInput());
  assert.deepEqual(
    [org.status, org.taxId, org.creditCents, org.feesOwedCents, sponsor.creditCents],
    ['draft', '001234567', 20_000, 0, 20_000],
  );
  assert.deepEqual(
    (await owner.get('/me/org/ledger')).items.map(({ deltaCents }) => deltaCents),
    [20_000],
  );
  await assertRefused(owner.attempt('POST', '/sponsors', sponsorInput()), 409, /already has a sponsor/);
});

test("a draft, and a nonprofit's money, are for its owner alone", async () => {
  const owner = await signUp(url);
  const { id } = await owner.post('/orgs', orgInput());
  await assertRefused(guest.attempt('GET', `/orgs/${id}`), 404);
  await owner.post(`/orgs/${id}/publish`);
  const seen = await (await signUp(url)).get(`/orgs/${id}`);
  assert.deepEqual(
    ['paypalEmail', 'creditCents', 'feesOwedCents', 'ownerUserId'].filter((field) => field in seen),
    [],
  );
  assert.deepEqual([seen.taxFiling, seen.filingsSynced], [null, false]);
  await assertRefused(guest.attempt('GET', `/sponsors/${id}`), 404);
});

test('bad input names its field and changes nothing', async () => {
  const { org, ...owner } = await newOrganizer(url);
  const video = (letter) => `youtu.be/${letter.repeat(11)}`;
  const cases = [
    ['areas.0.radiusMiles', { areas: [{ ...BARRE, radiusMiles: 4 }] }],
    ['areas.1.radiusMiles', { areas: [BARRE, { ...BARRE, radiusMiles: 201 }] }],
    ['areas.0.centerLat', { areas: [{ ...BARRE, centerLat: 91 }] }],
    ['areas', { areas: Array(11).fill(BARRE) }],
    ['areas', { areas: [] }],
    ['taxId', { taxId: '1234' }],
    ['name', { name: '  ' }],
    ['story', { story: 'a\0b' }],
    ['story', { story: 'half \ud83d' }],
    ['videoUrls.0', { videoUrls: ['https://vimeo.com/1'] }],
    ['videoUrls', { videoUrls: [...'abcd'].map(video) }],
    ['imageUrls', { imageUrls: Array(11).fill('x') }],
    ['imageUrls.0', { imageUrls: ['https://example.org/a.jpg'] }],
    ['verified', { verified: true }],
  ];
  for (const [field, changes] of cases)
    await assertInvalid(owner.attempt('PATCH', `/orgs/${org.id}`, { contact: 'new', ...changes }), field);
  assert.deepEqual(await owner.get(`/orgs/${org.id}`), org);
});

test('two spellings of a video are one, and a blank link is none', async () => {
  const { org } = await newOrganizer(url, {
    videoUrls: ['youtu.be/aqz-KE-bpKQ', ' ', 'youtube.com/shorts/aqz-KE-bpKQ'],
  });
  assert.deepEqual(org.videoUrls, ['https://www.youtube.com/watch?v=aqz-KE-bpKQ']);
});

test('changing who a nonprofit is, or where it is paid, clears its verification', async () => {
  const { org, patch } = await newOrganizer(url);
  for (const change of [
    { name: 'Other' },
    { taxId: '009999999' },
    { paypalEmail: 'other@example.org' },
    { paypalEmail: '' },
  ]) {
    await verifyOrg(context, org.id);
    const { name, taxId, paypalEmail } = await patch(`/orgs/${org.id}`, {});
    assert.equal(
      (await patch(`/orgs/${org.id}`, { name, taxId, paypalEmail, story: 'New 🌽' })).verified,
      true,
    );
    assert.equal((await patch(`/orgs/${org.id}`, change)).verified, false);
  }
});

test('a suspended profile cannot publish, and a restored draft stays a draft', async () => {
  const owner = await signUp(url);
  const { id } = await owner.post('/sponsors', sponsorInput());
  await suspendProfile(context, id);
  await assertRefused(owner.attempt('POST', `/sponsors/${id}/publish`), 409, /suspended/);
  assert.equal((await restoreProfile(context, id)).status, 'draft');
});

test('a shared link holds the name, as text, and tells nothing of a draft', async () => {
  const name = '"><script>alert(1)</script> $& Co';
  const organizer = await newOrganizer(url, { name });
  const campaign = await publishCampaign(organizer, { title: name });
  const { sponsor } = await newSponsorManager(url, { businessName: name });
  for (const path of [`/orgs/${organizer.org.id}`, `/campaigns/${campaign.id}`, `/sponsors/${sponsor.id}`]) {
    const page = await (await fetch(url + path)).text();
    assert.ok(
      page.includes(
        'property="og:title" content="&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; $&amp; Co"',
      ),
      page,
    );
    assert.ok(!page.includes('<script>alert'));
  }
  const draft = await organizer.post('/campaigns', campaignInput({ title: 'Secret plan' }));
  await organizer.post(`/campaigns/${draft.id}/cancel`);
  const hidden = await fetch(`${url}/campaigns/${draft.id}`);
  assert.deepEqual([hidden.status, (await hidden.text()).includes('Secret')], [404, false]);
});

test('a change that is not sent as JSON is refused, and does not seem to succeed', async () => {
  const organizer = await newOrganizer(url);
  for (const type of ['application/x-www-form-urlencoded', 'application/merge-patch+json', 'text/plain']) {
    await assertInvalid(
      organizer.attempt('PATCH', `/orgs/${organizer.org.id}`, '{"name":"Changed"}', { 'Content-Type': type }),
      'body',
    );
  }
});
