import { dayHasPassed, type CampaignRef, type Coupon, type CouponOffer } from '@goodround/contract';
import type { SelectQueryBuilder } from 'kysely';
import { campaignRef } from './campaigns';
import { offerRef } from './offers';
import type { Db, Row, Tables } from './tables';

export type CouponRow = Row<'coupons'> & { offer: CouponOffer; campaign: CampaignRef };

export function selectCoupons(db: Db): SelectQueryBuilder<Tables, 'coupons' | 'sponsorships', CouponRow> {
  return db
    .selectFrom('coupons')
    .innerJoin('sponsorships', 'sponsorships.id', 'coupons.offerId')
    .selectAll('coupons')
    .select([offerRef('coupons.offerId').as('offer'), campaignRef('sponsorships.campaignId').as('campaign')]);
}

export function toCoupon({
  id,
  offerId,
  code,
  state,
  issuedAt,
  redeemedAt,
  offer,
  campaign,
}: CouponRow): Coupon {
  const lapsed = state === 'issued' && dayHasPassed(offer.expiresAt, campaign.timeZone);
  return {
    id,
    offerId,
    code,
    state: lapsed ? 'expired' : state,
    issuedAt: issuedAt.toISOString(),
    redeemedAt: redeemedAt?.toISOString() ?? null,
    offer,
    campaign,
  };
}
