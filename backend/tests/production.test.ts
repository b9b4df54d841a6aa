import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { freePort } from '../../scripts/freePort';
import { startCluster } from '../../scripts/postgresCluster';
import { createClient } from './support/apiClient';
import { orgInput, publishCampaign } from './support/builders';
import { eventually } from './support/eventually';
import { decide, startGift } from './support/gifts';
import { startIrsSite } from './support/irsSite';
import { startPayPal, startSmtp } from './support/outsideServices';
import { plainPng, upload } from './support/pictures';
import { runAdmin, spawnServer } from './support/serverProcess';
import { onlyOnPostgres } from './support/testDatabase';
import { assertRefused } from './support/testServer';

test('production names each setting that it lacks', async () => {
  const failure = await spawnServer({ NODE_ENV: 'production', PUBLIC_URL: 'http://example.org' }).catch(
    ({ message }) => message,
  );
  assert.match(failure, /exited with 1/);
  for (const name of [
    'DATABASE_URL',
    'SMTP_URL',
    'PAYPAL_BASE_URL',
    'PAYPAL_CLIENT_ID',
    'PAYPAL_CLIENT_SECRET',
    'PAYPAL_WEBHOOK_ID',
  ])
    assert.ok(failure.includes(`${name} is required`), name);
  assert.match(failure, /PUBLIC_URL .*https/);
});

test('two production processes', onlyOnPostgres, async (t) => {
  const [cluster, smtp, irs] = [await startCluster(), await startSmtp(), await startIrsSite()];
  const ports = [await freePort(), await freePort()];
  const [first, second] = ports.map((port) => `http://127.0.0.1:${port}`);
  const paypal = await startPayPal(second);
  const folder = mkdtempSync(path.join(tmpdir(), 'uploads-'));
  const publicUrl = 'https://goodround.invalid';
  const settings = {
    NODE_ENV: 'production',
    HOST: '127.0.0.1',
    PUBLIC_URL: publicUrl,
    DATABASE_URL: cluster.url,
    DATA_DIR: folder,
    RATE_LIMIT_PER_MINUTE: '400',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_CERT_SHA256: 'AA:BB',
    ...smtp.settings,
    ...paypal.settings,
    ...irs.settings,
  };
  const servers = await Promise.all(
    ports.map((port) => spawnServer({ ...settings, PORT: String(port) }, '--sample-data')),
  );
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    for (const service of [paypal, irs, smtp]) await service.close();
    cluster.remove();
    rmSync(folder, { recursive: true });
  });
  const [organizer, donor] = [await smtp.signUp(first), await smtp.signUp(second)];
  const search = '/discover?kind=nonprofits&lat=44.19876&lng=-72.50123';

  await t.test('have no demo routes, samples or seed', async () => {
    for (const route of ['/demo/mail', '/demo/mail.json', '/demo/paypal/checkoutnow'])
      assert.equal((await fetch(first + route)).status, 404);
    assert.deepEqual((await donor.get(search)).items, []);
    assert.match((await runAdmin(settings, 'seed', 'any.jsonl')).stderr, /refused in production/);
  });

  await t.test('behave as one', async () => {
    const png = await plainPng();
    const { id } = await organizer.post(
      '/orgs',
      orgInput({ imageUrls: [(await upload(organizer, png)).body.url] }),
    );
    await createClient(second, organizer.token).post(`/orgs/${id}/publish`);
    const [{ thumbnailUrl }] = (await donor.get(search)).items;
    assert.equal((await fetch(thumbnailUrl.replace(publicUrl, second))).status, 200);

    const campaign = await publishCampaign(organizer);
    await assert.rejects(startGift(donor, campaign), /awaiting verification/);
    await runAdmin(settings, 'verify', id);
    const gifts = await Promise.all(Array.from({ length: 12 }, () => startGift(donor, campaign)));
    for (const gift of gifts) await decide(gift);
    await eventually(() => smtp.mailsTo(donor.email, /^Receipt/).length >= 12);
    assert.deepEqual(
      [(await organizer.get(search)).items[0].impactScore, smtp.mailsTo(donor.email, /^Receipt/).length],
      [300, 12],
    );
  });

  await t.test('tell the phones which app opens our links', async () => {
    const read = async (name) => (await fetch(`${first}/.well-known/${name}`)).json();
    assert.deepEqual((await read('apple-app-site-association')).applinks.details[0].appIDs, [
      'TEAM.org.goodround.app',
    ]);
    assert.deepEqual((await read('assetlinks.json'))[0].target.sha256_cert_fingerprints, ['AA:BB']);
  });

  await t.test('limit each client behind the proxy, whatever it says of itself', async () => {
    const from = (forwarded) =>
      createClient(first).attempt('POST', '/auth/link', {}, { 'X-Forwarded-For': forwarded });
    for (let count = 0; count < 20; count++)
      assert.equal((await from(`198.51.100.${count}, 203.0.113.1`)).status, 400);
    await assertRefused(from('198.51.100.99, 203.0.113.1'), 429, /wait a minute/);
    assert.equal((await from('203.0.113.2')).status, 400);
  });

  await t.test('ride out a database restart', async () => {
    cluster.control('stop');
    await assertRefused(donor.attempt('GET', search), 503);
    await assertRefused(organizer.attempt('GET', '/health'), 503);
    cluster.control('start');
    assert.deepEqual(
      [(await donor.get(search)).items.length, (await organizer.get(search)).items.length],
      [1, 1],
    );
    assert.ok(await smtp.signUp(first));
  });

  await t.test('stop cleanly, having logged no token, address or position', async () => {
    assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
    const log = servers.map((server) => server.output()).join('');
    assert.match(log, /request failed/);
    assert.deepEqual(
      [donor.token, donor.linkToken, '@example.org', '44.19876', '72.50123'].filter((secret) =>
        log.includes(secret),
      ),
      [],
    );
  });
});
