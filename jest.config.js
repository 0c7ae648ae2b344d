const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Libraries that publish untranspiled modules, in addition to the ones jest-expo lists.
const UNTRANSPILED_PACKAGES = ['standard-navigation'];

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsoleOutput.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
  testTimeout: 60_000,
};
