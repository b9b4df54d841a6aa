import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailTo } from './support/apiClient';
import {
  approvedPledge,
  campaignInput,
  hoursFromNow,
  newOrganizer,
  publishVolunteering,
  roleInput,
  signUp,
  startedRoleInput,
} from './support/builders';
import { assertBooksBalance, assertChangesNothing } from './support/inspect';
import { onlyOnPostgres } from './support/testDatabase';
import { assertInvalid, assertRefused, startTestServer } from './support/testServer';

const { url, db, guest } = await startTestServer({}, { jobs: false });
const organizer = await newOrganizer(url);

const newRole = async (input) => (await publishVolunteering(organizer, [input])).roles[0];
const mailed = async ({ email }, words) =>
  (await mailTo(url, email)).some(({ subject, text }) => words.test(`${subject} ${text}`));

test('a pledge goes from pending to completed through a dispute, and its hours count once', async () => {
  const [own, volunteer] = [await newOrganizer(url), await signUp(url)];
  const {
    roles: [role],
  } = await publishVolunteering(own, [startedRoleInput()]);
  const { id, state } = await volunteer.post('/pledges', { roleId: role.id, note: 'Happy to' });
  assert.equal(state, 'pending');
  assert.deepEqual(
    (await own.get('/me/org/pledges')).items.map((pledge) => pledge.volunteer),
    [{ displayName: 'Pat Lee', email: volunteer.email }],
  );
  assert.equal((await own.post(`/pledges/${id}/approve`)).role.filled, 1);
  await volunteer.post(`/pledges/${id}/report`, { hours: 8 });
  assert.deepEqual(await own.get('/me/org/waiting'), { pledges: 0, reports: 1, sponsorships: 0 });
  await own.post(`/pledges/${id}/dispute`, { reason: 'We closed at noon' });
  await volunteer.post(`/pledges/${id}/report`, { hours: 2.25 });
  const confirmations = await Promise.all([1, 2].map(() => own.attempt('POST', `/pledges/${id}/confirm`)));
  assert.deepEqual(confirmations.map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await guest.get(`/orgs/${own.org.id}`)).impactScore, 56.25);
  for (const words of [/New pledge/, /reported 8 hours/]) assert.ok(await mailed(own, words), words);
  for (const words of [/Pledge approved/, /disputed.*We closed at noon/s, /Hours confirmed/])
    assert.ok(await mailed(volunteer, words), words);
});

test('every move that a state forbids, or by the wrong person, is refused and changes nothing', async () => {
  const allowed = {
    pending: ['approve', 'decline', 'cancel'],
    approved: ['cancel', 'report'],
    declined: [],
    cancelled: [],
    reported: ['confirm', 'dispute'],
    disputed: ['report'],
    completed: [],
  };
  const routes = {
    pending: [],
    approved: ['approve'],
    declined: ['decline'],
    cancelled: ['cancel'],
    reported: ['approve', 'report'],
    disputed: ['approve', 'report', 'dispute'],
    completed: ['approve', 'report', 'confirm'],
  };
  const [volunteer, stranger] = [await signUp(url), await newOrganizer(url)];
  const parties = (move) =>
    ['cancel', 'report'].includes(move) ? [volunteer, organizer] : [organizer, volunteer];
  for (const [state, route] of Object.entries(routes)) {
    const { id } = await volunteer.post('/pledges', { roleId: (await newRole(startedRoleInput())).id });
    const make = (person, move) =>
      person.attempt('POST', `/pledges/${id}/${move}`, move === 'report' ? { hours: 1 } : { reason: 'No' });
    for (const move of route) await make(parties(move)[0], move);
    assert.equal((await volunteer.get(`/pledges/${id}`)).state, state);
    await assertChangesNothing(db, async () => {
      for (const move of ['approve', 'decline', 'cancel', 'report', 'confirm', 'dispute']) {
        const [right, wrong] = parties(move);
        await assertRefused(make(wrong, move), 403);
        await assertRefused(make(stranger, move), 404);
        if (!allowed[state].includes(move)) await assertRefused(make(right, move), 409, new RegExp(state));
      }
    });
  }
});

test('a full role takes pledges but no approval, until a cancellation frees its slot', async () => {
  const [role, first, second] = [
    await newRole(roleInput({ slots: 1 })),
    await signUp(url),
    await signUp(url),
  ];
  const held = await approvedPledge(first, organizer, role);
  const waiting = await second.post('/pledges', { roleId: role.id });
  await assertRefused(organizer.attempt('POST', `/pledges/${waiting.id}/approve`), 409, /^Role is full$/);
  await first.post(`/pledges/${held.id}/cancel`);
  assert.equal((await organizer.post(`/pledges/${waiting.id}/approve`)).role.filled, 1);
  assert.equal((await first.post('/pledges', { roleId: role.id })).state, 'pending');
});

test('pledges and reports are refused where the rules say', async () => {
  const [role, volunteer] = [await newRole(roleInput()), await signUp(url)];
  const over = await newRole(roleInput({ shiftStart: hoursFromNow(-3), shiftEnd: hoursFromNow(-1) }));
  const draft = await organizer.post(
    '/campaigns',
    campaignInput({ type: 'volunteering', roles: [roleInput()] }),
  );
  const { id } = await approvedPledge(volunteer, organizer, role);
  await assertRefused(volunteer.attempt('POST', '/pledges', { roleId: role.id }), 409, /already pledged/);
  await assertRefused(volunteer.attempt('POST', '/pledges', { roleId: over.id }), 409, /ended/);
  await assertRefused(
    volunteer.attempt('POST', '/pledges', { roleId: draft.roles[0].id }),
    409,
    /not published/,
  );
  await assertRefused(organizer.attempt('POST', '/pledges', { roleId: role.id }), 403, /your own/);
  await assertRefused(
    volunteer.attempt('POST', `/pledges/${id}/report`, { hours: 3 }),
    409,
    /once the shift has started/,
  );
  for (const hours of [0.4, 25, 1.333, 'many', null])
    await assertInvalid(volunteer.attempt('POST', `/pledges/${id}/report`, { hours }), 'hours');
  await assertInvalid(organizer.attempt('POST', `/pledges/${id}/decline`), 'reason');
});

test("a virtual role's way in is shown only to approved volunteers", async () => {
  const [role, volunteer] = [
    await newRole(roleInput({ mode: 'virtual', location: 'call 555' })),
    await signUp(url),
  ];
  const seenBy = async (person) => (await person.get(`/campaigns/${role.campaignId}`)).roles[0].location;
  const pledge = await volunteer.post('/pledges', { roleId: role.id });
  assert.deepEqual(
    [pledge.role.location, await seenBy(volunteer), await seenBy(guest), await seenBy(organizer)],
    [null, null, null, 'call 555'],
  );
  await organizer.post(`/pledges/${pledge.id}/approve`);
  assert.deepEqual([await seenBy(volunteer), await seenBy(guest)], ['call 555', null]);
});

test('50 approvals at once never overfill a role', onlyOnPostgres, async () => {
  const role = await newRole(roleInput({ slots: 7 }));
  const pledges = await Promise.all(
    Array.from({ length: 50 }, async () => (await signUp(url)).post('/pledges', { roleId: role.id })),
  );
  const answers = await Promise.all(
    pledges.map(({ id }) => organizer.attempt('POST', `/pledges/${id}/approve`)),
  );
  assert.deepEqual(answers.map(({ body }) => body.message ?? body.state).sort(), [
    ...Array(43).fill('Role is full'),
    ...Array(7).fill('approved'),
  ]);
  await assertBooksBalance(db);
});
