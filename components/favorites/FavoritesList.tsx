import { TARGET_TYPES, type Favorite, type TargetType } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { listFavorites } from '@/api/favorites';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { usePagedList } from '@/hooks/usePagedList';
import { FavoriteRow } from './FavoriteRow';

const GROUP_TITLES: Record<TargetType, string> = {
  org: 'Nonprofits',
  sponsor: 'Sponsors',
  campaign: 'Campaigns',
};

const idOf = ({ targetId }: Favorite): string => targetId;

export function FavoritesList(): ReactElement {
  const list = usePagedList(['me', 'favorites'], listFavorites, { idOf });
  const grouped =
    list.data && TARGET_TYPES.flatMap((type) => list.data!.filter(({ targetType }) => targetType === type));
  return (
    <PagedList
      list={{ ...list, data: grouped }}
      renderItem={(favorite, index) => (
        <>
          {grouped?.[index - 1]?.targetType !== favorite.targetType && (
            <Section title={GROUP_TITLES[favorite.targetType]} className="px-4 pb-1 pt-5" />
          )}
          <FavoriteRow favorite={favorite} />
        </>
      )}
      footer={<Text className="p-4 text-center text-sm text-muted">Swipe left to remove one.</Text>}
      empty={
        <EmptyState
          icon="heart-outline"
          title="No favorites yet"
          message="Tap Favorite on a nonprofit, sponsor or campaign to keep it here and hear when campaigns start."
        />
      }
    />
  );
}
