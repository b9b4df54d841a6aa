import { reachOf, type Area, type DiscoverKind, type Point } from '@goodround/contract';
import type { Db } from '../../models/tables';

export interface Listed {
  id: string;
  key: number;
  scoreCents: number;
  areas: Area[];
}

/** All that a search may list, read from the tables and not from the index. */
export async function readListed(db: Db, kind: DiscoverKind): Promise<Listed[]> {
  const published = db.selectFrom('profiles').where('profiles.status', '=', 'published');
  if (kind !== 'campaigns') {
    return published
      .select(['id', 'key', 'scoreCents', 'areas'])
      .where('kind', '=', kind === 'sponsors' ? 'sponsor' : 'org')
      .execute();
  }
  const campaigns = await published
    .innerJoin('campaigns', 'campaigns.orgId', 'profiles.id')
    .select(['campaigns.id', 'campaigns.key', 'scoreCents', 'area'])
    .where('campaigns.status', '=', 'published')
    .where('endAt', '>', new Date())
    .execute();
  return campaigns.map(({ area, ...campaign }) => ({ ...campaign, areas: [area] }));
}

/** The ranking as the rule states it: look at everything, then sort. */
export function plainScan(
  listed: Listed[],
  point: Point,
  widen: number,
): (Listed & ReturnType<typeof reachOf>)[] {
  return listed
    .filter(({ areas }) => reachOf(areas, point, widen).matches)
    .map((one) => ({ ...one, ...reachOf(one.areas, point, widen) }))
    .sort(
      (a, b) =>
        b.scoreCents - a.scoreCents ||
        (Math.abs(a.distanceMiles - b.distanceMiles) > 1e-9
          ? a.distanceMiles - b.distanceMiles
          : a.key - b.key),
    );
}
