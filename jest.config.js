// Packages that publish ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.dev-data/'],
  transform: {
    '\\.(js|jsx|mjs)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // The first render in a test file includes transforming React Native when the cache is cold.
  testTimeout: 60000,
};
