import { randomUUID } from 'node:crypto';
import { parseBackup, previewImport } from '../../src/lacrosse';
import { createAppStore, importBackup, selectAllRecords } from '../../src/redux';
import { createDatabase } from '../../src/storage';
import { createMemoryStore } from '../support/memoryStore';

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
