import { countOf, type Pledge, type PledgeState } from '@goodround/contract';
import type { ReactElement, ReactNode } from 'react';
import { listPledgeQueue } from '@/api/pledges';
import { Avatar } from '@/components/ui/Avatar';
import { IconLine } from '@/components/ui/IconLine';
import { ItemRow } from '@/components/ui/ItemRow';
import { PagedList } from '@/components/ui/PagedList';
import { Paragraph } from '@/components/ui/Prose';
import { usePagedList } from '@/hooks/usePagedList';
import { describeShift, volunteerName } from '@/utils/labels';

function QueueRow({ pledge, children }: { pledge: Pledge; children: ReactNode }): ReactElement {
  const { role, campaign, reportedHours } = pledge;
  const note = reportedHours === null ? pledge.note : pledge.reportNote;
  return (
    <ItemRow
      title={volunteerName(pledge)}
      subtitle={`${role.title} · ${campaign.title}`}
      leading={<Avatar name={volunteerName(pledge)} />}
      figure={
        reportedHours === null ? `${role.filled} of ${role.slots} filled` : countOf(reportedHours, 'hour')
      }
      detail={
        <>
          <IconLine icon="calendar-outline" text={describeShift(role, campaign.timeZone)} />
          <IconLine selectable icon="mail-outline" text={pledge.volunteer?.email} />
          <Paragraph>{note && `“${note}”`}</Paragraph>
        </>
      }
    >
      {children}
    </ItemRow>
  );
}

interface QueueListProps {
  state: PledgeState;
  empty: ReactElement;
  decision?: (pledge: Pledge) => ReactNode;
}

/** The pledges to the organizer's campaigns that are in one state. */
export function QueueList({ state, empty, decision }: QueueListProps): ReactElement {
  const list = usePagedList(['me', 'org', 'pledges', state], (cursor) => listPledgeQueue(state, cursor));
  return (
    <PagedList
      list={list}
      empty={empty}
      renderItem={(pledge) => <QueueRow pledge={pledge}>{decision?.(pledge)}</QueueRow>}
    />
  );
}
