import {
  SLOT_HOLDING_STATES,
  type CampaignRef,
  type Page,
  type PageQuery,
  type Pledge,
  type PledgeQueueQuery,
} from '@goodround/contract';
import type { SelectQueryBuilder } from 'kysely';
import { notFound } from '../../config/refusal';
import { campaignRef, toRole, type RoleFacts } from '../../models/campaigns';
import { pageOf } from '../../models/paging';
import { ownProfile } from '../../models/profiles';
import type { Db, Row, Tables } from '../../models/tables';
import type { Context } from '../../services/context';

type PledgeRow = Row<'pledges'> &
  RoleFacts & {
    campaign: CampaignRef;
    organizerId: string | null;
    displayName: string | null;
    email: string | null;
  };

function selectPledges(db: Db): SelectQueryBuilder<Tables, 'pledges', PledgeRow> {
  return db
    .selectFrom('pledges')
    .innerJoin('roles', 'roles.id', 'pledges.roleId')
    .innerJoin('profiles', 'profiles.id', 'pledges.orgId')
    .leftJoin('users', 'users.id', 'pledges.userId')
    .selectAll('pledges')
    .select(['campaignId', 'title', 'shiftStart', 'shiftEnd', 'mode', 'location', 'slots', 'filled'])
    .select([
      'ownerUserId as organizerId',
      'displayName',
      'email',
      campaignRef('roles.campaignId').as('campaign'),
    ]) as SelectQueryBuilder<Tables, 'pledges', PledgeRow>;
}

function toPledge(row: PledgeRow, viewerId: string): Pledge {
  const { id, userId, roleId, note, state, reportedHours, reportNote, decisionReason, campaign } = row;
  const isAdmitted = viewerId === row.organizerId || SLOT_HOLDING_STATES.includes(state);
  return {
    id,
    userId,
    roleId,
    note,
    state,
    reportedHours,
    reportNote,
    decisionReason,
    createdAt: row.createdAt.toISOString(),
    role: toRole({ ...row, id: roleId }, isAdmitted),
    campaign,
    volunteer: row.email ? { displayName: row.displayName, email: row.email } : null,
  };
}

/** A pledge is there for its volunteer and its organizer alone. */
export async function readPledge(db: Db, userId: string, id: string): Promise<Pledge> {
  const row = await selectPledges(db).where('pledges.id', '=', id).executeTakeFirst();
  if (!row || ![row.userId, row.organizerId].includes(userId)) throw notFound('pledge');
  return toPledge(row, userId);
}

export function listOwnPledges({ db }: Context, userId: string, page: PageQuery): Promise<Page<Pledge>> {
  const own = selectPledges(db).where('pledges.userId', '=', userId);
  return pageOf(own, { ...page, table: 'pledges' }, (row) => toPledge(row, userId));
}

/** Those who wait for a decision come longest-waiting first. */
export async function listPledgeQueue(
  { db }: Context,
  userId: string,
  { state, ...page }: PledgeQueueQuery,
): Promise<Page<Pledge>> {
  const org = await ownProfile(db, userId, 'org');
  const queue = selectPledges(db).where('pledges.orgId', '=', org.id).where('pledges.state', '=', state);
  const oldestFirst = state === 'pending' || state === 'reported';
  return pageOf(queue, { ...page, table: 'pledges', oldestFirst }, (row) => toPledge(row, userId));
}
