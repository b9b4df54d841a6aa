import { beforeEach } from 'node:test';
import { sql } from 'kysely';
import { sweepDonations } from '../../controllers/donations/sweep';
import { smoothScript } from '../../demo/paypal/script';
import { mailTo } from './apiClient';
import { newOrganizer, publishCampaign, signUp } from './builders';
import { startTestServer } from './testServer';

/** A server on which nothing happens by itself, with no jobs and no webhooks, and a fresh campaign for each test. */
export async function startGiftScene() {
  const server = await startTestServer({}, { jobs: false });
  const {
    url,
    db,
    context,
    standIns: { paypal },
  } = server;
  const scene = {
    ...server,
    paypal,
    read: ({ id }) => scene.donor.get(`/donations/${id}`),
    stored: ({ id }) => db.selectFrom('donations').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
    orderOf: ({ id }) => [...paypal.books.orders.values()].find(({ unit }) => unit.custom_id === id),
    org: () => scene.organizer.get(`/orgs/${scene.organizer.org.id}`),
    mails: async (subject) =>
      (await mailTo(url, scene.donor.email)).filter((mail) => subject.test(mail.subject)),
    passDeadline: ({ id }) =>
      sql`update donations set created_at = created_at - interval '10 minutes' where id = ${id}`.execute(db),
    async sweep({ id }) {
      await sql`update donations set check_at = now() - interval '1 second' where id = ${id} and check_at is not null`.execute(
        db,
      );
      await sweepDonations(context);
    },
  };
  beforeEach(async () => {
    Object.assign(paypal.script, smoothScript(), { webhookDelaysMs: () => [] });
    scene.organizer = await newOrganizer(url);
    scene.donor = await signUp(url);
    scene.campaign = await publishCampaign(scene.organizer);
  });
  return scene;
}
