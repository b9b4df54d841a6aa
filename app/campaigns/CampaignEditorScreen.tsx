import type { Org } from '@goodround/contract';
import { useLayoutEffect, type ReactElement } from 'react';
import { CampaignForm } from '@/components/campaigns/CampaignForm';
import { OwnProfile } from '@/components/profiles/OwnProfile';
import { FreshLoader } from '@/components/ui/FreshLoader';
import { useCampaign } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

function SavedCampaignForm({ org, id }: { org: Org; id: string }): ReactElement {
  return (
    <FreshLoader query={useCampaign(id)}>
      {(campaign) => <CampaignForm org={org} campaign={campaign} />}
    </FreshLoader>
  );
}

export function CampaignEditorScreen({ navigation, route }: ScreenProps<'CampaignEditor'>): ReactElement {
  const id = route.params?.id;
  useLayoutEffect(
    () => navigation.setOptions({ title: id ? 'Edit campaign' : 'New campaign' }),
    [navigation, id],
  );
  return (
    <OwnProfile kind="org">
      {(org) => (id ? <SavedCampaignForm org={org} id={id} /> : <CampaignForm org={org} />)}
    </OwnProfile>
  );
}
