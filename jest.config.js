const androidPreset = require('jest-expo/android/jest-preset');

/** Packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'mime',
  'p-limit',
  'pretty-bytes',
  'uuid',
  'yocto-queue',
  '(@)?expo.*',
  '(@)?react-native.*',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];
const aliases = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  // With a cold cache, the first screen test also waits for React Native to be transpiled.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{lib,simulation,dev}/**/*.test.ts'],
      moduleNameMapper: aliases,
      transformIgnorePatterns,
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
      moduleNameMapper: { ...aliases, ...androidPreset.moduleNameMapper },
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpAndroid.js'],
    },
  ],
};
