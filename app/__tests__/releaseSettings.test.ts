import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const SITE = 'https://logbook.example.org';

/** Asks the app's Metro config for a bundle's options, which is a build's first step. */
function startBundle(options: { platform: string; dev: boolean }, env = {}) {
  const script = `require('./metro.config').transformer.getTransformOptions([], ${JSON.stringify(options)})`;
  return spawnSync(process.execPath, ['-e', script], { cwd: join(__dirname, '..'), env });
}

it("refuses a phone's release, and names each setting that it lacks", () => {
  const { status, stderr } = startBundle(
    { platform: 'android', dev: false },
    { EXPO_PUBLIC_API_URL: 'http://logbook.example.org', EXPO_PUBLIC_TERMS_URL: SITE },
  );
  expect(status).toBe(1);
  expect(String(stderr).match(/(?<=needs )EXPO\w+/g)).toEqual([
    'EXPO_PUBLIC_API_URL',
    'EXPO_PUBLIC_PRIVACY_URL',
  ]);
});

it('builds a release that has them, and the browser and development builds without', () => {
  const env = {
    EXPO_PUBLIC_API_URL: SITE,
    EXPO_PUBLIC_PRIVACY_URL: SITE,
    EXPO_PUBLIC_TERMS_URL: SITE,
  };
  expect(startBundle({ platform: 'ios', dev: false }, env).status).toBe(0);
  expect(startBundle({ platform: 'web', dev: false }).status).toBe(0);
  expect(startBundle({ platform: 'ios', dev: true }).status).toBe(0);
});
