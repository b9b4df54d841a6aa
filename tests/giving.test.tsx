import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  newOrganizer,
  newSponsorManager,
  publishVolunteering,
  roleInput,
  signUp,
  sponsoredCampaign,
} from '../backend/tests/support/builders';
import { decide, give, visit } from '../backend/tests/support/gifts';
import { fill, openApp, sees, tap, url } from './support/app';

test('Donate opens PayPal in the browser sheet, once for a double tap, and ends in a receipt', async () => {
  const [{ campaign }, person] = [await sponsoredCampaign(url), await signUp(url)];
  await openApp({ person, link: `${url}/campaigns/${campaign.id}` });
  await tap('Donate');
  await sees(Platform.OS === 'ios' ? 'Apple Pay' : 'Google Pay');
  await fill({ Amount: '0.99' });
  await tap('Donate with PayPal');
  await sees('Amount must be from $1 to $10,000');
  await fill({ Amount: '75,00' });
  const pay = await screen.findByRole('button', { name: 'Donate $75.00 with PayPal' });
  fireEvent.press(pay);
  fireEvent.press(pay);
  await sees('Waiting for your payment');

  const [[approveUrl, returnLink]] = openAuthSessionAsync.mock.calls;
  expect(await visit(await decide({ approveUrl }))).toBe(returnLink);
  await sees('Thank you!');
  const { items } = await person.get('/me/donations');
  expect(items.map(({ amountCents }) => amountCents)).toEqual([7500]);
  await sees(items[0].providerRef);
  await tap('Show coupon');
  expect(await screen.findByLabelText('QR code of this coupon')).toBeOnTheScreen();
});

test("Pledge sends the chosen shift and note, and shows the server's refusal of a second", async () => {
  const [organizer, person] = [await newOrganizer(url), await signUp(url)];
  const { id, roles } = await publishVolunteering(organizer, [
    roleInput(),
    roleInput({ title: 'Driver' }),
    roleInput({ title: 'Cook' }),
  ]);
  await person.post('/pledges', { roleId: roles[0].id });
  await openApp({ person, link: `goodround://campaigns/${id}` });
  await sees('Pledged');
  expect(screen.queryByRole('button', { name: /^Pledge: Sorter/ })).toBeNull();
  await tap(/^Pledge: Driver/);
  await tap(/Cook/, 'radio');
  expect(screen.queryByRole('radio', { name: /Sorter/ })).toBeNull();
  await person.post('/pledges', { roleId: roles[2].id });
  await fill({ 'Note (optional)': 'I have a van' });
  await tap('Submit pledge');
  await sees('You have already pledged to this shift');
  await tap(/Driver/, 'radio');
  await tap('Submit pledge');
  await waitFor(() =>
    expect(screen.getAllByText('Pending', { includeHiddenElements: true })).toHaveLength(3),
  );
  expect((await person.get('/me/pledges')).items[0]).toMatchObject({
    state: 'pending',
    note: 'I have a van',
    roleId: roles[1].id,
  });
});

test('losing the connection disables Pledge until the server answers again', async () => {
  const { id } = await publishVolunteering(await newOrganizer(url));
  await openApp({ link: `goodround://campaigns/${id}` });
  await sees('Roles');
  const [onChange] = NetInfo.addEventListener.mock.lastCall;
  act(() => onChange({ isConnected: false }));
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Pledge:/ })).toBeDisabled();
  await waitFor(() => expect(screen.getByRole('button', { name: /^Pledge:/ })).toBeEnabled());
});

test('a scan reported five times redeems once, and stays on screen', async () => {
  const { manager, campaign } = await sponsoredCampaign(url);
  const [{ code }] = (await give(await signUp(url), campaign)).coupons;
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn()]);
  await openApp({ person: manager, link: 'goodround://console/sponsor/redeem' });
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  for (let count = 0; count < 4; count++) act(() => onBarcodeScanned({ data: code }));
  await sees('Redeemed');
  await act(async () => onBarcodeScanned({ data: code }));
  await sees('First 50 redemptions, 1 used');
  expect(screen.queryByText(/Already redeemed/)).toBeNull();
});

test('with the camera denied, a code is typed, and VoiceOver reads the answer', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false, status: 'denied' }, jest.fn()]);
  await openApp({ person: await newSponsorManager(url), link: 'goodround://console/sponsor/redeem' });
  await sees(/type the code below/);
  await fill({ 'Coupon code': 'AAAA-AAAA' });
  await tap('Redeem');
  await sees('We could not find that coupon code');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall?.[0]).toBe(
      Platform.select({ ios: 'We could not find that coupon code' }),
    ),
  );
});
