import type {
  Haptics,
  KeyValueStorage,
  LocalNetwork,
  SignInBrowser,
  SystemActions,
} from '@/platform/Services';

import { readPreviewSettings } from './previewSettings';

const SECRET_KEY_PREFIX = 'preview.secret.';

function ignoreCall() {}

/** Stands in for mDNS. */
export async function browseGatewayHosts(): Promise<string[]> {
  await new Promise((resolve) => setTimeout(resolve, readPreviewSettings().discoveryDelayMs));
  return readPreviewSettings().gatewayHosts;
}

export const secureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
};

/** Signs in within the same tab, which the app sees as a process that died and was relaunched. */
export const signInBrowser: SignInBrowser = {
  redirectUri: `${location.origin}/`,
  openSignInPage: (url) => new Promise(() => location.assign(url)),
  getLaunchUrl() {
    const launchUrl = location.href;
    history.replaceState(null, '', '/');
    return launchUrl;
  },
  subscribeToUrls: () => ignoreCall,
};

export const localNetwork: LocalNetwork = {
  isAccessDenied: async () => readPreviewSettings().isLocalNetworkDenied,
  subscribeToChanges(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

export const haptics: Haptics = {
  playSelection: ignoreCall,
  playSuccess: ignoreCall,
  playRefusal: ignoreCall,
};

export const system: SystemActions = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => window.alert(`A phone opens its share sheet with:\n\n${text}`),
  openAppSettings: async () => window.alert('A phone opens its Settings app.'),
  subscribeToBackButton(listener) {
    const handleKey = ({ key }: KeyboardEvent) => key === 'Escape' && listener();
    window.addEventListener('keyup', handleKey);
    return () => window.removeEventListener('keyup', handleKey);
  },
};
