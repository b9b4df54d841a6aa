import type { ReactElement } from 'react';
import { CouponDetails } from '@/components/coupons/CouponDetails';
import { Loader } from '@/components/ui/Loader';
import { useCoupon } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function CouponScreen({ route }: ScreenProps<'Coupon'>): ReactElement {
  return <Loader query={useCoupon(route.params.id)}>{(coupon) => <CouponDetails coupon={coupon} />}</Loader>;
}
