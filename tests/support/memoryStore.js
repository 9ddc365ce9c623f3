/** An in-memory AsyncStorage that can fail or be killed. Each key set or removed is one write. */
export function createMemoryStore(entries = []) {
  const values = new Map(entries);
  let failsNext = false;
  let writesLeft = Infinity;

  function write(change) {
    if (failsNext) {
      failsNext = false;
      throw new Error('The write failed');
    }
    if (writesLeft === 0) throw new Error('The store is not writable');
    writesLeft -= 1;
    change();
  }

  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, text) => write(() => values.set(key, text)),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => write(() => values.set(key, text))),
    multiRemove: async (keys) => keys.forEach((key) => write(() => values.delete(key))),

    entries: () => [...values],
    failNextWrite() {
      failsNext = true;
    },
    /** Every write after the next `count` fails, until `revive`. */
    killAfterWrites(count) {
      writesLeft = count;
    },
    revive() {
      failsNext = false;
      writesLeft = Infinity;
    },
  };
}
