// What AsyncStorage 2.2.0 does to its files or database on each platform, modeled on its source.
// A `disk` outlives a restart. `write(key)` throws 'full' or 'error' when that write fails.

const failureOf = (write, key) => {
  try {
    return void write(key);
  } catch (failure) {
    return failure;
  }
};

/** RNCAsyncStorage.mm: a file for each large value, a manifest of the keys, and a cache. */
function ios(disk, write) {
  const manifest = new Set(disk.keys);
  const cache = new Map();
  const batch = (items, change) => {
    const before = manifest.size;
    const errors = items.map(change).filter(Boolean);
    if (manifest.size !== before) {
      if (failureOf(write, 'manifest')) errors.push('Failed to write manifest file.');
      else disk.keys = new Set(manifest);
    }
    return errors.map((message) => new Error(message));
  };
  return {
    keys: () => [...manifest],
    get(key, canRead) {
      if (!manifest.has(key)) return null;
      if (cache.has(key)) return cache.get(key);
      if (!canRead || !disk.values.has(key)) manifest.delete(key);
      if (!canRead) throw new Error('Failed to read storage file.');
      return disk.values.get(key) ?? null;
    },
    set: (pairs) =>
      batch(pairs, ([key, text]) => {
        cache.set(key, text);
        if (failureOf(write, key)) return 'Failed to write value.';
        disk.values.set(key, text);
        return void manifest.add(key);
      }),
    remove: (keys) =>
      batch(keys, (key) => {
        // The library ignores a file that it could not delete.
        if (!failureOf((name) => write(name, { isRemoval: true }), key)) disk.values.delete(key);
        cache.delete(key);
        return void manifest.delete(key);
      }),
    forget: (key) => cache.delete(key),
  };
}

const MESSAGES = {
  android: { full: 'database or disk is full (code 13 SQLITE_FULL)', error: 'disk I/O error' },
  browser: { full: 'Setting the value exceeded the quota.', error: 'The operation is insecure.' },
};

/** AsyncStorageModule.java runs a batch as one transaction; a browser writes key by key. */
const keyValue = (platform) => (disk, write) => {
  function batch(pairs, options) {
    const failures = pairs.map(([key]) => failureOf((name) => write(name, options), key));
    const failure = failures.find(Boolean);
    pairs.forEach(([key, text], index) => {
      if (platform === 'android' ? failure : failures[index]) return;
      disk.keys[text === null ? 'delete' : 'add'](key);
      disk.values[text === null ? 'delete' : 'set'](key, text);
    });
    return failure ? [new Error(MESSAGES[platform][failure])] : [];
  }
  return {
    keys: () => [...disk.keys],
    get(key, canRead) {
      if (!canRead) throw new Error('Row too big to fit into CursorWindow');
      return disk.values.get(key) ?? null;
    },
    set: batch,
    remove: (keys) =>
      batch(
        keys.map((key) => [key, null]),
        { isRemoval: true },
      ),
    forget() {},
  };
};

export const PLATFORMS = { ios, android: keyValue('android'), browser: keyValue('browser') };
