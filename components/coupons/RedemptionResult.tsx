import { describeCap, describeDiscount, type Coupon } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Aside } from '@/components/ui/Prose';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TONES } from '@/utils/theme';

interface RedemptionResultProps {
  coupon: Coupon | undefined;
  refusal: string | undefined;
  code: string | undefined;
}

/** Large enough to read across a counter. */
export function RedemptionResult({ coupon, refusal, code }: RedemptionResultProps): ReactElement {
  useAnnouncement(coupon ? `Redeemed: ${describeDiscount(coupon.offer)}` : refusal);
  const { color, tint } = TONES[coupon ? 'good' : 'danger'];
  return (
    <View
      role="alert"
      aria-live="assertive"
      className="items-center gap-2 rounded-xl px-4 py-8"
      style={{ backgroundColor: tint }}
    >
      <Icon name={coupon ? 'checkmark-circle' : 'close-circle'} size={64} color={color} />
      <Text className="text-center text-2xl font-bold" style={{ color }}>
        {coupon ? 'Redeemed' : refusal}
      </Text>
      {!coupon && (
        <Text numberOfLines={2} className="max-w-full text-center text-lg text-ink">
          {code}
        </Text>
      )}
      {coupon && (
        <>
          <Text className="text-center text-5xl font-bold leading-tight text-ink">
            {describeDiscount(coupon.offer)}
          </Text>
          <Text className="text-center text-lg text-ink">{coupon.offer.text}</Text>
          <Aside>{describeCap(coupon.offer)}</Aside>
        </>
      )}
    </View>
  );
}
