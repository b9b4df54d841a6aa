import { decisionSchema } from '@goodround/contract/schemas';
import type { ReactElement } from 'react';
import { movePledge } from '@/api/pledges';
import { QueueList } from '@/components/pledges/QueueList';
import { DecisionButtons } from '@/components/ui/DecisionButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { volunteerName } from '@/utils/labels';

export function CompletionReportsScreen(): ReactElement {
  return (
    <QueueList
      state="reported"
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="No reports are waiting"
          message="Hours count toward your score once you confirm them."
        />
      }
      decision={(pledge) => (
        <DecisionButtons
          subject={`hours from ${volunteerName(pledge)}`}
          yesLabel="Confirm"
          noLabel="Dispute"
          reasonLabel="Message"
          reasonSchema={decisionSchema}
          yes={() => movePledge(pledge.id, 'confirm')}
          no={(reason) => movePledge(pledge.id, 'dispute', reason)}
        />
      )}
    />
  );
}
