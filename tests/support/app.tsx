import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '@/api/queryCache';
import { App } from '@/app/App';
import { setOffline } from '@/stores/offline';
import { forgetSignIn } from '@/stores/pendingSignIn';
import { forgetPlaces } from '@/stores/places';
import { beginSession, endSession } from '@/stores/session';

export const url = process.env.EXPO_PUBLIC_API_URL;

afterAll(() => queryClient.clear());

/** A fresh install, opened by a link where there is one, against the real server. */
export async function openApp({ person, link } = {}) {
  queryClient.clear();
  await AsyncStorage.clear();
  forgetPlaces();
  forgetSignIn();
  setOffline(false);
  if (person) beginSession({ sessionToken: person.token, user: await person.get('/me') });
  else endSession();
  jest.spyOn(Linking, 'getInitialURL').mockReturnValue(link ?? null);
  render(<App />);
}

export const sees = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

export async function tap(name, role = 'button') {
  await waitFor(() => expect(screen.getAllByRole(role, { name })[0]).toBeEnabled());
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
}

export async function fill(values) {
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(await screen.findByLabelText(label), value);
}

export async function typePlace(label, place) {
  await fill({ [label]: place });
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

/** A circle in the Pacific that no other test's reaches. */
export function lonelyArea() {
  return {
    label: 'Open sea',
    centerLat: Number((-50 + Math.random() * 40).toFixed(4)),
    centerLng: Number((-140 + Math.random() * 50).toFixed(4)),
    radiusMiles: 5,
  };
}
