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
  // The per-platform presets name no Babel preset, and the app has no Babel config of its own.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/libraryMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/afterEach.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
