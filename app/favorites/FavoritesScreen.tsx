import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { FavoritesList } from '@/components/favorites/FavoritesList';

export function FavoritesScreen(): ReactElement {
  return (
    <SignedInOnly
      icon="heart-outline"
      title="Keep your causes close"
      message="Sign in to save nonprofits, sponsors and campaigns."
    >
      <FavoritesList />
    </SignedInOnly>
  );
}
