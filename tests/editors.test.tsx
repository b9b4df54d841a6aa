import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { newOrganizer, publishCampaign, signUp } from '../backend/tests/support/builders';
import { fill, openApp, sees, tap, typePlace, url } from './support/app';

test('the area editor fits a county, answers for unsaved circles, and publishes', async () => {
  const person = await signUp(url);
  await openApp({ person, link: 'goodround://console/nonprofit/profile' });
  await fill({ Name: 'Lakes Pantry', 'Tax ID (EIN)': '001234567' });
  await typePlace('Add a place you serve', 'Schuyler County NY');
  await sees(/Reaches \d+ ZIP codes/);
  await typePlace('Would someone in ___ find us?', 'Ithaca NY');
  await sees(/^No\. Ithaca, NY is 4 mi outside/);
  fireEvent(screen.getByLabelText('Radius'), 'slidingStart');
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 0.5);
  await sees(/^Yes\. Someone in Ithaca/);
  fireEvent(screen.getByLabelText('Radius'), 'slidingComplete', 0.5);
  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate: { latitude: 42.09, longitude: -76.81 } },
  });
  await waitFor(() => expect(screen.getByLabelText('Area name')).toHaveDisplayValue('Near Elmira, NY'));

  await fill({ 'Radius (mi)': '4' });
  await sees(/from 5 to 200/);
  await fill({ 'Radius (mi)': '12' });
  await tap('Publish');
  await sees('$200.00');
  const { areas, status } = await person.get(`/orgs/${(await person.get('/me')).orgId}`);
  expect([status, areas]).toEqual([
    'published',
    [{ label: 'Near Elmira, NY', centerLat: 42.09, centerLng: -76.81, radiusMiles: 12 }],
  ]);
});

test("a new campaign starts in the phone's own zone, and states the fee", async () => {
  await openApp({ person: await newOrganizer(url), link: 'goodround://console/nonprofit/campaign' });
  await sees('Times are in Mountain time. Change');
  await sees(/Our fee is 3% of each gift/);
});

test("the phone's own picker sets a date in the campaign's zone", async () => {
  const organizer = await newOrganizer(url);
  const { id } = await publishCampaign(organizer, {
    endAt: '2031-01-10T23:59:00-06:00',
    timeZone: 'America/Chicago',
  });
  await openApp({ person: organizer, link: `goodround://console/nonprofit/campaign?id=${id}` });
  await tap('End date');
  const picker =
    Platform.OS === 'ios'
      ? screen.getByTestId('date-time-picker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, new Date('2031-05-31T12:00:00Z')));
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Save changes');
  await sees(/May 31, 2031, 11:59 PM CDT/);
  expect((await organizer.get(`/campaigns/${id}`)).endAt).toBe('2031-06-01T04:59:00.000Z');
});

test('the app ends where the keyboard begins', async () => {
  await openApp({ link: 'goodround://sign-in' });
  await sees('E-mail me a link');
  const frame = () => screen.getByTestId('window');
  fireEvent(frame(), 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 568 } },
  });
  const shown = { endCoordinates: { screenX: 0, screenY: 308, width: 320, height: 260 } };
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', shown),
  );
  await waitFor(() => expect(frame()).toHaveStyle({ paddingBottom: 260 }));
});
