import axios from 'axios';

const browser = axios.create({ adapter: 'http', proxy: false });

export const startGift = (donor, campaign, amountCents = 2500, headers?) =>
  donor.post('/donations', { campaignId: campaign.id, amountCents, method: 'paypal' }, headers);

/** Answers the simulator's form, and gives the address of the page that it leads back to. */
export async function decide(donation, decision = 'approve') {
  const form = `decision=${decision}`;
  const response = await browser.post(donation.approveUrl, form, {
    maxRedirects: 0,
    validateStatus: (s) => s === 303,
  });
  return response.headers.location;
}

/** Gives where the return or cancel page leads. */
export async function visit(url) {
  return (await browser.get(url, { maxRedirects: 0, validateStatus: (status) => status === 302 })).headers
    .location;
}

/** A gift from the Donate button to its outcome. */
export async function give(donor, campaign, amountCents = 2500) {
  const donation = await startGift(donor, campaign, amountCents);
  await visit(await decide(donation));
  return donor.get(`/donations/${donation.id}`);
}

export async function refundAtPayPal(url, { providerRef }, amountCents?) {
  await browser.post(`${url}/demo/paypal/refund`, { captureId: providerRef, amountCents });
}
