const ES_MODULES = [
  'react-redux',
  '@reduxjs',
  'immer',
  'redux',
  'reselect',
  'react-error-boundary',
];

function phone(platform) {
  const [untransformed, ...others] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    transformIgnorePatterns: [untransformed.replace('.pnpm', ES_MODULES.join('|')), ...others],
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
