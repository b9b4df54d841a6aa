import type { ReactElement } from 'react';
import { refreshQueries } from '@/api/queryCache';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { CouponsTab } from '@/components/coupons/CouponsTab';
import { DonationsTab } from '@/components/donations/DonationsTab';
import { PledgesTab } from '@/components/pledges/PledgesTab';
import { TopTabs, type TopTab } from '@/components/ui/TopTabs';
import type { ActivityTab, TabProps } from '@/types/navigation';

const TABS: TopTab<ActivityTab>[] = [
  { key: 'donations', title: 'Donations', component: DonationsTab },
  { key: 'pledges', title: 'Pledges', component: PledgesTab },
  { key: 'coupons', title: 'Coupons', component: CouponsTab },
];

export function ActivityScreen({ navigation, route }: TabProps<'Activity'>): ReactElement {
  function open(tab: ActivityTab): void {
    navigation.setParams({ tab });
    void refreshQueries();
  }

  return (
    <SignedInOnly
      icon="receipt-outline"
      title="Your giving, in one place"
      message="Sign in to see your donations, volunteer pledges and coupons."
    >
      <TopTabs tabs={TABS} value={route.params?.tab} onChange={open} />
    </SignedInOnly>
  );
}
