import {
  formatClock,
  formatPeriods,
  formatScore,
  minutesOf,
  outcomeOf,
  periodsInCage,
} from '../../src/lacrosse';
import { exportBackup, recordPlay } from '../../src/redux';
import backupOne from '../fixtures/version-1/backup.json';
import storeOne from '../fixtures/version-1/store.json';
import backupTwo from '../fixtures/version-2/backup.json';
import storeTwo from '../fixtures/version-2/store.json';
import backupThree from '../fixtures/version-3/backup.json';
import storeThree from '../fixtures/version-3/store.json';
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

const storedCopy = (app, game) => app.records().games.find(({ id }) => id === game.id);
const minutesIn = (game) => game.goalieIds.map((id) => formatClock(minutesOf([game], id).seconds));

// B went in at the half and came out with 5:30 of its 20 minutes left. Overtime lasted 2:00.
const SHARED_MINUTES = ['27:30', '14:30'];

test.each([
  ['store opens', () => opening(storeThree)],
  ['backup imports', () => importing(backupThree)],
])('the version 3 %s whole, with the same minutes and results', async (_, open) => {
  const { version, exportedAt, ...unchanged } = backupThree;
  const app = await open();
  expect(await exportOf(app)).toMatchObject(unchanged);
  const games = backupThree.games.map((game) => storedCopy(app, game));
  expect(minutesIn(games[0])).toEqual(SHARED_MINUTES);
  expect(games.map((game) => `${formatScore(game)} ${outcomeOf(game)}`)).toEqual([
    '4–3 won',
    '0–1 lost',
    '0–0 in_progress',
  ]);
});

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
  expect(minutesIn(storedCopy(app, games[0]))).toEqual(SHARED_MINUTES);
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
