import type { Coupon } from './coupons';
import type { CentsRange } from './money';

export type PaymentMethod = 'wallet' | 'paypal';
export type DonationState = 'pending' | 'succeeded' | 'failed' | 'refunded';

export const GIFT_RANGE: CentsRange = { min: 100, max: 1_000_000 };

export interface DonationInput {
  campaignId: string;
  amountCents: number;
  method: PaymentMethod;
  /** Where PayPal's pages lead back to: the web build, by default, or the installed app. */
  returnTo?: 'web' | 'app';
}

export interface Donation extends Omit<DonationInput, 'returnTo'> {
  id: string;
  userId: string | null;
  state: DonationState;
  createdAt: string;
  /** Where the donor approves the payment, while it is pending. */
  approveUrl: string | null;
  /** PayPal's capture id: the receipt's transaction ID. */
  providerRef: string | null;
  succeededAt: string | null;
  refundedCents: number;
  /** What to tell the donor of a failed gift. */
  failureReason: string | null;
  /** True of a failed gift that PayPal may yet complete. */
  mayStillSucceed: boolean;
  /** These four are copied at the time of the gift. */
  campaignTitle: string;
  orgName: string;
  orgTaxId: string;
  timeZone: string;
  coupons: Coupon[];
  /** The receipt's words on goods, services and deductibility, once there is a receipt. */
  taxStatement: string | null;
}
