import type { ReactElement } from 'react';
import { OfferForm } from '@/components/coupons/OfferForm';
import { OwnProfile } from '@/components/profiles/OwnProfile';
import { Loader } from '@/components/ui/Loader';
import { useCampaign } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function OfferCouponScreen({ route }: ScreenProps<'OfferCoupon'>): ReactElement {
  return (
    <Loader query={useCampaign(route.params.campaignId)}>
      {(campaign) => (
        <OwnProfile kind="sponsor">
          {(sponsor) => <OfferForm campaign={campaign} sponsor={sponsor} />}
        </OwnProfile>
      )}
    </Loader>
  );
}
