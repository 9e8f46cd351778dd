import { defineConfig } from 'vitest/config';

// The app's own tests run under jest-expo; see app/jest.config.js.
export default defineConfig({
  test: {
    include: ['{core,data,server,e2e}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
