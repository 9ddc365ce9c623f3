// Puts faults into the rules one at a time, and counts those that tests/rules catches.
module.exports = {
  mutate: ['src/lacrosse/**/*.js'],
  // Stryker's default parser plugins clash with those of Expo's Babel preset.
  mutator: { plugins: [] },
  testRunner: 'jest',
  jest: { configFile: 'jest.rules.config.js' },
  ignorePatterns: ['build', 'dist', 'test-results'],
  tempDirName: 'build/stryker',
  reporters: ['clear-text'],
  clearTextReporter: { logTests: false, reportTests: false },
  timeoutMS: 30_000,
};
