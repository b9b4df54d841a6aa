import {
  centerOf,
  type DiscoverItem,
  type LedgerEntry,
  type Page,
  type PageQuery,
  type PledgeState,
  type ProfileKind,
  type UpcomingQuery,
  type Waiting,
} from '@goodround/contract';
import { sql, type RawBuilder } from 'kysely';
import { invalid } from '../../config/refusal';
import { pageOf } from '../../models/paging';
import { ownProfile } from '../../models/profiles';
import type { Context } from '../../services/context';
import { discover } from '../discovery';

export async function listLedger(
  { db }: Context,
  userId: string,
  kind: ProfileKind,
  page: PageQuery,
): Promise<Page<LedgerEntry>> {
  const { id: ownerId } = await ownProfile(db, userId, kind);
  const entries = db.selectFrom('ledgerEntries').selectAll().where('profileId', '=', ownerId);
  return pageOf(entries, { ...page, table: 'ledgerEntries' }, ({ id, deltaCents, reason, createdAt }) => ({
    id,
    ownerType: kind,
    ownerId,
    deltaCents,
    reason,
    createdAt: createdAt.toISOString(),
  }));
}

export async function countWaiting({ db }: Context, userId: string): Promise<Waiting> {
  const org = await ownProfile(db, userId, 'org');
  const count = (table: 'pledges' | 'sponsorships', state: PledgeState | 'requested'): RawBuilder<number> =>
    sql`(select count(*) from ${sql.table(table)} where org_id = ${org.id} and state = ${state})`;
  return db
    .selectNoFrom([
      count('pledges', 'pending').as('pledges'),
      count('pledges', 'reported').as('reports'),
      count('sponsorships', 'requested').as('sponsorships'),
    ])
    .executeTakeFirstOrThrow();
}

/** Two circles overlap when a search from one's centre, widened by its radius, finds the other. */
export async function listUpcomingCampaigns(
  context: Context,
  userId: string,
  { area: areaIndex, ...page }: UpcomingQuery,
): Promise<Page<DiscoverItem>> {
  const area = (await ownProfile(context.db, userId, 'sponsor')).areas[areaIndex];
  if (!area) throw invalid({ area: 'Your profile has no such area' });
  return discover(context, { ...page, ...centerOf(area), kind: 'campaigns', widen: area.radiusMiles });
}
