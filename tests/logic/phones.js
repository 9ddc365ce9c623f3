import { exportBackup } from '../../src/redux';
import { createMemoryStore } from '../support/memoryStore';
import { startApp } from './startApp';

/** An app that has imported `backup`, if any. A second passes before each thing that it does. */
export async function phoneWith(backup, platform) {
  const app = await startApp(createMemoryStore([], platform));
  if (backup) expect(await app.importText(JSON.stringify(backup))).toBe(true);
  return {
    ...app,
    async run(thunk) {
      await jest.advanceTimersByTimeAsync(1000);
      return app.run(thunk);
    },
    backUp: () => app.exportText(exportBackup()),
    find: (kind, id) => app.records()[kind].find((record) => record.id === id),
  };
}

export const twoPhonesWith = async (backup) => [
  await phoneWith(backup, 'ios'),
  await phoneWith(backup, 'android'),
];

/** Both phones export, and then each imports the other's file with the preselected choices. */
export async function swapBackups(first, second) {
  const [fromFirst, fromSecond] = [await first.backUp(), await second.backUp()];
  expect(await first.importText(fromSecond)).toBe(true);
  expect(await second.importText(fromFirst)).toBe(true);
}

/** The records that two phones should agree on, by kind and id. Each has its own active season. */
export function sharedRecords(app) {
  const { preferences, ...lists } = app.records();
  return Object.fromEntries(
    Object.entries(lists).flatMap(([kind, records]) =>
      records.map(({ active, ...record }) => [`${kind}/${record.id}`, record]),
    ),
  );
}
