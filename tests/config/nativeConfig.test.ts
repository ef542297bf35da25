import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { darkColors, lightColors } from '@/design-system/colors';

import { packages } from '../../package-lock.json';
import { PROJECT_ROOT, runExpo } from './support/runExpo';

let config, infoPlist, androidResults, manifest, application;

beforeAll(() => {
  const { status, stdout, stderr } = runExpo(['config', '--type', 'introspect', '--json']);
  if (status !== 0) throw new Error(`expo config exited with status ${status}: ${stderr}`);
  config = JSON.parse(stdout);
  infoPlist = config._internal.modResults.ios.infoPlist;
  androidResults = config._internal.modResults.android;
  manifest = androidResults.manifest.manifest;
  [application] = manifest.application;
});

const readProjectFile = (filePath, encoding) =>
  readFileSync(path.join(PROJECT_ROOT, filePath), encoding);
const readImage = (filePath) => PNG.sync.read(readProjectFile(filePath));
const getSplashOptions = () => config.plugins.find(([name]) => name === 'expo-splash-screen')[1];

describe('Info.plist', () => {
  it('describes the use of the camera and the local network, and of nothing else', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Trellis .* scan the label/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Trellis .* find your gateway/),
    });
  });

  it('declares the Bonjour services of the gateway and the permission probe', () => {
    expect(infoPlist.NSBonjourServices).toEqual(
      expect.arrayContaining(['_trellis-gw._tcp', '_trellis-probe._tcp']),
    );
  });

  it('allows HTTP on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  it('registers the URL scheme of the sign-in redirect', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes).toContain('trellis');
  });

  it('disables right-to-left layout', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });
});

describe('main Android manifest and resources', () => {
  /** Gradle merges these into the app's manifest; introspection does not. */
  function listLibraryPermissions() {
    return Object.keys(packages)
      .map((packageDirectory) => `${packageDirectory}/android/src/main/AndroidManifest.xml`)
      .filter((filePath) => existsSync(path.join(PROJECT_ROOT, filePath)))
      .flatMap((filePath) => [
        ...readProjectFile(filePath, 'utf8').matchAll(
          /<uses-permission[^>]*?android:name="(.+?)"/g,
        ),
      ])
      .map(([, permission]) => permission);
  }

  it('requests only the permissions that the app uses, those of libraries included', () => {
    const entries = manifest['uses-permission'].map((element) => element.$);
    const permissions = new Set(listLibraryPermissions());
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
      else permissions.add(entry['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.INTERNET',
    ]);
  });

  it('targets an SDK below 37, from which ACCESS_LOCAL_NETWORK must be declared', () => {
    const versions = readProjectFile('node_modules/react-native/gradle/libs.versions.toml', 'utf8');

    expect(Number(/targetSdk = "(\d+)"/.exec(versions)[1])).toBeLessThan(37);
  });

  it('allows HTTP in release builds', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  it('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('registers the URL scheme of the sign-in redirect', () => {
    const dataElements = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);

    expect(dataElements.map((element) => element.$['android:scheme'])).toContain('trellis');
  });

  it('disables right-to-left layout', () => {
    const { string: strings } = androidResults.strings.resources;

    expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  });

  it.each([
    ['colors', lightColors],
    ['colorsNight', darkColors],
  ])('has the design tokens in %s', (resourceName, colors) => {
    expect(androidResults[resourceName].resources.color).toEqual(
      expect.arrayContaining([
        { $: { name: 'splashscreen_background' }, _: colors.background },
        { $: { name: 'colorAccent' }, _: colors.accent },
      ]),
    );
  });
});

describe('images', () => {
  /** The diameter of the smallest centred circle around the visible pixels, relative to the width. */
  function measureContentDiameter({ width, data }) {
    let maxSquaredRadius = 0;
    for (let y = 0; y < width; y += 1) {
      for (let x = 0; x < width; x += 1) {
        const isVisible = data[(y * width + x) * 4 + 3] > 0;
        const squaredRadius = (x - width / 2) ** 2 + (y - width / 2) ** 2;
        if (isVisible && squaredRadius > maxSquaredRadius) maxSquaredRadius = squaredRadius;
      }
    }
    return (2 * Math.sqrt(maxSquaredRadius)) / width;
  }

  it('has an icon of 1024 px without an alpha channel, as the App Store requires', () => {
    const { width, height, alpha } = readImage(config.icon);

    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });

  it.each(['foregroundImage', 'monochromeImage'])(
    'keeps the adaptive %s within the safe zone',
    (layer) => {
      const image = readImage(config.android.adaptiveIcon[layer]);

      expect(measureContentDiameter(image)).toBeLessThanOrEqual(66 / 108);
    },
  );

  it("keeps the splash image of each theme within Android's circular mask", () => {
    const { image, dark } = getSplashOptions();

    expect(dark.image).not.toBe(image);
    expect(measureContentDiameter(readImage(image))).toBeLessThanOrEqual(1);
    expect(measureContentDiameter(readImage(dark.image))).toBeLessThanOrEqual(1);
  });
});
