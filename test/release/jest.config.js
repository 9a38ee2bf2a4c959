const preset = require('jest-expo/jest-preset');

// These tests run the Expo CLI and read its output, so they need Node and no React Native mocks.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  testEnvironment: 'node',
  testTimeout: 180_000,
  transform: { '\\.ts$': preset.transform['\\.[jt]sx?$'] },
};
