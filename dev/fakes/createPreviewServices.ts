import AsyncStorage from '@react-native-async-storage/async-storage';

import { HttpBackendClient } from '@/api/backend/HttpBackendClient';
import { HttpGatewayClient } from '@/api/gateway/HttpGatewayClient';
import { lifecycle } from '@/platform/lifecycle';
import { getLocaleSettings } from '@/platform/localeSettings';
import { random } from '@/platform/random';
import type { Services } from '@/platform/Services';

import { version } from '../../package.json';
import * as browser from './browserServices';
import { PreviewQrScanner } from './PreviewQrScanner';
import { readPreviewSettings } from './previewSettings';
import { PreviewTimePicker } from './PreviewTimePicker';

/** The real API clients, with stand-ins for what a browser lacks. */
export function createPreviewServices(): Services {
  return {
    gateway: new HttpGatewayClient({
      browseGatewayHosts: browser.browseGatewayHosts,
      getRandomBytes: random.getRandomBytes,
    }),
    backend: new HttpBackendClient(readPreviewSettings().backendUrl),
    storage: AsyncStorage,
    secureStorage: browser.secureStorage,
    signInBrowser: browser.signInBrowser,
    lifecycle,
    localNetwork: browser.localNetwork,
    clock: { getTimeMs: () => Date.now() },
    random,
    haptics: browser.haptics,
    system: browser.system,
    camera: {
      requestPermission: async () => readPreviewSettings().isCameraAllowed,
      QrScanner: PreviewQrScanner,
    },
    TimePicker: PreviewTimePicker,
    getLocaleSettings: () => ({
      ...getLocaleSettings(),
      uses24HourClock: readPreviewSettings().uses24HourClock,
      firstWeekday: 1,
    }),
    appInfo: { appVersion: version, platform: 'preview', osVersion: 'none' },
  };
}
