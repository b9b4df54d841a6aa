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
    payeeEmail: string | null;
    orderId: string | null;
    /** A capture has started and PayPal has not given its final word. */
    captureUnsettled: Generated<boolean>;
    providerRef: string | null;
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
