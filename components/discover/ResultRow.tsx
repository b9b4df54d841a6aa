import { formatMiles, type DiscoverItem, type DiscoverKind, type TargetType } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { CAMPAIGN_ICONS } from '@/components/campaigns/CampaignAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { ItemRow } from '@/components/ui/ItemRow';
import { Pill } from '@/components/ui/Pill';
import { describeDates, describeReach, describeScore } from '@/utils/labels';
import { DETAIL_SCREENS } from '@/utils/screenNames';

const TARGET_OF: Record<DiscoverKind, TargetType> = {
  nonprofits: 'org',
  sponsors: 'sponsor',
  campaigns: 'campaign',
};

interface ResultRowProps {
  kind: DiscoverKind;
  item: DiscoverItem;
  /** Replaces the words on why it is listed. */
  reason?: string;
  children?: ReactNode;
}

export const ResultRow = memo(function ResultRow({
  kind,
  item,
  reason,
  children,
}: ResultRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, name, impactScore, openToGive, openToVolunteer, campaign } = item;
  return (
    <ItemRow
      title={name}
      subtitle={[campaign?.orgName, reason ?? describeReach(item)].filter(Boolean).join('\n')}
      leading={
        <Avatar
          name={name}
          imageUrl={item.thumbnailUrl}
          icon={campaign ? CAMPAIGN_ICONS[campaign.type] : undefined}
          kind={TARGET_OF[kind]}
        />
      }
      figure={describeScore(impactScore)}
      aside={formatMiles(item.distanceMiles)}
      pills={
        <>
          {openToGive && <Pill tone="info" label="Give" />}
          {openToVolunteer && <Pill tone="good" label="Volunteer" />}
          {campaign && <Pill label={describeDates(campaign)} />}
        </>
      }
      onPress={() => navigation.navigate(DETAIL_SCREENS[TARGET_OF[kind]], { id })}
    >
      {children}
    </ItemRow>
  );
});
