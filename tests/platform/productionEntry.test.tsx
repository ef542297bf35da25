import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppRegistry, Linking } from 'react-native';

import { OWNER_ACCOUNT } from '../support/FakeBackend';
import { advanceTime, pressButton } from '../support/renderApp';
import { emitAppState } from './support/nativeEvents';
import { ACCESS_DENIED_ERROR, nativeZeroconf } from './support/nativeZeroconf';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./support/nativeTimeDialog').loadDateTimePicker(),
);
jest.mock('react-native-zeroconf', () =>
  jest.requireActual('./support/nativeZeroconf').loadZeroconf(),
);
jest.mock(
  'expo-secure-store/build/ExpoSecureStore',
  () => jest.requireActual('./support/nativeSecureStore').nativeSecureStore,
);
jest.mock('expo-network/build/ExpoNetwork', () => new globalThis.expo.EventEmitter());
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=test-code&state=${new URL(url).searchParams.get('state')}`,
  })),
}));

const BACKEND_URL = 'https://trellis.invalid';
const RESPONSE_BODY_BY_URL = {
  [`${BACKEND_URL}/session`]: { token: 'test-session-token' },
  [`${BACKEND_URL}/me`]: OWNER_ACCOUNT,
  [`${BACKEND_URL}/gateways`]: { gateways: [] },
  'http://127.0.0.1:4100/api/v1/identity': {
    model: 'TG-700',
    serial: 'TG7A12345678',
    firmware: '1.0.0',
  },
};

const fetchStub = jest.fn(async (url) => new Response(JSON.stringify(RESPONSE_BODY_BY_URL[url])));
let RootComponent;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = BACKEND_URL;
  globalThis.fetch = fetchStub;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  RootComponent = getComponent();
});

beforeEach(() => AsyncStorage.clear());

async function startApp() {
  render(<RootComponent />);
  await advanceTime(0);
  return userEvent.setup({ advanceTimers: advanceTime });
}

async function startAppAndSignIn() {
  const user = await startApp();
  await pressButton(user, 'Sign in');
  await advanceTime(0);
  await advanceTime(2_000);
  return user;
}

it('keeps the splash screen until Sign-in is rendered', async () => {
  hideSplashScreen.mockClear();

  render(<RootComponent />);
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hideSplashScreen).not.toHaveBeenCalled();
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('redeems the code at EXPO_PUBLIC_API_URL with the verifier of its challenge', async () => {
  await startAppAndSignIn();

  const [signInUrl] = openAuthSessionAsync.mock.lastCall;
  const [, request] = fetchStub.mock.calls.findLast(([url]) => url === `${BACKEND_URL}/session`);
  const { codeVerifier } = JSON.parse(request.body);
  expect(new URL(signInUrl).searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it('asks for the admin code of a gateway found over mDNS', async () => {
  nativeZeroconf.advertiseGateway({ addresses: ['fe80::1', '127.0.0.1'], port: 4100 });

  await startAppAndSignIn();

  expect(screen.getByLabelText('Admin code')).toBeOnTheScreen();
});

it('explains the permission and opens Settings when the system refuses the scan', async () => {
  nativeZeroconf.scheduleEvent('RNZeroconfError', ACCESS_DENIED_ERROR);
  const user = await startAppAndSignIn();

  await pressButton(user, 'Open Settings');

  expect(screen.getByText('Allow local network access')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('finds the gateway on return from granting the permission', async () => {
  nativeZeroconf.scheduleEvent('RNZeroconfError', ACCESS_DENIED_ERROR);
  await startAppAndSignIn();
  nativeZeroconf.resetState();
  nativeZeroconf.advertiseGateway({ addresses: ['127.0.0.1'], port: 4100 });

  await act(async () => emitAppState('background'));
  await act(async () => emitAppState('active'));
  await advanceTime(2_000);

  expect(screen.getByLabelText('Admin code')).toBeOnTheScreen();
});
