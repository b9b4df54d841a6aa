import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DISCOVER_KINDS } from '@goodround/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { settleDonation } from '../controllers/donations/settle';
import { dropOldGiftsFromScores } from '../controllers/donations/dropOldGifts';
import { allItems } from './support/apiClient';
import {
  approvedOffer,
  BARRE,
  completedPledge,
  newOrganizer,
  newSponsorManager,
  publishCampaign,
  publishVolunteering,
  signUp,
  startedRoleInput,
} from './support/builders';
import { give } from './support/gifts';
import { assertBooksBalance } from './support/inspect';
import { startTestServer } from './support/testServer';

const { url, db, guest, context, standIns } = await startTestServer({}, { jobs: false, sampleData: true });
standIns.paypal.script.webhookDelaysMs = () => [];

test('the samples are labelled, serve 10001, and score by their own gifts, hours and coupons', async () => {
  for (const kind of DISCOVER_KINDS) {
    const rows = await allItems(guest, `/discover?kind=${kind}&lat=40.7484&lng=-73.9967`);
    assert.ok(
      rows.length > 10 && rows[0].impactScore > 0 && rows.every(({ name }) => name.endsWith('(sample)')),
      kind,
    );
  }
  await assertBooksBalance(db);
});

test('stored scores equal the formulas after any run of gifts, refunds, hours, redemptions and years', async () => {
  const step = fc.record({
    what: fc.constantFrom(
      'give',
      'give',
      'give',
      'refund',
      'refund',
      'volunteer',
      'redeem',
      'redeem',
      'age',
      'edit',
    ),
    which: fc.nat(99),
    cents: fc.integer({ min: 100, max: 900_000 }),
  });
  const managers = [await newSponsorManager(url), await newSponsorManager(url)];
  const orgs = [];
  for (const organizer of [await newOrganizer(url), await newOrganizer(url)]) {
    const campaign = await publishCampaign(organizer);
    const shifts = await publishVolunteering(organizer, [startedRoleInput({ slots: 500 })]);
    for (const [at, minDonationCents] of [
      [0, 100],
      [0, 300_000],
      [1, 500_000],
    ])
      await approvedOffer(managers[at], organizer, campaign, { minDonationCents, maxRedemptions: 6 });
    await approvedOffer(managers[1], organizer, shifts);
    orgs.push({ organizer, campaign, role: shifts.roles[0] });
  }
  const donor = await signUp(url);
  const gifts = [await give(donor, orgs[0].campaign)];

  async function take({ what, which, cents }) {
    const [{ organizer, campaign, role }, gift] = [orgs[which % 2], gifts[which % gifts.length]];
    if (what === 'give') gifts.push(await give(donor, campaign, cents));
    if (what === 'volunteer')
      await completedPledge(await signUp(url), organizer, role, (50 + (cents % 2351)) / 100);
    if (what === 'edit')
      await organizer.patch(`/orgs/${organizer.org.id}`, { areas: [{ ...BARRE, radiusMiles: 5 + which }] });
    if (what === 'refund') {
      standIns.paypal.books.refund(gift.providerRef, which % 3 ? Math.ceil(cents / 9) : undefined);
      await settleDonation(context, gift.id);
    }
    if (what === 'age') {
      await sql`update donations set succeeded_at = succeeded_at - ${which % 2 ? 7 : 13} * interval '1 month' where id = ${gift.id}`.execute(
        db,
      );
      await dropOldGiftsFromScores(context);
    }
    if (what === 'redeem') {
      const coupons = await db
        .selectFrom('coupons')
        .select('code')
        .where('userId', 'is not', null)
        .orderBy('id')
        .execute();
      for (const manager of managers)
        await manager.attempt('POST', '/coupons/redeem', coupons[which % coupons.length]);
    }
  }

  const balances = async (steps) => {
    for (const one of steps) await take(one);
    await assertBooksBalance(db);
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 15 }), balances), {
    seed: 5,
    numRuns: 15,
    endOnFailure: true,
  });
  const { rows } =
    await sql`select bool_or(state = 'refunded') and bool_or(state = 'succeeded' and not in_score) as varied from donations`.execute(
      db,
    );
  assert.ok(rows[0].varied);
});
