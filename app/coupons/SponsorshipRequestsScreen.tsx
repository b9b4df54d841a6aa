import type { ReactElement } from 'react';
import { RequestList } from '@/components/coupons/RequestList';
import { QueueSwitch } from '@/components/ui/QueueSwitch';

export function SponsorshipRequestsScreen(): ReactElement {
  return (
    <QueueSwitch label="Which sponsorships">
      {(isWaiting) => <RequestList state={isWaiting ? 'requested' : 'approved'} />}
    </QueueSwitch>
  );
}
