import { UserError } from '../lacrosse';
import { strings } from '../strings';

const LIMIT_MS = 10_000;
const CALLS = ['getItem', 'getAllKeys', 'setItem', 'multiSet', 'multiRemove'];

export class TimeoutError extends UserError {}

const limited = (answer) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(strings.storage.slow)), LIMIT_MS);
    answer.then(resolve, reject).then(() => clearTimeout(timer));
  });

/**
 * `keyValues`, where a call that never answers fails instead of holding up every later one.
 * Both phones run calls in order, so a write that was given up on cannot land over a later one.
 */
export const withTimeLimit = (keyValues) =>
  Object.fromEntries(CALLS.map((call) => [call, (...args) => limited(keyValues[call](...args))]));
