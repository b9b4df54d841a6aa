import { expect, test } from './support/fixtures';
import { button, field, rows, searchAt, sees, tap, text } from './support/steps';

test.use({ sampleData: true });

test("the map loads only when opened, shows the list's results, and searches where it is dragged", async ({
  page,
}) => {
  const scripts = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  await page.goto('/');
  await searchAt(page, 'Montpelier VT');
  const first = await rows(page).first().getByText('(sample)').textContent();
  expect(scripts.filter((url) => url.includes('OutlineMap'))).toEqual([]);
  await tap(page, 'Map');
  await expect(rows(page)).toContainText(first);

  const map = await page.getByRole('img', { name: 'Map of the results' }).boundingBox();
  await page.mouse.move(map.x + 30, map.y + 30);
  await page.mouse.down();
  await page.mouse.move(map.x + 130, map.y + 100, { steps: 4 });
  await page.mouse.up();
  await tap(page, 'Search here');
  await expect(field(page, 'Location')).toHaveValue(/^Near .*, (VT|NY)$/);
});

test('taps on one spot reach every result of a shared marker, on a small phone too', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await searchAt(page, '10001');
  await tap(page, 'Map');
  const marker = page.getByRole('button', { name: /more here$/ }).first();
  await marker.hover();
  const others = Number(/(\d+) more here/.exec(await marker.getAttribute('aria-label'))[1]);
  const ranks = [];
  for (let taps = 0; taps <= others; taps++) {
    await page.mouse.down();
    await page.mouse.up();
    await expect(text(page, /^Rank \d/)).not.toHaveText(ranks.at(-1) ?? '');
    ranks.push(await text(page, /^Rank \d/).textContent());
  }
  expect(new Set(ranks).size).toBe(others + 1);
  await expect(button(page, 'Next result')).toBeInViewport({ ratio: 0.9 });
});

test('a map first opened with no connection appears once it is back', async ({ page, context }) => {
  await page.goto('/');
  await searchAt(page, 'Elmira NY');
  await sees(page, 'Serves your area');
  await context.setOffline(true);
  await tap(page, 'Map');
  await sees(page, 'The map could not be loaded');
  await context.setOffline(false);
  await expect(page.getByRole('img', { name: 'Map of the results' })).toBeVisible();
});
