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

const project = (platform, extensions) => ({
  // Projects with one id share a cache of compiled files.
  id: 'spotting-app',
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: extensions.map((extension) => `<rootDir>/**/__tests__/**/*.test.${extension}`),
  transform: { '\\.[jt]sx?$': '<rootDir>/test/transformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/libraryMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/clearTimers.ts'],
});

module.exports = {
  // Whatever draws a screen runs as both platforms. The rest has no platform branches.
  projects: [project('ios', ['ts', 'tsx']), project('android', ['tsx'])],
  testTimeout: 60_000,
};
