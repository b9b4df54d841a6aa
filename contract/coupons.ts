import Joi from 'joi';
import type { CampaignRef } from './campaigns';
import { lineField, SEPARATORS } from './fields';
import { isUsedUp, type CouponOffer } from './sponsorships';

export type CouponState = 'issued' | 'redeemed' | 'expired';

export interface Coupon {
  id: string;
  offerId: string;
  code: string;
  state: CouponState;
  issuedAt: string;
  redeemedAt: string | null;
  offer: CouponOffer;
  campaign: CampaignRef;
}

export function isRedeemable({ state, offer }: Coupon): boolean {
  return state === 'issued' && !isUsedUp(offer);
}

export const redemptionSchema = Joi.object<{ code: string }>({
  code: lineField('Coupon code', 100).replace(SEPARATORS, '').uppercase().required(),
});
