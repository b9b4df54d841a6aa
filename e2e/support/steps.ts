import { mailTo } from '../../backend/tests/support/apiClient';
import { newEmail, secretsIn } from '../../backend/tests/support/builders';
import { eventually } from '../../backend/tests/support/eventually';
import { expect } from './fixtures';

// Screens beneath the top one stay in the page, so only what is visible counts.
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const rows = (page) => page.getByRole('button', { name: /Serves your area/ });

export const sees = (page, words) => expect(text(page, words)).toBeVisible();
export const tap = (page, name) => button(page, name).first().click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function typePlace(page, label, place) {
  await field(page, label).fill(place);
  await field(page, label).press('Enter');
}

export async function searchAt(page, place) {
  await typePlace(page, 'Location', place);
}

/** Opens a path as someone who signed in on this browser earlier. */
export async function openAs(page, person, path = '/') {
  const state = { token: person.token, user: await person.get('/me') };
  await page.goto('/api/health');
  await page.evaluate(
    (session) => {
      localStorage.clear();
      sessionStorage.clear();
      localStorage.setItem('session', session);
    },
    JSON.stringify({ state, version: 0 }),
  );
  await page.goto(path);
}

export async function askForMail(page, server, email = newEmail()) {
  await fill(page, { 'E-mail': email });
  await tap(page, 'E-mail me a link');
  await sees(page, 'Check your e-mail');
  return secretsIn(await eventually(async () => (await mailTo(server.url, email))[0]));
}

export async function introduce(page, homeZip = '10001') {
  await fill(page, { 'Display name': 'Pat Lee', 'Home ZIP code': homeZip });
  await tap(page, 'Continue');
}

/** From the sign-in screen, as a new person. */
export async function signUpOnScreen(page, server, homeZip?) {
  const { code } = await askForMail(page, server);
  await fill(page, { 'Six-digit code': code });
  await tap(page, 'Sign in');
  await introduce(page, homeZip);
}

/** From the Donate screen to the receipt. */
export async function payAtSimulator(page, amount) {
  await tap(page, `Donate ${amount} with PayPal`);
  await tap(page, 'Approve payment');
  await sees(page, 'Thank you!');
}
