import type { Pledge } from '@goodround/contract';
import { decisionSchema } from '@goodround/contract/schemas';
import type { ReactElement } from 'react';
import { movePledge } from '@/api/pledges';
import { QueueList } from '@/components/pledges/QueueList';
import { DecisionButtons } from '@/components/ui/DecisionButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueueSwitch } from '@/components/ui/QueueSwitch';
import { volunteerName } from '@/utils/labels';

function decision(pledge: Pledge): ReactElement {
  return (
    <DecisionButtons
      subject={volunteerName(pledge)}
      yesLabel="Approve"
      noLabel="Decline"
      reasonLabel="Reason"
      reasonSchema={decisionSchema}
      yes={() => movePledge(pledge.id, 'approve')}
      no={(reason) => movePledge(pledge.id, 'decline', reason)}
    />
  );
}

export function PledgeQueueScreen(): ReactElement {
  return (
    <QueueSwitch label="Which pledges">
      {(isWaiting) => (
        <QueueList
          state={isWaiting ? 'pending' : 'approved'}
          decision={isWaiting ? decision : undefined}
          empty={
            <EmptyState
              icon="hand-left-outline"
              title={isWaiting ? 'No pledges are waiting' : 'Nobody is approved for a shift'}
            />
          }
        />
      )}
    </QueueSwitch>
  );
}
