import {
  formatCents,
  formatCentsPlain,
  formatCentsShort,
  GIFT_RANGE,
  giftQualifies,
  type Campaign,
} from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OfferCard } from '@/components/coupons/OfferCard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormChoice, FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Subject } from '@/components/ui/Prose';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDonateForm } from '@/hooks/useDonateForm';
import { useOffline } from '@/stores/offline';
import type { ScreenProps } from '@/types/navigation';
import { openCheckout, walletName } from '@/utils/checkout';
import { describeEarning } from '@/utils/labels';

const SUGGESTED_CENTS = [1000, 2500, 5000, 10_000];

export function DonateForm({
  campaign,
  amount = '25',
}: {
  campaign: Campaign;
  amount?: string;
}): ReactElement {
  const navigation = useNavigation<ScreenProps<'Donate'>['navigation']>();
  const offline = useOffline();
  const form = useDonateForm(campaign.id, amount, (donation) => {
    navigation.replace('Donation', { id: donation.id });
    openCheckout(donation);
  });
  const { cents, values } = form;
  const wallet = campaign.paymentMethods.includes('wallet') && walletName();
  const payLabel = `Donate${cents ? ` ${formatCents(cents)}` : ''} with ${(values.method === 'wallet' && wallet) || 'PayPal'}`;
  return (
    <Screen
      footer={
        <>
          <Notice tone="danger" message={campaign.giftsClosedReason ?? form.error} />
          <Button
            label={payLabel}
            busy={form.busy}
            disabled={offline || campaign.giftsClosedReason !== null}
            onPress={form.submit}
          />
        </>
      }
    >
      <Subject title={campaign.title} aside={`Your gift is paid straight to ${campaign.orgName}.`} />
      <View role="radiogroup" aria-label="Suggested amounts" className="flex-row flex-wrap gap-2">
        {SUGGESTED_CENTS.map((suggested) => (
          <Chip
            key={suggested}
            label={formatCentsShort(suggested)}
            selected={suggested === cents}
            onPress={() => form.set('amount', formatCentsPlain(suggested))}
            className="grow"
          />
        ))}
      </View>
      <FormText
        form={form}
        name="amount"
        label="Amount"
        prefix="$"
        inputMode="decimal"
        selectTextOnFocus
        hint={`Or type any amount from ${formatCentsShort(GIFT_RANGE.min)} to ${formatCentsShort(GIFT_RANGE.max)}.`}
      />
      {wallet && (
        <FormChoice
          form={form}
          name="method"
          label="Pay with"
          options={[
            { value: 'paypal', label: 'PayPal' },
            { value: 'wallet', label: wallet },
          ]}
        />
      )}
      {campaign.offers.length > 0 && (
        <Section title="Coupons">
          {campaign.offers.map((offer) => (
            <OfferCard key={offer.id} offer={offer} earnedBy={describeEarning(offer, campaign.type)}>
              {giftQualifies(offer, cents ?? -1) && (
                <Pill tone="good" icon="checkmark" label="This gift earns it" />
              )}
            </OfferCard>
          ))}
        </Section>
      )}
    </Screen>
  );
}
