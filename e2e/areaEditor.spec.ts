import { newOrganizer, signUp } from '../backend/tests/support/builders';
import { expect, test } from './support/fixtures';
import { button, field, fill, openAs, sees, tap, text, typePlace } from './support/steps';

const COUNTIES = Array.from({ length: 8 }, (_, index) => ({
  label: `County ${'ABCDEFGH'[index]}`,
  centerLat: 42 + 0.4 * (index % 3),
  centerLng: -77 + 0.5 * Math.floor(index / 3),
  radiusMiles: 15,
}));

const chips = (page) => page.getByRole('radio', { name: /County/ });
const map = (page) => page.getByRole('img', { name: 'Map of your areas' });

async function editCounties(page, server) {
  await openAs(page, await newOrganizer(server.url, { areas: COUNTIES }), '/console/nonprofit/profile');
  await chips(page).last().click();
  await expect(map(page)).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('slider')).toBeInViewport();
}

async function swipeFromSlider(page, { right = 0, down = 0 }) {
  await page.getByRole('slider').hover();
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [{ x: x + width * 0.9 + (right * step) / 10, y: y + 20 + (down * step) / 10 }];
    await touch.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the area editor moves and resizes a circle, and warns of a needless one', async ({ page, server }) => {
  const organizer = await newOrganizer(server.url);
  await openAs(page, organizer, '/console/nonprofit/profile');
  await fill(page, { 'Add another place': '05602' });
  await tap(page, 'Save changes');
  await sees(page, 'Choose the place that you typed');
  await tap(page, 'Montpelier, VT 05602');
  await sees(page, 'lies inside Barre, VT');
  await page.getByRole('img', { name: 'Map of your areas' }).click({ position: { x: 30, y: 30 } });
  await expect(field(page, 'Area name')).toHaveValue(/^Near /);
  await page.getByRole('slider').click({ position: { x: 200, y: 20 } });
  await expect(field(page, 'Radius (mi)')).not.toHaveValue('5');
  const radiusMiles = Number(await field(page, 'Radius (mi)').inputValue());

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save changes');
  await expect
    .poll(async () => (await organizer.get(`/orgs/${organizer.org.id}`)).areas[1]?.radiusMiles)
    .toBe(radiusMiles);
  expect((await organizer.get(`/orgs/${organizer.org.id}`)).areas[1].centerLng).toBeLessThan(-73);
});

test('suggestions and answers come into view', async ({ page, server }) => {
  await openAs(page, await signUp(server.url), '/console/nonprofit/profile');
  await typePlace(page, 'Add a place you serve', 'Tioga County');
  await expect(text(page, 'Which do you mean?')).toBeInViewport({ ratio: 0.9 });
  await tap(page, 'Tioga County, NY');
  await expect(map(page)).toBeInViewport({ ratio: 0.9 });
  await typePlace(page, 'Would someone in ___ find us?', 'Owego NY');
  await expect(text(page, 'Yes. Someone in Owego')).toBeInViewport({ ratio: 0.9 });
});

test('among eight areas, a stray tap or swipe loses nothing', async ({ page, server }) => {
  await editCounties(page, server);
  await tap(page, 'Change County E');
  await expect(field(page, 'Area name')).toHaveValue('County E');

  await swipeFromSlider(page, { down: 80 });
  await expect(field(page, 'Radius (mi)')).toHaveValue('15');

  await map(page).click({ position: { x: 20, y: 20 } });
  // Both taps are timed inside the page, so that a slow machine cannot stretch the gap.
  await button(page, 'Remove County E').evaluate(async (bin) => {
    bin.click();
    await new Promise(requestAnimationFrame);
    document.querySelector('[aria-label="Remove County D"]').click();
  });
  await expect(chips(page)).toHaveCount(7);
  await tap(page, 'Undo');
  await tap(page, 'Undo');
  await expect(chips(page)).toHaveCount(8);
  // Nothing differs from what was saved, so leaving asks no question.
  await tap(page, 'Back');
  await expect(field(page, 'Location')).toBeVisible();
});

test('a sideways swipe resizes the circle', async ({ page, server }) => {
  await editCounties(page, server);
  await swipeFromSlider(page, { right: -120 });
  await expect(chips(page).last()).toHaveText(/ [23]\d mi$/);
});

test('a faulty area stays open until it is mended', async ({ page, server }) => {
  await editCounties(page, server);
  await fill(page, { 'Area name': '' });
  await chips(page).first().click();
  await expect(text(page, 'Area name is required')).toBeInViewport();
  await field(page, 'Area name').pressSequentially('County Z');
  await expect(chips(page).last()).toHaveText('8. County Z · 15 mi');
});
