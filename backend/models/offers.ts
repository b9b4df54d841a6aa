import { dayHasPassed, isUsedUp, type CouponOffer } from '@goodround/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from './tables';

/** Selects, as one value, the offer whose id is in that column of the outer query. */
export function offerRef(idColumn: string): RawBuilder<CouponOffer> {
  return sql`(
    select json_build_object(
      'id', s.id, 'sponsorId', p.id, 'sponsorName', p.name, 'campaignId', s.campaign_id,
      'text', s.text, 'kind', s.kind, 'value', s.value, 'minDonationCents', s.min_donation_cents,
      'maxRedemptions', s.max_redemptions, 'expiresAt', s.expires_at,
      'issuedCount', s.issued_count, 'redeemedCount', s.redeemed_count
    )
    from sponsorships s join profiles p on p.id = s.sponsor_id
    where s.id = ${sql.ref(idColumn)}
  )`;
}

/** The offers on a campaign that still issue coupons. What is shown before payment is what is then issued. */
export async function liveOffers(db: Db, campaign: Row<'campaigns'>): Promise<CouponOffer[]> {
  const approved = await db
    .selectFrom('sponsorships')
    .innerJoin('profiles', 'profiles.id', 'sponsorships.sponsorId')
    .select(offerRef('sponsorships.id').as('offer'))
    .where('campaignId', '=', campaign.id)
    .where('sponsorships.state', '=', 'approved')
    .where('profiles.status', '=', 'published')
    .orderBy('sponsorships.id')
    .execute();
  return approved
    .map(({ offer }) => offer)
    .filter((offer) => !isUsedUp(offer) && !dayHasPassed(offer.expiresAt, campaign.timeZone));
}

/** The ids of the campaigns that a sponsor has backed: with an approved offer, or one that issued coupons. */
export function sponsoredCampaigns(
  db: Db,
  sponsorId: string,
): SelectQueryBuilder<Tables, 'sponsorships', { campaignId: string }> {
  return db
    .selectFrom('sponsorships')
    .select('campaignId')
    .distinct()
    .where('sponsorId', '=', sponsorId)
    .where((eb) => eb('state', '=', 'approved').or('issuedCount', '>', 0));
}
