const preset = require('@react-native/jest-preset');

const ES_MODULE_PACKAGES = [
  '@litertjs',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

const commonOptions = {
  moduleNameMapper: { '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

const reactNativeOptions = {
  ...commonOptions,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setupUi.ts'],
};

/** Runs the tests of src/native/ as `platform`, against mocks of the native modules. */
function createNativeProject(platform) {
  return {
    ...reactNativeOptions,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFilesAfterEnv: [
      '<rootDir>/test/setupUi.ts',
      '<rootDir>/test/native/setup.ts',
    ],
    testMatch: ['<rootDir>/src/native/**/__tests__/*.test.{ts,tsx}'],
    transform: {
      ...commonOptions.transform,
      '\\.(tflite|wav)$': '<rootDir>/test/native/assetTransformer.cjs',
    },
  };
}

module.exports = {
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/native/'],
    },
    {
      ...reactNativeOptions,
      displayName: 'ui',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      testPathIgnorePatterns: ['/node_modules/', '/src/native/'],
    },
    createNativeProject('android'),
    createNativeProject('ios'),
  ],
  // On a cold cache, a file's first test also transforms the libraries that it loads.
  testTimeout: 240_000,
};
