import type { ReactElement } from 'react';
import { UpcomingCampaigns } from '@/components/coupons/UpcomingCampaigns';
import { OwnProfile } from '@/components/profiles/OwnProfile';

export function UpcomingCampaignsScreen(): ReactElement {
  return <OwnProfile kind="sponsor">{({ areas }) => <UpcomingCampaigns areas={areas} />}</OwnProfile>;
}
