import { UserError } from '../lacrosse';
import { strings } from '../strings';

const LIMIT_SECONDS = 10;
const CALLS = ['getItem', 'getAllKeys', 'setItem', 'multiSet', 'multiRemove'];

/** A call that was given up on. `answer` is its own promise, which may still settle. */
export class TimeoutError extends UserError {
  constructor(answer) {
    super(strings.storage.slow);
    this.answer = answer;
  }
}

const limited = (answer) =>
  new Promise((resolve, reject) => {
    // Seconds are counted one by one, so that any time spent suspended counts as one at most.
    let seconds = 0;
    const timer = setInterval(() => {
      seconds += 1;
      if (seconds < LIMIT_SECONDS) return;
      clearInterval(timer);
      reject(new TimeoutError(answer));
    }, 1000);
    answer.then(resolve, reject).then(() => clearInterval(timer));
  });

/**
 * `keyValues`, where a call that never answers fails instead of holding up every later one.
 * Both phones run calls in order, so a write that was given up on cannot land over a later one.
 */
export const withTimeLimit = (keyValues) =>
  Object.fromEntries(CALLS.map((call) => [call, (...args) => limited(keyValues[call](...args))]));
