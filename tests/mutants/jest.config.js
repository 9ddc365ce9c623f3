// The tests that run in plain Node, set up to be run once for each mutant.
const { projects } = require('../../jest.config');

const { displayName, ...inNode } = projects.find((project) => project.displayName === 'rules');

module.exports = {
  ...inNode,
  rootDir: '../..',
  roots: ['<rootDir>/tests/rules', '<rootDir>/tests/logic'],
  testMatch: ['**/*.test.js'],
  // These test other things than the code that is mutated.
  testPathIgnorePatterns: ['/logic/(guide|hermesLint|nativeProjects)'],
  runner: '<rootDir>/tests/mutants/runner.js',
  testEnvironment: require.resolve('./environment'),
  setupFiles: ['<rootDir>/tests/mutants/shortProperties.js'],
  // A test that times out counts as a catch, so this is far above what the slowest one takes.
  testTimeout: 10_000,
  // Otherwise Jest starts two programs for each mutant, only to list the suites.
  watchman: false,
  haste: { forceNodeFilesystemAPI: true },
};
