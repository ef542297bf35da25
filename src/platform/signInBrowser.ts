import { addEventListener, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { SignInBrowser } from './Services';

const REDIRECT_URI = 'trellis://auth';

export const signInBrowser: SignInBrowser = {
  redirectUri: REDIRECT_URI,
  async openSignInPage(url) {
    // The page sets no cookie, and an ephemeral session skips the iOS consent prompt.
    const result = await openAuthSessionAsync(url, REDIRECT_URI, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
  getLaunchUrl: getLinkingURL,
  subscribeToUrls(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
