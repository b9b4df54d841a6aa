import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedProfiles } from '../../controllers/seed';
import { findPlace } from '../../services/places';
import { assertRanking } from '../support/assertRanking';
import { readListed } from '../support/plainScan';
import { startTestServer } from '../support/testServer';
import { publicData } from './publicData';

const { db, guest, context } = await startTestServer();
await seedProfiles(context, publicData('real-nonprofits.jsonl'), () => {});
const listed = await readListed(db, 'nonprofits');

for (const place of [
  'Montpelier VT',
  '05401',
  'Peacham VT',
  '99503',
  'Nome AK',
  'Fairbanks AK',
  'Hagatna, Guam',
  '96799',
]) {
  test(`real nonprofits rank at ${place} as a plain scan does`, async () => {
    const { lat, lng } = findPlace(place).match;
    const counts = [];
    for (const widen of [0, 25, 100])
      counts.push(await assertRanking(guest, listed, { kind: 'nonprofits', lat, lng, widen }));
    assert.ok(counts[0] > 0 && counts[0] <= counts[1] && counts[1] <= counts[2], String(counts));
  });
}
