import { readFileSync } from 'node:fs';
import { MIN_RADIUS_MILES, type Place, type Point } from '@goodround/contract';

/** The file that `scripts/buildPlaces.ts` writes. */
export interface PlaceFile {
  towns: [name: string, state: string, lat: number, lng: number, population: number][];
  counties: [
    name: string,
    state: string,
    lat: number,
    lng: number,
    population: number,
    radiusMiles: number,
  ][];
  zips: [zip: string, lat: number, lng: number, townIndex: number][];
  /** Keys of great cities abroad that no US town of note shares. */
  foreignCities: string[];
}

export interface NamedPlace extends Point {
  name: string;
  state: string;
  /** Zero for a town that only the ZIP table names, and an estimate for a county. */
  population: number;
  fittedRadiusMiles?: number;
}

export interface ZipPoint extends Point {
  zip: string;
  town: NamedPlace;
}

const PLACE_FILE = new URL('data/places.json', import.meta.url);

function load(): {
  towns: NamedPlace[];
  counties: NamedPlace[];
  zips: ZipPoint[];
  foreignCities: Set<string>;
} {
  const file = JSON.parse(readFileSync(PLACE_FILE, 'utf8')) as PlaceFile;
  const towns = file.towns.map(([name, state, lat, lng, population]) => ({
    name,
    state,
    lat,
    lng,
    population,
  }));
  return {
    towns,
    counties: file.counties.map(([name, state, lat, lng, population, fittedRadiusMiles]) => {
      return { name, state, lat, lng, population, fittedRadiusMiles };
    }),
    zips: file.zips.map(([zip, lat, lng, townIndex]) => ({ zip, lat, lng, town: towns[townIndex]! })),
    foreignCities: new Set(file.foreignCities),
  };
}

/** Towns are largest first, and ZIP codes in order. */
export const { towns, counties, zips, foreignCities } = load();

export function labelOf({ name, state }: NamedPlace): string {
  return `${name}, ${state}`;
}

export function toPlace(place: NamedPlace): Place {
  const { state, lat, lng, population, fittedRadiusMiles } = place;
  const suggestedRadiusMiles =
    fittedRadiusMiles ?? (population > 500_000 ? 20 : population > 100_000 ? 15 : 10);
  return { label: labelOf(place), state, lat, lng, suggestedRadiusMiles };
}

export function zipToPlace({ zip, lat, lng, town }: ZipPoint): Place {
  return {
    label: `${labelOf(town)} ${zip}`,
    state: town.state,
    lat,
    lng,
    suggestedRadiusMiles: MIN_RADIUS_MILES,
  };
}
