import type { CampaignRef } from './campaigns';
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
