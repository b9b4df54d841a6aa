import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  approvedPledge,
  orgInput,
  publishCampaign,
  publishVolunteering,
  roleInput,
} from './support/builders';
import { eventually } from './support/eventually';
import { give } from './support/gifts';
import { startSmtp } from './support/outsideServices';
import { startTestServer } from './support/testServer';

const smtp = await startSmtp();
const { url, db, context } = await startTestServer({
  ...smtp.settings,
  MAIL_FROM: 'hello@goodround.example.org',
});
after(() => smtp.close());

const pushes = [];
context.push.send = async (push) => pushes.push(push);

const organizer = await smtp.signUp(url);
await organizer.post(`/orgs/${(await organizer.post('/orgs', orgInput())).id}/publish`);
const allSent = () =>
  eventually(async () => (await db.selectFrom('notices').selectAll().execute()).length === 0);

test('a mail outage blocks nothing and loses nothing', async () => {
  const [donor, campaign] = [await smtp.signUp(url), await publishCampaign(organizer)];
  smtp.isDown = true;
  assert.equal((await give(donor, campaign)).state, 'succeeded');
  const signingUp = smtp.signUp(url);
  await eventually(() => smtp.refusals >= 2);
  smtp.isDown = false;
  assert.ok((await (await signingUp).get('/me')).id);
  await allSent();
  assert.deepEqual(
    smtp.mailsTo(donor.email, /^Receipt/).map(({ from }) => from.text),
    ['hello@goodround.example.org'],
  );
});

test("people's text stays text in a mail", async () => {
  const title = 'Fun\r\nBcc: other@example.org "><script>';
  const { roles } = await publishVolunteering(organizer, undefined, { title });
  await (await smtp.signUp(url)).post('/pledges', { roleId: roles[0].id });
  const { subject, recipients, html } = await eventually(() => smtp.mailsTo(organizer.email, /Bcc/)[0]);
  assert.deepEqual(
    [subject, recipients, html],
    ['New pledge: Fun Bcc: other@example.org "><script>', [organizer.email], false],
  );
});

test('the toggles govern all but receipts and sign-in', async () => {
  const { roles } = await publishVolunteering(organizer, [
    roleInput({ title: 'Pushed' }),
    roleInput({ title: 'Mailed' }),
  ]);
  const person = await smtp.signUp(url);
  await person.patch('/me', { pushToken: 'phone', notifyEmail: false });
  await approvedPledge(person, organizer, roles[0]);
  await person.patch('/me', { notifyPush: false });
  await give(person, await publishCampaign(organizer));
  await person.patch('/me', { notifyEmail: true });
  await approvedPledge(person, organizer, roles[1]);
  await allSent();
  assert.deepEqual(
    pushes.map(({ token, title }) => [token, title]),
    [['phone', 'Pledge approved: Pushed']],
  );
  assert.deepEqual(
    smtp
      .mailsTo(person.email, /./)
      .map(({ subject }) => subject)
      .sort(),
    ['Pledge approved: Mailed', 'Receipt for your gift to Maple Pantry', 'Sign in to Goodround'],
  );
});
