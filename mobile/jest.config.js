const ES_MODULE_PACKAGES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|immer|react-redux|@reduxjs';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    testMatch: ['<rootDir>/**/*.test.{js,jsx}', `<rootDir>/**/*.test.${platform}.{js,jsx}`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/installFakes.js'],
    transform: { '\\.(m4a|webp)$': '<rootDir>/test/setup/assetTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file transforms React Native's lazily required modules on a cold cache.
  testTimeout: 180_000,
};
