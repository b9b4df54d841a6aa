import {
  describeDiscount,
  formatCents,
  formatDate,
  formatTaxId,
  linkPath,
  type CouponOffer,
} from '@goodround/contract';
import type { Row } from '../models/tables';
import type { Notice } from './notices';

const NOT_CHARGED = 'You were not charged.';

export const FAILURES = {
  cancelled: `You cancelled the payment. ${NOT_CHARGED}`,
  declined: `PayPal declined the payment. ${NOT_CHARGED}`,
  timedOut: `The payment was not confirmed in time. ${NOT_CHARGED}`,
  orderRefused: `PayPal cannot take payments for this nonprofit at present. ${NOT_CHARGED}`,
  payeeChanged: `The nonprofit changed its PayPal account while you were paying. ${NOT_CHARGED}`,
  unconfirmed:
    'PayPal has not confirmed the payment yet. It may still go through, so please do not pay again. We will tell you either way.',
  closed: (reason: string) => `${reason}. ${NOT_CHARGED}`,
};

/** It never promises that anything is deductible: that depends on the nonprofit and the donor. */
export function taxStatementFor(offers: CouponOffer[]): string {
  if (offers.length === 0) return 'No goods or services were given in return for this gift.';
  const coupons = offers.map(
    (offer) => `a coupon from ${offer.sponsorName}, "${offer.text}", worth ${describeDiscount(offer)}`,
  );
  return `In return for this gift you received ${coupons.join(' and ')}. Only the part of the gift above that value may be deductible.`;
}

export function receipt(gift: Row<'donations'>): Notice {
  const lines = [
    `Thank you for your gift to ${gift.campaignTitle}.`,
    '',
    `Nonprofit: ${gift.orgName}`,
    `Tax ID: ${formatTaxId(gift.orgTaxId)}`,
    `Date: ${formatDate(gift.succeededAt!, gift.timeZone)}`,
    `Amount: ${formatCents(gift.amountCents)}`,
    `Transaction ID: ${gift.providerRef}`,
    '',
    gift.taxStatement,
  ];
  return {
    subject: `Receipt for your gift to ${gift.orgName}`,
    body: lines.join('\n'),
    path: linkPath('donation', gift.id),
    isReceipt: true,
  };
}

export function giftFailed(gift: Row<'donations'>, reason: string): Notice {
  const outcome = reason === FAILURES.unconfirmed ? 'is not confirmed yet' : 'did not go through';
  return {
    subject: `Your gift to ${gift.orgName} ${outcome}`,
    body: `Your gift of ${formatCents(gift.amountCents)} to ${gift.campaignTitle} is marked as failed. ${reason}`,
    path: linkPath('donation', gift.id),
  };
}
