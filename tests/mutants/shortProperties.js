// Against a mutant, a property test tries only the first tenth of its cases, and does not shrink a
// failure. That can only let more mutants through, so the score is a lower bound for `npm test`.
jest.mock('fast-check', () => {
  const library = jest.requireActual('fast-check');
  const assert = (property, { numRuns = 100, ...options } = {}) =>
    library.assert(property, { ...options, numRuns: Math.ceil(numRuns / 10), endOnFailure: true });
  return { __esModule: true, ...library, assert, default: { ...library.default, assert } };
});

// A test that checks how much its cases covered reads this, and leaves that check out.
process.env.FEW_CASES = 'true';
