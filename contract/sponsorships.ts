import type { CampaignRef } from './campaigns';
import { formatCentsShort } from './money';
import type { PageQuery } from './paging';
import { formatDay } from './time';

export const SPONSORSHIP_STATES = ['requested', 'approved', 'declined', 'withdrawn'] as const;
export type SponsorshipState = (typeof SPONSORSHIP_STATES)[number];
export type DiscountKind = 'percent' | 'fixed';

export const WITHDRAWABLE_STATES: readonly SponsorshipState[] = ['requested', 'approved'];

export interface OfferTerms {
  text: string;
  kind: DiscountKind;
  /** A percentage, or cents. */
  value: number;
  minDonationCents: number;
  maxRedemptions: number;
  /** `YYYY-MM-DD`, good to the end of that day in the campaign's time zone. */
  expiresAt: string;
}

export interface CouponOffer extends OfferTerms {
  id: string;
  sponsorId: string;
  sponsorName: string;
  campaignId: string;
  issuedCount: number;
  redeemedCount: number;
}

export interface Sponsorship {
  id: string;
  campaignId: string;
  sponsorId: string;
  state: SponsorshipState;
  couponOfferId: string;
  decisionReason: string | null;
  createdAt: string;
  offer: CouponOffer;
  campaign: CampaignRef;
}

export interface SponsorshipInput {
  campaignId: string;
  offer: OfferTerms;
}

export interface SponsorshipsQuery extends PageQuery {
  state?: SponsorshipState;
}

/** `20% off` or `$5 off`. */
export function describeDiscount({ kind, value }: Pick<OfferTerms, 'kind' | 'value'>): string {
  return `${kind === 'percent' ? `${value}%` : formatCentsShort(value)} off`;
}

/** Redemptions are capped and coupons are not, so a holder must be told how near the cap is. */
export function describeCap(offer: Pick<CouponOffer, 'maxRedemptions' | 'redeemedCount'>): string {
  const first = offer.maxRedemptions === 1 ? 'redemption' : `${offer.maxRedemptions} redemptions`;
  return `First ${first}, ${offer.redeemedCount} used`;
}

export function isUsedUp(offer: CouponOffer): boolean {
  return offer.redeemedCount >= offer.maxRedemptions;
}

export function describeTerms(offer: CouponOffer): string {
  return `Good through ${formatDay(offer.expiresAt)}. ${describeCap(offer)}.`;
}

export function giftQualifies(offer: Pick<OfferTerms, 'minDonationCents'>, amountCents: number): boolean {
  return amountCents >= offer.minDonationCents;
}
