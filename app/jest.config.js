// These ship untranspiled sources or ES modules only.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/__tests__/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/libraryMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/afterEach.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
