import { EARTH_RADIUS_MILES, roundPoint, toRadians, type Point } from '@goodround/contract';
import { geoMercator, type GeoProjection } from 'd3-geo';
import type { MapFrame } from '@/utils/mapFrame';

export interface Size {
  width: number;
  height: number;
}

const MAX_LATITUDE = 80;

export function milesPerPixel({ radiusMiles }: MapFrame, { width, height }: Size): number {
  return (2 * radiusMiles) / Math.min(width, height);
}

/** Turned to face the frame's centre, so that the 180th meridian is never an edge. */
export function projectionOf(frame: MapFrame, size: Size): GeoProjection {
  const [{ center }, { width, height }] = [frame, size];
  const lat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, center.lat));
  return (
    geoMercator()
      .rotate([-center.lng, 0])
      .center([0, lat])
      .scale((EARTH_RADIUS_MILES * Math.cos(toRadians(lat))) / milesPerPixel(frame, size))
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
