import { describeTerms, type CouponOffer } from '@goodround/contract';
import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Aside, Paragraph } from '@/components/ui/Prose';
import { describeDeal } from '@/utils/labels';

interface OfferCardProps {
  offer: CouponOffer;
  earnedBy: string;
  children?: ReactNode;
}

export function OfferCard({ offer, earnedBy, children }: OfferCardProps): ReactElement {
  return (
    <View className="gap-2 rounded-xl border border-dashed border-accent bg-accent-tint p-4">
      <View className="gap-0.5">
        <Text className="text-lg font-bold text-accent-deep">{describeDeal(offer)}</Text>
        <Paragraph>{offer.text}</Paragraph>
        <Aside>{`${earnedBy}. ${describeTerms(offer)}`}</Aside>
      </View>
      {children}
    </View>
  );
}
