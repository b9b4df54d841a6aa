import { LINK_PATHS } from '@goodround/contract';
import type { StackScreen } from '@/types/navigation';
import { forSignedIn } from '@/utils/forSignedIn';
import { CampaignEditorScreen } from './CampaignEditorScreen';
import { CampaignScreen } from './CampaignScreen';
import { DonateScreen } from './DonateScreen';
import { DonationScreen } from './DonationScreen';
import { OrgCampaignsScreen } from './OrgCampaignsScreen';

export const campaignScreens: StackScreen[] = [
  { name: 'Campaign', component: CampaignScreen, title: 'Campaign', path: LINK_PATHS.campaign },
  ...forSignedIn([
    { name: 'Donate', component: DonateScreen, title: 'Donate', path: 'campaigns/:campaignId/donate' },
    { name: 'Donation', component: DonationScreen, title: 'Your gift', path: LINK_PATHS.donation },
    {
      name: 'OrgCampaigns',
      component: OrgCampaignsScreen,
      title: 'Campaigns',
      path: 'console/nonprofit/campaigns',
    },
    {
      name: 'CampaignEditor',
      component: CampaignEditorScreen,
      title: 'Campaign',
      path: 'console/nonprofit/campaign',
    },
  ]),
];
