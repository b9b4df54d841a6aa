import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiRoutes } from '../routes';
import { methodOf, pathFor, RULES, setScene } from './support/routeTable';
import { startTestServer } from './support/testServer';

const { url, guest } = await startTestServer({}, { jobs: false });
const readOnlyScene = await setScene(url);

test('every route has a rule', () => {
  const routes = apiRoutes.stack
    .flatMap(({ handle }) => handle.stack)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);
  assert.deepEqual(routes.sort(), RULES.map(([route]) => route.split('?')[0]).sort());
});

for (const [route, owner, thing, statuses, bodyOf] of RULES) {
  test(`${route} gives guest, stranger and owner ${statuses.join(', ')}`, async () => {
    const scene = methodOf(route) === 'GET' ? readOnlyScene : await setScene(url);
    const answers = [];
    for (const caller of [guest, scene.stranger, scene[owner]])
      answers.push(await caller.attempt(methodOf(route), pathFor(route, scene[thing]?.id), bodyOf?.(scene)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      statuses,
    );
    if (!route.startsWith('GET /me/') || /waiting|upcoming/.test(route)) return;
    const [strangers, owners] = answers
      .slice(1)
      .map(({ body }) => body.items.map(({ id, targetId }) => id ?? targetId));
    assert.ok(owners.length > 0 && !strangers.some((id) => owners.includes(id)));
  });
}
