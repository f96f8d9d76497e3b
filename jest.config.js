const os = require('node:os');

// These only need their modules converted, which SWC does many times faster than Babel.
const SWC_PACKAGES = [
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'react-redux',
  'standard-navigation',
];
const SWC_OPTIONS = { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } };

// Babel compiles the app and the other packages with these prefixes, as it does for Metro.
const BABEL_PACKAGE_PREFIXES = ['@react-native', 'react-native'];

module.exports = {
  maxWorkers: os.availableParallelism(),
  // Metro uses these packages' source. The list's build has worklets from an old Reanimated, and
  // Reanimated's would load beside the source files that gesture-handler imports.
  moduleNameMapper: { '^react-native-(draggable-flatlist|reanimated)$': 'react-native-$1/src' },
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.js'],
  testMatch: ['**/*.test.js'],
  // The first screen test of a worker transforms React Native when the cache is cold.
  testTimeout: 120000,
  transform: {
    [`node_modules/(${SWC_PACKAGES.join('|')})/.+\\.(m?js|tsx?)$`]: ['@swc/jest', SWC_OPTIONS],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${[...SWC_PACKAGES, ...BABEL_PACKAGE_PREFIXES].join('|')})`,
  ],
};
