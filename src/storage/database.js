import { eventsOf } from '../lacrosse';
import { putChange, removeChange } from './changes';
import { createOperations } from './operations';
import { createQueue } from './queue';
import { DamagedError, isGameValue } from './storedValues';

/**
 * The only reader and writer of records, behind the app's one queue. `keyValues` is AsyncStorage
 * or a stand-in for it, and `exclusively` runs a task while no other browser tab does.
 */
export function createDatabase(keyValues, exclusively = (task) => task()) {
  const operations = createOperations(keyValues);
  const enqueue = createQueue();

  /** Runs `task(operations)` after every earlier task, and before any later one. */
  const inTurn = (task) => enqueue(() => exclusively(async () => task(operations)));

  const load = () => inTurn(operations.load);
  const apply = (changes) => inTurn(() => operations.apply(changes));
  const removeGameWithEvents = (id) => inTurn(() => operations.removeGameWithEvents(id));

  async function getAll(kind) {
    const all = await load();
    const inGames = kind === 'games' || kind === 'events';
    const damaged = all.damaged.find((name) => (inGames ? isGameValue(name) : name === kind));
    if (damaged) throw new DamagedError(damaged);
    return kind === 'events' ? all.games.flatMap(eventsOf) : all[kind];
  }

  async function remove(kind, id) {
    if (kind === 'games') return removeGameWithEvents(id);
    // An event is stored with its game, and its id alone does not say which.
    const record =
      kind === 'events' ? (await getAll(kind)).find((event) => event.id === id) : { id };
    if (record) await apply([removeChange(kind, record)]);
  }

  const put = (kind, record) => apply([putChange(kind, record)]);

  return { getAll, put, remove, removeGameWithEvents, load, apply, inTurn };
}
