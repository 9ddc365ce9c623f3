import { randomUUID } from 'node:crypto';
import { buildBackup, byId, mergeBackup, parseBackup, previewImport } from '../../src/lacrosse';
import { createAppStore, importBackup } from '../../src/redux';
import { selectAllRecords } from '../../src/redux/selectors';
import { createDatabase } from '../../src/storage/database';
import { createMemoryStore } from '../support/memoryStore';

const NO_RECORDS = { teams: [], goalies: [], seasons: [], games: [] };
let lastRecords = null;

// An import drops any field that the backup's schema does not list. So every test ends by checking
// that whatever it stored comes back from a backup, and a new field can't be forgotten there.
afterEach(() => {
  const stored = lastRecords?.();
  lastRecords = null;
  if (!stored) return;
  const { cause, records } = parseBackup(buildBackup(stored));
  expect(cause).toBeUndefined();
  const restored = mergeBackup(records, { ...NO_RECORDS, preferences: {} });
  for (const kind of Object.keys(NO_RECORDS)) {
    expect(byId(restored[kind])).toMatchObject(byId(stored[kind]));
  }
});

/** The app without its screens, loaded from `keyValues`. Needs fake timers. */
export async function startApp(keyValues = createMemoryStore(), newId = randomUUID) {
  const shared = [];
  const files = { shareFile: async (file) => shared.push(file), deleteExports() {} };
  const { store } = createAppStore({ database: createDatabase(keyValues), newId, files });
  await jest.runAllTimersAsync();

  async function run(thunk) {
    const result = store.dispatch(thunk);
    await jest.runAllTimersAsync();
    return result;
  }
  const records = () => selectAllRecords(store.getState());
  lastRecords = records;

  function read(text) {
    const parsed = parseBackup(text, records());
    if (!parsed.ok) throw new Error(parsed.cause);
    return parsed.records;
  }

  return {
    ...store,
    keyValues,
    run,
    records,
    preview: (text) => previewImport(read(text), records()),
    importText: async (text, takesFile) => run(importBackup(read(text), takesFile)),
    async exportText(thunk) {
      await run(thunk);
      return shared.pop().text;
    },
  };
}
