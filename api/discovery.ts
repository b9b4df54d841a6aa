import type {
  Area,
  Coverage,
  DiscoverItem,
  DiscoverQuery,
  Page,
  Place,
  PlaceAnswer,
  Point,
} from '@goodround/contract';
import { api } from './client';

export type Search = Pick<DiscoverQuery, 'kind' | 'lat' | 'lng' | 'widen'>;

export function discover(search: Search, cursor?: string, signal?: AbortSignal): Promise<Page<DiscoverItem>> {
  return api.get('/discover', { ...search, cursor }, { signal });
}

export function findPlace(q: string, signal?: AbortSignal): Promise<PlaceAnswer> {
  return api.get('/places', { q }, { signal });
}

/** `Near Barre, VT`. A name is a nicety, so a point still gets one where the server cannot be asked. */
export async function namePoint(point: Point): Promise<string> {
  const answer = await api.post<{ place: Place | null }>('/places/nearest', point).catch(() => undefined);
  return answer?.place ? `Near ${answer.place.label}` : 'Point on the map';
}

export function measureCoverage(areas: Area[], signal?: AbortSignal): Promise<Coverage> {
  return api.post('/areas/coverage', { areas }, { signal });
}
