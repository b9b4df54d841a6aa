import type { DonationState, PaymentMethod } from '@goodround/contract';
import type { Generated } from 'kysely';

export interface DonationTables {
  donations: {
    id: string;
    userId: string | null;
    campaignId: string;
    orgId: string;
    amountCents: number;
    method: PaymentMethod;
    state: Generated<DonationState>;
    campaignTitle: string;
    orgName: string;
    orgTaxId: string;
    timeZone: string;
    payeeEmail: string | null;
    returnTo: Generated<'web' | 'app'>;
    orderId: string | null;
    approveUrl: string | null;
    /** When the sweeper next asks PayPal about it, or null once nothing more can happen. */
    checkAt: Date | null;
    /** A capture has started and PayPal has not given its final word. */
    captureUnsettled: Generated<boolean>;
    providerRef: string | null;
    failureReason: string | null;
    taxStatement: string | null;
    feeBasisPoints: Generated<number>;
    /** The fee on the gift less its refunds. */
    feeCents: Generated<number>;
    refundedCents: Generated<number>;
    /** Whether the gift, less its refunds, is counted in its nonprofit's 12-month `giftCents`. */
    inScore: Generated<boolean>;
    succeededAt: Date | null;
    createdAt: Generated<Date>;
  };
  refunds: {
    providerRef: string;
    donationId: string;
    amountCents: number;
    createdAt: Generated<Date>;
  };
}
