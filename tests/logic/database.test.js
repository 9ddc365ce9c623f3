import asyncStorageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { startingWith } from '../../src/lacrosse';
import { deleteEverything } from '../../src/redux';
import { explainFailure, putChange } from '../../src/storage';
import { createDatabase } from '../../src/storage/database';
import { strings } from '../../src/strings';
import { fullSeason, madeUpBackup } from '../support/madeUpBackup';
import { createMemoryStore, PHONES } from '../support/memoryStore';
import { gameOf } from '../support/scriptedGame';
import { startApp } from './startApp';

const backup = fullSeason(2);
// These are games that have only just begun, as the app stores them, and their first plays.
const sample = {
  ...backup,
  games: backup.games.map(({ id, goalieIds }) =>
    gameOf('', { id, goalieIds, ...startingWith(goalieIds[0]) }),
  ),
  events: backup.events.filter(({ period }) => period === 1),
};
const [game, otherGame] = sample.games;
const playsOf = ({ id }) => sample.events.filter((event) => event.gameId === id);

describe.each([
  ...PHONES.map((platform) => [platform, async () => createMemoryStore([], platform)]),
  ["AsyncStorage's mock", () => asyncStorageMock.clear().then(() => asyncStorageMock)],
])('the database on %s', (_, emptyStore) => {
  let keyValues;
  let database;
  const afterRestart = (kind) => createDatabase(keyValues).getAll(kind);

  beforeEach(async () => {
    keyValues = await emptyStore();
    database = createDatabase(keyValues);
  });

  test.each(['teams', 'goalies', 'seasons', 'games', 'events'])(
    'puts, replaces and removes %s',
    async (kind) => {
      expect(await database.getAll(kind)).toEqual([]);
      if (kind === 'events') await database.put('games', game);
      const [record] = sample[kind];
      await database.put(kind, record);
      expect(await afterRestart(kind)).toEqual([record]);
      await database.put(kind, { ...record, edited: true });
      expect(await afterRestart(kind)).toEqual([{ ...record, edited: true }]);
      await database.remove(kind, record.id);
      expect(await afterRestart(kind)).toEqual([]);
    },
  );

  test('removes a game with its events and no others', async () => {
    for (const each of sample.games) await database.put('games', each);
    for (const play of sample.events) await database.put('events', play);
    await database.removeGameWithEvents(game.id);
    expect(await afterRestart('games')).toMatchObject([{ id: otherGame.id }]);
    expect(await afterRestart('events')).toEqual(playsOf(otherGame));
  });

  test('keeps 20 simultaneous puts, in order', async () => {
    const plays = playsOf(game).slice(0, 20);
    await database.put('games', game);
    await Promise.all(plays.map((play) => database.put('events', play)));
    expect(await afterRestart('events')).toEqual(plays);
  });

  test.each(['[{"id":', '', 'null', '[{"id":7}]'])(
    'does not overwrite damage: %j',
    async (text) => {
      await database.put('teams', sample.teams[0]);
      const key = (await keyValues.getAllKeys()).find((each) => each.includes('teams'));
      await keyValues.setItem(key, text);
      const damaged = await keyValues.getItem(key);

      await expect(database.put('teams', sample.teams[1])).rejects.toThrow(strings.storage.damaged);
      await expect(afterRestart('teams')).rejects.toThrow(strings.storage.damaged);
      expect(await keyValues.getItem(key)).toBe(damaged);
      await database.put('goalies', sample.goalies[0]);
      expect(await afterRestart('goalies')).toEqual([sample.goalies[0]]);
    },
  );
});

test('a failed write stores nothing and does not block the next', async () => {
  const keyValues = createMemoryStore();
  const database = createDatabase(keyValues);
  keyValues.failNextWrite();
  await expect(database.put('teams', sample.teams[0])).rejects.toThrow();
  await database.put('teams', sample.teams[1]);
  expect(await database.getAll('teams')).toEqual([sample.teams[1]]);
});

describe.each(PHONES)('on %s', (platform) => {
  const [team, otherTeam] = sample.teams;
  const ids = (records) => records.map(({ id }) => id);
  let keyValues;
  let database;
  const afterRestart = () => createDatabase(keyValues.restart()).load();

  beforeEach(async () => {
    keyValues = createMemoryStore([], platform);
    database = createDatabase(keyValues);
    await database.apply([putChange('teams', team), putChange('games', game)]);
  });

  test.each([
    ['fails', { failsToWrite: (key) => key.endsWith('head') }],
    [
      'fails once',
      {
        failsToWrite: (
          (tries = 0) =>
          (key) =>
            key.endsWith('head') && !tries++
        )(),
      },
    ],
  ])('a batch whose head write %s leaves the old data whole', async (_, faults) => {
    Object.assign(keyValues.faults, faults);
    const batch = [putChange('teams', otherTeam), putChange('games', otherGame)];
    await expect(database.apply(batch)).rejects.toBeDefined();
    for (const { teams, games, damaged } of [await database.load(), await afterRestart()]) {
      expect([ids(teams), ids(games), damaged]).toEqual([[team.id], [game.id], []]);
    }
  });

  test('a new game whose first write lost the list of keys is stored by its retry', async () => {
    keyValues.faults.failsToWrite = (key) => key === 'manifest' || platform === 'android';
    await expect(database.put('games', otherGame)).rejects.toBeDefined();
    keyValues.revive();
    await database.put('games', otherGame);
    expect(ids((await afterRestart()).games)).toEqual([game.id, otherGame.id]);
  });

  test('a full store is named as the cause, for one value and for a batch', async () => {
    keyValues.faults.isFull = true;
    const changes = [putChange('teams', otherTeam), putChange('games', otherGame)];
    for (const some of [changes.slice(1), changes]) {
      expect(await database.apply(some).catch(explainFailure)).toBe(strings.storage.full);
    }
    await database.removeGameWithEvents(game.id);
    expect((await afterRestart()).games).toEqual([]);
  });

  test('a value that failed to read is not written over, though iOS then forgets it', async () => {
    keyValues.restart().faults.failsToRead = (key) => key.includes('teams');
    database = createDatabase(keyValues);
    expect((await database.load()).damaged).toEqual(['teams']);
    await expect(database.put('teams', otherTeam)).rejects.toThrow(strings.storage.damaged);
    expect(ids((await afterRestart()).teams)).toEqual([team.id]);
  });
});

describe.each(PHONES)('killed at any write on %s', (platform) => {
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());

  test.each([
    ['an import', (app) => app.importText(JSON.stringify(madeUpBackup(3, 2)))],
    ['deleting everything', (app) => app.run(deleteEverything())],
  ])('%s leaves all of the old data or all of the new', async (_, work) => {
    const app = await startApp();
    await app.importText(JSON.stringify(backup));
    const entries = app.keyValues.entries();
    const before = await createDatabase(app.keyValues).load();
    await work(app);
    const after = await createDatabase(app.keyValues).load();
    expect(after).not.toEqual(before);

    const outcomes = new Set();
    for (let writes = 0; writes < 20; writes += 1) {
      const keyValues = createMemoryStore(entries, platform);
      const dying = await startApp(keyValues);
      keyValues.killAfterWrites(writes);
      const succeeded = await work(dying);
      outcomes.add(succeeded);
      const expected = succeeded ? after : before;

      const restarted = createDatabase(keyValues.restart());
      expect(await restarted.load()).toEqual(expected);
      // A later all-or-nothing write must not adopt what the killed one left behind.
      const [team, goalie] = [
        { ...sample.teams[0], id: 'new' },
        { ...sample.goalies[0], id: 'new' },
      ];
      await restarted.apply([putChange('teams', team), putChange('goalies', goalie)]);
      expect(await restarted.load()).toEqual({
        ...expected,
        teams: [...expected.teams, team],
        goalies: [...expected.goalies, goalie],
      });
    }
    expect([...outcomes]).toEqual([false, true]);
  });
});
