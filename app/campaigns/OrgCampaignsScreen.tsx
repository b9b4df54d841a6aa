import type { ReactElement } from 'react';
import { CampaignRow } from '@/components/campaigns/CampaignRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useOwnCampaigns } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function OrgCampaignsScreen({ navigation }: ScreenProps<'OrgCampaigns'>): ReactElement {
  return (
    <PagedList
      list={useOwnCampaigns()}
      header={
        <Button
          icon="add"
          label="New campaign"
          onPress={() => navigation.navigate('CampaignEditor')}
          className="m-4"
        />
      }
      renderItem={(campaign) => <CampaignRow campaign={campaign} />}
      empty={
        <EmptyState
          icon="megaphone-outline"
          title="No campaigns yet"
          message="Raise money, hold a coupon night or ask for volunteers."
        />
      }
    />
  );
}
