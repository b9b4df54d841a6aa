import { centerOf, milesBetween, reachOf, type Area, type Point } from '@goodround/contract';

const LEAF_SIZE = 8;

/** A tree of ever smaller circles, so that a region is taken or passed over without looking at its points. */
export interface Cluster<T> {
  center: Point;
  radiusMiles: number;
  size: number;
  /** All of a leaf's points, or the first few of a branch's, in the order first given. */
  foremost: T[];
  halves?: Cluster<T>[];
}

function spanOf(points: Point[], axis: keyof Point): { middle: number; width: number } {
  let [low, high] = [Infinity, -Infinity];
  for (const point of points) [low, high] = [Math.min(low, point[axis]), Math.max(high, point[axis])];
  return { middle: (low + high) / 2, width: high - low };
}

export function clusterOf<T extends Point>(points: T[]): Cluster<T> {
  const spans = { lat: spanOf(points, 'lat'), lng: spanOf(points, 'lng') };
  const center = { lat: spans.lat.middle, lng: spans.lng.middle };
  // The hair keeps rounding from deciding a whole cluster differently than one of its points.
  const radiusMiles = points.reduce((most, point) => Math.max(most, milesBetween(center, point)), 0) + 1e-6;
  const cluster = { center, radiusMiles, size: points.length, foremost: points };
  const axis = spans.lat.width > spans.lng.width ? 'lat' : 'lng';
  if (points.length <= LEAF_SIZE || spans[axis].width === 0) return cluster;
  const halves = [true, false].map((low) =>
    clusterOf(points.filter((point) => point[axis] < center[axis] === low)),
  );
  return { ...cluster, foremost: points.slice(0, LEAF_SIZE), halves };
}

export interface Survey<T> {
  /** How far outside the circles a point may be and still matter. It may shrink as the survey goes. */
  marginMiles(): number;
  inside(foremost: T[], size: number): void;
  outside(point: T, milesOutside: number): void;
}

/** Reports what lies inside the circles, whole clusters at a time, and the single points near their edges. */
export function survey<T extends Point>(cluster: Cluster<T>, areas: Area[], report: Survey<T>): void {
  const near: Area[] = [];
  for (const area of areas) {
    const milesPastEdge = milesBetween(cluster.center, centerOf(area)) - area.radiusMiles;
    if (milesPastEdge <= -cluster.radiusMiles) return report.inside(cluster.foremost, cluster.size);
    if (milesPastEdge <= cluster.radiusMiles + report.marginMiles()) near.push(area);
  }
  if (near.length === 0) return;
  if (cluster.halves) return cluster.halves.forEach((half) => survey(half, near, report));
  for (const point of cluster.foremost) {
    const { matches, milesOutside } = reachOf(near, point);
    if (matches) report.inside([point], 1);
    else if (milesOutside <= report.marginMiles()) report.outside(point, milesOutside);
  }
}
