import { withEntryFields, withoutPlay } from '../../src/lacrosse';
import { changesBetween, explainFailure, patchChange, putChange } from '../../src/storage';
import { createDatabase } from '../../src/storage/database';
import { strings } from '../../src/strings';
import { createMemoryStore, PHONES } from '../support/memoryStore';
import { gameOf, linesOf } from '../support/scriptedGame';

// What the database makes of whatever it finds on the disk, and what it leaves there.

jest.useFakeTimers();

const PREFIX = 'goalie-tracker/';
const [ava, bo, cy] = ['Ava', 'Bo', 'Cy'].map((name) => ({ id: name[0], name }));
const team = { id: 'us', name: 'Riverside', kind: 'own' };
const game = gameOf('save + B goal');
const headAt = (revision, floor = 0) => ({ version: 3, floor, revision });
const twoValues = [putChange('goalies', bo), putChange('teams', team)];

/** A database over these values, each under its key without the app's prefix. */
function diskWith(values, platform) {
  const textOf = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  const entries = Object.entries(values).map(([key, value]) => [PREFIX + key, textOf(value)]);
  const keyValues = createMemoryStore(entries, platform);
  return {
    ...createDatabase(keyValues),
    keyValues,
    faults: keyValues.faults,
    keys: () => keyValues.entries().map(([key]) => key.replace(PREFIX, '')),
    otherTab: createDatabase(keyValues),
    afterRestart: (kind) => createDatabase(keyValues.restart()).getAll(kind),
  };
}

describe('a stored value is damaged', () => {
  const [starter, save, period, , goal] = game.timeline;
  const timeline = (...entries) => ({ timeline: entries });

  test.each([
    ['no opponent', { opponentId: undefined }],
    ["another game's id", { id: 'other' }],
    ['no starter', timeline(save, starter, goal)],
    ['a line for a goalie who is not on it', { goalieIds: ['A'] }],
    ['a sixth period', timeline(starter, save, goal, ...Array(5).fill(period))],
    ['an unknown play', timeline(starter, save, { ...goal, type: 'assist' })],
    [
      'a play with a number for its id',
      { ...timeline(starter, { ...save, id: 7 }), tapOrder: [7] },
    ],
    ['a tap with no play', { tapOrder: ['p1', 'p2', 'p3'] }],
    ['a play with no tap', { tapOrder: ['p1', 'p3'] }],
  ])('when it is a game with %s', async (_, fields) => {
    const disk = diskWith({ 'game/game@0': { ...game, ...fields }, 'goalies@0': [ava] });
    expect(await disk.load()).toMatchObject({ games: [], goalies: [ava], damaged: ['game/game'] });
  });

  test('when one record of its list lacks a field', async () => {
    const disk = diskWith({ 'goalies@0': [ava, { id: 'B' }], 'game/game@0': game });
    await expect(disk.getAll('goalies')).rejects.toThrow(strings.storage.damaged);
    expect(await disk.getAll('games')).toEqual([game]);
  });

  test.each(['games', 'events'])('and no list of %s is given without it', async (kind) => {
    const disk = diskWith({ 'game/game@0': game, 'game/other@0': '{' });
    await expect(disk.getAll(kind)).rejects.toThrow(strings.storage.damaged);
  });

  test('until it can be read again', async () => {
    const disk = diskWith({ 'goalies@0': [ava] });
    disk.faults.failsToRead = (key) => key.includes('goalies');
    expect((await disk.load()).damaged).toEqual(['goalies']);
    disk.keyValues.revive();
    await expect(disk.put('goalies', bo)).rejects.toThrow(strings.storage.damaged);
    expect(await disk.load()).toMatchObject({ goalies: [ava], damaged: [] });
  });

  test('even after iOS has forgotten its key, and until everything is deleted', async () => {
    const disk = diskWith({ 'game/game@0': game }, 'ios');
    disk.faults.failsToRead = (key) => key.includes('game/');
    await disk.load();
    expect((await disk.load()).damaged).toEqual(['game/game']);
    await disk.inTurn((operations) => operations.clear());
    expect((await disk.load()).damaged).toEqual([]);
  });
});

describe('the head', () => {
  test.each([
    ['is cut off', '{"rev'],
    ['is null', 'null'],
    ['has no floor', { version: 3, revision: 2 }],
    ['has no revision', { version: 3, floor: 0 }],
  ])('hides nothing when it %s: the newest copy of each value is read', async (_, head) => {
    const disk = diskWith({ head, 'goalies@10': [bo], 'goalies@2': [ava], 'teams@1': [team] });
    expect(await disk.load()).toMatchObject({ goalies: [bo], teams: [team] });
  });

  test('of a newer version of the app stops every read and write', async () => {
    const disk = diskWith({ head: { ...headAt(0), version: 99 }, 'goalies@0': [ava] });
    const before = disk.keyValues.entries();
    await expect(disk.load()).rejects.toThrow('a newer version of the app');
    await expect(disk.put('goalies', bo)).rejects.toThrow('a newer version of the app');
    expect(disk.keyValues.entries()).toEqual(before);
  });

  test('is followed when another tab moves it', async () => {
    const disk = diskWith({ head: headAt(0), 'goalies@0': [ava] });
    await disk.load();
    await disk.otherTab.apply(twoValues);
    await disk.put('goalies', cy);
    expect(await disk.afterRestart('goalies')).toEqual([ava, bo, cy]);
  });

  test('is not written by a tap, which takes one write', async () => {
    const disk = diskWith({ head: headAt(0), 'game/game@0': game });
    disk.keyValues.killAfterWrites(1);
    await disk.put('events', { id: 'p3', gameId: 'game', type: 'clear' });
    expect(await disk.afterRestart('events')).toHaveLength(3);
  });
});

describe('leftovers', () => {
  const withOldCopy = () =>
    diskWith({ head: headAt(2), 'game/game@1': game, 'game/game@2': game, 'goalies@1': [ava] });

  test("go at a start, except a later revision, which may be another tab's work", async () => {
    const disk = diskWith({
      head: headAt(3, 2),
      'teams@1': [team],
      'goalies@2': [ava],
      'goalies@3': [bo],
      'goalies@4': [cy],
    });
    expect(await disk.load()).toMatchObject({ teams: [], goalies: [bo] });
    expect(disk.keys()).toEqual(['head', 'goalies@3', 'goalies@4']);
  });

  test('that a start could not remove go with the next write', async () => {
    const disk = withOldCopy();
    disk.keyValues.failNextWrite();
    await disk.load();
    expect(disk.keys()).toContain('game/game@1');
    await disk.put('goalies', bo);
    expect(disk.keys()).toEqual(['head', 'game/game@2', 'goalies@1']);
  });

  test('do not bring a deleted game back', async () => {
    const disk = withOldCopy();
    await disk.removeGameWithEvents('game');
    expect(await disk.afterRestart('games')).toEqual([]);
  });

  test("never include a key that is not the app's", async () => {
    const disk = diskWith({ 'goalies@0': [ava], 'goalies@0.bak': '' });
    await disk.keyValues.setItem(`other/${PREFIX}teams@0`, '');
    expect(await disk.inTurn((operations) => operations.clear())).toBe(true);
    expect(disk.keys()).toEqual(['goalies@0.bak', 'other/teams@0', 'head']);
  });
});

describe.each(PHONES)('on %s, a write that lands but reports an error', (platform) => {
  test('reads as never tried, however often that happens', async () => {
    const disk = diskWith({ head: headAt(0), 'goalies@0': [ava] }, platform);
    disk.faults.falseErrors = 2;
    await expect(disk.put('goalies', bo)).rejects.toThrow('I/O error');
    await expect(disk.put('goalies', cy)).rejects.toThrow('I/O error');
    expect(await disk.getAll('goalies')).toEqual([ava]);
    await disk.put('goalies', cy);
    expect(await disk.getAll('goalies')).toEqual([ava, cy]);
  });

  test.each([
    ['alone', []],
    ['with other values', twoValues],
  ])('leaves no second game beside a retry that is stored %s', async (_, others) => {
    const disk = diskWith({ head: headAt(0) }, platform);
    disk.faults.falseErrors = 1;
    await expect(disk.put('games', game)).rejects.toThrow('I/O error');
    expect(await disk.getAll('games')).toEqual([]);
    await disk.apply([...others, putChange('games', { ...game, id: 'retry' })]);
    expect(await disk.afterRestart('games')).toMatchObject([{ id: 'retry' }]);
  });
});

describe('a change to what another tab has changed', () => {
  test('brings back no goalie, play or game that is gone', async () => {
    const disk = diskWith({ 'goalies@0': [ava], 'game/game@0': game });
    await disk.apply([patchChange('goalies', 'B', { name: 'Bo' })]);
    expect(await disk.getAll('goalies')).toEqual([ava]);
    await disk.otherTab.remove('events', 'p2');
    await disk.remove('events', 'p2');
    expect(await disk.getAll('events')).toMatchObject([{ id: 'p1' }]);
    await disk.remove('games', 'game');
    await expect(disk.apply([patchChange('games', 'game', { notes: 'Windy' })])).rejects.toThrow(
      'The game is no longer stored on this device.',
    );
  });

  const seen = gameOf('save clear goal');
  const corrected = withEntryFields(seen, 'p2', { type: 'turnover' });

  test('carries no stale copy of the fields that it does not alter', async () => {
    const disk = diskWith({ 'game/game@0': { ...seen, homeAway: 'away' } });
    await disk.apply(changesBetween(seen, corrected));
    expect(await disk.getAll('games')).toEqual([{ ...corrected, homeAway: 'away' }]);
  });

  test.each([
    ['added a play', gameOf('save clear goal soft'), '>A A:save A:turnover A:goal A:soft'],
    ['corrected the plays around it', gameOf('soft clear save'), '>A A:soft A:turnover A:save'],
    ['deleted the play before it', withoutPlay(seen, 'p1'), '>A A:goal A:turnover'],
    ['made the same fix', corrected, '>A A:save A:turnover A:goal'],
  ])('fixes only its own play, when the other has %s', async (_, stored, lines) => {
    const disk = diskWith({ 'game/game@0': stored });
    await disk.apply(changesBetween(seen, corrected));
    expect((await disk.getAll('games')).map(linesOf)).toEqual([lines]);
  });
});

test('each of 250 games is stored and read back once, though they go in batches', async () => {
  const games = Array.from({ length: 250 }, (_, index) => ({ ...game, id: `${index}` }));
  const disk = diskWith({});
  await disk.apply(games.map((each) => putChange('games', each)));
  expect(await disk.afterRestart('games')).toEqual(games);
  expect(jest.getTimerCount()).toBe(0);
});

test('a late write is not accepted once a later one to the same value has failed', async () => {
  const disk = diskWith({ head: headAt(0), 'goalies@0': [ava] }, 'ios');
  disk.faults.writeMs = 11_000;
  const late = disk.put('goalies', bo).catch((error) => error);
  await jest.runAllTimersAsync();
  disk.keyValues.revive();
  disk.keyValues.failNextWrite();
  await expect(disk.put('goalies', cy)).rejects.toThrow('Failed to write');
  (await late).accept();
  // Otherwise iOS's cache would show the write that failed.
  expect(await disk.getAll('goalies')).toEqual([ava]);
});

test('a value whose read never answers is called slow, and not damaged', async () => {
  const { keyValues } = diskWith({ 'goalies@0': [ava] });
  const getItem = (key) =>
    key.includes('goalies') ? new Promise(() => {}) : keyValues.getItem(key);
  const cause = createDatabase({ ...keyValues, getItem })
    .load()
    .catch(explainFailure);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await Promise.race([cause, 'no answer'])).toBe("The device's storage is not answering.");
});

test.each([
  [new DOMException('No room', 'QuotaExceededError'), strings.storage.full],
  [[new Error('Busy'), new Error('Failed to write manifest file.')], strings.storage.full],
  [[new Error('Busy'), new Error('Locked')], "The device's storage did not respond (Busy)."],
  [undefined, "The device's storage did not respond."],
])('failure %# is put into words', (failure, words) => {
  expect(explainFailure(failure)).toBe(words);
});
