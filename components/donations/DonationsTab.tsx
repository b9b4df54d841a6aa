import { formatCents, formatDate, type Donation } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemRow } from '@/components/ui/ItemRow';
import { PagedList } from '@/components/ui/PagedList';
import { Aside } from '@/components/ui/Prose';
import { StatePill } from '@/components/ui/StatePill';
import { useOwnList } from '@/hooks/ownLists';

function DonationRow({ donation }: { donation: Donation }): ReactElement {
  const navigation = useNavigation();
  const { id, state, orgName, refundedCents } = donation;
  const isPartRefunded = state === 'succeeded' && refundedCents > 0;
  return (
    <ItemRow
      title={donation.campaignTitle}
      subtitle={orgName}
      leading={<Avatar name={orgName} kind="org" />}
      detail={
        <Aside>{isPartRefunded ? `${formatCents(refundedCents)} refunded` : donation.failureReason}</Aside>
      }
      figure={formatCents(donation.amountCents)}
      pills={<StatePill state={state} />}
      aside={formatDate(donation.createdAt, donation.timeZone)}
      onPress={() => navigation.navigate('Donation', { id })}
    />
  );
}

export function DonationsTab(): ReactElement {
  return (
    <PagedList
      list={useOwnList('donations')}
      renderItem={(donation) => <DonationRow donation={donation} />}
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
