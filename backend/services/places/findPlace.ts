import { milesBetween, type Place, type PlaceAnswer } from '@goodround/contract';
import { endsAbroad, FOREIGN_REGIONS, NOTABLE_POPULATION } from './abroad';
import { largestTownsIn, placesBeginning, placesNamed, placesResembling, zipsBeginning } from './names';
import {
  exactlyNamed,
  nicknamed,
  officiallyNamed,
  readingsOf,
  townOfAddress,
  townWithin,
  type Named,
} from './readName';
import { keyOf, wordsOf } from './spelling';
import { STATE_NAMES, stateCodeOf, statesBeginning } from './states';
import { foreignCities, labelOf, toPlace, zipToPlace, type NamedPlace } from './table';

const MAX_CHOICES = 8;
const RIVAL_SHARE = 0.1;
const SAME_PLACE_MILES = 60;

const OUR_COUNTRY = /(^|[ ,]+)(u ?s( ?a)?|(the )?united states( of america)?)[ ,]*$/;
const ZIP_AT_END = /(?:^|(?<!box|suite|ste|apt|unit)[ ,]+)(\d{4,5})(?: ?\d{4})?$/;
const ZIP_AT_START = /^(\d{5})[ ,]+/;
const MUNICIPAL_WORD = /(township|borough|boro|village|town|city)$/;
const MILITARY_ZIP = /^(09|340|96[2-6])/;
const MILITARY_POST = /(^|[ ,])[afd]po,? ?a[aep]\b/;

const MESSAGES = {
  empty: 'Type a ZIP code, town or county.',
  zipLength: 'A ZIP code has five digits.',
  unknown: 'We do not know that place. Try a ZIP code, or a town and its state.',
  abroad: 'That looks to be outside the US, and only US places are covered.',
  military: 'A military address has no place on the map. Try the town where you want to help.',
};

function answer(match: Place | null, choices: Place[], message?: string): PlaceAnswer {
  const byLabel = new Map(choices.map((place) => [place.label, place]));
  if (match) byLabel.delete(match.label);
  return { match, choices: [...byLabel.values()].slice(0, MAX_CHOICES), message };
}

const toPlaces = (places: NamedPlace[]): Place[] => places.slice(0, MAX_CHOICES * 2).map(toPlace);
const unsure = (message: string, places: NamedPlace[] = []): PlaceAnswer =>
  answer(null, toPlaces(places), message);
const partsOf = (text: string): string[][] =>
  text
    .split(',')
    .map(wordsOf)
    .filter((part) => part.length > 0);

export function placeOfZip(zip: string): Place | undefined {
  const [point] = zipsBeginning(zip, 1);
  return point?.zip === zip ? zipToPlace(point) : undefined;
}

function namedIn(parts: string[][]): Named | undefined {
  if (parts.length === 0) return undefined;
  const named = exactlyNamed(parts.flat(), parts.length > 1) ?? officiallyNamed(parts.flat());
  if (named) return named;
  if (parts.flat().some((word) => /\d/.test(word))) return townOfAddress(parts);
  // A town, its county and its state, or else a building, its town and its state.
  return parts.length > 2 ? (townWithin(parts) ?? townOfAddress(parts)) : undefined;
}

function findByZip(digits: string, rest: string[][]): PlaceAnswer {
  const zip = digits.padStart(5, '0');
  const place = placeOfZip(zip);
  // Only a state that stands alone counts, since `Elm Ct` and `near me` also end like one.
  const state = stateCodeOf(rest.at(-1) ?? []);
  const namesakes = namedIn(rest)?.places ?? [];
  const completions = (digits === zip ? [] : zipsBeginning(digits, MAX_CHOICES).map(zipToPlace)).filter(
    (completion) => rest.length === 0 || completion.state === state,
  );
  const others = [...completions, ...toPlaces(namesakes)];
  if (!place) {
    const noSuchZip = completions.length > 0 ? MESSAGES.zipLength : `There is no ZIP code ${digits}.`;
    return answer(null, others, MILITARY_ZIP.test(digits) ? MESSAGES.military : noSuchZip);
  }
  // A slip in the ZIP, or a foreign postcode before its city, must not send anyone to the wrong place.
  const agrees = (town: NamedPlace): boolean =>
    place.label.startsWith(labelOf(town)) || milesBetween(town, place) <= SAME_PLACE_MILES;
  const namesTown = namesakes.length > 0 && !stateCodeOf(rest.flat());
  if (namesakes.some(agrees) || (!namesTown && [undefined, place.state].includes(state)))
    return answer(place, completions);
  const named = namesTown ? 'that town' : STATE_NAMES[state!];
  return answer(null, [place, ...others], `${zip} is not in ${named}. Which do you mean?`);
}

function chooseAmong({ places, reading: { key, state } }: Named): PlaceAnswer {
  const [largest, ...others] = places as [NamedPlace, ...NamedPlace[]];
  const choices = toPlaces([...places, ...placesBeginning(key, MAX_CHOICES, state)]);
  const isAlsoAbroad = foreignCities.has(key) || FOREIGN_REGIONS.has(key);
  if (!state && isAlsoAbroad && largest.population < NOTABLE_POPULATION) {
    return answer(null, choices, 'Only US places are covered. Do you mean one of these?');
  }
  const hasRival = others.some(
    (other) => other.state !== largest.state && other.population >= largest.population * RIVAL_SHARE,
  );
  return hasRival
    ? answer(null, choices, `There is more than one ${largest.name}. Which do you mean?`)
    : answer(toPlace(largest), choices);
}

/** For words that name nothing exactly: what they could become, or were meant to be. */
function suggest(parts: string[][]): PlaceAnswer {
  const words = parts.flat();
  const key = keyOf(words);
  const completions = [...placesBeginning(words.join(''), MAX_CHOICES), ...placesBeginning(key, MAX_CHOICES)];
  const inStateBegun = [1, 2].flatMap((count) => {
    const namesakes = words.length > count ? placesNamed(keyOf(words.slice(0, -count))) : [];
    const states = namesakes.length > 0 && statesBeginning(words.slice(-count));
    return namesakes.filter(({ state }) => states && states.has(state));
  });
  const { key: name, state } = readingsOf(words)[0]!;
  // A township often shares a town's name, but need not be that town.
  const bare = MUNICIPAL_WORD.test(name) ? placesNamed(name.replace(MUNICIPAL_WORD, '')) : [];
  if (state) {
    const similar = [
      ...bare.filter((place) => place.state === state),
      ...placesBeginning(name, MAX_CHOICES, state),
      ...placesResembling(name, state),
    ];
    const choices = [...inStateBegun, ...completions, ...similar, ...placesNamed(name)];
    return unsure(`We know no such place in ${STATE_NAMES[state]}.`, choices);
  }
  const choices = [...inStateBegun, ...completions, ...bare];
  if (choices.length < MAX_CHOICES) choices.push(...placesResembling(key), ...placesNamed(keyOf(parts[0]!)));
  return unsure(choices.length > 0 ? 'Do you mean one of these?' : MESSAGES.unknown, choices);
}

function findByName(parts: string[][]): PlaceAnswer {
  const words = parts.flat();
  const key = keyOf(words);
  const state = nicknamed(key).length === 0 && stateCodeOf(words);
  if (state) {
    const choices = [
      ...placesBeginning(words.join(''), MAX_CHOICES / 2),
      ...largestTownsIn(state, MAX_CHOICES),
    ];
    return unsure(
      `${STATE_NAMES[state]} is too large to search at once. Add a town, county or ZIP code.`,
      choices,
    );
  }
  const named = namedIn(parts);
  if (named) return chooseAmong(named);
  return foreignCities.has(key) ? unsure(MESSAGES.abroad, placesBeginning(key, MAX_CHOICES)) : suggest(parts);
}

function isAbroad(parts: string[][]): boolean {
  const words = parts.flat();
  if (!endsAbroad(words)) return false;
  // New Mexico, Georgia and West Jordan end in a country's name, and "Lake On" is on its way to a US town.
  const endsInState = [1, 2].some((count) => stateCodeOf(words.slice(-count))) && !words.includes('baja');
  return !endsInState && (parts.length > 1 || placesBeginning(keyOf(words), 1).length === 0);
}

/** Reads a ZIP code, town, county or pasted address, however it is typed. Gives a match only when certain. */
export function findPlace(typed: string): PlaceAnswer {
  const text = partsOf(typed.replace(/[\n;]/g, ','))
    .map((part) => part.join(' '))
    .join(',')
    .replace(OUR_COUNTRY, '');
  if (!text) return unsure(MESSAGES.empty);
  if (MILITARY_POST.test(text)) return unsure(MESSAGES.military);
  if (/^\d{1,3}$/.test(text)) {
    const choices = [
      placeOfZip(text.padStart(5, '0')) ?? [],
      zipsBeginning(text, MAX_CHOICES).map(zipToPlace),
    ];
    return answer(null, choices.flat(), MESSAGES.zipLength);
  }
  const zipAtEnd = ZIP_AT_END.exec(text);
  const parts = partsOf(text.slice(0, zipAtEnd?.index));
  if (parts.length > 0 && isAbroad(parts)) return unsure(MESSAGES.abroad);
  if (zipAtEnd) return findByZip(zipAtEnd[1]!, parts);
  if (/^[\d ,]+$/.test(text)) return unsure(MESSAGES.zipLength);
  const zipAtStart = ZIP_AT_START.exec(text);
  const afterZip = zipAtStart && partsOf(text.slice(zipAtStart[0].length));
  // Five digits before a street are a house number, and before a town or a state a ZIP code.
  if (afterZip && (exactlyNamed(afterZip.flat(), true) || stateCodeOf(afterZip.flat())))
    return findByZip(zipAtStart[1]!, afterZip);
  return findByName(parts);
}
