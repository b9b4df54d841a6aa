import {
  centerOf,
  EARTH_RADIUS_MILES,
  milesBetween,
  toPoint,
  toRadians,
  toVector,
  type Area,
  type Point,
} from '@goodround/contract';

/** The part of the world that a map shows. */
export interface MapFrame {
  center: Point;
  radiusMiles: number;
}

export const MILES_PER_DEGREE = toRadians(EARTH_RADIUS_MILES);

const WHOLE_COUNTRY: MapFrame = { center: { lat: 38.5, lng: -96.5 }, radiusMiles: 1400 };

/** Holds all the circles. Averaging vectors, not degrees, keeps it right across the 180th meridian. */
export function frameAround(circles: Omit<Area, 'label'>[]): MapFrame {
  if (circles.length === 0) return WHOLE_COUNTRY;
  const sum = circles
    .map((circle) => toVector(centerOf(circle)))
    .reduce(([x, y, z], [dx, dy, dz]) => [x + dx, y + dy, z + dz]);
  const center = toPoint(sum);
  const reach = Math.max(
    ...circles.map((circle) => milesBetween(center, centerOf(circle)) + circle.radiusMiles),
  );
  return { center, radiusMiles: reach * 1.12 };
}

export function circleAt({ lat, lng }: Point, radiusMiles: number): Omit<Area, 'label'> {
  return { centerLat: lat, centerLng: lng, radiusMiles };
}
