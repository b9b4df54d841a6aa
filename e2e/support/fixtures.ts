import { test as base, expect } from '@playwright/test';
import { spawnServer } from '../../backend/tests/support/serverProcess';

export { expect };

// The browser's own line for a refusal or an outage, which tests bring about on purpose.
const EXPECTED_LINE =
  /^Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_(INTERNET_DISCONNECTED|CONNECTION_REFUSED))/;

/** Every test fails on a console error, an uncaught error or a request to another host. */
export const test = base.extend({
  sampleData: [false, { scope: 'worker', option: true }],
  serverSettings: [{}, { scope: 'worker', option: true }],
  /** Hosts that the test answers for itself, so that nothing leaves the machine. */
  standInHosts: [[], { option: true }],

  server: [
    async ({ sampleData, serverSettings }, use) => {
      const settings = { PORT: '0', DATA_DIR: ':memory:', RATE_LIMIT_PER_MINUTE: '0', ...serverSettings };
      const server = await spawnServer(settings, ...(sampleData ? ['--sample-data'] : []));
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  async context({ context, server, standInHosts }, use) {
    const faults = [];
    context.on(
      'console',
      (line) => line.type() === 'error' && !EXPECTED_LINE.test(line.text()) && faults.push(line.text()),
    );
    context.on('weberror', (error) => faults.push(error.error().stack));
    await context.route(
      (url) => url.origin !== server.url && url.protocol.startsWith('http'),
      (route) => {
        const { host } = new URL(route.request().url());
        if (!standInHosts.includes(host)) faults.push(`A request went to ${host}`);
        return route.fulfill({ body: '' });
      },
    );
    await use(context);
    expect(faults).toEqual([]);
  },
});
