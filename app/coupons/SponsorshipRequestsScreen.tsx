import { optionalDecisionSchema } from '@goodround/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listSponsorships, moveSponsorship } from '@/api/sponsorships';
import { SponsorshipRow } from '@/components/coupons/SponsorshipRow';
import { Button } from '@/components/ui/Button';
import { DecisionButtons } from '@/components/ui/DecisionButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Segments } from '@/components/ui/Segments';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/types/navigation';

const VIEWS = [
  { value: 'requested', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
] as const;

export function SponsorshipRequestsScreen({ navigation }: ScreenProps<'SponsorshipRequests'>): ReactElement {
  const [state, setState] = useState<'requested' | 'approved'>('requested');
  const list = usePagedList(['me', 'org', 'sponsorships', state], (cursor) =>
    listSponsorships('org', state, cursor),
  );
  return (
    <>
      <View className="p-4 pb-2">
        <Segments label="Which sponsorships" options={VIEWS} value={state} onChange={setState} />
      </View>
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
    </>
  );
}
