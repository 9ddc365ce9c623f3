import { buildBackup, mergeBackup, parseBackup } from '../../src/lacrosse';
import { createDatabase } from '../../src/storage';
import backup from '../fixtures/version-1/backup.json';
import dump from '../fixtures/version-1/store.json';
import { createMemoryStore } from '../support/memoryStore';

// The app made both files from the same data. They are never regenerated: users have such data.

const asBackup = (records, preferences) =>
  JSON.parse(buildBackup({ ...records, preferences }, backup.exportedAt));

test('a version 1 store opens whole', async () => {
  const keyValues = createMemoryStore();
  await keyValues.multiSet(Object.entries(dump));
  const records = await createDatabase(keyValues).load();
  expect(records.damaged).toEqual([]);
  expect(asBackup(records, records.preferences[0])).toEqual(backup);
});

test('a version 1 backup imports whole', () => {
  const { counts, records } = parseBackup(JSON.stringify(backup));
  expect(counts).toEqual({ teams: 3, goalies: 2, seasons: 1, games: 2, events: 5 });
  const merged = mergeBackup(records, { teams: [], goalies: [], seasons: [], games: [] });
  expect(asBackup(merged, records.preferences)).toEqual(backup);
});
