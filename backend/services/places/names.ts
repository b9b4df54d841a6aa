import { distance } from 'fastest-levenshtein';
import { firstAtOrAfter } from './firstAtOrAfter';
import { keysOf } from './spelling';
import { counties, towns, zips, type NamedPlace, type ZipPoint } from './table';

const COUNTY_WORD = / (County|Parish|Borough|Census Area|Municipality|Municipio|District|Island)$/;

const byPopulation = [...towns, ...counties].sort((a, b) => b.population - a.population);

function keysOfPlace({ name, fittedRadiusMiles }: NamedPlace): string[] {
  const names = fittedRadiusMiles ? [name, name.replace(COUNTY_WORD, ' County')] : [name];
  return [...new Set(names.flatMap(keysOf))];
}

const entries = byPopulation
  .flatMap((place, rank) => keysOfPlace(place).map((key) => ({ key, rank })))
  .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : a.rank - b.rank));

// Flat arrays, side by side with `keys`, keep a pass over every name to a few microseconds a thousand.
const keys = entries.map(({ key }) => key);
const ranks = Int32Array.from(entries, ({ rank }) => rank);
const letterSets = Int32Array.from(keys, letterSetOf);
const lengths = Uint8Array.from(keys, (key) => key.length);
const zipCodes = zips.map(({ zip }) => zip);
entries.length = 0;

function letterSetOf(key: string): number {
  let letters = 0;
  for (let at = 0; at < key.length; at++) letters |= 1 << key.charCodeAt(at);
  return letters;
}

function placesBetween(
  from: string,
  until: string,
  limit: number,
  keep?: (place: NamedPlace) => boolean,
): NamedPlace[] {
  const found = new Set<NamedPlace>();
  for (const rank of ranks.slice(firstAtOrAfter(keys, from), firstAtOrAfter(keys, until)).sort()) {
    if (found.size === limit) break;
    if (!keep || keep(byPopulation[rank]!)) found.add(byPopulation[rank]!);
  }
  return [...found];
}

/** Every town and county of that name, largest first. */
export function placesNamed(key: string): NamedPlace[] {
  return placesBetween(key, `${key}\0`, Infinity);
}

export function placesBeginning(key: string, limit: number, state?: string): NamedPlace[] {
  return placesBetween(key, `${key}\uffff`, limit, (place) => !state || place.state === state);
}

function hasAtMostTwoBits(bits: number): boolean {
  const allButOne = bits & (bits - 1);
  return (allButOne & (allButOne - 1)) === 0;
}

/** Names within two slips of the key. A city a thousand times larger outweighs one slip. */
export function placesResembling(key: string, state?: string): NamedPlace[] {
  if (key.length < 4) return [];
  const slipsAllowed = key.length === 4 ? 1 : 2;
  const letters = letterSetOf(key);
  const found: { place: NamedPlace; doubt: number }[] = [];
  for (let at = 0; at < keys.length; at++) {
    // A slip adds or drops at most one letter, which rules out nearly every name at once.
    if (!hasAtMostTwoBits(letters & ~letterSets[at]!) || !hasAtMostTwoBits(letterSets[at]! & ~letters))
      continue;
    if (Math.abs(lengths[at]! - key.length) > slipsAllowed) continue;
    const place = byPopulation[ranks[at]!]!;
    if (state && place.state !== state) continue;
    const slips = distance(key, keys[at]!);
    if (slips <= slipsAllowed) found.push({ place, doubt: slips - Math.log10(place.population + 100) / 3 });
  }
  return found.sort((a, b) => a.doubt - b.doubt).map(({ place }) => place);
}

export function zipsBeginning(digits: string, limit: number): ZipPoint[] {
  const start = firstAtOrAfter(zipCodes, digits);
  return zips.slice(start, start + limit).filter(({ zip }) => zip.startsWith(digits));
}

export function largestTownsIn(state: string, limit: number): NamedPlace[] {
  const found: NamedPlace[] = [];
  towns.some((town) => town.state === state && found.push(town) === limit);
  return found;
}
