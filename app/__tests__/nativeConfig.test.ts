import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

// What `expo prebuild` would write, after every plugin has had its say.
const printed = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  },
);
const { ios, android } = JSON.parse(String(printed))._internal.modResults;
const { manifest } = android.manifest;

it('asks for photos and a rough location, and nothing else', () => {
  const onIos = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(onIos.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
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
