import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createClient, mailTo } from './support/apiClient';
import { newEmail, requestSignInMail, secretsIn, signUp } from './support/builders';
import { tablesHolding } from './support/inspect';
import { assertInvalid, assertRefused, startTestServer } from './support/testServer';

const { url, db, guest } = await startTestServer();

const verify = (proof) => guest.attempt('POST', '/auth/verify', proof);
const otherCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('the link and the code work once between them, for one account however its address is typed', async () => {
  await guest.post('/auth/link', { email: ' Pat@Example.ORG ' });
  const first = secretsIn((await mailTo(url, 'pat@example.org'))[0]);
  assert.equal((await fetch(`${url}/sign-in/link?token=${first.token}`)).status, 200);
  const { user, sessionToken } = await guest.post('/auth/verify', { token: first.token });
  assert.deepEqual([user.email, user.displayName], ['pat@example.org', null]);
  await assertInvalid(verify({ token: first.token }), 'token');
  await assertInvalid(verify({ email: 'pat@example.org', code: first.code }), 'code');

  const { code } = await requestSignInMail(url, 'pat@example.org');
  const again = await guest.post('/auth/verify', {
    email: 'PAT@example.org',
    code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
  });
  assert.equal(again.user.id, user.id);

  await createClient(url, again.sessionToken).post('/auth/sign-out');
  await assertRefused(createClient(url, again.sessionToken).attempt('GET', '/me'), 401);
  assert.equal((await createClient(url, sessionToken).get('/me')).id, user.id);
});

test('no token or code is stored', async () => {
  const { token } = await requestSignInMail(url, newEmail());
  const { sessionToken } = await guest.post('/auth/verify', { token });
  assert.deepEqual([await tablesHolding(db, token), await tablesHolding(db, sessionToken)], [[], []]);
});

test('a link lapses after 15 minutes', async () => {
  const email = newEmail();
  const { token } = await requestSignInMail(url, email);
  await sql`update sign_in_requests set expires_at = expires_at - interval '15 minutes' where email = ${email}`.execute(
    db,
  );
  await assertInvalid(verify({ token }), 'token', /expired/);
});

test('five wrong codes end a mail, and ten in a day leave only the link', async () => {
  const email = newEmail();
  for (let round = 0; round < 2; round++) {
    const { code } = await requestSignInMail(url, email);
    const guesses = await Promise.all(
      Array.from({ length: 8 }, () => verify({ email, code: otherCode(code) })),
    );
    assert.equal(guesses.filter(({ body }) => /not right/.test(body.message)).length, 5);
    assert.ok((await verify({ email, code })).status >= 400);
  }
  const { code, token } = await requestSignInMail(url, email);
  await assertRefused(verify({ email, code }), 429, /link/);
  assert.equal((await verify({ token })).status, 200);
});

test('an address gets five mails an hour, and the answer never tells whether it has an account', async () => {
  const [member, stranger] = [(await signUp(url)).email, newEmail()];
  assert.deepEqual(
    await guest.post('/auth/link', { email: member }),
    await guest.post('/auth/link', { email: stranger }),
  );
  const burst = await Promise.all(
    Array.from({ length: 7 }, () => guest.attempt('POST', '/auth/link', { email: stranger })),
  );
  assert.deepEqual(burst.map(({ status }) => status).sort(), [200, 200, 200, 200, 429, 429, 429]);
  assert.equal((await mailTo(url, stranger)).length, 5);
});

test('a home ZIP code must be real, and a push token follows its phone', async () => {
  const [first, second] = [await signUp(url), await signUp(url)];
  await assertInvalid(first.attempt('PATCH', '/me', { homeZip: '00000' }), 'homeZip');
  await assertInvalid(first.attempt('PATCH', '/me', { email: 'other@example.org' }), 'email');
  await first.patch('/me', { pushToken: 'phone-1' });
  assert.equal((await second.patch('/me', { pushToken: 'phone-1' })).pushToken, 'phone-1');
  assert.equal((await first.get('/me')).pushToken, null);
  await second.post('/auth/sign-out');
  assert.deepEqual(await tablesHolding(db, 'phone-1'), []);
});
