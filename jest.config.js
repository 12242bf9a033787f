const ES_MODULE_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedOptions = {
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

function createFlowProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpFlowTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpUnitTests.ts'],
    },
    createFlowProject('ios'),
    createFlowProject('android'),
  ],
};
