// Stryker asks Jest for the tests that reach a mutant by their names. Left to itself, Jest loads
// every suite to look for those names, and carries on after the mutant has been caught.
const JestRunner = require('jest-runner').default;

// These last from one mutant to the next in Stryker's worker. The maps are keyed by a suite's path,
// and the resolver remembers where each import was found.
const testNames = new Map();
const lastCatch = new Map();
let resolver;

module.exports = class extends JestRunner {
  constructor(config, context) {
    super(config, context);
    this.wanted = config.testNamePattern && new RegExp(`^(?:${config.testNamePattern})$`);
  }

  hasWantedTest({ path }) {
    if (!this.wanted || !testNames.has(path)) return true;
    return testNames.get(path).some((name) => this.wanted.test(name));
  }

  async runTests(suites, watcher, options) {
    let isCaught = false;
    this.on('test-file-failure', () => (isCaught = true));
    this.on('test-file-success', ([{ path }, { numFailingTests, testExecError, testResults }]) => {
      isCaught = numFailingTests > 0 || Boolean(testExecError);
      const names = testResults.map((test) => test.fullName);
      if (!isCaught && !testNames.has(path)) testNames.set(path, names);
    });

    // Mutants come in the order of the source, so the suite that caught the last one goes first.
    const recency = ({ path }) => lastCatch.get(path) ?? 0;
    const queue = suites.filter(this.hasWantedTest, this).sort((a, b) => recency(b) - recency(a));
    for (const { context, ...suite } of queue) {
      resolver ??= context.resolver;
      await super.runTests([{ ...suite, context: { ...context, resolver } }], watcher, options);
      if (isCaught) {
        lastCatch.set(suite.path, Date.now());
        return;
      }
    }
  }
};
