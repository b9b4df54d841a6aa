import { allItems, createClient } from '../backend/tests/support/apiClient';
import { newOrganizer } from '../backend/tests/support/builders';
import { expect, test } from './support/fixtures';
import {
  askForMail,
  button,
  choose,
  field,
  fill,
  introduce,
  openTab,
  payAtSimulator,
  rows,
  searchAt,
  sees,
  signUpOnScreen,
  tap,
  text,
} from './support/steps';

test.use({ sampleData: true });

test('check 1: with location denied, ZIP code 10001 lists who serves it, in rank order', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await tap(page, 'Use my location');
  await sees(page, 'Your location is not available');
  await searchAt(page, '10001');
  await expect(field(page, 'Location')).toHaveValue('New York, NY 10001');
  for (const kind of ['Nonprofits', 'Sponsors', 'Campaigns']) {
    await choose(page, kind);
    const { items } = await createClient(server.url).get(
      `/discover?kind=${kind.toLowerCase()}&lat=40.7484&lng=-73.9967`,
    );
    for (const rank of [0, 1, 2]) await expect(rows(page).nth(rank)).toContainText(items[rank].name);
  }
  await page.reload();
  await expect(field(page, 'Location')).toHaveValue('New York, NY 10001');
});

test('scrolling brings every page in rank order, also after one has failed', async ({ page, server }) => {
  await page.route(
    /discover\?.*cursor=/,
    (route) => route.fulfill({ status: 429, json: { message: 'Too many requests.' } }),
    { times: 1 },
  );
  const scrollUntil = (name) =>
    expect(async () => {
      await page.getByTestId('paged-list').evaluate((list) => list.scrollTo(0, list.scrollHeight));
      await expect(button(page, name)).toBeVisible({ timeout: 200 });
    }).toPass();
  await page.goto('/');
  await searchAt(page, '10001');
  await scrollUntil('Try again');
  await tap(page, 'Try again');
  await scrollUntil('Widen radius to 10 mi');
  const all = await allItems(createClient(server.url), '/discover?kind=nonprofits&lat=40.7484&lng=-73.9967');
  await expect(rows(page).getByText('(sample)')).toHaveText(all.map(({ name }) => name));
});

test('a guest finds a nonprofit, signs in, donates, and sees its new rank', async ({ page, server }) => {
  const { items } = await createClient(server.url).get('/discover?kind=campaigns&lat=30.2713&lng=-97.7426');
  const { name, campaign } = items.findLast(({ openToGive, impactScore }) => openToGive && impactScore > 400);
  await page.goto('/');
  await field(page, 'Location').pressSequentially('7870');
  await tap(page, 'Austin, TX 78701');
  await expect(rows(page).first()).not.toContainText(campaign.orgName);
  await text(page, campaign.orgName).click();
  await text(page, name).click();
  await tap(page, 'Donate');
  await sees(page, 'Sign in to donate');
  await signUpOnScreen(page, server, '10001');

  await fill(page, { Amount: '12.345' });
  await tap(page, 'Donate with PayPal');
  await sees(page, 'at most two decimals');
  await fill(page, { Amount: '$5,000' });
  await payAtSimulator(page, '$5,000.00');
  await sees(page, /^[A-Z0-9]{17}$/);
  await tap(page, 'Back');
  await expect(field(page, 'Location')).toHaveValue('Austin, TX 78701');
  await expect(rows(page).first()).toContainText(campaign.orgName);
  await openTab(page, 'My activity');
  await sees(page, '$5,000.00');
});

test('a guest pledges a shift, signing in by the link after a restart', async ({ page, context, server }) => {
  await page.goto('/');
  await searchAt(page, 'chicago');
  await choose(page, 'Campaigns');
  await rows(page)
    .filter({ has: page.getByText('Volunteer', { exact: true }) })
    .first()
    .click();
  await page
    .getByRole('button', { name: /^Pledge:/ })
    .first()
    .click();
  const { token } = await askForMail(page, server);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(`/sign-in/link?token=${token}`);
  await tap(reopened, 'Finish signing in');
  await introduce(reopened);
  await fill(reopened, { 'Note (optional)': 'First time' });
  await tap(reopened, 'Submit pledge');
  await sees(reopened, 'Pending');
  await sees(reopened, 'Waiting for the organizer');
});

test('an empty place widens step by step, and an unknown one says so', async ({ page, server }) => {
  await newOrganizer(server.url, {
    name: 'Basin Pantry',
    areas: [{ label: 'Basin', centerLat: 39.6, centerLng: -114.89, radiusMiles: 5 }],
  });
  await page.goto('/');
  await searchAt(page, 'Ely NV');
  await sees(page, 'No activity here yet');
  for (const miles of [10, 25]) await tap(page, `Widen radius to ${miles} mi`);
  await sees(page, 'Area ends 19 mi away');
  for (const miles of [50, 100]) await tap(page, `Widen radius to ${miles} mi`);
  await sees(page, 'List a nonprofit');
  await page.getByRole('button', { name: 'Widened by 100 mi' }).click();
  await tap(page, 'Widen radius to 10 mi');
  await searchAt(page, 'Elko NV');
  await expect(button(page, 'Widen radius to 10 mi')).toBeVisible();

  await searchAt(page, 'qqqqqq');
  await sees(page, 'We do not know that place');
  await expect(text(page, 'No activity here yet')).toBeHidden();
});

test('a slow answer for an earlier place never replaces a later one', async ({ page }) => {
  const held = [];
  await page.route(/places\?q=Seattle|discover\?.*lat=41\./, (route) => held.push(route));
  await page.goto('/');
  await searchAt(page, 'Seattle');
  await searchAt(page, '60614');
  await expect(field(page, 'Location')).toHaveValue('Chicago, IL 60614');
  await searchAt(page, 'Cody WY');
  await expect(rows(page).first()).toContainText('WY');
  expect(held.length).toBe(2);
  const answered = page.waitForResponse(/q=Seattle/);
  await Promise.allSettled(held.map((route) => route.continue()));
  await (await answered).finished();
  await choose(page, 'Sponsors');
  await expect(rows(page).first()).toContainText('WY');
  await expect(field(page, 'Location')).toHaveValue('Cody, WY');
});

test("with location permitted, Discover starts at the device's position", async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 47.61, longitude: -122.33 });
  await page.goto('/');
  await expect(field(page, 'Location')).toHaveValue('Your location');
  await expect(rows(page).first()).toContainText('WA');
});
