import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { milesBetween } from '@goodround/contract';
import { startTestServer } from '../support/testServer';
import { publicData } from './publicData';

const { guest } = await startTestServer();
const { cases } = JSON.parse(readFileSync(publicData('places/typed-places.json'), 'utf8'));

const isAt = (place, expected) =>
  place?.state === expected.state && milesBetween(place, expected) <= expected.toleranceMiles;

for (const expected of cases) {
  test(`${JSON.stringify(expected.input)} is ${expected.expect}`, async () => {
    const answer = await guest.get(`/places?q=${encodeURIComponent(expected.input)}`);
    const { match, choices, message } = answer;
    if (expected.expect === 'place') {
      assert.ok(
        isAt(expected.choiceListOk ? (match ?? choices[0]) : match, expected),
        JSON.stringify(answer),
      );
      return;
    }
    assert.equal(match, null);
    assert.ok(message);
    const offered = choices.flatMap(
      (choice) => expected.mustOffer?.filter((one) => isAt(choice, one)).slice(0, 1) ?? [],
    );
    assert.deepEqual([...new Set(offered)], expected.mustOffer ?? []);
  });
}
