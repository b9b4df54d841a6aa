import Joi from 'joi';
import { lineField, SEPARATORS } from './fields';

export const redemptionSchema = Joi.object<{ code: string }>({
  code: lineField('Coupon code', 100).replace(SEPARATORS, '').uppercase().required(),
});
