import { EARTH_RADIUS_MILES, roundPoint, toRadians, type Point } from '@goodround/contract';
import { geoMercator, type GeoProjection } from 'd3-geo';
import type { MapFrame } from '@/utils/mapFrame';

export interface Size {
  width: number;
  height: number;
}

const MAX_LATITUDE = 80;

/** Turned to face the frame's centre, so that the 180th meridian is never an edge. */
export function projectionOf({ center, radiusMiles }: MapFrame, { width, height }: Size): GeoProjection {
  const lat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, center.lat));
  const pixelsPerMile = Math.min(width, height) / 2 / radiusMiles;
  return (
    geoMercator()
      .rotate([-center.lng, 0])
      .center([0, lat])
      .scale(pixelsPerMile * EARTH_RADIUS_MILES * Math.cos(toRadians(lat)))
      .translate([width / 2, height / 2])
      // A margin is drawn too, for a drag to bring into view.
      .clipExtent([
        [-width, -height],
        [2 * width, 2 * height],
      ])
  );
}

export function pixelOf(projection: GeoProjection, { lat, lng }: Point): [x: number, y: number] {
  return projection([lng, lat]) ?? [NaN, NaN];
}

export function pointAt(projection: GeoProjection, x: number, y: number): Point {
  const [lng, lat] = projection.invert!([x, y])!;
  return roundPoint({ lat, lng });
}
