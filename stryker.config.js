// Stryker puts faults into the code one at a time, and counts those that the Node tests catch.
// The scripts in package.json say which folders to mutate. They also leave out the static mutants,
// those in code that runs only as a module loads, because every suite must be tried on each of them.
module.exports = {
  // Stryker's default parser plugins clash with those of Expo's Babel preset.
  mutator: { plugins: [] },
  testRunner: 'jest',
  // Nearly every suite imports every file through an index, so a search for related ones is wasted.
  jest: { configFile: 'tests/mutants/jest.config.js', enableFindRelatedTests: false },
  // Each suite loads its modules anew, so a larger young heap saves much garbage collection.
  testRunnerNodeArgs: ['--max-semi-space-size=128'],
  ignorePatterns: ['build', 'dist', 'test-results'],
  disableTypeChecks: false,
  tempDirName: 'build/stryker',
  reporters: ['clear-text', 'progress-append-only'],
  clearTextReporter: { logTests: false, reportTests: false },
  timeoutMS: 10_000,
};
