import assert from 'node:assert/strict';
import { test } from 'node:test';
import { milesBetween, reachOf } from '@goodround/contract';
import fc from 'fast-check';
import { coverageOf, findPlace } from '../services/places';
import { counties, labelOf, towns, zips, zipToPlace } from '../services/places/table';
import { BARRE } from './support/builders';

test('a place is understood however it is typed', () => {
  const cases = {
    'Allston, MA 02134': ['02134', '2134', 'Boston MA 2134', '02134-0001', '０２１３４'],
    'Barre, VT': [
      'barre vt',
      ' BARRE,  Vermont ',
      'Barre, Washington County, VT',
      '12 Main St Barre VT',
      '12345 Main St, Barre, VT, USA',
      'PO Box 12345, Barre, VT',
      'Town of Barre, VT',
    ],
    'Barre, VT 05641': [
      '05641 VT',
      '05641, Vermont',
      'VT 05641',
      'vt 5641',
      '9 Elm Ct 05641',
      'near me 05641',
      'food bank in 05641',
    ],
    'Washington, DC 20001': ['Washington 20001'],
    'Chicago, IL': ['City of Chicago'],
    'Los Angeles County, CA': ['County of Los Angeles', 'the county of los angeles ca'],
    'St. Louis, MO': ['saint louis', 'stlouis', 'St.Louis, Mo.'],
    'North Las Vegas, NV': ['N Las Vegas', 'n. las vegas nev'],
    'Schuyler County, NY': ['schuyler co ny', 'Schuyler County, New York'],
    'New York, NY': [
      'nyc',
      'N.Y.C.',
      'New York',
      'new york new york',
      'NY, NY',
      '350 5th Ave, NY, NY',
      'Chelsea, New York, NY',
    ],
    'San Francisco, CA': ['S.F.', 's f'],
    'Brooklyn, NY': ['Red Hook, Brooklyn, NY'],
    'Los Angeles, CA': ['L.A.', 'Brentwood, Los Angeles, CA', 'Chinatown, Los Angeles, CA'],
    'Hollywood, CA': ['Hollywood, Los Angeles, CA'],
    'Bucks County, PA': ['Middletown, Bucks County, PA'],
    'Watkins Glen, NY': ['Watkins Glen, Schuyler, NY'],
    'South Burlington, VT': ['12 Main St, So. Burlington, VT'],
    'North Salem, NY': ['10 Main St, No. Salem, NY'],
    'Santa Fe, NM': ['Santa Fe New Mexico'],
    'West Jordan, UT': ['West Jordan'],
    'Española, NM': ['espanola nm'],
    'Orleans Parish, LA': ['Orleans Parish'],
  };
  for (const [label, spellings] of Object.entries(cases)) {
    for (const typed of spellings) assert.equal(findPlace(typed).match?.label, label, typed);
  }
});

test('where it is not certain there is no match, and the message says why', () => {
  const cases = [
    [
      /outside the US/,
      'Paris, France',
      'London UK',
      'Toronto ON',
      'Perth WA Australia',
      '10115 Berlin, Germany',
      'Mexico City',
      'M5V 3L9',
    ],
    [/Only US places/, 'Toronto', 'Moscow', 'Edinburgh', 'Canada', 'Italy', 'England'],
    [/not in that town/, '75001 Paris', 'Austin TX 10001'],
    [/not in Texas/, 'TX 7701', 'Texas 10001', '10001 TX', 'Nowhereton, TX 10001'],
    [/not in New York/, 'New York 1001', 'NY 90210'],
    [/military/, '09021', 'APO AE 09012'],
    [/no ZIP code 00000/, '00000'],
    [/five digits/, '12', '1234567'],
    [/too large/, 'Vermont', 'tx', 'Washington'],
    [/no such place in Texas/, 'Boulder City, TX'],
    [/no such place in New York/, '10 Main St, West Milton, NY'],
    [/more than one/, 'Portland', 'Washington County'],
    [/do not know/, 'qqqqqqqq', '123 Main St', 'x'.repeat(200)],
  ];
  for (const [message, ...spellings] of cases) {
    for (const typed of spellings) {
      assert.equal(findPlace(typed).match, null, typed);
      assert.match(findPlace(typed).message, message, typed);
    }
  }
});

test('half-typed and misspelled names get suggestions', () => {
  const firstChoice = (typed) => findPlace(typed).choices[0].label;
  assert.deepEqual(['montpel', 'portland m', 'Pittsburg PA', 'Albequerque', '0564'].map(firstChoice), [
    'Montpelier, VT',
    'Portland, ME',
    'Pittsburgh, PA',
    'Albuquerque, NM',
    'Adamant, VT 05640',
  ]);
});

test('a township or borough suggests the town of its name', () => {
  const cases = {
    'Cherry Hill Township, NJ': 'Cherry Hill, NJ',
    'edison twp nj': 'Edison, NJ',
    'State College Borough': 'State College, PA',
  };
  for (const [typed, label] of Object.entries(cases))
    assert.equal(findPlace(typed).choices[0]?.label, label, typed);
  assert.equal(findPlace('Clinton Twp, MI').match.label, 'Clinton Township, MI');
});

test("every place's own label leads back to it", () => {
  for (const place of [...towns, ...counties])
    assert.equal(findPlace(labelOf(place)).match?.lat, place.lat, labelOf(place));
  for (const place of zips.map(zipToPlace)) assert.equal(findPlace(place.label).match?.label, place.label);
});

test('a town and its ZIP codes lie together', () => {
  assert.deepEqual(
    zips.filter((zip) => milesBetween(zip, zip.town) > 60),
    [],
  );
  for (const zip of ['08043', '08527', '08518', '62629', '10200']) {
    const { match } = findPlace(zip);
    assert.ok(milesBetween(match, findPlace(match.label.replace(zip, '')).match) < 10, match.label);
  }
});

test("a county's circle is fitted to it, up to the largest radius", () => {
  const { match } = findPlace('Schuyler County NY');
  assert.equal(match.suggestedRadiusMiles, 15);
  assert.ok(milesBetween(match, findPlace('Watkins Glen NY').match) < 5);
  const aleutians = findPlace('Aleutians West Census Area').match;
  assert.equal(aleutians.suggestedRadiusMiles, 200);
  assert.ok(Math.abs(aleutians.lng) > 170);
});

test('coverage agrees with a plain scan', () => {
  const area = fc
    .tuple(fc.nat(zips.length - 1), fc.integer({ min: 5, max: 200 }))
    .map(([at, radiusMiles]) => ({
      label: 'A',
      centerLat: zips[at].lat,
      centerLng: zips[at].lng,
      radiusMiles,
    }));
  const agrees = (areas) => {
    const { zipCount, largestTowns, justMissed } = coverageOf(areas);
    const reached = towns.map((town) => ({ town, ...reachOf(areas, town) }));
    const misses = reached
      .map(({ milesOutside }) => milesOutside)
      .filter((miles) => miles > 0 && miles <= 25);
    assert.equal(zipCount, zips.filter((zip) => reachOf(areas, zip).matches).length);
    assert.deepEqual(
      largestTowns.map((label) => towns.find((town) => labelOf(town) === label).population),
      reached
        .filter(({ matches }) => matches)
        .slice(0, 3)
        .map(({ town }) => town.population),
    );
    assert.deepEqual(
      justMissed.map(({ milesOutside }) => milesOutside),
      misses.sort((a, b) => a - b).slice(0, 3),
    );
  };
  fc.assert(fc.property(fc.array(area, { minLength: 1, maxLength: 10 }), agrees), { seed: 3, numRuns: 25 });
});

test('coverage warns of a needless circle, and of one with no ZIP code', () => {
  const atSea = { label: 'Offshore', centerLat: 38, centerLng: -68, radiusMiles: 5 };
  const { warnings, summary } = coverageOf([
    BARRE,
    { ...BARRE, label: 'Downtown', radiusMiles: 5 },
    atSea,
    BARRE,
  ]);
  assert.deepEqual(
    warnings.map(({ areaIndex }) => areaIndex),
    [1, 2, 3],
  );
  assert.match(warnings[0].message, /Downtown lies inside Barre/);
  assert.match(warnings[1].message, /Offshore holds no ZIP code/);
  assert.match(summary, /^Reaches \d+ ZIP codes, including Barre.* Just misses /);
});
