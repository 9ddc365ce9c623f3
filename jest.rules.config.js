// The rules alone, which is also what Stryker runs.
module.exports = {
  displayName: 'rules',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/rules/*.test.js'],
};
