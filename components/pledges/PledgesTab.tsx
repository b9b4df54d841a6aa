import type { ReactElement } from 'react';
import { listPledges } from '@/api/pledges';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';
import { PledgeRow } from './PledgeRow';

export function PledgesTab(): ReactElement {
  return (
    <PagedList
      list={usePagedList(['me', 'pledges'], listPledges)}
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
