import { formatCents, formatDate } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listDonations } from '@/api/donations';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemRow } from '@/components/ui/ItemRow';
import { PagedList } from '@/components/ui/PagedList';
import { Aside } from '@/components/ui/Prose';
import { StatePill } from '@/components/ui/StatePill';
import { usePagedList } from '@/hooks/usePagedList';

export function DonationsTab(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      list={usePagedList(['me', 'donations'], listDonations)}
      renderItem={({
        id,
        campaignTitle,
        orgName,
        amountCents,
        refundedCents,
        state,
        createdAt,
        timeZone,
        failureReason,
      }) => (
        <ItemRow
          title={campaignTitle}
          subtitle={`${orgName} · ${formatDate(createdAt, timeZone)}`}
          detail={
            <Aside>
              {state === 'succeeded' && refundedCents > 0
                ? `${formatCents(refundedCents)} refunded`
                : failureReason}
            </Aside>
          }
          figure={formatCents(amountCents)}
          pills={<StatePill state={state} />}
          onPress={() => navigation.navigate('Donation', { id })}
        />
      )}
      empty={
        <EmptyState
          icon="heart-outline"
          title="No donations yet"
          message="Find a campaign on Discover. Your receipts will be kept here."
        />
      }
    />
  );
}
