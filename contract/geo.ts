import type { Area } from './areas';

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_MILES = 3958.7613;
export const METERS_PER_MILE = 1609.344;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function centerOf(area: Pick<Area, 'centerLat' | 'centerLng'>): Point {
  return { lat: area.centerLat, lng: area.centerLng };
}

/** Great-circle miles, by the haversine: the `acos` form gives NaN for some points measured to themselves. */
export function milesBetween(a: Point, b: Point): number {
  const northing = Math.sin(toRadians(b.lat - a.lat) / 2);
  const easting = Math.sin(toRadians(b.lng - a.lng) / 2);
  const haversine =
    northing * northing + Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * easting * easting;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export interface AreaReach {
  /** Whether a search from the point, with this widening, lists the circles' owner. */
  matches: boolean;
  /** To the nearest centre among the matching circles, or Infinity where none matches. */
  distanceMiles: number;
  /** To the nearest edge, or 0 inside a circle. */
  milesOutside: number;
  /** The circle that gave `milesOutside`: the nearest centre, where several contain the point. */
  areaLabel: string;
}

/** The matching rule. The search index is its only twin, and is tested against it. */
export function reachOf(areas: readonly Area[], point: Point, widenMiles = 0): AreaReach {
  const reach = { matches: false, distanceMiles: Infinity, milesOutside: Infinity, areaLabel: '' };
  let labelledCenterMiles = Infinity;
  for (const area of areas) {
    const miles = milesBetween(point, centerOf(area));
    if (miles <= area.radiusMiles + widenMiles) {
      reach.matches = true;
      reach.distanceMiles = Math.min(reach.distanceMiles, miles);
    }
    const outside = Math.max(0, miles - area.radiusMiles);
    if (outside < reach.milesOutside || (outside === reach.milesOutside && miles < labelledCenterMiles)) {
      reach.milesOutside = outside;
      reach.areaLabel = area.label;
      labelledCenterMiles = miles;
    }
  }
  return reach;
}

export function liesInside(inner: Area, outer: Area): boolean {
  return milesBetween(centerOf(inner), centerOf(outer)) + inner.radiusMiles <= outer.radiusMiles;
}

/** `0.4 mi`, `6 mi`. A gap is never rounded down to nothing. */
export function formatMiles(miles: number): string {
  return `${miles < 1 ? Math.ceil(miles * 10) / 10 : Math.round(miles)} mi`;
}

export type Vector = [x: number, y: number, z: number];

/** The point on a sphere of radius 1. */
export function toVector({ lat, lng }: Point): Vector {
  const [phi, lambda] = [toRadians(lat), toRadians(lng)];
  return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
}

/** The point that a vector of any length aims at. */
export function toPoint([x, y, z]: Vector): Point {
  const degrees = (radians: number): number => (radians * 180) / Math.PI;
  return { lat: degrees(Math.atan2(z, Math.hypot(x, y))), lng: degrees(Math.atan2(y, x)) };
}

/** To about ten metres, which is all that a circle or a search needs. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}
