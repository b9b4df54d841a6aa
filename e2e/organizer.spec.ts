import { newOrganizer, signUp } from '../backend/tests/support/builders';
import { plainPng } from '../backend/tests/support/pictures';
import { expect, test } from './support/fixtures';
import {
  button,
  choose,
  field,
  fill,
  openAs,
  openTab,
  payAtSimulator,
  sees,
  signUpOnScreen,
  tap,
  text,
  typePlace,
} from './support/steps';

test('check 2: a new nonprofit publishes, appears inside its area, and has $200.00', async ({
  page,
  server,
}) => {
  await page.goto('/account');
  await text(page, 'List a nonprofit').click();
  await signUpOnScreen(page, server, '14891');
  await fill(page, { Name: 'Finger Lakes Pantry', 'Tax ID (EIN)': '00-1234567' });
  await typePlace(page, 'Add a place you serve', 'schuyler county ny');
  await sees(page, /Reaches \d+ ZIP codes, including .*Watkins Glen/);
  await typePlace(page, 'Would someone in ___ find us?', 'Ithaca NY');
  await sees(page, 'No. Ithaca, NY is 4 mi outside');

  await fill(page, { 'Radius (mi)': '201' });
  await tap(page, 'Publish');
  await sees(page, 'Radius in miles must be a whole number from 5 to 200');
  await expect(field(page, 'Name')).toHaveValue('Finger Lakes Pantry');
  await fill(page, { 'Radius (mi)': '20' });
  await sees(page, 'Yes. Someone in Ithaca, NY finds you');
  await tap(page, 'Publish');
  await sees(page, '$200.00');
  await sees(page, 'Start a campaign');

  await tap(page, 'Back');
  await openTab(page, 'Discover');
  await sees(page, 'Finger Lakes Pantry');
  await sees(page, 'Serves your area · Schuyler County, NY');
});

test('check 3: publishing a volunteering campaign leaves the credit balance unchanged', async ({
  page,
  server,
}) => {
  const organizer = await newOrganizer(server.url);
  await openAs(page, organizer, '/console/nonprofit');
  await tap(page, 'Start a campaign');
  await choose(page, 'Volunteering');
  await tap(page, 'Times are in Eastern time. Change');
  await choose(page, 'Central time');
  await fill(page, {
    Title: 'Spring sort',
    'Role title': 'Sorter',
    'Shift start date': '2031-03-20',
    'Shift start time': '13:00',
    Slots: '4',
  });
  await tap(page, 'Publish');
  await sees(page, 'Shift end must be after the start');
  await sees(page, 'This shift is after the campaign ends');
  await fill(page, { 'Shift start time': '10:00' });
  await tap(page, 'Publish');
  await sees(page, 'Thu, Mar 20, 2031, 10:00 AM – 12:00 PM CDT');
  const [{ id }] = (await organizer.get('/me/org/campaigns')).items;
  expect((await organizer.get(`/campaigns/${id}`)).roles[0].shiftStart).toBe('2031-03-20T15:00:00.000Z');
  await tap(page, 'Back');
  await sees(page, '$200.00');
});

test('a fundraiser goes from its form to a receipt, a fee and an early end', async ({ page, server }) => {
  const organizer = await newOrganizer(server.url, { paypalEmail: null });
  await openAs(page, organizer, '/console/nonprofit/campaign');
  await fill(page, { Title: 'New freezer', 'Goal (optional)': '2,500' });
  await tap(page, 'Publish');
  await sees(page, 'Add a PayPal e-mail');
  await tap(page, 'Add it to your profile');
  await fill(page, { 'PayPal e-mail': 'gifts@example.org' });
  await tap(page, 'Save changes');
  await tap(page, 'Publish');
  await sees(page, '$0 raised of $2,500');
  expect((await organizer.get('/me/org/campaigns')).items.length).toBe(1);
  const campaignUrl = page.url();

  await openAs(page, await signUp(server.url), campaignUrl);
  await tap(page, 'Donate');
  await fill(page, { Amount: '1,137.50' });
  await tap(page, 'Donate $1,137.50 with PayPal');
  await tap(page, 'Cancel');
  await sees(page, 'You cancelled the payment');
  await tap(page, 'Try again');
  await expect(field(page, 'Amount')).toHaveValue('1,137.50');
  await choose(page, '$100');
  await payAtSimulator(page, '$100.00');
  await sees(page, 'No goods or services');

  await openAs(page, organizer, campaignUrl);
  await sees(page, '$100 raised of $2,500');
  await tap(page, 'End early');
  await tap(page, 'Yes, end early');
  await sees(page, 'This campaign has ended');
  await page.goto('/console/credit/org');
  await sees(page, '$197.00');
  await sees(page, 'Fee on a $100.00 gift to New freezer');
});

test.describe(() => {
  test.use({ standInHosts: ['www.youtube-nocookie.com'] });

  test('a sponsor publishes with a picture and a video, and bad ones lose nothing', async ({
    page,
    server,
  }) => {
    const pick = async (name, buffer) => {
      const choosing = page.waitForEvent('filechooser');
      await tap(page, 'Add pictures');
      await (await choosing).setFiles({ name, mimeType: 'image/png', buffer });
    };
    await openAs(page, await signUp(server.url), '/console/sponsor/profile');
    await fill(page, { 'Business name': '"><script>Pizza', 'YouTube link 1': 'vimeo.com/1' });
    await typePlace(page, 'Add a place you serve', 'Barre VT');
    await pick('broken.png', Buffer.from('not a picture'));
    await sees(page, 'not a picture that we can read');
    await pick('shop.png', await plainPng(3000, 2000));
    await expect(button(page, 'Remove picture 1')).toBeEnabled();
    await tap(page, 'Publish');
    await sees(page, 'must point to one YouTube video');
    await fill(page, { 'YouTube link 1': 'youtu.be/aqz-KE-bpKQ?si=x' });
    await tap(page, 'Publish');
    await sees(page, '$200.00');

    await text(page, 'View profile').click();
    await expect(page.getByRole('img', { name: '"><script>Pizza, picture 1' })).toHaveJSProperty(
      'naturalWidth',
      1600,
    );
    await tap(page, 'Play video 1');
    await expect(page.locator('iframe')).toHaveAttribute('src', /embed\/aqz-KE-bpKQ/);
  });
});
