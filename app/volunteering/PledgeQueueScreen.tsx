import { decisionSchema, type Pledge } from '@goodround/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { movePledge } from '@/api/pledges';
import { QueueList, volunteerName } from '@/components/pledges/QueueList';
import { DecisionButtons } from '@/components/ui/DecisionButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';

const VIEWS = [
  { value: 'pending', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
] as const;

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
  const [state, setState] = useState<'pending' | 'approved'>('pending');
  const isWaiting = state === 'pending';
  return (
    <>
      <View className="p-4 pb-2">
        <Segments label="Which pledges" options={VIEWS} value={state} onChange={setState} />
      </View>
      <QueueList
        state={state}
        decision={isWaiting ? decision : undefined}
        empty={
          <EmptyState
            icon="hand-left-outline"
            title={isWaiting ? 'No pledges are waiting' : 'Nobody is approved for a shift'}
          />
        }
      />
    </>
  );
}
