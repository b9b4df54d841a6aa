import { placesNamed } from './names';
import { keyOf, wordsOf } from './spelling';
import { stateCodeOf } from './states';
import type { NamedPlace } from './table';

// prettier-ignore
const NICKNAMES = new Map(Object.entries({
  nyc: 'New York NY', newyork: 'New York NY', newyorkcity: 'New York NY', bigapple: 'New York NY',
  la: 'Los Angeles CA', sf: 'San Francisco CA', sanfran: 'San Francisco CA', philly: 'Philadelphia PA',
  dc: 'Washington DC', districtofcolumbia: 'Washington DC', vegas: 'Las Vegas NV', nola: 'New Orleans LA',
  atl: 'Atlanta GA', slc: 'Salt Lake City UT', saltlake: 'Salt Lake City UT', okc: 'Oklahoma City OK',
  indy: 'Indianapolis IN', cincy: 'Cincinnati OH', pdx: 'Portland OR', stl: 'Saint Louis MO', abq: 'Albuquerque NM',
  kcmo: 'Kansas City MO', jax: 'Jacksonville FL', mpls: 'Minneapolis MN', chitown: 'Chicago IL',
}));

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

/** The town at the end of a street address. With no comma before it, only a state shows where the street ends. */
export function townOfAddress(parts: string[][]): Named | undefined {
  for (let start = 1; start < parts.length; start++) {
    const words = parts.slice(start).flat();
    const named = stateCodeOf(words) ? undefined : exactlyNamed(words, true);
    if (named) return named;
  }
  const words = parts.flat();
  for (let start = Math.max(1, words.length - 8); start < words.length - 1; start++) {
    const named = exactlyNamed(words.slice(start), true);
    if (named?.reading.state) return named;
  }
  return undefined;
}
