import { formatClock, formatPeriods, minutesOf, periodsInCage } from '../../src/lacrosse';
import { exportBackup, recordPlay } from '../../src/redux';
import backupOne from '../fixtures/version-1/backup.json';
import storeOne from '../fixtures/version-1/store.json';
import backupTwo from '../fixtures/version-2/backup.json';
import storeTwo from '../fixtures/version-2/store.json';
import { createMemoryStore, PHONES } from '../support/memoryStore';
import { startApp } from './startApp';

// The app made each version's two files from the same data. They are never regenerated: users have
// such data.

jest.useFakeTimers();

const exportOf = async (app) => JSON.parse(await app.exportText(exportBackup()));
const opening = (store, platform) => startApp(createMemoryStore(Object.entries(store), platform));

async function importing(backup) {
  const app = await startApp();
  expect(await app.importText(JSON.stringify(backup))).toBe(true);
  return startApp(app.keyValues.restart());
}

test.each([
  ['store opens', () => opening(storeTwo)],
  ['backup imports', () => importing(backupTwo)],
])('the version 2 %s whole, with the same minutes', async (_, open) => {
  const { version, exportedAt, games, events, ...unchanged } = backupTwo;
  const app = await open();
  expect(await exportOf(app)).toMatchObject({
    ...unchanged,
    games: games.map(({ goalieChanges, overtimeSeconds, ...game }) => game),
    events: events.map(({ position, ...event }) => event),
  });
  // B went in at the half and came out with 5:30 of its 20 minutes left. Overtime lasted 2:00.
  const game = app.records().games.find(({ id }) => id === games[0].id);
  expect(game.goalieIds.map((id) => formatClock(minutesOf([game], id).seconds))).toEqual([
    '27:30',
    '14:30',
  ]);
});

describe('version 1', () => {
  const { version, exportedAt, games, ...unchanged } = backupOne;

  test.each([
    ['store opens', () => opening(storeOne)],
    ['backup imports', () => importing(backupOne)],
  ])('the %s whole, with its switches as goalie lines', async (_, open) => {
    const app = await open();
    expect(await exportOf(app)).toMatchObject({
      ...unchanged,
      games: games.map(({ switches, ...game }) => game),
    });
    const [shared] = app.records().games;
    const periods = shared.goalieIds.map((id) => formatPeriods(periodsInCage(shared, id), shared));
    expect(periods).toEqual(['Q1', 'Q2']);
  });

  test.each(PHONES)(
    'on %s the first write marks the store as newer, and loses nothing',
    async (platform) => {
      const app = await opening(storeOne, platform);
      await app.run(recordPlay(games[1].id, 'save'));
      expect(JSON.parse(await app.keyValues.getItem('goalie-tracker/head')).version).toBe(3);
      expect((await startApp(app.keyValues.restart())).records()).toEqual(app.records());
    },
  );
});
