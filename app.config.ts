import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.trellis.wifi';

const config: ExpoConfig = {
  name: 'Trellis',
  slug: 'trellis',
  scheme: 'trellis',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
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
  android: { package: APPLICATION_ID, allowBackup: false },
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
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
