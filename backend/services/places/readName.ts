import { milesBetween } from '@goodround/contract';
import { placesNamed } from './names';
import { keyOf, wordsOf } from './spelling';
import { stateCodeOf } from './states';
import type { NamedPlace } from './table';

const CITY_REACH_MILES = 30;

// prettier-ignore
const FULL_NAMES = {
  nyc: 'New York NY', nyny: 'New York NY', newyork: 'New York NY', newyorkcity: 'New York NY', bigapple: 'New York NY',
  la: 'Los Angeles CA', sf: 'San Francisco CA', sanfran: 'San Francisco CA', philly: 'Philadelphia PA',
  dc: 'Washington DC', districtofcolumbia: 'Washington DC', vegas: 'Las Vegas NV', nola: 'New Orleans LA',
  atl: 'Atlanta GA', slc: 'Salt Lake City UT', saltlake: 'Salt Lake City UT', okc: 'Oklahoma City OK',
  indy: 'Indianapolis IN', cincy: 'Cincinnati OH', pdx: 'Portland OR', stl: 'Saint Louis MO', abq: 'Albuquerque NM',
  kcmo: 'Kansas City MO', jax: 'Jacksonville FL', mpls: 'Minneapolis MN', chitown: 'Chicago IL',
};

// Typed with dots, a nickname's letters are words, and N or S is then read as a direction.
const NICKNAMES = new Map(
  Object.entries(FULL_NAMES).flatMap(([nickname, name]) =>
    [nickname, keyOf([...nickname])].map((key) => [key, name] as const),
  ),
);

/** One way to split words into a name and the state after it. */
export interface Reading {
  key: string;
  state?: string;
}

/** The whole as a name, and then with each state that it ends in, longest first: West Virginia before Virginia. */
export function readingsOf(words: string[]): Reading[] {
  const withState = [4, 3, 2, 1].flatMap((count) => {
    const state = words.length > count ? stateCodeOf(words.slice(-count)) : undefined;
    return state ? [{ key: keyOf(words.slice(0, -count)), state }] : [];
  });
  return [...withState, { key: keyOf(words) }];
}

export function nicknamed(key: string): NamedPlace[] {
  const fullName = NICKNAMES.get(key);
  const reading = fullName && readingsOf(wordsOf(fullName))[0];
  return reading ? placesNamed(reading.key).filter(({ state }) => state === reading.state) : [];
}

export interface Named {
  /** Largest first, and never empty. */
  places: NamedPlace[];
  reading: Reading;
}

/** The places that the words name exactly. With no comma to say otherwise, Port Washington is one name. */
export function exactlyNamed(words: string[], hasComma: boolean): Named | undefined {
  const readings = readingsOf(words);
  if (!hasComma && words.at(-1)!.length > 2) readings.unshift(readings.pop()!);
  for (const reading of readings) {
    const inState = ({ state }: NamedPlace): boolean => !reading.state || state === reading.state;
    const byNickname = nicknamed(reading.key).filter(inState);
    const byName = placesNamed(reading.key).filter(inState);
    const places = byNickname.length > 0 && !(reading.state && byName.length > 0) ? byNickname : byName;
    if (places.length > 0) return { places, reading };
  }
  return undefined;
}

/** `City of Chicago` and `County of Cook`, which the table holds under their everyday names. */
export function officiallyNamed(words: string[]): Named | undefined {
  const [, county, name] =
    /^(?:the )?(?:city|town|village|borough|(county|parish)) of (.+)/.exec(words.join(' ')) ?? [];
  for (const { key, state } of name ? readingsOf(name.split(' ')) : []) {
    const reading = { key: county ? `${key}county` : key, state };
    const places = placesNamed(reading.key).filter((place) => !state || place.state === state);
    if (places.length > 0) return { places, reading };
  }
  return undefined;
}

/** `Barre, Washington County, VT`. A namesake that is not in the county or city named after it does not count. */
export function townWithin(parts: string[][]): Named | undefined {
  const inState = (words: string[]): Named | undefined => exactlyNamed([...words, ...parts.at(-1)!], true);
  const named = inState(parts[0]!);
  const around = [parts.at(-2)!, [...parts.at(-2)!, 'county']].flatMap(
    (words) => inState(words)?.places ?? [],
  );
  const holdsIt = (outer: NamedPlace): boolean =>
    milesBetween(outer, named!.places[0]!) <= (outer.fittedRadiusMiles ?? CITY_REACH_MILES);
  return named && (around.length === 0 || around.some(holdsIt)) ? named : undefined;
}

/** The town at the end of a street address. With no comma before it, only a state shows where the street ends. */
export function townOfAddress(parts: string[][]): Named | undefined {
  for (let start = 1; start < parts.length; start++) {
    const words = parts.slice(start).flat();
    const named = stateCodeOf(words) ? undefined : exactlyNamed(words, true);
    if (named) return named;
  }
  const words = parts.flat();
  // A name that a comma marks off is never cut, or an unknown West Milton would be taken for Milton.
  const numbered = parts.findLastIndex((part) => part.some((word) => /\d/.test(word)));
  const streetEnd = Math.min(words.length - 1, parts.slice(0, numbered + 1).flat().length);
  for (let start = Math.max(1, words.length - 8); start < streetEnd; start++) {
    const named = exactlyNamed(words.slice(start), true);
    if (named?.reading.state) return named;
  }
  return undefined;
}
