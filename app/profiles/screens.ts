import { LINK_PATHS } from '@goodround/contract';
import type { StackScreen } from '@/types/navigation';
import { forSignedIn } from '@/utils/forSignedIn';
import { LedgerScreen } from './LedgerScreen';
import { OrgConsoleScreen } from './OrgConsoleScreen';
import { OrgEditorScreen } from './OrgEditorScreen';
import { OrgScreen } from './OrgScreen';
import { SponsorConsoleScreen } from './SponsorConsoleScreen';
import { SponsorEditorScreen } from './SponsorEditorScreen';
import { SponsorScreen } from './SponsorScreen';

export const profileScreens: StackScreen[] = [
  { name: 'Org', component: OrgScreen, title: 'Nonprofit', path: LINK_PATHS.org },
  { name: 'Sponsor', component: SponsorScreen, title: 'Sponsor', path: LINK_PATHS.sponsor },
  ...forSignedIn([
    {
      name: 'OrgConsole',
      component: OrgConsoleScreen,
      title: 'Nonprofit console',
      path: LINK_PATHS.orgConsole,
    },
    {
      name: 'OrgEditor',
      component: OrgEditorScreen,
      title: 'Nonprofit profile',
      path: 'console/nonprofit/profile',
    },
    {
      name: 'SponsorConsole',
      component: SponsorConsoleScreen,
      title: 'Sponsor console',
      path: LINK_PATHS.sponsorConsole,
    },
    {
      name: 'SponsorEditor',
      component: SponsorEditorScreen,
      title: 'Sponsor profile',
      path: 'console/sponsor/profile',
    },
    { name: 'Ledger', component: LedgerScreen, title: 'Credit and fees', path: 'console/credit/:kind' },
  ]),
];
