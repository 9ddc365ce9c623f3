const ES_MODULES = [
  'react-redux',
  '@reduxjs',
  'immer',
  'redux',
  'reselect',
  'react-error-boundary',
  '@shopify/react-native-skia',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
  'stemmer',
];

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/*.test.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [untransformed.replace('.pnpm', ES_MODULES.join('|')), ...others],
  };
}

// The rules and the store need no phone, so they run in plain Node.
const rules = require('./jest.rules.config');
const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/logic/*.test.js'],
  transformIgnorePatterns: ['/node_modules/(?!stemmer)'],
};

module.exports = {
  projects: [rules, logic, phone('ios'), phone('android')],
  testTimeout: 120_000,
};
