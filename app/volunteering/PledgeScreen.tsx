import type { ReactElement } from 'react';
import { PledgeForm } from '@/components/pledges/PledgeForm';
import { Loader } from '@/components/ui/Loader';
import { useCampaign } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function PledgeScreen({ route: { params } }: ScreenProps<'Pledge'>): ReactElement {
  return (
    <Loader query={useCampaign(params.campaignId)}>
      {(campaign) => <PledgeForm campaign={campaign} roleId={params.roleId} />}
    </Loader>
  );
}
