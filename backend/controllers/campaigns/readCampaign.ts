import {
  isOver,
  LIVE_PLEDGE_STATES,
  raisesMoney,
  SLOT_HOLDING_STATES,
  type Campaign,
  type CampaignSummary,
  type Page,
  type PageQuery,
} from '@goodround/contract';
import type { SelectQueryBuilder } from 'kysely';
import { notFound } from '../../config/refusal';
import { currentRoles, stateOf, toCampaignSummary, toRole } from '../../models/campaigns';
import { isFavorite } from '../../models/favorites';
import { liveOffers, sponsoredCampaigns } from '../../models/offers';
import { pageOf } from '../../models/paging';
import { isOwner, ownProfile } from '../../models/profiles';
import type { Db, Row, Tables } from '../../models/tables';
import { giftsClosedReason } from '../../rules/giftsClosedReason';
import type { Context } from '../../services/context';
import { thumbnailUrl } from '../../services/imageLinks';
import { visibleProfile } from '../profiles/readProfile';

async function rolesFor(
  db: Db,
  campaignId: string,
  org: Row<'profiles'>,
  viewerId?: string,
): Promise<Pick<Campaign, 'roles' | 'pledgedRoleIds'>> {
  const roles = await currentRoles(db, campaignId);
  const pledges =
    viewerId && roles.length > 0
      ? await db
          .selectFrom('pledges')
          .select(['roleId', 'state'])
          .where('userId', '=', viewerId)
          .where(
            'roleId',
            'in',
            roles.map(({ id }) => id),
          )
          .where('state', 'in', LIVE_PLEDGE_STATES)
          .execute()
      : [];
  const isAdmittedTo = (id: string): boolean =>
    isOwner(org, viewerId) ||
    pledges.some(({ roleId, state }) => roleId === id && SLOT_HOLDING_STATES.includes(state));
  return {
    roles: roles.map((role) => toRole(role, isAdmittedTo(role.id))),
    pledgedRoleIds: pledges.map(({ roleId }) => roleId),
  };
}

/** Public from publishing on, also after it ends, for as long as its nonprofit is. */
export async function readCampaign(
  { db, settings, publicUrl }: Context,
  id: string,
  viewerId?: string,
): Promise<Campaign> {
  const campaign = await db
    .selectFrom('campaigns')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('campaign'));
  const org = await db
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', campaign.orgId)
    .executeTakeFirstOrThrow();
  const isPublic = campaign.publishedAt !== null && org.status === 'published';
  if (!isPublic && !isOwner(org, viewerId)) throw notFound('campaign');
  return {
    ...toCampaignSummary({ ...campaign, orgName: org.name }),
    description: campaign.description,
    area: campaign.area,
    orgVerified: org.verified,
    thumbnailUrl: thumbnailUrl(publicUrl, org.imageIds),
    ...(await rolesFor(db, id, org, viewerId)),
    // Hours can still be confirmed, and earn a coupon, after the end.
    offers: isOver(stateOf(campaign)) && raisesMoney(campaign.type) ? [] : await liveOffers(db, campaign),
    giftsClosedReason: giftsClosedReason(settings, org, campaign),
    paymentMethods: settings.WALLETS_ENABLED ? ['wallet', 'paypal'] : ['paypal'],
    favorited: await isFavorite(db, viewerId, id),
  };
}

type Summaries = SelectQueryBuilder<Tables, 'campaigns' | 'profiles', Row<'campaigns'> & { orgName: string }>;

function summaryPage(
  db: Db,
  page: PageQuery,
  narrow: (all: Summaries) => Summaries,
): Promise<Page<CampaignSummary>> {
  const all = db
    .selectFrom('campaigns')
    .innerJoin('profiles', 'profiles.id', 'campaigns.orgId')
    .selectAll('campaigns')
    .select('profiles.name as orgName');
  return pageOf(narrow(all), { ...page, table: 'campaigns' }, toCampaignSummary);
}

export async function listOwnCampaigns(
  { db }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<CampaignSummary>> {
  const org = await ownProfile(db, userId, 'org');
  return summaryPage(db, page, (all) => all.where('orgId', '=', org.id));
}

export async function listOpenCampaigns(
  { db }: Context,
  orgId: string,
  page: PageQuery,
  viewerId?: string,
): Promise<Page<CampaignSummary>> {
  await visibleProfile(db, 'org', orgId, viewerId);
  return summaryPage(db, page, (all) =>
    all
      .where('orgId', '=', orgId)
      .where('campaigns.status', '=', 'published')
      .where('endAt', '>', new Date()),
  );
}

export async function listSponsoredCampaigns(
  { db }: Context,
  sponsorId: string,
  page: PageQuery,
  viewerId?: string,
): Promise<Page<CampaignSummary>> {
  await visibleProfile(db, 'sponsor', sponsorId, viewerId);
  return summaryPage(db, page, (all) =>
    all
      .where('campaigns.id', 'in', sponsoredCampaigns(db, sponsorId))
      .where('profiles.status', '=', 'published'),
  );
}
