import {
  PROFILE_NOUNS,
  toPoints,
  type Org,
  type Profile,
  type ProfileKind,
  type ProfileStatus,
  type Sponsor,
} from '@goodround/contract';
import { notFound } from '../../config/refusal';
import { isFavorite } from '../../models/favorites';
import { sponsoredCampaigns } from '../../models/offers';
import { isOwner } from '../../models/profiles';
import type { Db, Row } from '../../models/tables';
import { filingOf } from '../../models/taxFilings';
import { isAwaitingVerification } from '../../rules/giftsClosedReason';
import type { Context } from '../../services/context';
import { imageUrl, thumbnailUrl } from '../../services/imageLinks';

/** A draft or suspended profile is there for its owner alone. */
export async function visibleProfile(
  db: Db,
  kind: ProfileKind,
  id: string,
  viewerId?: string,
): Promise<Row<'profiles'>> {
  const profile = await db
    .selectFrom('profiles')
    .selectAll()
    .where((eb) => eb.and({ id, kind }))
    .executeTakeFirst();
  if (profile && (profile.status === 'published' || isOwner(profile, viewerId))) return profile;
  throw notFound(PROFILE_NOUNS[kind]);
}

async function toProfile(
  { db, publicUrl }: Context,
  profile: Row<'profiles'>,
  viewerId?: string,
): Promise<Profile> {
  const { id, contact, areas, videoUrls, giftCents, volunteerHours, redemptions, creditCents } = profile;
  return {
    id,
    status: profile.status as ProfileStatus,
    contact,
    areas,
    imageUrls: profile.imageIds.map((imageId) => imageUrl(publicUrl, imageId)),
    thumbnailUrl: thumbnailUrl(publicUrl, profile.imageIds),
    videoUrls,
    impactScore: toPoints(profile.scoreCents),
    impact: { giftCents, volunteerHours, redemptions },
    favorited: await isFavorite(db, viewerId, id),
    ...(isOwner(profile, viewerId) && { ownerUserId: viewerId, creditCents }),
  };
}

export async function readOrg(context: Context, id: string, viewerId?: string): Promise<Org> {
  const org = await visibleProfile(context.db, 'org', id, viewerId);
  const taxId = org.taxId ?? '';
  return {
    ...(await toProfile(context, org, viewerId)),
    name: org.name,
    taxId,
    story: org.description,
    verified: org.verified,
    ...(await filingOf(context.db, taxId)),
    ...(isOwner(org, viewerId) && {
      paypalEmail: org.paypalEmail,
      feeBasisPoints: context.settings.FEE_BASIS_POINTS,
      feesOwedCents: org.feesOwedCents,
      awaitingVerification: isAwaitingVerification(context.settings, org),
    }),
  };
}

export async function readSponsor(context: Context, id: string, viewerId?: string): Promise<Sponsor> {
  const sponsor = await visibleProfile(context.db, 'sponsor', id, viewerId);
  const { campaignsSponsored } = await context.db
    .selectFrom(sponsoredCampaigns(context.db, id).as('sponsored'))
    .select((eb) => eb.fn.countAll<number>().as('campaignsSponsored'))
    .executeTakeFirstOrThrow();
  return {
    ...(await toProfile(context, sponsor, viewerId)),
    businessName: sponsor.name,
    offerings: sponsor.description,
    campaignsSponsored,
  };
}

export function readProfile(
  context: Context,
  kind: ProfileKind,
  id: string,
  viewerId?: string,
): Promise<Org | Sponsor> {
  return (kind === 'org' ? readOrg : readSponsor)(context, id, viewerId);
}
