import type { Feature, FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { circleAt, frameAround, type MapFrame } from '@/utils/mapFrame';

export type Town = [name: string, lat: number, lng: number, population: number];

export interface Outline extends MapFrame {
  shape: Feature<Polygon | MultiPolygon>;
}

// An import would have tsc infer a type for every number.
const topology = require('us-atlas/counties-10m.json') as Topology<Record<string, GeometryCollection>>;
/** Largest first. */
export const towns = require('@/assets/map/towns.json') as Town[];

/** Each with a rough circle round it, so that those out of view are never projected. */
function outlinesOf(layer: 'states' | 'counties'): Outline[] {
  const { features } = feature(topology, topology.objects[layer]!) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return features.map((shape) => {
    const { type, coordinates } = shape.geometry;
    const corners = (type === 'Polygon' ? coordinates.flat() : coordinates.flat(2)) as [number, number][];
    const sample = corners.filter((_, index) => index % 4 === 0);
    return { shape, ...frameAround(sample.map(([lng, lat]) => circleAt({ lat, lng }, 20))) };
  });
}

export const states = outlinesOf('states');
export const counties = outlinesOf('counties');
