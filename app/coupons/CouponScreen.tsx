import { formatDate } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { OfferCard } from '@/components/coupons/OfferCard';
import { Loader } from '@/components/ui/Loader';
import { Aside } from '@/components/ui/Prose';
import { Screen } from '@/components/ui/Screen';
import { StatePill } from '@/components/ui/StatePill';
import { useCoupon } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function CouponScreen({ route }: ScreenProps<'Coupon'>): ReactElement {
  return (
    <Loader query={useCoupon(route.params.id)}>
      {({ code, state, offer, campaign, redeemedAt }) => (
        <Screen>
          <OfferCard offer={offer} earnedBy={`For supporting ${campaign.orgName}`} />
          <View className="items-center gap-3">
            <StatePill state={state} />
            {state === 'issued' && (
              <View accessible role="img" aria-label="QR code of this coupon">
                <QRCode value={code} size={240} quietZone={24} />
              </View>
            )}
            <Text
              selectable
              maxFontSizeMultiplier={1.2}
              className={`text-4xl font-bold tracking-widest ${state === 'issued' ? 'text-ink' : 'text-muted line-through'}`}
            >
              {`${code.slice(0, 4)}-${code.slice(4)}`}
            </Text>
            <Aside>
              {redeemedAt
                ? `Redeemed on ${formatDate(redeemedAt, campaign.timeZone)}`
                : state === 'issued' && 'Show this at the register. It works once.'}
            </Aside>
          </View>
        </Screen>
      )}
    </Loader>
  );
}
