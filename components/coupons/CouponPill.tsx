import { isRedeemable, type Coupon } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { StatePill } from '@/components/ui/StatePill';

export function CouponPill({ coupon }: { coupon: Coupon }): ReactElement {
  const isTooLate = coupon.state === 'issued' && !isRedeemable(coupon);
  return isTooLate ? <Pill label="Offer fully redeemed" /> : <StatePill state={coupon.state} />;
}
