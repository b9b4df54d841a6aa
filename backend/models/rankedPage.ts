import type { Area, DiscoverQuery, ListedCampaign } from '@goodround/contract';
import { CompiledQuery } from 'kysely';
import { KIND_CODES } from './listings';
import type { Db } from './tables';

/** A row's place in the ranking. The chord is its distance through a sphere of radius 1, unrounded. */
export type Rank = [key: number, scoreCents: number, chord: number];

export const BEFORE_ALL: Rank = [0, Number.MAX_SAFE_INTEGER, 0];

export type RankedRow = [
  ...Rank,
  id: string,
  name: string,
  areas: Area[],
  coverImageId: string | null,
  takesGifts: boolean | null,
  takesPledges: boolean | null,
  verified: boolean,
  campaign: ListedCampaign | null,
];

export type Search = Omit<DiscoverQuery, 'cursor'> & { after: Rank };

/** The arguments of the database's `rank_listings` and `listing_page`. */
export function searchArguments({
  kind,
  lat,
  lng,
  widen,
  after: [key, score, chord],
  limit,
}: Search): unknown[] {
  return [KIND_CODES[kind], lat, lng, widen, new Date().toISOString(), score, chord, key, limit];
}

export async function rankedPage(db: Db, search: Search): Promise<RankedRow[]> {
  const query = CompiledQuery.raw(
    'select listing_page($1, $2, $3, $4, $5, $6, $7, $8, $9) as page',
    searchArguments(search),
  );
  const { rows } = await db.executeQuery<{ page: RankedRow[] }>(query);
  return rows[0]!.page;
}
