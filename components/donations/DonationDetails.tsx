import {
  formatCents,
  formatCentsPlain,
  formatDate,
  formatTaxId,
  isRedeemable,
  type Donation,
} from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CouponPill } from '@/components/coupons/CouponPill';
import { OfferCard } from '@/components/coupons/OfferCard';
import { ShowCouponButton } from '@/components/coupons/ShowCouponButton';
import { Button } from '@/components/ui/Button';
import { FactsCard } from '@/components/ui/FactsCard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Aside, Title } from '@/components/ui/Prose';
import { Screen } from '@/components/ui/Screen';
import { StatePill } from '@/components/ui/StatePill';
import { useOffline } from '@/stores/offline';
import type { ScreenProps } from '@/types/navigation';
import { openCheckout } from '@/utils/checkout';
import { TONES, type Tone } from '@/utils/theme';

function headingOf({ state, mayStillSucceed, approveUrl }: Donation): {
  icon: IconName;
  tone: Tone;
  title: string;
} {
  if (state === 'succeeded') return { icon: 'checkmark-circle', tone: 'good', title: 'Thank you!' };
  if (state === 'refunded')
    return { icon: 'return-down-back', tone: 'neutral', title: 'This gift was refunded' };
  if (state === 'pending')
    return {
      icon: 'hourglass',
      tone: 'caution',
      title: approveUrl ? 'Waiting for your payment' : 'Waiting for PayPal',
    };
  return mayStillSucceed
    ? { icon: 'hourglass', tone: 'caution', title: 'Not confirmed yet' }
    : { icon: 'close-circle', tone: 'danger', title: 'This gift did not go through' };
}

/** The receipt, or where the gift stands until there is one. */
export function DonationDetails({ donation }: { donation: Donation }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Donation'>['navigation']>();
  const offline = useOffline();
  const { state, campaignId, succeededAt, providerRef, refundedCents, approveUrl } = donation;
  const { icon, tone, title } = headingOf(donation);
  const footer = (
    <>
      {approveUrl && (
        <Button label="Continue to payment" disabled={offline} onPress={() => openCheckout(donation)} />
      )}
      {state === 'failed' && !donation.mayStillSucceed && (
        <Button
          label="Try again"
          disabled={offline}
          onPress={() =>
            navigation.replace('Donate', { campaignId, amount: formatCentsPlain(donation.amountCents) })
          }
        />
      )}
      <Button
        variant="secondary"
        label="Back to the campaign"
        onPress={() => navigation.popTo('Campaign', { id: campaignId })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View className="items-center gap-2">
        <Icon name={icon} size={56} color={TONES[tone].color} />
        <Title>{title}</Title>
        <StatePill state={state} />
      </View>
      <Notice tone={tone} message={donation.failureReason} />
      {donation.coupons.map((coupon) => (
        <OfferCard key={coupon.id} offer={coupon.offer} earnedBy="You earned this coupon">
          {isRedeemable(coupon) ? <ShowCouponButton id={coupon.id} /> : <CouponPill coupon={coupon} />}
        </OfferCard>
      ))}
      <FactsCard
        facts={[
          { icon: 'cash-outline', label: 'Amount', value: formatCents(donation.amountCents) },
          refundedCents > 0 && {
            icon: 'return-down-back-outline',
            label: 'Refunded',
            value: formatCents(refundedCents),
          },
          {
            icon: 'people-outline',
            label: `To (tax ID ${formatTaxId(donation.orgTaxId)})`,
            value: donation.orgName,
          },
          { icon: 'megaphone-outline', label: 'Campaign', value: donation.campaignTitle },
          {
            icon: 'calendar-outline',
            label: 'Date',
            value: formatDate(succeededAt ?? donation.createdAt, donation.timeZone),
          },
          providerRef !== null && { icon: 'receipt-outline', label: 'Transaction ID', value: providerRef },
        ]}
      />
      <Aside>{state === 'succeeded' && donation.taxStatement}</Aside>
    </Screen>
  );
}
