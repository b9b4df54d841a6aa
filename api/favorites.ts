import { MAX_PAGE_SIZE, type Favorite, type Page, type Target } from '@goodround/contract';
import { api } from './client';

const pathOf = ({ targetType, targetId }: Target): string => `/me/favorites/${targetType}/${targetId}`;

export function addFavorite(target: Target): Promise<void> {
  return api.put(pathOf(target));
}

export function removeFavorite(target: Target): Promise<void> {
  return api.delete(pathOf(target));
}

export function listFavorites(cursor?: string): Promise<Page<Favorite>> {
  return api.get('/me/favorites', { cursor, limit: MAX_PAGE_SIZE });
}
