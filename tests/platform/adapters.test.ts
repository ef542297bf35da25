import { randomUUID } from 'node:crypto';

import nativeClipboard from 'expo-clipboard/build/ExpoClipboard';
import nativeCrypto from 'expo-crypto/build/ExpoCrypto';
import nativeHaptics from 'expo-haptics/src/ExpoHaptics';
import nativeLocalization from 'expo-localization/build/ExpoLocalization';
import nativeNetwork from 'expo-network/build/ExpoNetwork';
import nativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import nativeSystemUi from 'expo-system-ui/build/ExpoSystemUI';
import {
  Appearance,
  BackHandler,
  DeviceEventEmitter,
  Linking,
  processColor,
  Share,
} from 'react-native';

import { darkColors, lightColors } from '@/design-system/colors';
import { haptics } from '@/platform/haptics';
import { lifecycle } from '@/platform/lifecycle';
import { getLocaleSettings } from '@/platform/localeSettings';
import { localNetwork } from '@/platform/localNetwork';
import { random } from '@/platform/random';
import { synchronizeRootBackground } from '@/platform/rootBackground';
import { secureStorage } from '@/platform/secureStorage';
import { system } from '@/platform/system';

import { emitAppState } from './support/nativeEvents';
import { describePlatform } from './support/platformSuites';

jest.mock(
  'expo-secure-store/build/ExpoSecureStore',
  () => jest.requireActual('./support/nativeSecureStore').nativeSecureStore,
);
jest.mock('expo-network/build/ExpoNetwork', () => new globalThis.expo.EventEmitter());
jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('secureStorage', () => {
  it('reads the value that it wrote', async () => {
    await secureStorage.setItem('adminToken', 'secret');

    expect(await secureStorage.getItem('adminToken')).toBe('secret');
  });

  it('reads null for a removed key', async () => {
    await secureStorage.setItem('adminToken', 'secret');

    await secureStorage.removeItem('adminToken');

    expect(await secureStorage.getItem('adminToken')).toBeNull();
  });

  it('restricts a value to this device', async () => {
    await secureStorage.setItem('adminToken', 'secret');

    expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'adminToken', {
      keychainAccessible: nativeSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  it('rejects rather than reading null when the keychain is locked', async () => {
    nativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error('Keychain locked'));

    await expect(secureStorage.getItem('adminToken')).rejects.toThrow('Keychain locked');
  });
});

describe('lifecycle', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['unknown', true],
    ['background', false],
  ])('maps app state "%s" to isInForeground %s', (appState, expected) => {
    emitAppState(appState);

    expect(lifecycle.isInForeground()).toBe(expected);
  });

  it('reports changes until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = lifecycle.subscribeToChanges(listener);

    emitAppState('background');
    unsubscribe();
    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('localNetwork', () => {
  it('reports changes without the state of the default route until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = localNetwork.subscribeToChanges(listener);

    nativeNetwork.emit('onNetworkStateChanged', { type: 'CELLULAR', isConnected: true });
    unsubscribe();
    nativeNetwork.emit('onNetworkStateChanged', { type: 'WIFI', isConnected: true });

    expect(listener.mock.calls).toEqual([[]]);
  });

  it('rejects the access check, not the import, when the mDNS module is not linked', async () => {
    await expect(localNetwork.isAccessDenied()).rejects.toThrow('native module not found');
  });
});

describe('getLocaleSettings', () => {
  it('uses the first language and numbers the weekdays from 0', () => {
    nativeLocalization.getLocales.mockReturnValueOnce([
      { languageTag: 'en-US' },
      { languageTag: 'es-MX' },
    ]);
    nativeLocalization.getCalendars.mockReturnValueOnce([
      { uses24hourClock: false, firstWeekday: 1, timeZone: 'America/Chicago' },
    ]);

    expect(getLocaleSettings()).toEqual({
      locale: 'en-US',
      uses24HourClock: false,
      firstWeekday: 0,
      timeZoneName: 'America/Chicago',
    });
  });

  it('defaults to the 24-hour clock and Monday', () => {
    nativeLocalization.getLocales.mockReturnValueOnce([{ languageTag: 'en-GB' }]);
    nativeLocalization.getCalendars.mockReturnValueOnce([
      { uses24hourClock: null, firstWeekday: null, timeZone: null },
    ]);

    expect(getLocaleSettings()).toMatchObject({ uses24HourClock: true, firstWeekday: 1 });
  });
});

describe('random', () => {
  it('returns the bytes that the native generator wrote', () => {
    nativeCrypto.getRandomValues.mockImplementationOnce((bytes) => void bytes.fill(7));

    expect([...random.getRandomBytes(3)]).toEqual([7, 7, 7]);
  });

  it('returns the UUID of the native generator', () => {
    const uuid = randomUUID();
    nativeCrypto.randomUUID.mockReturnValueOnce(uuid);

    expect(random.createUuid()).toBe(uuid);
  });
});

describe('haptics', () => {
  describePlatform('ios', () => {
    it.each([
      ['playSelection', 'selectionAsync', []],
      ['playSuccess', 'notificationAsync', ['success']],
      ['playRefusal', 'notificationAsync', ['warning']],
    ])('%s calls %s with %j', (method, nativeMethod, expectedArguments) => {
      haptics[method]();

      expect(nativeHaptics[nativeMethod].mock.calls).toEqual([expectedArguments]);
    });
  });

  describePlatform('android', () => {
    it.each([
      ['playSelection', 'context-click'],
      ['playSuccess', 'confirm'],
      ['playRefusal', 'reject'],
    ])('%s performs the system effect "%s"', (method, expectedEffect) => {
      haptics[method]();

      expect(nativeHaptics.performHapticsAsync.mock.calls).toEqual([[expectedEffect]]);
    });
  });
});

describe('system', () => {
  it('copies text unchanged', async () => {
    await system.copyText('ab:cd\\ef,123');

    expect(nativeClipboard.setStringAsync).toHaveBeenCalledWith('ab:cd\\ef,123', {});
  });

  it('shares text and resolves when the share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });

    await system.shareText('Guest password');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Guest password' });
  });

  it('opens the settings of the app', async () => {
    await system.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  describePlatform('android', () => {
    it('intercepts the back button until unsubscribed', () => {
      const receivers = [];
      const navigation = BackHandler.addEventListener(
        'hardwareBackPress',
        () => receivers.push('navigation') > 0,
      );
      const unsubscribe = system.subscribeToBackButton(() => receivers.push('sheet'));

      DeviceEventEmitter.emit('hardwareBackPress');
      unsubscribe();
      DeviceEventEmitter.emit('hardwareBackPress');
      navigation.remove();

      expect(receivers).toEqual(['sheet', 'navigation']);
    });
  });
});

describe('synchronizeRootBackground', () => {
  it('applies the background of the current theme and of each later one', () => {
    jest
      .spyOn(Appearance, 'getColorScheme')
      .mockReturnValueOnce('dark')
      .mockReturnValueOnce('light');
    const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');

    synchronizeRootBackground();
    const [handleThemeChange] = addChangeListener.mock.lastCall;
    handleThemeChange({ colorScheme: 'light' });

    expect(nativeSystemUi.setBackgroundColorAsync.mock.calls).toEqual([
      [processColor(darkColors.background)],
      [processColor(lightColors.background)],
    ]);
  });
});
