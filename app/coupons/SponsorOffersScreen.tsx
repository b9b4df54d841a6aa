import { WITHDRAWABLE_STATES } from '@goodround/contract';
import type { ReactElement } from 'react';
import { listSponsorships, moveSponsorship } from '@/api/sponsorships';
import { SponsorshipRow } from '@/components/coupons/SponsorshipRow';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/types/navigation';

export function SponsorOffersScreen({ navigation }: ScreenProps<'SponsorOffers'>): ReactElement {
  return (
    <PagedList
      list={usePagedList(['me', 'sponsor', 'sponsorships'], (cursor) =>
        listSponsorships('sponsor', undefined, cursor),
      )}
      renderItem={(sponsorship) => (
        <SponsorshipRow sponsorship={sponsorship}>
          {WITHDRAWABLE_STATES.includes(sponsorship.state) && (
            <ConfirmButton
              compact
              label="Withdraw"
              question="Withdraw this offer?"
              message="No more coupons are issued. Those that people already hold stay good."
              confirmLabel="Yes, withdraw it"
              act={() => moveSponsorship(sponsorship.id, 'withdraw')}
            />
          )}
        </SponsorshipRow>
      )}
      empty={
        <EmptyState
          icon="pricetags-outline"
          title="No offers yet"
          message="Back a campaign with a coupon, and its supporters become your customers."
        >
          <Button label="Find a campaign" onPress={() => navigation.navigate('UpcomingCampaigns')} />
        </EmptyState>
      }
    />
  );
}
