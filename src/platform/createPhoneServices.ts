import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';

import { HttpBackendClient } from '@/api/backend/HttpBackendClient';
import { HttpGatewayClient } from '@/api/gateway/HttpGatewayClient';

import { camera } from './camera';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { getLocaleSettings } from './localeSettings';
import { localNetwork } from './localNetwork';
import { NativeTimePicker } from './NativeTimePicker';
import { random } from './random';
import { secureStorage } from './secureStorage';
import type { Services } from './Services';
import { signInBrowser } from './signInBrowser';
import { system } from './system';
import { browseGatewayHosts } from './zeroconf';

export function createPhoneServices(backendUrl: string): Services {
  return {
    gateway: new HttpGatewayClient({ browseGatewayHosts, getRandomBytes: random.getRandomBytes }),
    backend: new HttpBackendClient(backendUrl),
    storage: AsyncStorage,
    secureStorage,
    signInBrowser,
    lifecycle,
    localNetwork,
    clock: { getTimeMs: () => Date.now() },
    random,
    haptics,
    system,
    camera,
    TimePicker: NativeTimePicker,
    getLocaleSettings,
    appInfo: {
      appVersion: nativeApplicationVersion ?? '',
      platform: Platform.OS,
      osVersion: String(Platform.Version),
    },
  };
}
