import type { Org } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { countWaiting } from '@/api/profiles';
import { Console } from '@/components/profiles/Console';
import { OwnProfile } from '@/components/profiles/OwnProfile';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useOwnCampaigns } from '@/hooks/resources';
import { useResource } from '@/hooks/useResource';

const waitingPill = (count = 0): ReactNode => count > 0 && <Pill tone="caution" label={`${count} waiting`} />;

function OrgConsole({ org }: { org: Org }): ReactElement {
  const navigation = useNavigation();
  const waiting = useResource(['me', 'org', 'waiting'], countWaiting).data;
  const needsCampaign = useOwnCampaigns().data?.length === 0 && org.status === 'published';
  const notices = (
    <>
      <Notice
        tone="good"
        message={
          needsCampaign
            ? 'You are listed. Start a campaign, so that whoever finds you can give or volunteer.'
            : null
        }
      >
        <Button compact label="Start a campaign" onPress={() => navigation.navigate('CampaignEditor')} />
      </Notice>
      <Notice
        tone="caution"
        message={
          org.awaitingVerification
            ? 'Awaiting verification. Gifts open once we have confirmed your tax ID and PayPal account.'
            : null
        }
      />
    </>
  );
  return (
    <Console kind="org" profile={org} notices={notices}>
      <MenuRow
        icon="megaphone-outline"
        label="Campaigns"
        onPress={() => navigation.navigate('OrgCampaigns')}
      />
      <MenuRow
        icon="hand-left-outline"
        label="Pledge queue"
        trailing={waitingPill(waiting?.pledges)}
        onPress={() => navigation.navigate('PledgeQueue')}
      />
      <MenuRow
        icon="checkmark-done-outline"
        label="Completion reports"
        trailing={waitingPill(waiting?.reports)}
        onPress={() => navigation.navigate('CompletionReports')}
      />
      <MenuRow
        icon="pricetags-outline"
        label="Sponsorship requests"
        trailing={waitingPill(waiting?.sponsorships)}
        onPress={() => navigation.navigate('SponsorshipRequests')}
      />
    </Console>
  );
}

export function OrgConsoleScreen(): ReactElement {
  return <OwnProfile kind="org">{(org) => <OrgConsole org={org} />}</OwnProfile>;
}
