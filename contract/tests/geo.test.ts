import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EARTH_RADIUS_MILES, milesBetween, reachOf } from '@goodround/contract';
import fc from 'fast-check';

const HERE = { lat: 44, lng: -72 };
const circleAway = (miles, radiusMiles, label = '') => ({
  label,
  centerLat: HERE.lat + (miles / EARTH_RADIUS_MILES) * (180 / Math.PI),
  centerLng: HERE.lng,
  radiusMiles,
});

test('distance holds across the 180th meridian, and from a point to itself', () => {
  assert.equal(milesBetween({ lat: 52, lng: 179.9 }, { lat: 52, lng: -179.9 }).toFixed(1), '8.5');
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(point, (one) => milesBetween(one, one) === 0),
    { seed: 2 },
  );
});

test('a circle matches where it reaches, however far its centre is', () => {
  assert.equal(reachOf([circleAway(150, 200)], HERE).matches, true);
  assert.equal(reachOf([circleAway(6, 5)], HERE).matches, false);
  assert.equal(reachOf([circleAway(6, 5)], HERE, 10).matches, true);
});

test('distance is to the nearest matching centre, and the label names the nearest edge', () => {
  const areas = [circleAway(8, 5, 'small'), circleAway(40, 50, 'county'), circleAway(90, 100, 'region')];
  const rounded = ({ distanceMiles, milesOutside, areaLabel }) => [
    Math.round(distanceMiles),
    Math.round(milesOutside),
    areaLabel,
  ];
  assert.deepEqual(rounded(reachOf(areas, HERE)), [40, 0, 'county']);
  assert.deepEqual(rounded(reachOf(areas, HERE, 10)), [8, 0, 'county']);
  assert.deepEqual(rounded(reachOf([circleAway(12, 5, 'near'), circleAway(52, 50, 'far')], HERE, 10)), [
    12,
    2,
    'far',
  ]);
});
