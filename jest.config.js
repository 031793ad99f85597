// Runs the screen and service tests under the iOS and the Android preset of jest-expo.
const PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms the app when the cache is cold.
  testTimeout: 120_000,
  verbose: true,
  workerIdleMemoryLimit: '2GB',
};
