import Joi from 'joi';
import { GIFT_RANGE } from '../donations';
import type { CentsRange } from '../money';
import {
  SPONSORSHIP_STATES,
  type OfferTerms,
  type SponsorshipInput,
  type SponsorshipsQuery,
} from '../sponsorships';
import { dayField, idField, lineField, wholeNumberField } from './fields';
import { centsField, type MoneyField } from './money';
import { pageFields } from './paging';

const FIXED_DISCOUNT_RANGE: CentsRange = { min: 1, max: 1_000_000 };
const MIN_DONATION_RANGE: CentsRange = { min: 0, max: GIFT_RANGE.max };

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

export const sponsorshipsQuerySchema = Joi.object<SponsorshipsQuery>({
  state: Joi.string()
    .valid(...SPONSORSHIP_STATES)
    .label('State'),
  ...pageFields,
});
