import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { freePort } from '../../scripts/freePort';
import { createLogger } from '../config/logger';
import { readSettings } from '../config/settings';
import { seededRandom } from '../demo/seededRandom';
import { openDatabase } from '../models/openDatabase';
import { approvedOffer, orgInput, publishCampaign, sponsorInput } from './support/builders';
import { eventually, eventuallyPasses } from './support/eventually';
import { decide, startGift, visit } from './support/gifts';
import { assertBooksBalance } from './support/inspect';
import { startPayPal, startSmtp } from './support/outsideServices';
import { spawnServer } from './support/serverProcess';
import { createTestDatabase, onlyOnPostgres } from './support/testDatabase';
import { TEST_SETTINGS } from './support/testServer';

const GIFTS = 200;
const FATES = [
  'paid',
  'paid',
  'paid',
  'abandoned after approval',
  'cancelled',
  'late',
  'refused',
  'declined',
  'held and cleared',
  'held and denied',
  'refunded',
  'part refunded',
];
const CAPTURE_OF = {
  refused: { issue: 'INSTRUMENT_DECLINED' },
  declined: 'DECLINED',
  'held and cleared': 'PENDING',
  'held and denied': 'PENDING',
};

test(
  '200 gifts through faults and a crash leave both sets of books equal to the cent',
  onlyOnPostgres,
  async (t) => {
    const random = seededRandom(200);
    const [database, smtp, port] = [await createTestDatabase(), await startSmtp(), await freePort()];
    const url = `http://127.0.0.1:${port}`;
    const paypal = await startPayPal(url);
    const settings = {
      ...TEST_SETTINGS,
      ...smtp.settings,
      ...paypal.settings,
      PORT: String(port),
      DATABASE_URL: database.url,
    };
    let server = await spawnServer(settings);
    const db = await openDatabase(readSettings(settings), createLogger('silent'));
    t.after(async () => {
      await server.stop();
      paypal.close();
      await Promise.all([smtp.close(), db.destroy()]);
      await database.drop();
    });

    const [manager, ...people] = await Promise.all(Array.from({ length: 14 }, () => smtp.signUp(url)));
    await manager.post(`/sponsors/${(await manager.post('/sponsors', sponsorInput())).id}/publish`);
    const campaigns = [];
    for (const organizer of people.splice(0, 3)) {
      await organizer.post(`/orgs/${(await organizer.post('/orgs', orgInput())).id}/publish`);
      campaigns.push(await publishCampaign(organizer));
      await approvedOffer(manager, organizer, campaigns.at(-1));
    }

    const plans = Array.from({ length: GIFTS }, (_, index) => ({
      key: `gift-${index}`,
      fate: random.pick(FATES),
      donor: random.pick(people),
      campaign: random.pick(campaigns),
      cents: random.whole(100, 40_000),
    }));
    const planOf = (order) => plans.find(({ id }) => id === order.unit.custom_id);
    let captures = 0;
    let restarted;
    Object.assign(paypal.script, {
      mishap: () => random.pick([...Array(8).fill(undefined), 'fail', 'drop reply']),
      webhookDelaysMs: () => random.pick([[], [0], [0, 0], [900], [1500, 10]]),
      capture(order) {
        // PayPal goes on to take this money, and the server never hears the answer.
        if (++captures === 40)
          restarted = server.stop('SIGKILL').then(async () => (server = await spawnServer(settings)));
        return CAPTURE_OF[planOf(order).fate] ?? 'COMPLETED';
      },
    });

    const insist = (action) => eventually(() => action().catch(() => sleep(400)), 120_000);
    const age = (id) =>
      sql`update donations set created_at = created_at - interval '10 minutes', check_at = now() where id = ${id}`.execute(
        db,
      );

    async function play(plan) {
      const tap = () =>
        insist(() => startGift(plan.donor, plan.campaign, plan.cents, { 'Idempotency-Key': plan.key }));
      const [gift, doubleTap] = await Promise.all([tap(), tap()]);
      assert.equal(doubleTap.id, gift.id);
      plan.id = gift.id;
      if (plan.fate === 'late') await age(gift.id);
      const back = await decide(gift, plan.fate === 'cancelled' ? 'cancel' : 'approve');
      if (plan.fate !== 'abandoned after approval')
        await Promise.allSettled([visit(back), plan.donor.get(`/donations/${gift.id}`)]);
      if (plan.fate === 'cancelled') await age(gift.id);
      if (!/held|refunded/.test(plan.fate)) return;

      const order = paypal.books.orders.get(gift.approveUrl.split('=')[1]);
      await eventually(() => order.capture, 120_000);
      if (plan.fate.startsWith('held')) {
        await age(gift.id);
        await sleep(plan.cents % 2500);
        paypal.books.setCapture(order, plan.fate === 'held and cleared' ? 'COMPLETED' : 'DECLINED');
      } else {
        paypal.books.refund(order.capture.id, Math.ceil(plan.cents / 3));
        if (plan.fate === 'refunded') paypal.books.refund(order.capture.id);
      }
    }
    await Promise.all(plans.map(play));
    assert.ok(await restarted);

    const expectedState = ({ fate }) =>
      fate === 'refunded' ? fate : /paid|abandoned|cleared|part/.test(fate) ? 'succeeded' : 'failed';
    const orders = [...paypal.books.orders.values()];
    // The sweeper may still be capturing approved orders, so both sets of books are read afresh each time.
    const gifts = await eventuallyPasses(async () => {
      // Checks that are minutes away are brought forward, as time would. Nothing else is touched.
      await sql`update donations set check_at = now() where check_at > now()`.execute(db);
      await sleep(2000);
      const rows = await db.selectFrom('donations').selectAll().execute();
      const ours = rows.map(({ id, state, captureUnsettled, succeededAt, amountCents, refundedCents }) => [
        id,
        { state, captureUnsettled, keptCents: succeededAt ? amountCents - refundedCents : 0 },
      ]);
      const theirs = orders.map((order) => [
        order.unit.custom_id,
        {
          state: expectedState(planOf(order)),
          captureUnsettled: false,
          keptCents: paypal.books.keptCents(order),
        },
      ]);
      assert.deepEqual(Object.fromEntries(ours), Object.fromEntries(theirs));
      return rows;
    }, 120_000);
    assert.deepEqual([orders.length, gifts.length], [GIFTS, GIFTS]);
    await assertBooksBalance(db);

    // A mail that was sent just as the server died goes again under the same Message-ID, and is one receipt.
    await sql`update notices set due_at = now()`.execute(db);
    await eventually(async () => (await db.selectFrom('notices').selectAll().execute()).length === 0);
    const receipts = new Map(
      smtp.mails
        .filter(({ subject }) => subject.startsWith('Receipt'))
        .map(({ messageId, text }) => [messageId, /Transaction ID: (\w+)/.exec(text)[1]]),
    );
    assert.deepEqual(
      [...receipts.values()].sort(),
      gifts
        .filter(({ succeededAt }) => succeededAt)
        .map(({ providerRef }) => providerRef)
        .sort(),
    );
  },
);
