import { centerOf, milesBetween, type DiscoverItem, type Point } from '@goodround/contract';
import type { MapMarker } from '@/components/map/mapProps';

const MARKER_POINTS = 36;

/** The centre that the row's distance is measured to. */
function markedCenter({ areas, distanceMiles }: DiscoverItem, point: Point): Point {
  const misfit = (center: Point): number => Math.abs(milesBetween(point, center) - distanceMiles);
  return areas.map(centerOf).reduce((best, center) => (misfit(center) < misfit(best) ? center : best));
}

function groupRanks(centers: Point[], withinMiles: number): number[][] {
  const groups: number[][] = [];
  for (const [rank, center] of centers.entries()) {
    const near = groups.find(([best]) => milesBetween(centers[best!]!, center) <= withinMiles);
    if (near) near.push(rank);
    else groups.push([rank]);
  }
  return groups;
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
  milesPerPoint: number,
): MapMarker[] {
  const centers = items.map((item) => markedCenter(item, searched));
  return groupRanks(centers, milesPerPoint * MARKER_POINTS).map((ranks) => {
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
