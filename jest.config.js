const preset = require('jest-expo/jest-preset');

// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  '@rapideditor',
  'immer',
  'react-redux',
  'i18n-js',
  'make-plural',
  'flatbush',
  'flatqueue',
  'standard-navigation',
];

const babelTransform = preset.transform['\\.[jt]sx?$'];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const appProject = {
  displayName: 'app',
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['src', 'test', 'dev'].map((directory) => `<rootDir>/${directory}`),
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/test/release/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': babelTransform },
  transformIgnorePatterns,
  // Metro resolves these packages to their source, where the Babel plugin compiles their worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
};

const scriptsProject = {
  displayName: 'scripts',
  roots: ['<rootDir>/scripts'],
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': babelTransform },
  transformIgnorePatterns,
};

module.exports = { projects: [appProject, scriptsProject], testTimeout: 60_000 };
