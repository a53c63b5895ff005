const ES_MODULES =
  '(jest-)?react-native.*|@react-native.*|expo.*|@expo.*|@react-navigation|nativewind|@shopify|standard-navigation|robust-predicates|point-in-polygon-hao';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/__tests__/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeModules.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  })),
};
