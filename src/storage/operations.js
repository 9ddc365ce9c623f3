import { groupBy, UserError } from '../lacrosse';
import { strings } from '../strings';
import { BATCH_SIZE, createAtomicStore } from './atomicStore';
import { changeGame, changeList, valueNameOf } from './changes';
import { DamagedError, gameValueName, isGameValue, LIST_KINDS, parseValue } from './storedValues';
import { TimeoutError } from './timeLimit';

/** Works in batches, so that no read's time limit includes the wait for thousands of others. */
async function mapInBatches(items, work) {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(...(await Promise.all(items.slice(start, start + BATCH_SIZE).map(work))));
  }
  return results;
}

/** What the database does with records. Calls must not overlap. */
export function createOperations(keyValues) {
  const store = createAtomicStore(keyValues);
  // The names of unreadable values are remembered, because iOS forgets a key that it failed to
  // read, and the next read would look as if nothing had been stored.
  const damaged = new Set();
  // The last value written is kept, so that a tap need not parse what the tap before it wrote.
  let lastWritten = null;

  /** Gives `{ text, value }`, both null if nothing was ever stored. Throws if it can't be read. */
  async function read(name) {
    const text = await store.read(name).catch((error) => {
      throw error instanceof TimeoutError ? error : new DamagedError(name);
    });
    if (text === null && !store.has(name) && !damaged.has(name)) return { text, value: null };
    const isLastWritten = lastWritten?.name === name && lastWritten.text === text?.trimEnd();
    const value = isLastWritten ? lastWritten.value : parseValue(name, text);
    if (!value) throw new DamagedError(name);
    return { text, value };
  }

  /** Every readable record, with each game holding its events, and the names of damaged values. */
  async function load() {
    await store.open({ rescan: true });
    await store.finishRemovals();
    const records = { ...Object.fromEntries(LIST_KINDS.map((kind) => [kind, []])), games: [] };
    await mapInBatches([...new Set([...LIST_KINDS, ...store.names(), ...damaged])], (name) =>
      read(name).then(
        ({ value }) => {
          damaged.delete(name);
          if (value && isGameValue(name)) records.games.push(value);
          else if (value) records[name] = value;
        },
        (error) => {
          if (!(error instanceof DamagedError)) throw error;
          damaged.add(name);
        },
      ),
    );
    return { ...records, damaged: [...damaged] };
  }

  async function changed([name, changes]) {
    // The value may be readable by now, but the app made these changes without having seen it.
    if (damaged.has(name)) throw new DamagedError(name);
    const stored = await read(name);
    const value = isGameValue(name)
      ? changes.reduce(changeGame, stored.value)
      : changeList(stored.value ?? [], changes);
    if (!value) throw new UserError(strings.storage.gameMissing);
    return { name, value, before: stored.text, text: JSON.stringify(value) };
  }

  /** Stores all of the changes or none. They are applied to what is stored now, not to a copy. */
  async function apply(changes) {
    await store.open();
    const values = await mapInBatches([...groupBy(changes, valueNameOf)], changed);
    await store.write(values);
    lastWritten = values.at(-1);
  }

  /** Writes a whole value over a damaged one. */
  async function overwrite(name, value) {
    await store.open();
    await store.write([{ name, before: store.has(name) ? '' : null, text: JSON.stringify(value) }]);
    damaged.delete(name);
  }

  async function removeValue(name) {
    await store.open();
    await store.remove(name);
    damaged.delete(name);
  }

  /** Resolves to whether the old values are erased too. If not, the next start erases them. */
  async function clear() {
    const isErased = await store.clear();
    damaged.clear();
    return isErased;
  }

  const removeGameWithEvents = (gameId) => removeValue(gameValueName(gameId));

  return { load, apply, overwrite, removeValue, removeGameWithEvents, clear };
}
