import { register } from 'node:module';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

register('./support/jsonImports.js', import.meta.url);

// The tests drive the browser build in dist/web, which `npm run test:browser` makes first.
export default defineConfig({
  outputDir: '../../test-results',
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
