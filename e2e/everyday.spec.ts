import { newOrganizer, publishCampaign, signUp, sponsoredCampaign } from '../backend/tests/support/builders';
import { give } from '../backend/tests/support/gifts';
import { expect, test } from './support/fixtures';
import { askForMail, button, fill, openAs, openTab, sees, signUpOnScreen, tap, text } from './support/steps';

test('check 9: a guest taps Favorite, signs in, and the item is favorited, until it is swiped away', async ({
  page,
  server,
}) => {
  const { org } = await newOrganizer(server.url);
  await page.goto(`/orgs/${org.id}`);
  await tap(page, 'Favorite');
  await sees(page, 'Sign in to save favorites');
  await signUpOnScreen(page, server);
  await expect(button(page, 'Favorited')).toBeVisible();

  await tap(page, 'Back');
  await openTab(page, 'Favorites');
  const { y } = await text(page, 'Maple Pantry').boundingBox();
  await page.mouse.move(300, y + 8);
  await page.mouse.down();
  await page.mouse.move(60, y + 8, { steps: 12 });
  await page.mouse.up();
  await sees(page, 'No favorites yet');
});

test('check 10: offline, Donate is disabled under the banner, and comes back without a tap', async ({
  page,
  context,
  server,
}) => {
  const campaign = await publishCampaign(await newOrganizer(server.url));
  await openAs(page, await signUp(server.url), `/campaigns/${campaign.id}`);
  await tap(page, 'Donate');
  await expect(button(page, 'Donate $25.00 with PayPal')).toBeEnabled();
  await context.setOffline(true);
  await sees(page, 'You are offline');
  await expect(button(page, 'Donate $25.00 with PayPal')).toBeDisabled();
  await tap(page, 'Back');
  await expect(button(page, 'Donate')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Donate')).toBeEnabled();
  await expect(text(page, 'You are offline')).toBeHidden();
});

test('with the API unreachable, a restart still shows the last list and a coupon with its QR code', async ({
  page,
  server,
}) => {
  const [{ organizer, campaign }, donor] = [await sponsoredCampaign(server.url), await signUp(server.url)];
  await organizer.patch(`/orgs/${organizer.org.id}`, { name: 'Saved Pantry' });
  // Large enough to rank first among whatever other tests have left on this server.
  const [{ code }] = (await give(donor, campaign, 900_000)).coupons;
  await openAs(page, donor);
  await sees(page, 'Saved Pantry');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('lists')))
    .toMatch(new RegExp(`${code}.*areaLabel`));

  await page.route('**/api/**', (route) => route.abort('connectionrefused'));
  await page.reload();
  await sees(page, 'You are offline');
  await sees(page, 'Saved Pantry');
  await openTab(page, 'My activity');
  await openTab(page, 'Coupons');
  await tap(page, 'Show coupon');
  await sees(page, `${code.slice(0, 4)}-${code.slice(4)}`);
  await expect(page.getByRole('img', { name: 'QR code of this coupon' })).toBeVisible();
  await page.unroute('**/api/**');
  await expect(text(page, 'You are offline')).toBeHidden();
});

test('check 11: Share hands the share sheet a link that opens the same campaign', async ({
  page,
  server,
}) => {
  const campaign = await publishCampaign(await newOrganizer(server.url), { title: 'Shared shelves' });
  // Desktop Chromium has no share sheet, so the test stands where the system's would.
  await page.addInitScript(() => (navigator.share = async (shared) => void (window.shared = shared)));
  await page.goto(`/campaigns/${campaign.id}`);
  await tap(page, 'Share');
  const shared = await page.evaluate(() => window.shared);
  expect(shared.text).toContain('Shared shelves');
  await page.goto('/');
  await page.goto(shared.url);
  await sees(page, 'Shared shelves');
  await expect(button(page, 'Donate')).toBeEnabled();
});

test('check 12: a nonprofit whose tax ID has no filing shows "No public filing found"', async ({
  page,
  server,
}) => {
  await page.goto(`/orgs/${(await newOrganizer(server.url)).org.id}`);
  await sees(page, 'No public filing found');
  await sees(page, 'not been fetched from the IRS yet');
});

test('settings are saved, and deleting the account leaves nothing on the device', async ({
  page,
  server,
}) => {
  const person = await signUp(server.url);
  await give(person, await publishCampaign(await newOrganizer(server.url), { title: 'Private cause' }));
  await openAs(page, person, '/activity');
  await sees(page, 'Private cause');
  await openTab(page, 'Account');
  await text(page, 'Settings').click();
  await fill(page, { 'Display name': 'Pat Moved', 'Home ZIP code': '60614-1234' });
  await tap(page, 'Save');
  await sees(page, 'Your details are saved');
  await page.getByRole('switch', { name: 'E-mail notifications' }).click();
  await expect
    .poll(() => person.get('/me'))
    .toMatchObject({ displayName: 'Pat Moved', homeZip: '60614', notifyEmail: false });

  await tap(page, 'Delete account');
  await tap(page, 'Delete my account');
  await sees(page, 'Welcome, neighbor');
  expect((await person.attempt('GET', '/me')).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Private cause|example\.org|60614/);
});

test('a slow call ends in a retry, and a refused session in sign-in', async ({ page, server }) => {
  const person = await signUp(server.url);
  await page.route('**/api/me/favorites*', () => {}, { times: 1 });
  await openAs(page, person, '/favorites');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(text(page, 'This is taking too long')).toBeVisible({ timeout: 40_000 });
  await tap(page, 'Try again');
  await sees(page, 'No favorites yet');
  await person.post('/auth/sign-out');
  await openTab(page, 'My activity');
  await sees(page, 'Please sign in again');
});

test("the e-mail's link, opened in another tab, signs in both", async ({ page, context, server }) => {
  const [campaign, { email }] = [
    await publishCampaign(await newOrganizer(server.url)),
    await signUp(server.url),
  ];
  await page.goto(`/campaigns/${campaign.id}`);
  await tap(page, 'Donate');
  const { token } = await askForMail(page, server, email);
  const other = await context.newPage();
  await other.goto(`/sign-in/link?token=${token}`);
  await tap(other, 'Finish signing in');
  for (const tab of [other, page]) await expect(button(tab, 'Donate $25.00 with PayPal')).toBeVisible();
  await tap(page, 'Back');
  await other.goto('/account');
  await tap(other, 'Sign out');
  await sees(other, 'Welcome, neighbor');
  await openTab(page, 'Account');
  await sees(page, 'Welcome, neighbor');
});

test('a place typed with no connection is suggested once it is back', async ({ page, context }) => {
  await page.goto('/');
  await sees(page, 'Who serves your neighborhood?');
  await context.setOffline(true);
  await fill(page, { Location: 'montpel' });
  await sees(page, 'We could not reach the server');
  await context.setOffline(false);
  await expect(button(page, 'Montpelier, VT')).toBeVisible();
});
