import type { ReactElement } from 'react';
import { CampaignDetails } from '@/components/campaigns/CampaignDetails';
import { Loader } from '@/components/ui/Loader';
import { useCampaign } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function CampaignScreen({ route }: ScreenProps<'Campaign'>): ReactElement {
  return (
    <Loader query={useCampaign(route.params.id)}>
      {(campaign) => <CampaignDetails campaign={campaign} />}
    </Loader>
  );
}
