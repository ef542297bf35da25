import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ExportedConfigWithProps,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.trellis.wifi';

// Expo does not compile this file's imports, so a test keeps these equal to the design tokens.
const LIGHT_COLORS = { background: '#F4F6FA', accent: '#08703A' };
const DARK_COLORS = { background: '#060A16', accent: '#3BE37F' };

const config: ExpoConfig = {
  name: 'Trellis',
  slug: 'trellis',
  scheme: 'trellis',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Trellis uses your home network to find your gateway and manage your Wi-Fi.',
      NSBonjourServices: ['_trellis-gw._tcp', '_trellis-probe._tcp'],
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Expo's template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Android cannot limit cleartext to address ranges; `parseLanHost` does that instead.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Trellis uses the camera to scan the label on your gateway.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    // A right-to-left system language would mirror the English layout but not its SVG drawings.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        // Android clips the image to a circle of this diameter.
        imageWidth: 192,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
  ],
};

type ResourceConfig = ExportedConfigWithProps<AndroidConfig.Resources.ResourceXML>;

function setAccentColor(resourceConfig: ResourceConfig, value: string): ResourceConfig {
  AndroidConfig.Colors.assignColorValue(resourceConfig.modResults, { name: 'colorAccent', value });
  return resourceConfig;
}

function addAccentToTheme(resourceConfig: ResourceConfig): ResourceConfig {
  AndroidConfig.Styles.assignStylesValue(resourceConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return resourceConfig;
}

/** Colours Android's time dialog and text selection handles, which are teal by default. */
function withAndroidAccent(baseConfig: ExpoConfig): ExpoConfig {
  let result = withAndroidColors(baseConfig, (mod) => setAccentColor(mod, LIGHT_COLORS.accent));
  result = withAndroidColorsNight(result, (mod) => setAccentColor(mod, DARK_COLORS.accent));
  return withAndroidStyles(result, addAccentToTheme);
}

export default withAndroidAccent(config);
