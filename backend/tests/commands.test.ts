import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { createClient } from './support/apiClient';
import { BARRE, signUp } from './support/builders';
import { startIrsSite } from './support/irsSite';
import { runAdmin, spawnServer, spawnServerByNpm } from './support/serverProcess';
import { createTestDatabase } from './support/testDatabase';
import { TEST_SETTINGS } from './support/testServer';

const folder = mkdtempSync(path.join(tmpdir(), 'commands-'));
const database = await createTestDatabase();
const settings = { ...TEST_SETTINGS, DATA_DIR: folder, DATABASE_URL: database.url };
after(async () => {
  rmSync(folder, { recursive: true });
  await database.drop();
});

const admin = (...args) => runAdmin(settings, ...args);
const nonprofit = (name, raisedCents) =>
  JSON.stringify({ kind: 'nonprofit', name, taxId: '001234567', raisedCents, areas: [BARRE] });

function seed(text) {
  writeFileSync(path.join(folder, 'seed.jsonl'), text);
  return admin('seed', path.join(folder, 'seed.jsonl'));
}

test('seed loads all of a file or none, and the operator lists, verifies and suspends what it made', async () => {
  const refused = await seed(
    [...Array(1001).fill(nonprofit('Lost', 1)), '', nonprofit('Bad', -1)].join('\n'),
  );
  assert.equal(refused.code, 1);
  assert.match(refused.stderr, /^Line 1003: raisedCents must be .*Nothing was loaded/);

  const sponsor = JSON.stringify({ kind: 'sponsor', name: 'Pizza', areas: [BARRE] });
  assert.match(
    (await seed(`\ufeff${nonprofit('Small', 12_500)}\r\n\r\n${nonprofit('Large', 2_500_050)}\r\n${sponsor}`))
      .stdout,
    /Published 3 profiles/,
  );
  const [small, large] = (await admin('orgs')).stdout
    .split('\n')
    .slice(1, -1)
    .map((line) => line.split('\t'));
  assert.deepEqual([small[1], small.at(-1), large[1]], ['Small', 'shared tax ID', 'Large']);
  assert.equal(
    (await admin('verify', large[0])).stdout,
    'Verified Large (tax ID 00-1234567, PayPal not set)\n',
  );
  assert.match((await admin('suspend', small[0])).stdout, /^Suspended Small/);

  const server = await spawnServer(settings, '--sample-data');
  const guest = createClient(server.url);
  const { items } = await guest.get('/discover?kind=nonprofits&lat=44.2&lng=-72.5');
  const { verified } = await guest.get(`/orgs/${large[0]}`);
  assert.equal(await server.stop(), 0);
  assert.deepEqual(
    [items.map(({ name, impactScore }) => [name, impactScore]), verified],
    [[['Large', 25_000.5]], true],
  );
  assert.match((await admin('restore', small[0])).stdout, /^Restored Small/);
});

test('a command that fails says why, and exits non-zero', async (t) => {
  const irs = await startIrsSite();
  t.after(() => irs.close());
  const failures = [
    [await admin('dance'), /^Usage/],
    [await admin('verify', 'nobody'), /could not find that profile/],
    [await admin('seed', 'missing.jsonl'), /no such file/],
    [await runAdmin({ ...settings, ...irs.settings }, 'tax-sync'), /links to no extract/],
  ];
  for (const [{ code, stderr }, message] of failures) {
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
});

test('a stop signal sent to npm alone stops the server', { timeout: 120_000 }, async () => {
  const server = await spawnServerByNpm(settings);
  assert.equal(await server.stop(), 0);
  await assert.rejects(createClient(server.url).get('/health'), { code: 'ECONNREFUSED' });
});

test(
  'the embedded database serves one process, and survives a kill',
  { skip: Boolean(database.url) && 'is about PGlite' },
  async () => {
    const first = await spawnServer(settings);
    const { token, id } = await signUp(first.url);
    const { code, stderr } = await admin('orgs');
    await first.stop('SIGKILL');
    assert.equal(code, 1);
    assert.match(stderr, /in use by process \d+\. Stop that process first/);

    const second = await spawnServer(settings);
    assert.equal(
      (
        await createClient(second.url, token)
          .get('/me')
          .finally(() => second.stop())
      ).id,
      id,
    );
  },
);
