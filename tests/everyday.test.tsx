import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItem } from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import { pushService } from '@/api/pushService';
import * as labels from '@/utils/labels';
import { createClient, mailTo } from '../backend/tests/support/apiClient';
import {
  newEmail,
  newOrganizer,
  newSponsorManager,
  publishCampaign,
  secretsIn,
  signUp,
} from '../backend/tests/support/builders';
import { eventually } from '../backend/tests/support/eventually';
import { give } from '../backend/tests/support/gifts';
import { fill, openApp, sees, tap, url } from './support/app';

test("a guest's Favorite is completed after sign-in, with the token in the secure store until sign-out", async () => {
  const [{ org }, email] = [await newOrganizer(url), newEmail()];
  await openApp({ link: `${url}/orgs/${org.id}` });
  await tap('Favorite');
  await fill({ 'E-mail': email });
  await tap('E-mail me a link');
  await sees('Check your e-mail');
  await fill({ 'Six-digit code': secretsIn((await mailTo(url, email))[0]).code });
  await tap('Sign in');
  await fill({ 'Display name': 'Pat', 'Home ZIP code': '05641' });
  await tap('Continue');
  await sees('Favorited');

  const person = createClient(url, JSON.parse(getItem('session')).state.token);
  expect((await person.get('/me')).email).toBe(email);
  await tap('Back');
  fireEvent.press(await screen.findByLabelText('Account'));
  await tap('Sign out');
  await sees('Welcome, neighbor');
  expect(getItem('session')).not.toContain(person.token);
  expect((await person.attempt('GET', '/me')).status).toBe(401);
});

test('Share hands the system sheet a link, which opens the same campaign in the running app', async () => {
  const campaign = await publishCampaign(await newOrganizer(url), { title: 'Shared shelves' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp({ link: `${url}/campaigns/${campaign.id}` });
  await tap('Share');
  const link = /\S+$/.exec(share.mock.lastCall[0].message)[0];
  await tap('Back');
  await sees('Who serves your neighborhood?');
  act(() => Linking.addEventListener.mock.lastCall[1]({ url: link }));
  await sees('Shared shelves');
});

test('a swipe removes a favorite', async () => {
  const [{ sponsor }, person] = [await newSponsorManager(url), await signUp(url)];
  await person.put(`/me/favorites/sponsor/${sponsor.id}`);
  await openApp({ person, link: 'goodround://favorites' });
  await sees('Granite Pizza');
  fireEvent(screen.UNSAFE_getByProps({ overshootRight: false }), 'swipeableOpen');
  await sees('No favorites yet');
  expect((await person.get('/me/favorites')).items).toEqual([]);
});

test('a phone registers for push, and a push refreshes the screen', async () => {
  const [organizer, person] = [await newOrganizer(url), await signUp(url)];
  await openApp({ person, link: 'goodround://activity' });
  await sees('No donations yet');
  expect(await eventually(async () => (await person.get('/me')).pushToken)).toMatch(/^local-/);
  await give(person, await publishCampaign(organizer));
  jest.spyOn(console, 'info').mockImplementation();
  act(() => pushService.fire({ title: 'Receipt', body: '', path: '/activity' }));
  await sees('Succeeded');
});

test('a video plays in a web view with an https address', async () => {
  const { org } = await newOrganizer(url, { videoUrls: ['youtu.be/aqz-KE-bpKQ'] });
  await openApp({ link: `goodround://orgs/${org.id}` });
  await tap('Play video 1');
  expect(screen.getByTestId('video').props.source).toEqual({
    baseUrl: 'https://org.goodround.app',
    html: expect.stringContaining('/embed/aqz-KE-bpKQ'),
  });
});

test('a crash is reported without its message, and there is a way back', async () => {
  const { org } = await newOrganizer(url);
  getApps.mockReturnValue([{}]);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(labels, 'formatPoints').mockImplementation(() => {
    throw new TypeError('pat@example.org');
  });
  await openApp({ link: `goodround://orgs/${org.id}` });
  await tap('Back to Discover');
  await sees('Who serves your neighborhood?');
  const [, { message, stack }] = recordError.mock.lastCall;
  expect([message, stack.includes('pat@')]).toEqual(['TypeError', false]);
});
