const ES_MODULES =
  '(jest-)?react-native.*|@react-native.*|expo.*|@expo.*|@react-navigation|nativewind|@sentry|react-error-boundary|@shopify|standard-navigation|robust-predicates|point-in-polygon-hao';

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/__tests__/support/importFixture.mjs',
  globalTeardown: '<rootDir>/__tests__/support/removeFixture.mjs',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testEnvironment: '<rootDir>/__tests__/support/environment.mjs',
    testMatch: ['<rootDir>/__tests__/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeModules.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  })),
};
