const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
  handleTestEvent({ name, test }) {
    // Nobody reads a caught mutant's stack trace, and mapping it back to the source is slow.
    if (name === 'run_start') this.global.Error.stackTraceLimit = 0;
    // One failed test is enough to catch a mutant, so the rest of its suite is skipped.
    if (name === 'test_done' && test.errors.length > 0) this.hasFailed = true;
    if (name === 'test_start' && this.hasFailed) test.mode = 'skip';
  }
};
