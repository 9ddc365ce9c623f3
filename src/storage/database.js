import { groupBy, UserError } from '../lacrosse';
import { strings } from '../strings';
import { createAtomicStore } from './atomicStore';
import { changeGame, changeList, gameIdOf, putChange, removeChange } from './changes';
import { createQueue } from './queue';
import { gameValueName, isGameValue, LIST_KINDS, parseValue } from './storedValues';

function valueNameOf(change) {
  const gameId = gameIdOf(change);
  return gameId ? gameValueName(gameId) : change.kind;
}

/**
 * The only reader and writer of records. `keyValues` is AsyncStorage or a stand-in for it, and
 * `exclusively` runs a task while no other browser tab does.
 */
export function createDatabase(keyValues, exclusively = (task) => task()) {
  const store = createAtomicStore(keyValues);
  const enqueue = createQueue();
  // Remembered because iOS forgets a key that it failed to read, which then looks like no data.
  const damaged = new Set();

  const inTurn = (task, options) =>
    enqueue(() => exclusively(() => store.open(options).then(task)));

  /** A value, or null where nothing was ever stored. Damage is never taken for no data. */
  async function readValue(name) {
    const text = await store.read(name);
    if (text === null && !store.has(name) && !damaged.has(name)) return null;
    const value = parseValue(name, text);
    if (!value) throw new UserError(strings.storage.damaged);
    return value;
  }

  async function readEverything() {
    const names = [...new Set([...LIST_KINDS, ...store.names(), ...damaged])];
    const results = await Promise.allSettled(names.map(readValue));
    const records = { ...Object.fromEntries(LIST_KINDS.map((kind) => [kind, []])), games: [] };
    damaged.clear();
    results.forEach(({ status, value }, index) => {
      const name = names[index];
      if (status === 'rejected') damaged.add(name);
      else if (value && isGameValue(name)) records.games.push(value);
      else if (value) records[name] = value;
    });
    return { ...records, damaged: [...damaged] };
  }

  async function changedText(name, changes) {
    // Even if it reads now, the change was decided without seeing it.
    if (damaged.has(name)) throw new UserError(strings.storage.damaged);
    const stored = await readValue(name);
    const value = isGameValue(name)
      ? changes.reduce(changeGame, stored)
      : changeList(stored ?? [], changes);
    if (!value) throw new UserError(strings.storage.gameMissing);
    return [name, JSON.stringify(value)];
  }

  /** Every readable record, with each game holding its events, and the names of damaged values. */
  const load = () => inTurn(readEverything, { rescan: true });

  /** Stores all of the changes or none. They are applied to what is stored now, not to a copy. */
  const apply = (changes) =>
    inTurn(async () => {
      const groups = [...groupBy(changes, valueNameOf)];
      await store.write(await Promise.all(groups.map((group) => changedText(...group))));
    });

  const removeValue = (name) =>
    inTurn(async () => {
      await store.remove(name);
      damaged.delete(name);
    });

  async function getAll(kind) {
    const all = await load();
    const inGames = kind === 'games' || kind === 'events';
    if (all.damaged.some((name) => (inGames ? isGameValue(name) : name === kind))) {
      throw new UserError(strings.storage.damaged);
    }
    if (kind === 'events') return all.games.flatMap((game) => game.events);
    return kind === 'games' ? all.games.map(({ events, ...game }) => game) : all[kind];
  }

  const removeGameWithEvents = (gameId) => removeValue(gameValueName(gameId));

  async function remove(kind, id) {
    if (kind === 'games') return removeGameWithEvents(id);
    // An event is stored with its game, and its id alone does not say which.
    const record =
      kind === 'events' ? (await getAll(kind)).find((event) => event.id === id) : { id };
    if (record) await apply([removeChange(kind, record)]);
  }

  return {
    getAll,
    put: (kind, record) => apply([putChange(kind, record)]),
    remove,
    removeGameWithEvents,
    load,
    apply,
    discardDamaged: () => Promise.all([...damaged].map(removeValue)),
    clear: () =>
      inTurn(
        async () => {
          await store.clear();
          damaged.clear();
        },
        { rescan: true },
      ),
  };
}
