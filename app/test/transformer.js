const { createTransformer } = require('babel-jest');

// Compiling React Native takes most of a first run, so the two platforms share the result for every
// file that does not read the platform's name at compile time.
const compilerFor = (platform) =>
  createTransformer({
    // Nothing runs on a UI thread here, so worklets stay plain functions.
    presets: [['expo/internal/babel-preset', { worklets: false, reanimated: false }]],
    caller: { name: 'metro', bundler: 'jest', platform },
  });
const compilers = { ios: compilerFor('ios'), android: compilerFor('android') };

const platformOf = (source, { config }) =>
  source.includes('EXPO_OS') ? config.haste.defaultPlatform : 'ios';

module.exports = {
  canInstrument: true,
  getCacheKey(source, path, options) {
    const platform = platformOf(source, options);
    return compilers[platform].getCacheKey(source, path, { ...options, configString: platform });
  },
  process: (source, path, options) =>
    compilers[platformOf(source, options)].process(source, path, options),
};
