import type { CampaignType } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';

export const CAMPAIGN_ICONS: Record<CampaignType, IconName> = {
  fundraising: 'heart',
  coupon_night: 'pricetag',
  volunteering: 'hand-left',
};

export function CampaignAvatar({ title, type }: { title: string; type: CampaignType }): ReactElement {
  return <Avatar name={title} icon={CAMPAIGN_ICONS[type]} kind="campaign" />;
}
