import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {
  dayFromNow,
  newOrganizer,
  newSponsorManager,
  publishCampaign,
  signUp,
  sponsoredCampaign,
  sponsorInput,
} from '../backend/tests/support/builders';
import { give, refundAtPayPal } from '../backend/tests/support/gifts';
import { findChromium } from '../scripts/findProgram';
import { expect, test } from './support/fixtures';
import { button, field, fill, openAs, openTab, payAtSimulator, sees, tap, text } from './support/steps';

// Chromium's fake camera plays this file, which it opens anew each time the camera starts.
const CAMERA_FILE = path.join(mkdtempSync(path.join(tmpdir(), 'camera-')), 'camera.y4m');

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${CAMERA_FILE}`],
  },
});

async function holdUpToCamera(screenshot) {
  const [width, height] = [640, 480];
  const light = await sharp(screenshot)
    .resize(width, height, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  writeFileSync(
    CAMERA_FILE,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 C420jpeg\nFRAME\n`),
      light,
      Buffer.alloc((width * height) / 2, 128),
    ]),
  );
}

async function earnCoupon({ url }, terms?) {
  const [{ manager, campaign }, donor] = [await sponsoredCampaign(url, terms), await signUp(url)];
  const gift = await give(donor, campaign);
  return { manager, campaign, donor, gift, coupon: gift.coupons[0] };
}

test('check 6: a $25 gift to a campaign with a $25 offer earns a coupon under My activity', async ({
  page,
  server,
}) => {
  const [organizer, manager] = [await newOrganizer(server.url), await newSponsorManager(server.url)];
  const campaign = await publishCampaign(organizer, { type: 'coupon_night', title: 'Pizza night' });
  await openAs(page, manager, '/console/sponsor');
  await text(page, 'Upcoming campaigns').click();
  await tap(page, 'Offer coupon: Pizza night');
  await fill(page, {
    'Discount text': 'Any large pizza',
    Percent: '101',
    'Minimum donation': '$25',
    'Maximum redemptions': '50',
    'Expiry date': '2020-01-01',
  });
  await tap(page, 'Send offer');
  await sees(page, 'from 1 to 100');
  await fill(page, { Percent: '20%' });
  await tap(page, 'Send offer');
  await sees(page, 'Expiry date has already passed');
  await fill(page, { 'Expiry date': dayFromNow(30) });
  await tap(page, 'Send offer');
  await sees(page, 'Requested');

  await openAs(page, organizer, '/console/nonprofit/sponsorships');
  await tap(page, 'Approve Granite Pizza');
  await sees(page, 'No requests are waiting');

  await openAs(page, await signUp(server.url), `/campaigns/${campaign.id}`);
  await tap(page, 'Donate');
  await sees(page, 'First 50 redemptions, 0 used');
  await payAtSimulator(page, '$25.00');
  await sees(page, 'You earned this coupon');
  await tap(page, 'Back');
  await openTab(page, 'My activity');
  await openTab(page, 'Coupons');
  await sees(page, '20% off at Granite Pizza');
});

test('check 7: scanning the QR code redeems the coupon, and a second scan says "Already redeemed"', async ({
  page,
  context,
  server,
}) => {
  const { manager, donor } = await earnCoupon(server);
  await openAs(page, donor, '/activity?tab=coupons');
  await tap(page, 'Show coupon');
  await holdUpToCamera(await page.getByRole('img', { name: 'QR code of this coupon' }).screenshot());

  let requests = 0;
  page.on('request', (request) => request.url().endsWith('/coupons/redeem') && requests++);
  await context.grantPermissions(['camera']);
  await openAs(page, manager, '/console/sponsor/redeem');
  await sees(page, /^Redeemed$/);
  await sees(page, '20% off');
  expect(requests).toBe(1);
  await tap(page, 'Next coupon');
  await sees(page, /^Already redeemed on/);
});

test('check 8: with the camera denied, another business types the code and gets "Not your offer"', async ({
  page,
  server,
}) => {
  const { manager, coupon } = await earnCoupon(server);
  await manager.post('/coupons/redeem', { code: coupon.code });
  await openAs(
    page,
    await newSponsorManager(server.url, { businessName: 'Other Cafe' }),
    '/console/sponsor/redeem',
  );
  await tap(page, 'Scan with the camera');
  await sees(page, 'type the code below');
  await fill(page, { 'Coupon code': coupon.code.toLowerCase() });
  await tap(page, 'Redeem');
  await sees(page, 'Not your offer');
  await tap(page, 'Try another code');
  await expect(field(page, 'Coupon code')).toHaveValue(coupon.code.toLowerCase());
});

test('a coupon that the till would refuse is not offered for showing', async ({ page, server }) => {
  const { manager, campaign, donor, gift, coupon } = await earnCoupon(server, { maxRedemptions: 1 });
  await manager.post('/coupons/redeem', {
    code: (await give(await signUp(server.url), campaign)).coupons[0].code,
  });
  await openAs(page, donor, `/coupons/${coupon.id}`);
  await sees(page, 'Offer fully redeemed');
  await expect(page.getByRole('img', { name: 'QR code of this coupon' })).toBeHidden();
  await refundAtPayPal(server.url, gift);
  await expect.poll(async () => (await donor.get(`/donations/${gift.id}`)).state).toBe('refunded');
  await page.goto(`/donations/${gift.id}`);
  await sees(page, 'Expired');
  await expect(button(page, 'Show coupon')).toBeHidden();
  await expect(text(page, 'deductible')).toBeHidden();
});

test('a draft sponsor is told so before filling in an offer, and can publish from there', async ({
  page,
  server,
}) => {
  const [campaign, manager] = [
    await publishCampaign(await newOrganizer(server.url)),
    await signUp(server.url),
  ];
  const { id } = await manager.post('/sponsors', sponsorInput());
  await openAs(page, manager, `/campaigns/${campaign.id}/offer`);
  await fill(page, { 'Discount text': 'Kept' });
  await tap(page, 'Publish profile');
  await expect(text(page, 'Your profile is a draft')).toBeHidden();
  await expect(field(page, 'Discount text')).toHaveValue('Kept');
  expect((await manager.get(`/sponsors/${id}`)).status).toBe('published');
});
