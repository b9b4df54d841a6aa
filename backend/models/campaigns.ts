import type { CampaignRef, CampaignState, CampaignSummary, VolunteerRole } from '@goodround/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db, Row } from './tables';

export function stateOf(campaign: Pick<Row<'campaigns'>, 'status' | 'startAt' | 'endAt'>): CampaignState {
  if (campaign.status !== 'published') return campaign.status;
  const now = new Date();
  if (now >= campaign.endAt) return 'ended';
  return now >= campaign.startAt ? 'active' : 'scheduled';
}

export function toCampaignSummary(campaign: Row<'campaigns'> & { orgName: string }): CampaignSummary {
  return {
    id: campaign.id,
    orgId: campaign.orgId,
    orgName: campaign.orgName,
    type: campaign.type,
    title: campaign.title,
    goalCents: campaign.goalCents,
    raisedCents: campaign.raisedCents,
    startAt: campaign.startAt.toISOString(),
    endAt: campaign.endAt.toISOString(),
    timeZone: campaign.timeZone,
    state: stateOf(campaign),
  };
}

/** Selects, as one value, the campaign whose id is in that column of the outer query. */
export function campaignRef(idColumn: string): RawBuilder<CampaignRef> {
  return sql`(
    select json_build_object(
      'id', c.id, 'orgId', o.id, 'orgName', o.name, 'type', c.type, 'title', c.title, 'timeZone', c.time_zone
    )
    from campaigns c join profiles o on o.id = c.org_id
    where c.id = ${sql.ref(idColumn)}
  )`;
}

export function currentRoles(db: Db, campaignId: string): Promise<Row<'roles'>[]> {
  return db
    .selectFrom('roles')
    .selectAll()
    .where((eb) => eb.and({ campaignId, removed: false }))
    .orderBy('position')
    .execute();
}

export type RoleFacts = Omit<Row<'roles'>, 'position' | 'removed'>;

/** A virtual role's location is its way in, so only the organizer and approved volunteers get it. */
export function toRole(role: RoleFacts, viewerIsAdmitted: boolean): VolunteerRole {
  return {
    id: role.id,
    campaignId: role.campaignId,
    title: role.title,
    shiftStart: role.shiftStart.toISOString(),
    shiftEnd: role.shiftEnd.toISOString(),
    mode: role.mode,
    location: role.mode === 'in_person' || viewerIsAdmitted ? role.location : null,
    slots: role.slots,
    filled: role.filled,
  };
}
