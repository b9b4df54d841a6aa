import type { ReactElement } from 'react';
import { DonateForm } from '@/components/donations/DonateForm';
import { Loader } from '@/components/ui/Loader';
import { useCampaign } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function DonateScreen({ route }: ScreenProps<'Donate'>): ReactElement {
  return (
    <Loader query={useCampaign(route.params.campaignId)}>
      {(campaign) => <DonateForm campaign={campaign} amount={route.params.amount} />}
    </Loader>
  );
}
