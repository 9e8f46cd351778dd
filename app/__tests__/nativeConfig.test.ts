import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

// What `expo prebuild` would write, after every plugin has had its say.
const printed = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: join(__dirname, '..'),
    env: {
      ...process.env,
      BUILD_NUMBER: '42',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
    },
  },
);
const config = JSON.parse(String(printed));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

it('gives a purpose for all that it links, and asks for nothing else', () => {
  const onIos = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(onIos.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const onAndroid = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(onAndroid.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('has the scene life cycle, background work and the build number that it was given', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect([ios.infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['42', 42]);
});

it('links store billing on both platforms', () => {
  for (const platform of ['apple', 'android']) {
    const search = ['search', '--json', '--platform', platform];
    const tool = require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking');
    const found = execFileSync(process.execPath, [tool, ...search], { cwd: join(__dirname, '..') });
    expect(JSON.parse(String(found))).toHaveProperty('store-billing');
  }
});

it('allows no cleartext to the internet', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

it("leaves the system's backup all of the logbook or none of it", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
