import { countOf, PLEDGE_MOVES, type Pledge, type PledgeState } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { movePledge } from '@/api/pledges';
import { CampaignAvatar } from '@/components/campaigns/CampaignAvatar';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IconLine } from '@/components/ui/IconLine';
import { ItemRow } from '@/components/ui/ItemRow';
import { StatePill } from '@/components/ui/StatePill';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useOffline } from '@/stores/offline';
import { describeShift, describeWhere } from '@/utils/labels';

/** Where the pledge stands, in the volunteer's terms. */
function describeStanding({ state, reportedHours, decisionReason }: Pledge): string {
  const hours = countOf(reportedHours ?? 0, 'hour');
  const standings: Partial<Record<PledgeState, string>> = {
    pending: 'Waiting for the organizer to decide.',
    reported: `You reported ${hours}. Waiting for the organizer to confirm.`,
    completed: `${hours} confirmed. Thank you!`,
    disputed: `You reported ${hours}.`,
  };
  return [standings[state], decisionReason && `Reason: ${decisionReason}`].filter(Boolean).join(' ');
}

export function PledgeRow({ pledge }: { pledge: Pledge }): ReactElement {
  const navigation = useNavigation();
  const offline = useOffline();
  const { id, state, role, campaign } = pledge;
  const hasStarted = useHasPassed(role.shiftStart);
  const [canReport, canCancel] = [
    PLEDGE_MOVES.report.from.includes(state),
    PLEDGE_MOVES.cancel.from.includes(state),
  ];
  return (
    <ItemRow
      title={role.title}
      subtitle={`${campaign.title} · ${campaign.orgName}`}
      leading={<CampaignAvatar {...campaign} />}
      detail={
        <>
          <IconLine icon="calendar-outline" text={describeShift(role, campaign.timeZone)} />
          <IconLine icon="location-outline" text={canCancel && describeWhere(role)} />
          <IconLine
            icon="information-circle-outline"
            text={
              canReport && !hasStarted ? 'You can report once the shift starts.' : describeStanding(pledge)
            }
          />
        </>
      }
      pills={<StatePill state={state} />}
      onPress={() => navigation.navigate('Campaign', { id: campaign.id })}
    >
      {(canReport || canCancel) && (
        <View className="flex-row flex-wrap gap-2">
          {canReport && (
            <Button
              compact
              label="Report completion"
              disabled={offline || !hasStarted}
              onPress={() => navigation.navigate('ReportCompletion', { id })}
            />
          )}
          {canCancel && (
            <ConfirmButton
              compact
              label="Cancel pledge"
              question="Cancel this pledge?"
              message="Your place on the shift goes to someone else."
              confirmLabel="Yes, cancel it"
              act={() => movePledge(id, 'cancel')}
            />
          )}
        </View>
      )}
    </ItemRow>
  );
}
