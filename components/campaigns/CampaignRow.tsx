import { formatDate, raisesMoney, type CampaignSummary, type CampaignType } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { ItemRow } from '@/components/ui/ItemRow';
import { StatePill } from '@/components/ui/StatePill';
import { CAMPAIGN_TYPE_LABELS, describeRaised } from '@/utils/labels';

export const CAMPAIGN_ICONS: Record<CampaignType, IconName> = {
  fundraising: 'heart',
  coupon_night: 'pricetag',
  volunteering: 'hand-left',
};

export function CampaignRow({ campaign }: { campaign: CampaignSummary }): ReactElement {
  const navigation = useNavigation();
  const { id, title, type, state, startAt, endAt, timeZone } = campaign;
  const when =
    state === 'scheduled' ? `From ${formatDate(startAt, timeZone)}` : `Until ${formatDate(endAt, timeZone)}`;
  return (
    <ItemRow
      title={title}
      subtitle={raisesMoney(type) ? describeRaised(campaign) : CAMPAIGN_TYPE_LABELS[type]}
      aside={when}
      leading={<Avatar name={title} icon={CAMPAIGN_ICONS[type]} kind="campaign" />}
      pills={<StatePill state={state} />}
      onPress={() => navigation.navigate('Campaign', { id })}
    />
  );
}
