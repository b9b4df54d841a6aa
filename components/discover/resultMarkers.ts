import { centerOf, milesBetween, type DiscoverItem, type Point } from '@goodround/contract';
import type { MapMarker } from '@/components/map/mapProps';

/** About how many markers fit side by side between a map's middle and its edge. */
const MARKERS_PER_RADIUS = 6;

/** The centre that the row's distance is measured to. */
function markedCenter({ areas, distanceMiles }: DiscoverItem, point: Point): Point {
  const misfit = (center: Point): number => Math.abs(milesBetween(point, center) - distanceMiles);
  return areas.map(centerOf).reduce((best, center) => (misfit(center) < misfit(best) ? center : best));
}

/** Each group's best rank comes first, then the rest by distance from it, so those on one centre follow each other. */
function groupRanks(centers: Point[], withinMiles: number): number[][] {
  const gap = (a: number, b: number): number => milesBetween(centers[a]!, centers[b]!);
  const groups: { best: number; ranks: number[] }[] = [];
  for (const rank of centers.keys()) {
    const near = groups.find(({ best }) => gap(best, rank) <= withinMiles);
    if (near) near.ranks.push(rank);
    else groups.push({ best: rank, ranks: [rank] });
  }
  return groups.map(({ best, ranks }) => ranks.sort((a, b) => gap(best, a) - gap(best, b) || a - b));
}

interface MarkedResults {
  items: DiscoverItem[];
  searched: Point;
  /** Ranks count from 0. */
  selectedRank: number;
  select: (rank: number) => void;
}

/** Results too close to tell apart share a marker, and each press on it moves on to the next of them. */
export function resultMarkers(
  { items, searched, selectedRank, select }: MarkedResults,
  radiusMiles: number,
): MapMarker[] {
  const centers = items.map((item) => markedCenter(item, searched));
  return groupRanks(centers, radiusMiles / MARKERS_PER_RADIUS).map((ranks) => {
    const best = ranks[0]!;
    const shown = ranks.includes(selectedRank) ? selectedRank : best;
    const others = ranks.length - 1;
    return {
      ...centers[best]!,
      id: items[best]!.id,
      text: `${shown + 1}${others > 0 ? '+' : ''}`,
      label: items[shown]!.name + (others > 0 ? `, and ${others} more here` : ''),
      selected: shown === selectedRank,
      onPress: () => select(ranks[(ranks.indexOf(selectedRank) + 1) % ranks.length]!),
    };
  });
}
