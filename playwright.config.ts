import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/browser/support/findChromium';

// The tests drive the browser build in dist/web, which `npm run test:browser` makes first.
export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
