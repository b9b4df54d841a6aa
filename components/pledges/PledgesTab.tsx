import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useOwnList } from '@/hooks/ownLists';
import { PledgeRow } from './PledgeRow';

export function PledgesTab(): ReactElement {
  return (
    <PagedList
      list={useOwnList('pledges')}
      renderItem={(pledge) => <PledgeRow pledge={pledge} />}
      empty={
        <EmptyState
          icon="hand-left-outline"
          title="No pledges yet"
          message="Look for Volunteer on Discover, and pick a shift."
        />
      }
    />
  );
}
