import { newOrganizer, publishCampaign, signUp } from '../backend/tests/support/builders';
import { test } from './support/fixtures';
import { choose, openAs, sees, tap, text } from './support/steps';
import { installWalletStandIns } from './support/walletStandIns';

test.use({
  serverSettings: { WALLETS_ENABLED: 'true' },
  standInHosts: ['www.sandbox.paypal.com', 'pay.google.com'],
});

async function startWalletGift(page, { url }, wallet, walletName) {
  const campaign = await publishCampaign(await newOrganizer(url));
  await page.addInitScript(installWalletStandIns, wallet);
  await openAs(page, await signUp(url), `/campaigns/${campaign.id}/donate`);
  await choose(page, walletName);
  await tap(page, `Donate $25.00 with ${walletName}`);
  await sees(page, 'Give $25.00 to Maple Pantry');
}

for (const [wallet, name] of [
  ['applepay', 'Apple Pay'],
  ['googlepay', 'Google Pay'],
]) {
  test(`a gift is paid with ${name}`, async ({ page, server }) => {
    await startWalletGift(page, server, wallet, name);
    await tap(page, `Donate with ${name}`);
    await sees(page, 'Thank you!');
  });
}

test('a device with no eligible wallet is offered PayPal for the same gift', async ({ page, server }) => {
  await startWalletGift(page, server, 'none', 'Google Pay');
  await sees(page, 'This device has no wallet');
  await text(page, 'Pay with PayPal').click();
  await tap(page, 'Approve payment');
  await sees(page, 'Thank you!');
});
