const reactNativePreset = require('@react-native/jest-preset');

// Packages that publish ES modules, JSX or Flow, and so need Babel.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
    testMatch: ['<rootDir>/**/*.test.js'],
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for the Babel transform of React Native's lazy modules.
  testTimeout: 60_000,
};
