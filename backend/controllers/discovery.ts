import { reachOf, toPoints, type DiscoverItem, type DiscoverQuery, type Page } from '@goodround/contract';
import { invalid } from '../config/refusal';
import { BEFORE_ALL, rankedPage, type Rank, type RankedRow } from '../models/rankedPage';
import { isAwaitingVerification } from '../rules/giftsClosedReason';
import type { Context } from '../services/context';
import { imageUrl } from '../services/imageLinks';

const CURSOR = /^(\d{1,10}) (\d{1,15}) (0|[01]\.\d+|[1-9](?:\.\d+)?e-\d\d?)$/;
const MAX_KEY = 2 ** 31 - 1;

function toCursor([key, score, chord]: RankedRow): string {
  return Buffer.from(`${key} ${score} ${chord}`).toString('base64url');
}

function fromCursor(cursor: string): Rank {
  const rank = CURSOR.exec(Buffer.from(cursor, 'base64url').toString())?.slice(1).map(Number) as
    Rank | undefined;
  if (rank && rank[0] <= MAX_KEY) return rank;
  throw invalid({ cursor: 'Cursor is not one that a search gave. Start again from the first page.' });
}

/** Who serves a point, by score and then distance. The point is neither stored nor logged. */
export async function discover(
  { db, publicUrl, settings }: Context,
  { cursor, ...query }: DiscoverQuery,
): Promise<Page<DiscoverItem>> {
  const after = cursor ? fromCursor(cursor) : BEFORE_ALL;
  const rows = await rankedPage(db, { ...query, after, limit: query.limit + 1 });
  const shown = rows.slice(0, query.limit);
  const items: DiscoverItem[] = [];
  for (const [, score, , id, name, areas, coverId, takesGifts, takesPledges, verified, campaign] of shown) {
    const { matches, distanceMiles, milesOutside, areaLabel } = reachOf(areas, query, query.widen);
    // The index is generous by a hair, so the rule itself has the last word at a circle's edge.
    if (!matches) continue;
    items.push({
      id,
      name,
      impactScore: toPoints(score),
      distanceMiles,
      milesOutside,
      areaLabel,
      areas,
      thumbnailUrl: coverId && imageUrl(publicUrl, coverId, 'small'),
      openToGive: takesGifts === true && !isAwaitingVerification(settings, { verified }),
      openToVolunteer: takesPledges === true,
      campaign,
    });
  }
  return { items, nextCursor: rows.length > shown.length ? toCursor(shown.at(-1)!) : null };
}
