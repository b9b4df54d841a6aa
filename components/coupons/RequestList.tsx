import { optionalDecisionSchema } from '@goodround/contract/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listSponsorships, moveSponsorship } from '@/api/sponsorships';
import { Button } from '@/components/ui/Button';
import { DecisionButtons } from '@/components/ui/DecisionButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';
import { SponsorshipRow } from './SponsorshipRow';

/** The offers made on the organizer's campaigns that are in one state. */
export function RequestList({ state }: { state: 'requested' | 'approved' }): ReactElement {
  const navigation = useNavigation();
  const list = usePagedList(['me', 'org', 'sponsorships', state], (cursor) =>
    listSponsorships('org', state, cursor),
  );
  return (
    <PagedList
      list={list}
      renderItem={(sponsorship) => (
        <SponsorshipRow sponsorship={sponsorship}>
          <Button
            compact
            variant="plain"
            label="View the sponsor"
            onPress={() => navigation.navigate('Sponsor', { id: sponsorship.sponsorId })}
          />
          {state === 'requested' && (
            <DecisionButtons
              subject={sponsorship.offer.sponsorName}
              yesLabel="Approve"
              noLabel="Decline"
              reasonLabel="Reason (optional)"
              reasonSchema={optionalDecisionSchema}
              yes={() => moveSponsorship(sponsorship.id, 'approve')}
              no={(decision) => moveSponsorship(sponsorship.id, 'decline', decision)}
            />
          )}
        </SponsorshipRow>
      )}
      empty={
        <EmptyState
          icon="pricetags-outline"
          title={state === 'requested' ? 'No requests are waiting' : 'No sponsors yet'}
          message="Local businesses can offer coupons on your published campaigns."
        />
      }
    />
  );
}
