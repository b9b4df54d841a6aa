import Joi from 'joi';
import type { CampaignRef } from './campaigns';
import { GIFT_RANGE } from './donations';
import { dayField, idField, lineField, wholeNumberField } from './fields';
import { centsField, formatCentsShort, type CentsRange, type MoneyField } from './money';
import { pageFields, type PageQuery } from './paging';
import { formatDay } from './time';

const SPONSORSHIP_STATES = ['requested', 'approved', 'declined', 'withdrawn'] as const;
export type SponsorshipState = (typeof SPONSORSHIP_STATES)[number];
export type DiscountKind = 'percent' | 'fixed';

export const WITHDRAWABLE_STATES: readonly SponsorshipState[] = ['requested', 'approved'];
const FIXED_DISCOUNT_RANGE: CentsRange = { min: 1, max: 1_000_000 };
const MIN_DONATION_RANGE: CentsRange = { min: 0, max: GIFT_RANGE.max };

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

/** The API reads the two amounts as cents, and the form as typed dollars. */
export function offerTermsSchema(moneyField: MoneyField): Joi.ObjectSchema<OfferTerms> {
  return Joi.object<OfferTerms>({
    text: lineField('Discount text', 200).required(),
    kind: Joi.string().valid('percent', 'fixed').required().label('Discount kind'),
    value: Joi.when('kind', {
      is: 'percent',
      then: wholeNumberField('Percent off', 1, 100).required(),
      otherwise: moneyField('Amount off', FIXED_DISCOUNT_RANGE).required(),
    }),
    minDonationCents: moneyField('Minimum donation', MIN_DONATION_RANGE).required(),
    maxRedemptions: wholeNumberField('Maximum redemptions', 1, 1_000_000).required(),
    expiresAt: dayField('Expiry date').required(),
  });
}

export const newSponsorshipSchema = Joi.object<SponsorshipInput>({
  campaignId: idField('Campaign').required(),
  offer: offerTermsSchema(centsField).required().label('Offer'),
});

export interface SponsorshipsQuery extends PageQuery {
  state?: SponsorshipState;
}

export const sponsorshipsQuerySchema = Joi.object<SponsorshipsQuery>({
  state: Joi.string()
    .valid(...SPONSORSHIP_STATES)
    .label('State'),
  ...pageFields,
});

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
