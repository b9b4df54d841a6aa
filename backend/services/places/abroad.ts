import { keyOf, wordsOf } from './spelling';

/** A US town of this size is taken to be meant, even where a place abroad has its name. */
export const NOTABLE_POPULATION = 100_000;

const REGIONS = `UK, GB, England, Scotland, Wales, Northern Ireland, Great Britain, Holland, Deutschland, Espana, Italia,
  Brasil, Korea, Turkey, Czech Republic, UAE, NZ, FR, MX, AU, NSW, QLD, New South Wales, Queensland, Alberta, AB,
  British Columbia, BC, Manitoba, MB, New Brunswick, NB, Newfoundland, NL, Nova Scotia, NS, Ontario, ON, Ont,
  Prince Edward Island, PEI, PE, Quebec, QC, Saskatchewan, SK, Yukon, YT, Nunavut, Baja California`;

const US_REGION_CODES = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'UM', 'FM', 'MH', 'PW'];

function countryNames(): string[] {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  return letters
    .flatMap((first) => letters.map((second) => first + second))
    .filter((code) => !US_REGION_CODES.includes(code))
    .flatMap((code) => names.of(code) ?? []);
}

export const FOREIGN_REGIONS = new Set(
  [...REGIONS.split(','), ...countryNames()].map((name) => keyOf(wordsOf(name))),
);

// Canadian and British postcodes, as `wordsOf` splits them.
const FOREIGN_POSTCODE =
  /(^| )([a-z] \d [a-z] \d [a-z] \d|[a-z]{1,2} \d{1,2} ([a-z] )?\d [a-z]{2}|[a-z]{1,2} \d{2,3} (?!st|nd|rd|th)[a-z]{2})$/;

/** Whether the words end in a foreign country, province or postcode. */
export function endsAbroad(words: string[]): boolean {
  const endsInRegion = [1, 2, 3, 4].some((count) => FOREIGN_REGIONS.has(keyOf(words.slice(-count))));
  return endsInRegion || FOREIGN_POSTCODE.test(words.join(' '));
}
