// Packages that publish ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus',
  '@firebase',
  '@gorhom',
  '@mapbox',
  '@maplibre',
  '@react-navigation',
  '@reduxjs',
  'firebase/',
  'flatbush',
  'flatqueue',
  'gifted-charts-core',
  'immer',
  'jose',
  'react-redux',
  'standard-navigation',
  'suncalc',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/output/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.m?js$': 'babel-jest' },
};

function createPhoneProject(platformName) {
  return {
    ...sharedOptions,
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpPhoneTests.js'],
    testMatch: ['<rootDir>/**/*.phone.test.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,functions}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.js$'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeOptions,
      displayName: 'firebase',
      setupFiles: ['<rootDir>/test/helpers/setUpFirebaseTests.js'],
      testMatch: ['<rootDir>/test/{rules,functions,integration}/**/*.test.js'],
    },
  ],
};
