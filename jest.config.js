const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  // Metro uses this package's source; its CommonJS build has worklets from an old Reanimated.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.js'],
  testMatch: ['**/*.test.js'],
  // The first screen test of a worker transforms React Native when the cache is cold.
  testTimeout: 120000,
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
