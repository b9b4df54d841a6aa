import { formatDate, isRedeemable, type Coupon } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Aside } from '@/components/ui/Prose';
import { Screen } from '@/components/ui/Screen';
import { CouponPill } from './CouponPill';
import { OfferCard } from './OfferCard';

export function CouponDetails({ coupon }: { coupon: Coupon }): ReactElement {
  const { code, offer, campaign, redeemedAt } = coupon;
  const isGood = isRedeemable(coupon);
  return (
    <Screen>
      <OfferCard offer={offer} earnedBy={`For supporting ${campaign.orgName}`} />
      <View className="items-center gap-3">
        <CouponPill coupon={coupon} />
        {isGood && (
          <View accessible role="img" aria-label="QR code of this coupon">
            <QRCode value={code} size={240} quietZone={24} />
          </View>
        )}
        <Text
          selectable
          maxFontSizeMultiplier={1.2}
          className={`text-4xl font-bold tracking-widest ${isGood ? 'text-ink' : 'text-muted line-through'}`}
        >
          {`${code.slice(0, 4)}-${code.slice(4)}`}
        </Text>
        <Aside>
          {redeemedAt
            ? `Redeemed on ${formatDate(redeemedAt, campaign.timeZone)}`
            : isGood && 'Show this at the register. It works once.'}
        </Aside>
      </View>
    </Screen>
  );
}
