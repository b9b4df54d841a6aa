import { writeFileSync } from 'node:fs';
import { MAX_RADIUS_MILES, milesBetween, MIN_RADIUS_MILES, roundPoint } from '@goodround/contract';
import { NOTABLE_POPULATION } from '../backend/services/places/abroad';
import { keyOf, wordsOf } from '../backend/services/places/spelling';
import type { PlaceFile } from '../backend/services/places/table';
import { fitCircle } from './places/fitCircle';
import {
  countyOfZip,
  countyOutlines,
  foreignCities,
  usCities,
  usZips,
  type SourcePlace,
} from './places/sources';

type Town = SourcePlace & { population: number };

const nameKey = (name: string): string => keyOf(wordsOf(name));
const townKey = ({ name, state }: SourcePlace): string => `${nameKey(name)} ${state}`;

function groupByTown<T extends SourcePlace>(places: T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const place of places) groups.set(townKey(place), [...(groups.get(townKey(place)) ?? []), place]);
  return groups;
}

/**
 * One town to a name in each state, so that a label always leads back to the same place. GeoNames misplaces
 * some small towns, so the one that the post office means wins over a larger one far from its ZIP codes.
 */
function chooseTown(namesakes: Town[], postal: SourcePlace[]): Town {
  const [largest, firstZip] = [namesakes[0], postal[0]];
  if (!largest) return { ...firstZip!, population: 0 };
  if (!firstZip) return largest;
  const within = (miles: number): Town | undefined =>
    namesakes.find((town) => postal.some((zip) => milesBetween(zip, town) < miles));
  // A rural ZIP code's point can lie far from its town. Farther still, the town is misplaced or is another one.
  return within(10) ?? within(30) ?? { ...firstZip, population: within(60)?.population ?? 0 };
}

const [citiesByKey, zipsByKey] = [
  groupByTown(usCities.sort((a, b) => b.population - a.population)),
  groupByTown(usZips),
];
const towns = [...new Set([...citiesByKey.keys(), ...zipsByKey.keys()])]
  .map((key) => chooseTown(citiesByKey.get(key) ?? [], zipsByKey.get(key) ?? []))
  .sort((a, b) => b.population - a.population);
const townIndexes = new Map(towns.map((town, index) => [townKey(town), index]));
const zips = usZips.map((zip) => {
  const townIndex = townIndexes.get(townKey(zip))!;
  // A slip in the source, such as a lost minus sign, can put a ZIP code on another continent.
  const { lat, lng } = milesBetween(zip, towns[townIndex]!) > 100 ? towns[townIndex]! : zip;
  return { ...zip, lat, lng, townIndex };
});

/** Shares each town's people among its ZIP codes. It only has to put counties of one name in order. */
function estimateCountyPopulations(): Map<string | undefined, number> {
  const zipCounts = new Map<number, number>();
  for (const { townIndex } of zips) zipCounts.set(townIndex, (zipCounts.get(townIndex) ?? 0) + 1);
  const populations = new Map<string | undefined, number>();
  for (const { zip, townIndex } of zips) {
    const share = Math.max(towns[townIndex]!.population / zipCounts.get(townIndex)!, 500);
    populations.set(countyOfZip.get(zip), (populations.get(countyOfZip.get(zip)) ?? 0) + share);
  }
  return populations;
}

const COUNTY_WORDS: Record<string, string> = {
  LA: 'Parish',
  AK: 'Borough',
  PR: 'Municipio',
  MP: 'Municipality',
  AS: 'District',
  VI: 'Island',
};
const ALASKA_CENSUS_AREAS = ['016', '050', '070', '105', '158', '180', '198', '240', '261', '290'];

function buildCounties(): PlaceFile['counties'] {
  const populations = estimateCountyPopulations();
  // Cities that belong to no county are already in the table as towns, and Guam has no counties.
  const isCity = (state: string, code: string): boolean =>
    ['DC', 'GU'].includes(state) || (['VA', 'MD', 'MO', 'NV'].includes(state) && code >= '510');
  return countyOutlines
    .filter(({ state, countyCode, outline }) => !isCity(state, countyCode) && outline.length > 0)
    .map(({ name, state, countyCode, outline }) => {
      const isCensusArea = state === 'AK' && ALASKA_CENSUS_AREAS.includes(countyCode);
      const word = isCensusArea ? 'Census Area' : (COUNTY_WORDS[state] ?? 'County');
      const { lat, lng, radiusMiles } = fitCircle(outline);
      const radius = Math.min(MAX_RADIUS_MILES, Math.max(MIN_RADIUS_MILES, Math.ceil(radiusMiles)));
      // Halved, so that a town comes before the county named after it.
      const population = Math.round((populations.get(`${state} ${countyCode}`) ?? 0) / 2);
      return [`${name} ${word}`, state, lat, lng, population, radius];
    });
}

/** Names that are more likely meant of a city abroad than of any US town. */
function greatCitiesAbroad(): string[] {
  const largestOurs = new Map(towns.toReversed().map(({ name, population }) => [nameKey(name), population]));
  const great = foreignCities.filter(({ name, population }) => {
    const ours = largestOurs.get(nameKey(name));
    if (ours === undefined) return population > 500_000;
    return (
      ours < NOTABLE_POPULATION && population > Math.min(500_000, Math.max(NOTABLE_POPULATION, 10 * ours))
    );
  });
  return [...new Set(great.map(({ name }) => nameKey(name)))].sort();
}

/** Towns with no larger one close by, which leaves names in the countryside and no crowd in a metro. */
function mapLabels(): [name: string, lat: number, lng: number, population: number][] {
  const labelled: Town[] = [];
  for (const town of towns.filter(({ population }) => population >= 800)) {
    const roomMiles = town.population > 50_000 ? 3 : 8;
    const isClose = (other: Town): boolean =>
      Math.abs(other.lat - town.lat) < 0.2 && milesBetween(other, town) < roomMiles;
    if (!labelled.some(isClose)) labelled.push(town);
  }
  return labelled.map(({ name, lat, lng, population }) => [
    name,
    +lat.toFixed(2),
    +lng.toFixed(2),
    population,
  ]);
}

function writeJson(file: string, value: unknown): void {
  writeFileSync(new URL(file, import.meta.url), `${JSON.stringify(value).replaceAll('],[', '],\n[')}\n`);
}

writeJson('../backend/services/places/data/places.json', {
  towns: towns.map((town) => [
    town.name,
    town.state,
    roundPoint(town).lat,
    roundPoint(town).lng,
    town.population,
  ]),
  counties: buildCounties(),
  zips: zips.map(({ zip, lat, lng, townIndex }) => [zip, lat, lng, townIndex]),
  foreignCities: greatCitiesAbroad(),
} satisfies PlaceFile);
writeJson('../assets/map/towns.json', mapLabels());
