import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { methodOf, pathFor, RULES, setScene } from './support/routeTable';
import { startTestServer } from './support/testServer';

const { url } = await startTestServer({}, { jobs: false });

const RAW_BODIES = [
  '{',
  '[]',
  '"a"',
  '{"__proto__":{"a":1}}',
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  `{"areas":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  `{"name":"${'x'.repeat(300_000)}"}`,
];

const JUNK = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'x'.repeat(6000),
  "'; drop table users; --",
  '{#label}',
  '__proto__',
  '%',
  'NaN',
  '1e999',
  '1e-320',
  '0000-00-00T00:00:00Z',
  '2999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
  -1,
  0,
  -0.1,
  5e-324,
  2 ** 31,
  2 ** 53,
  1e308,
  null,
  true,
  [],
  [[]],
  [null],
  Array(5000).fill(0),
  {},
  { length: 3 },
  { toString: 1 },
];

function pathsIn(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

function withValueAt(value, [key, ...rest], junk) {
  if (key === undefined) return junk;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: withValueAt(value[key], rest, junk),
  });
}

test('malformed bodies, queries and ids never get a 500', async () => {
  const scene = await setScene(url);
  const rules = RULES.filter(([route]) => !/DELETE \/me$|sign-out/.test(route));
  const spoil = fc.record({
    rule: fc.nat(rules.length - 1),
    part: fc.nat(999),
    junk: fc.nat(JUNK.length - 1),
    where: fc.constantFrom('body', 'body', 'body', 'id', 'query', 'raw'),
  });
  const statuses = new Set();

  async function survives({ rule, part, junk, where }) {
    const [route, owner, thing, , bodyOf] = rules[rule];
    const text =
      part % 9 === 0
        ? '%E0%A4%A'
        : encodeURIComponent(
            Buffer.from(typeof JUNK[junk] === 'string' ? JUNK[junk] : JSON.stringify(JUNK[junk])).toString(),
          );
    const [path, query = ''] = pathFor(route, where === 'id' ? text.slice(0, 2000) : scene[thing]?.id).split(
      '?',
    );
    const names = ['cursor', 'limit', 'state', 'area', 'lat', 'lng', 'widen', 'kind', 'q'];
    const name = names[part % names.length];
    const spoiltQuery =
      where === 'query'
        ? `${query.replace(new RegExp(`\\b${name}=[^&]*`), '')}&${name}=${text.slice(0, 8000)}`
        : query;
    const body = bodyOf?.(scene) ?? {};
    const paths = pathsIn(body);
    const sent =
      where === 'raw'
        ? RAW_BODIES[part % RAW_BODIES.length]
        : JSON.stringify(where === 'body' ? withValueAt(body, paths[part % paths.length], JUNK[junk]) : body);
    const headers = { Authorization: `Bearer ${scene[owner].token}`, 'Content-Type': 'application/json' };
    const response = await fetch(`${url}/api${path}?${spoiltQuery}`, {
      method: methodOf(route),
      headers,
      body: methodOf(route) === 'GET' ? undefined : sent,
    });
    assert.ok(
      response.status < 500,
      `${route} ${spoiltQuery.slice(0, 99)} ${sent.slice(0, 400)}: ${await response.text()}`,
    );
    statuses.add(response.status);
  }
  await fc.assert(fc.asyncProperty(spoil, survives), {
    seed: 7,
    numRuns: 2500,
    unbiased: true,
    endOnFailure: true,
  });
  assert.deepEqual(
    [200, 400, 404, 413].filter((status) => !statuses.has(status)),
    [],
  );
});
