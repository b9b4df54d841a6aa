import { HOURS_RANGE } from '@goodround/contract';
import { completionReportSchema } from '@goodround/contract/schemas';
import type { ReactElement } from 'react';
import { getPledge, movePledge } from '@/api/pledges';
import { FormText } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Loader } from '@/components/ui/Loader';
import { Notice } from '@/components/ui/Notice';
import { Subject } from '@/components/ui/Prose';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useResource } from '@/hooks/useResource';
import type { ScreenProps } from '@/types/navigation';
import { describeShift } from '@/utils/labels';

export function ReportCompletionScreen({ navigation, route }: ScreenProps<'ReportCompletion'>): ReactElement {
  const { id } = route.params;
  const query = useResource(['me', 'pledge', id], () => getPledge(id));
  const form = useCheckedForm({
    defaults: { hours: '', note: '' },
    schema: completionReportSchema,
    save: (report) => movePledge(id, 'report', report),
    onDone: () => navigation.goBack(),
  });
  return (
    <Loader query={query}>
      {({ role, campaign, decisionReason }) => (
        <FormScreen form={form} submitLabel="Submit report">
          <Subject
            title={role.title}
            aside={`${campaign.title}\n${describeShift(role, campaign.timeZone)}`}
          />
          <Notice tone="caution" message={decisionReason && `The organizer wrote: ${decisionReason}`} />
          <FormText
            form={form}
            name="hours"
            label="Hours"
            inputMode="decimal"
            hint={`From ${HOURS_RANGE.min} to ${HOURS_RANGE.max}.`}
          />
          <FormText form={form} name="note" label="Note (optional)" multiline />
        </FormScreen>
      )}
    </Loader>
  );
}
