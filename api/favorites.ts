import type { Target } from '@goodround/contract';
import { api } from './client';

export function addFavorite({ targetType, targetId }: Target): Promise<void> {
  return api.put(`/me/favorites/${targetType}/${targetId}`);
}
