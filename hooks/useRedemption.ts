import { check, type Coupon } from '@goodround/contract';
import { redemptionSchema } from '@goodround/contract/schemas';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { isRefusal } from '@/api/apiError';
import { redeemCoupon } from '@/api/coupons';
import { useAction } from './useAction';
import { useIdempotencyKey } from './useIdempotencyKey';

export interface Redemption {
  redeem: (code: string) => void;
  busy: boolean;
  /** What was last scanned or typed. */
  tried: string | undefined;
  coupon: Coupon | undefined;
  error: string | undefined;
  /** Set where the answer was lost: trying again repeats a success rather than refusing it. */
  retry: (() => void) | undefined;
  next: () => void;
}

export function useRedemption(): Redemption {
  const sendOnce = useIdempotencyKey();
  const [coupon, setCoupon] = useState<Coupon>();
  const [tried, setTried] = useState<string>();
  // A camera reports one code several times, so after the first nothing is sent until `next`.
  const heldCode = useRef<string>(undefined);
  const action = useAction(
    (typed: string) => {
      // Cleaned first, so that a code scanned and then typed is one request.
      const code = check(redemptionSchema, { code: typed }).value?.code ?? typed;
      return sendOnce(code, (key) => redeemCoupon(code, key));
    },
    (redeemed) => {
      setCoupon(redeemed);
      void notificationAsync(NotificationFeedbackType.Success);
    },
  );
  return {
    redeem(code) {
      if (heldCode.current !== undefined) return;
      heldCode.current = code;
      setTried(code);
      action.run(code);
    },
    busy: action.busy,
    tried,
    coupon,
    error: action.error,
    retry: action.failure && !isRefusal(action.failure) ? () => action.run(heldCode.current!) : undefined,
    next() {
      heldCode.current = undefined;
      setCoupon(undefined);
      action.reset();
    },
  };
}
