import assert from 'node:assert/strict';
import { allItems } from './apiClient';
import { plainScan } from './plainScan';

/** Pages through a whole search over HTTP, compares it with a plain scan, and gives how many rows it had. */
export async function assertRanking(guest, listed, { kind, lat, lng, widen = 0, limit = 100 }) {
  const found = await allItems(guest, `/discover?${new URLSearchParams({ kind, lat, lng, widen, limit })}`);
  const row = ({ id, distanceMiles, milesOutside, areaLabel }, score) => [
    id,
    score,
    distanceMiles,
    milesOutside,
    areaLabel,
  ];
  assert.deepEqual(
    found.map((item) => row(item, item.impactScore)),
    plainScan(listed, { lat, lng }, widen).map((item) => row(item, item.scoreCents / 100)),
  );
  return found.length;
}
