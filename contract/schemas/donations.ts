import Joi from 'joi';
import { GIFT_RANGE, type DonationInput } from '../donations';
import { idField } from './fields';
import { centsField } from './money';

export const newDonationSchema = Joi.object<DonationInput>({
  campaignId: idField('Campaign').required(),
  amountCents: centsField('Amount', GIFT_RANGE).required(),
  method: Joi.string().valid('wallet', 'paypal').required().label('Payment method'),
  returnTo: Joi.string().valid('web', 'app').label('Return to'),
});
