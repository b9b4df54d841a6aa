import { raisesMoney, type CampaignSummary } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ItemRow } from '@/components/ui/ItemRow';
import { StatePill } from '@/components/ui/StatePill';
import { CAMPAIGN_TYPE_LABELS, describeDates, describeRaised } from '@/utils/labels';
import { CampaignAvatar } from './CampaignAvatar';

export function CampaignRow({ campaign }: { campaign: CampaignSummary }): ReactElement {
  const navigation = useNavigation();
  const { id, title, type, state } = campaign;
  return (
    <ItemRow
      title={title}
      subtitle={raisesMoney(type) ? describeRaised(campaign) : CAMPAIGN_TYPE_LABELS[type]}
      aside={describeDates(campaign)}
      leading={<CampaignAvatar title={title} type={type} />}
      pills={<StatePill state={state} />}
      onPress={() => navigation.navigate('Campaign', { id })}
    />
  );
}
