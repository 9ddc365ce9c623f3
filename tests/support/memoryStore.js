import { PLATFORMS } from './platformStorage';

export const PHONES = ['ios', 'android'];

const NO_FAULTS = {
  failsNext: false,
  writesLeft: Infinity,
  isFull: false,
  /** Whether writing this key fails. On iOS the list of keys is 'manifest'. */
  failsToWrite: () => false,
  failsToRemove: false,
  failsToRead: () => false,
  /** So many of the next writes land and still report an error. */
  falseErrors: 0,
  writeMs: 0,
  hangs: false,
};

/** An in-memory AsyncStorage that fails as `platform` does. Set `faults`, or call the shortcuts. */
export function createMemoryStore(entries = [], platform = 'android') {
  const disk = { values: new Map(entries), keys: new Set(entries.map(([key]) => key)) };
  const faults = { ...NO_FAULTS };

  function write(key, { isRemoval } = {}) {
    const { failsNext } = faults;
    faults.failsNext = false;
    if (failsNext || faults.writesLeft === 0 || faults.failsToWrite(key)) throw 'error';
    if (faults.isFull && !isRemoval && key !== 'manifest') throw 'full';
    faults.writesLeft -= 1;
  }
  let native = PLATFORMS[platform](disk, write);

  // Both phones run calls one at a time, so a slow write holds up the reads behind it.
  let slowWrite = null;
  const inOrder =
    (call) =>
    async (...args) => {
      while (slowWrite) await slowWrite;
      return call(...args);
    };

  const writing = (change) =>
    inOrder(async (...args) => {
      if (faults.hangs) await new Promise(() => {});
      if (faults.writeMs > 0) {
        await (slowWrite = new Promise((resolve) => setTimeout(resolve, faults.writeMs)));
        slowWrite = null;
      }
      const errors = change(...args);
      if (errors.length === 0 && faults.falseErrors-- > 0) errors.push(new Error('I/O error'));
      // A phone's batch rejects with every error, and a browser's with the first.
      if (errors.length > 0)
        throw Array.isArray(args[0]) && platform !== 'browser' ? errors : errors[0];
    });

  return {
    getItem: inOrder((key) => native.get(key, !faults.failsToRead(key))),
    getAllKeys: inOrder(() => native.keys()),
    setItem: writing((key, text) => native.set([[key, text]])),
    multiSet: writing((pairs) => native.set(pairs)),
    multiRemove: writing((keys) =>
      faults.failsToRemove ? [new Error('I/O error')] : native.remove(keys),
    ),

    faults,
    /** What is on the disk, which is all that a restart finds. */
    entries: () => [...disk.values].filter(([key]) => disk.keys.has(key)),
    /** Changes a value behind the app's back. */
    tamper(key, text) {
      disk.values.set(key, text);
      native.forget(key);
    },
    failNextWrite: () => Object.assign(faults, { failsNext: true }),
    /** Every write after the next `count` fails, until `revive`. */
    killAfterWrites: (count) => Object.assign(faults, { writesLeft: count }),
    revive: () => Object.assign(faults, NO_FAULTS),
    /** Ends the app's process: the faults and the library's memory go, and the disk stays. */
    restart() {
      Object.assign(faults, NO_FAULTS);
      slowWrite = null;
      native = PLATFORMS[platform](disk, write);
      return this;
    },
  };
}
