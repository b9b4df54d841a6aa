import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { newOrganizer, signUp } from '../backend/tests/support/builders';
import { lonelyArea, openApp, sees, tap, typePlace, url } from './support/app';

test('with location denied, a typed ZIP code lists who serves it, and a row opens its profile', async () => {
  await newOrganizer(url, {
    name: 'Ketchikan Pantry',
    story: 'Fish and bread',
    areas: [{ label: 'Ketchikan', centerLat: 55.37, centerLng: -131.68, radiusMiles: 30 }],
  });
  await openApp();
  await tap('Use my location');
  await sees(/Your location is not available/);
  await typePlace('Location', '99901');
  await sees('Serves your area · Ketchikan');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Ketchikan, AK 99901');
  await tap(/Ketchikan Pantry/);
  await sees('Fish and bread');
  await sees('No public filing found');
});

test('with location denied, it starts from the home ZIP code, and an empty list widens', async () => {
  await openApp({ person: await signUp(url, { homeZip: '89301' }) });
  await sees('No activity here yet');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Ely, NV 89301');
  await tap('Widen radius to 10 mi');
  await sees('Widened by 10 mi');
  await sees('Widen radius to 25 mi');
});

test('with location permitted but switched off, only a tap may bring up the dialog to switch it on', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await openApp();
  await tap('Use my location');
  await sees(/Your location is not available/);
  expect(
    Location.getCurrentPositionAsync.mock.calls.map(([options]) => options.mayShowUserSettingsDialog),
  ).toEqual([false, true]);
});

test("with location permitted, the map marks the results and draws the selected one's circle", async () => {
  const area = lonelyArea();
  for (const name of ['First Raft', 'Second Raft']) await newOrganizer(url, { name, areas: [area] });
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: area.centerLat, longitude: area.centerLng },
  });
  await openApp();
  await sees('First Raft');
  await tap('Map');
  fireEvent.press(await screen.findByLabelText('First Raft, and 1 more here'));
  await sees('Second Raft');
  expect(screen.UNSAFE_getByType('Circle').props.radius).toBeCloseTo(8046.72);

  fireEvent(screen.getByTestId('map'), 'panDrag');
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 39.25,
    longitude: -114.89,
    latitudeDelta: 1,
    longitudeDelta: 1,
  });
  await tap('Search here');
  await waitFor(() => expect(screen.getByLabelText('Location')).toHaveDisplayValue('Near Ely, NV'));
});
