import { check, GIFT_RANGE, type Donation, type PaymentMethod } from '@goodround/contract';
import { typedDollarsField } from '@goodround/contract/schemas';
import Joi from 'joi';
import { createDonation } from '@/api/donations';
import { RETURN_TO } from '@/utils/checkout';
import { useCheckedForm, type Form } from './useCheckedForm';
import { useIdempotencyKey } from './useIdempotencyKey';

const schema = Joi.object<{ amount: number; method: PaymentMethod }>({
  amount: typedDollarsField('Amount', GIFT_RANGE).required(),
  method: Joi.string(),
});

export interface DonateValues {
  amount: string;
  method: PaymentMethod;
}

/** `cents` is the amount as understood, or undefined while it is not one that can be given. */
export function useDonateForm(
  campaignId: string,
  firstAmount: string,
  onStarted: (donation: Donation) => void,
): Form<DonateValues> & { cents?: number } {
  const sendOnce = useIdempotencyKey();
  const form = useCheckedForm({
    defaults: { amount: firstAmount, method: 'paypal' } as DonateValues,
    schema,
    fieldOf: (path) => (path === 'amountCents' ? 'amount' : path),
    save({ amount, method }) {
      const input = { campaignId, amountCents: amount, method, returnTo: RETURN_TO };
      return sendOnce(input, (key) => createDonation(input, key));
    },
    onDone: onStarted,
  });
  return { ...form, cents: check(schema, form.values).value?.amount };
}
