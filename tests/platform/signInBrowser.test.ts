import { getLinkingURL } from 'expo-linking';
import nativeBrowser from 'expo-web-browser/build/ExpoWebBrowser';

import { signInBrowser } from '@/platform/signInBrowser';

import { emitAppState, emitUrl } from './support/nativeEvents';
import { describePlatform } from './support/platformSuites';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

const SIGN_IN_URL = 'https://trellis.invalid/sign-in';
const REDIRECT_URL = 'trellis://auth?code=abc&state=def';

describePlatform('ios', () => {
  it('resolves with the redirect URL of an ephemeral session', async () => {
    nativeBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'success', url: REDIRECT_URL });

    expect(await signInBrowser.openSignInPage(SIGN_IN_URL)).toBe(REDIRECT_URL);
    expect(nativeBrowser.openAuthSessionAsync).toHaveBeenLastCalledWith(
      SIGN_IN_URL,
      'trellis://auth',
      expect.objectContaining({ preferEphemeralSession: true }),
    );
  });

  it('resolves with null when the user cancels', async () => {
    nativeBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel', url: null });

    expect(await signInBrowser.openSignInPage(SIGN_IN_URL)).toBeNull();
  });

  it('rejects when the session fails to start', async () => {
    nativeBrowser.openAuthSessionAsync.mockRejectedValue(new Error('Failed to start'));

    await expect(signInBrowser.openSignInPage(SIGN_IN_URL)).rejects.toThrow('Failed to start');
  });
});

describePlatform('android', () => {
  it('resolves with a redirect URL that arrives before the app is active', async () => {
    const result = signInBrowser.openSignInPage(SIGN_IN_URL);

    emitUrl(REDIRECT_URL);
    emitAppState('active');

    expect(await result).toBe(REDIRECT_URL);
  });

  it('resolves with null when the app becomes active without a redirect', async () => {
    const result = signInBrowser.openSignInPage(SIGN_IN_URL);

    emitAppState('active');

    expect(await result).toBeNull();
  });

  it('rejects when no browser is installed', async () => {
    nativeBrowser.openBrowserAsync.mockRejectedValueOnce(new Error('No matching activity'));

    await expect(signInBrowser.openSignInPage(SIGN_IN_URL)).rejects.toThrow('No matching activity');
  });
});

it('delivers URLs outside a browser session until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = signInBrowser.subscribeToUrls(listener);

  emitUrl(REDIRECT_URL);
  unsubscribe();
  emitUrl('trellis://auth?code=late');

  expect(listener.mock.calls).toEqual([[REDIRECT_URL]]);
});

it('returns the URL that started the process', () => {
  getLinkingURL.mockReturnValueOnce(REDIRECT_URL);

  expect(signInBrowser.getLaunchUrl()).toBe(REDIRECT_URL);
});
