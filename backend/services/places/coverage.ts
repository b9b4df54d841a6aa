import {
  countOf,
  formatMiles,
  liesInside,
  type Area,
  type Coverage,
  type Place,
  type Point,
} from '@goodround/contract';
import { clusterOf, survey, type Cluster } from './clusters';
import { labelOf, toPlace, towns, zips, type NamedPlace, type ZipPoint } from './table';

const TOWNS_NAMED = 3;
const JUST_MISSED_MILES = 25;
const NEAREST_TOWN_MILES = 100;

let trees: { zips: Cluster<ZipPoint>; towns: Cluster<NamedPlace> } | undefined;

// Built on first use, so that only a process that serves the area editor pays for them.
function clusters(): NonNullable<typeof trees> {
  return (trees ??= { zips: clusterOf(zips), towns: clusterOf(towns) });
}

function countZips(areas: Area[]): number {
  let count = 0;
  survey(clusters().zips, areas, {
    marginMiles: () => 0,
    inside: (_, size) => (count += size),
    outside() {},
  });
  return count;
}

function holdsZip(area: Area): boolean {
  let found = false;
  // Once one is found, a margin below zero passes over all the rest.
  const marginMiles = (): number => (found ? -Infinity : 0);
  survey(clusters().zips, [area], { marginMiles, inside: () => (found = true), outside() {} });
  return found;
}

interface Missed {
  town: NamedPlace;
  milesOutside: number;
}

function keepBest<T>(best: T[], candidate: T, cost: (item: T) => number): void {
  if (best.length === TOWNS_NAMED && cost(candidate) >= cost(best.at(-1)!)) return;
  best.push(candidate);
  best.sort((a, b) => cost(a) - cost(b)).splice(TOWNS_NAMED);
}

function surveyTowns(areas: Area[], withinMiles: number): { largest: NamedPlace[]; missed: Missed[] } {
  const largest: NamedPlace[] = [];
  const missed: Missed[] = [];
  survey(clusters().towns, areas, {
    marginMiles: () => missed[TOWNS_NAMED - 1]?.milesOutside ?? withinMiles,
    inside: (found) => found.forEach((town) => keepBest(largest, town, ({ population }) => -population)),
    outside: (town, milesOutside) => keepBest(missed, { town, milesOutside }, (one) => one.milesOutside),
  });
  return { largest, missed };
}

function warningFor(area: Area, index: number, areas: Area[]): string | undefined {
  // Of two equal circles, only the later is the needless one.
  const outer = areas.find(
    (other, at) => at !== index && liesInside(area, other) && (at < index || !liesInside(other, area)),
  );
  if (outer) return `${area.label} lies inside ${outer.label}, so it adds no one.`;
  return holdsZip(area) ? undefined : `${area.label} holds no ZIP code, so a search by ZIP will not find it.`;
}

const listFormat = new Intl.ListFormat('en');

function summarize(zipCount: number, largest: NamedPlace[], missed: Missed[]): string {
  const including =
    largest.length > 0 ? `, including ${listFormat.format(largest.map(({ name }) => name))}` : '';
  const misses = missed.map(({ town, milesOutside }) => `${town.name} (by ${formatMiles(milesOutside)})`);
  return `Reaches ${countOf(zipCount, 'ZIP code')}${including}.${misses.length > 0 ? ` Just misses ${listFormat.format(misses)}.` : ''}`;
}

export function coverageOf(areas: Area[]): Coverage {
  const zipCount = countZips(areas);
  const { largest, missed } = surveyTowns(areas, JUST_MISSED_MILES);
  return {
    zipCount,
    largestTowns: largest.map(labelOf),
    justMissed: missed.map(({ town, milesOutside }) => ({ label: labelOf(town), milesOutside })),
    summary: summarize(zipCount, largest, missed),
    warnings: areas.flatMap((area, areaIndex) => {
      const message = warningFor(area, areaIndex, areas);
      return message ? [{ areaIndex, message }] : [];
    }),
  };
}

/** The town to name a point after, where one is near enough. */
export function nearestPlace({ lat, lng }: Point): Place | undefined {
  const point = { label: '', centerLat: lat, centerLng: lng, radiusMiles: 0 };
  const { largest, missed } = surveyTowns([point], NEAREST_TOWN_MILES);
  const town = largest[0] ?? missed[0]?.town;
  return town && toPlace(town);
}
