import { sql } from 'kysely';
import { notFound } from '../config/refusal';
import type { Db, Row, Trx } from '../models/tables';

const WRITERS_LOCK = 7301;

/**
 * Every change to shared state runs in here, and calls `lockProfiles` or `lockCampaign` before it changes a row.
 * That one order is what keeps writers from deadlocking. Never call an outside service inside it.
 */
export function write<T>(db: Db, action: (trx: Trx) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock_shared(${WRITERS_LOCK})`.execute(trx);
    return action(trx);
  });
}

/** Waits for all other writers and keeps them out, for a change that reaches too far to lock in order. */
export function writeAlone<T>(db: Db, action: (trx: Trx) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(${WRITERS_LOCK})`.execute(trx);
    return action(trx);
  });
}

/** Locks nonprofits, then sponsors, each in id order, and gives them as they now stand. */
export async function lockProfiles(trx: Trx, ids: string[]): Promise<Row<'profiles'>[]> {
  if (ids.length === 0) return [];
  return trx
    .selectFrom('profiles')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('kind')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export interface LockedCampaign {
  campaign: Row<'campaigns'>;
  org: Row<'profiles'>;
  sponsors: Row<'profiles'>[];
}

/**
 * Locks a campaign's nonprofit and then its sponsors. That guards all that hangs from the campaign:
 * roles, pledges, gifts, offers and coupons. Read those after this call, not before.
 */
export async function lockCampaign(trx: Trx, id: string, newSponsorId?: string): Promise<LockedCampaign> {
  const campaignRow = trx.selectFrom('campaigns').where('id', '=', id);
  const { orgId } = await campaignRow.select('orgId').executeTakeFirstOrThrow(() => notFound('campaign'));
  const [org] = await lockProfiles(trx, [orgId]);
  const offers = await trx
    .selectFrom('sponsorships')
    .select('sponsorId')
    .where('campaignId', '=', id)
    .execute();
  const sponsorIds = offers.map((offer) => offer.sponsorId).concat(newSponsorId ?? []);
  const sponsors = await lockProfiles(trx, sponsorIds);
  return { campaign: await campaignRow.selectAll().executeTakeFirstOrThrow(), org: org!, sponsors };
}

/** Makes transactions about one thing that has no row, such as an e-mail address, take turns. */
export async function takeTurn(trx: Trx, subject: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${WRITERS_LOCK}, hashtext(${subject}))`.execute(trx);
}
