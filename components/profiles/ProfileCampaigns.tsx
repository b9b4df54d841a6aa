import type { ProfileKind } from '@goodround/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listCampaignsOf } from '@/api/campaigns';
import { CampaignRow } from '@/components/campaigns/CampaignRow';
import { Button } from '@/components/ui/Button';
import { Loader } from '@/components/ui/Loader';
import { Aside } from '@/components/ui/Prose';
import { Section } from '@/components/ui/Section';
import { usePagedList } from '@/hooks/usePagedList';

const WORDS = {
  org: {
    title: 'Active campaigns',
    none: 'Nothing is open right now. Favorite them to hear when a campaign starts.',
  },
  sponsor: { title: 'Sponsored campaigns', none: 'None to show.' },
};

export function ProfileCampaigns({ kind, id }: { kind: ProfileKind; id: string }): ReactElement {
  const list = usePagedList([kind, id, 'campaigns'], (cursor) => listCampaignsOf(kind, id, cursor));
  return (
    <Section title={WORDS[kind].title}>
      <Loader query={list}>
        {(campaigns) => (
          <>
            {campaigns.length === 0 && <Aside>{WORDS[kind].none}</Aside>}
            <View className="-mx-4 -mt-3">
              {campaigns.map((campaign) => (
                <CampaignRow key={campaign.id} campaign={campaign} />
              ))}
            </View>
            {list.hasMore && (
              <Button
                compact
                variant="plain"
                label="Show more"
                busy={list.isFetching}
                onPress={list.loadMore}
              />
            )}
          </>
        )}
      </Loader>
    </Section>
  );
}
