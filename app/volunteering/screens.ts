import { forSignedIn } from '@/utils/forSignedIn';
import { CompletionReportsScreen } from './CompletionReportsScreen';
import { PledgeQueueScreen } from './PledgeQueueScreen';
import { PledgeScreen } from './PledgeScreen';
import { ReportCompletionScreen } from './ReportCompletionScreen';

export const volunteeringScreens = forSignedIn([
  {
    name: 'Pledge',
    component: PledgeScreen,
    title: 'Pledge a shift',
    path: 'campaigns/:campaignId/pledge/:roleId',
  },
  {
    name: 'ReportCompletion',
    component: ReportCompletionScreen,
    title: 'Report completion',
    path: 'pledges/:id/report',
  },
  {
    name: 'PledgeQueue',
    component: PledgeQueueScreen,
    title: 'Pledge queue',
    path: 'console/nonprofit/pledges',
  },
  {
    name: 'CompletionReports',
    component: CompletionReportsScreen,
    title: 'Completion reports',
    path: 'console/nonprofit/reports',
  },
]);
