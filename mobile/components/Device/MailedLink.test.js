import { screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { openApp, press, see } from '../../testing/app.js';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), useLinkingURL: jest.fn() }));

function arriveBy(server) {
  const link = `hairline://app/magic#token=secret&server=${encodeURIComponent(server)}`;
  useLinkingURL.mockReturnValue(link);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
}

test('a link from the app’s own server opens its screen', async () => {
  arriveBy('https://hairline.test');
  await openApp({ user: null });
  expect(await see('Sign in on this device')).toHaveLength(1);
});

test('a link from another server waits until the user accepts that server', async () => {
  arriveBy('https://other.test');
  const { store } = await openApp({ user: null });
  await see('This link is for https://other.test');
  expect(screen.queryByText('Sign in on this device')).toBeNull();
  await press('Use this server');
  await see('Sign in on this device');
  expect(store.getState().session.server).toBe('https://other.test');
});

test('signed in elsewhere, the link’s token cannot be sent to the wrong server', async () => {
  arriveBy('https://other.test');
  await openApp({ routes: [{ name: 'MagicLink' }] });
  await see(/You are signed in to https:\/\/hairline.test/);
  expect(screen.queryByText(/Sign in on this device|Use this server/)).toBeNull();
});
