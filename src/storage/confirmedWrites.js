import { TimeoutError } from './timeLimit';

/**
 * A write that was given up on, and may still land. If its `answer` says that it did, `accept()`
 * makes later reads show it. Without that call a `replace` reads as never tried, as its retry needs.
 */
export class LateWriteError extends TimeoutError {
  constructor(answer, accept) {
    super(answer);
    this.accept = accept;
  }
}

const asWriteFailure = (error, accept = () => {}) =>
  error instanceof TimeoutError ? new LateWriteError(error.answer, accept) : error;

/**
 * `keyValues`, where a failed `replace` reads as if it had never been tried. Reading back proves
 * nothing: a write can land and still report an error, and iOS caches a value that it failed to write.
 */
export function withConfirmedWrites(keyValues) {
  // By key: the last confirmed text, null if there was none, and every text that failed since.
  const doubts = new Map();

  async function getItem(key) {
    const text = await keyValues.getItem(key);
    return doubts.get(key)?.failed.has(text) ? doubts.get(key).confirmed : text;
  }

  async function unconfirmedKeys() {
    const keys = [];
    for (const key of doubts.keys()) if ((await getItem(key)) === null) keys.push(key);
    return keys;
  }

  async function multiRemove(keys) {
    await keyValues.multiRemove(keys).catch((error) => {
      throw asWriteFailure(error);
    });
    keys.forEach((key) => doubts.delete(key));
  }

  // A failed new game would otherwise come back beside its retry. On iOS the retry of a new key
  // would also skip saving the list of keys, and be gone after a restart.
  async function removeUnconfirmed() {
    const keys = await unconfirmedKeys();
    if (keys.length > 0) await multiRemove(keys);
  }

  return {
    getItem,
    multiRemove,
    isInDoubt: (key) => doubts.has(key),

    async getAllKeys() {
      const hidden = await unconfirmedKeys();
      return (await keyValues.getAllKeys()).filter((key) => !hidden.includes(key));
    },

    async multiSet(pairs) {
      await removeUnconfirmed();
      await keyValues.multiSet(pairs);
    },

    /** Writes `text` over `confirmed`, which is what `getItem` last gave. */
    async replace(key, confirmed, text) {
      if (doubts.size > 0) await removeUnconfirmed();
      try {
        await keyValues.setItem(key, text);
        doubts.delete(key);
      } catch (error) {
        const doubt = { confirmed, failed: (doubts.get(key)?.failed ?? new Set()).add(text) };
        doubts.set(key, doubt);
        // Once a later write to the key has been tried, it is too late to accept this one.
        throw asWriteFailure(error, () => doubts.get(key) === doubt && doubts.delete(key));
      }
    },
  };
}
