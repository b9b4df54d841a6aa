import { keyOf, wordsOf } from './spelling';

// prettier-ignore
export const STATE_NAMES: Record<string, string> = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado', CT: 'Connecticut',
  DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia', HI: 'Hawaii', ID: 'Idaho',
  IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine',
  MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri',
  MT: 'Montana', NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico',
  NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma', OR: 'Oregon',
  PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas',
  UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington', WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
  AS: 'American Samoa', GU: 'Guam', MP: 'Northern Mariana Islands', PR: 'Puerto Rico', VI: 'Virgin Islands',
  FM: 'Micronesia', MH: 'Marshall Islands', PW: 'Palau',
};

// prettier-ignore
const OTHER_SPELLINGS = {
  ala: 'AL', ariz: 'AZ', ark: 'AR', cal: 'CA', calif: 'CA', colo: 'CO', conn: 'CT', del: 'DE', fla: 'FL', ill: 'IL',
  ind: 'IN', kan: 'KS', kans: 'KS', mass: 'MA', mich: 'MI', minn: 'MN', miss: 'MS', mont: 'MT', neb: 'NE', nebr: 'NE',
  nev: 'NV', okla: 'OK', ore: 'OR', penn: 'PA', tenn: 'TN', tex: 'TX', wash: 'WA', wva: 'WV', wis: 'WI', wisc: 'WI',
  wyo: 'WY', usvi: 'VI', usvirginislands: 'VI', cnmi: 'MP', washingtonstate: 'WA', newyorkstate: 'NY',
};

const CODES_BY_SPELLING = new Map([
  ...Object.entries(OTHER_SPELLINGS),
  ...Object.entries(STATE_NAMES).flatMap(([code, name]): [string, string][] => [
    [code.toLowerCase(), code],
    [keyOf(wordsOf(name)), code],
  ]),
]);

export function stateCodeOf(words: string[]): string | undefined {
  return CODES_BY_SPELLING.get(words.join('')) ?? CODES_BY_SPELLING.get(keyOf(words));
}

/** The states that a half-typed name or code could become. */
export function statesBeginning(words: string[]): Set<string> {
  const typed = words.join('');
  return new Set(
    [...CODES_BY_SPELLING].filter(([spelling]) => spelling.startsWith(typed)).map(([, code]) => code),
  );
}
