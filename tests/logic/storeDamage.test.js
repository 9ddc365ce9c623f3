import * as redux from '../../src/redux';
import { strings } from '../../src/strings';
import { gameAboutToStart } from '../support/madeUpBackup';
import { linesOf } from '../support/scriptedGame';
import { phoneWith } from './phones';
import { startApp } from './startApp';

// A stored value that can't be read is "held" if the app had read it before, and else "missing".

jest.useFakeTimers();

const GAME = 'game/live';
const NO_DAMAGE = { held: [], missing: [] };
const sample = gameAboutToStart({ id: 'live', onGame: 2 });

let app;
const keyOf = (name) => app.keyValues.entries().find(([key]) => key.includes(`/${name}`))[0];
const spoil = (...names) => names.forEach((name) => app.keyValues.tamper(keyOf(name), '{"cut'));
const spoiledCount = () => app.keyValues.entries().filter(([, text]) => text === '{"cut').length;
const select = (selector) => selector(app.getState());
const damage = () => ({
  held: select(redux.selectHeldValues),
  missing: select(redux.selectMissingValues),
});

async function restartWithout(...names) {
  spoil(...names);
  app = await startApp(app.keyValues.restart());
}

beforeEach(async () => {
  app = await phoneWith(sample);
});

describe('a held copy', () => {
  test('takes taps, and is written over the damage only when the user says so', async () => {
    await app.run(redux.recordPlay('live', 'save'));
    spoil(GAME);
    await app.run(redux.recordPlay('live', 'clear'));
    expect(damage()).toEqual({ held: [GAME], missing: [] });
    expect(select(redux.selectWriteFailure)).toMatchObject({
      isDamaged: true,
      cause: strings.storage.held,
    });
    await app.run(redux.reload());
    expect(spoiledCount()).toBe(1);

    expect(await app.run(redux.storeHeldCopies())).toBe(true);
    expect([damage(), select(redux.selectWriteFailure)]).toEqual([NO_DAMAGE, null]);
    await app.run(redux.recordPlay('live', 'turnover'));
    await restartWithout();
    expect(app.records().games.map(linesOf)).toEqual(['>A A:save A:clear A:turnover']);
  });

  test('of each kind stays on screen when storage is read again, and can be stored', async () => {
    const before = app.records();
    spoil('goalies', 'preferences', GAME);
    await app.run(redux.reload());
    expect(damage()).toEqual({ held: ['goalies', 'preferences', GAME], missing: [] });
    expect(app.records()).toEqual(before);
    await app.run(redux.storeHeldCopies());
    expect(damage()).toEqual(NO_DAMAGE);
    await restartWithout();
    expect(app.records()).toEqual(before);
  });

  test('that could not be stored stays held, and its taps go on waiting', async () => {
    spoil('goalies', GAME);
    await app.run(redux.saveRecord('goalies', { name: 'Di' }, 'D'));
    await app.run(redux.recordPlay('live', 'save'));
    expect(damage().held).toEqual(['goalies', GAME]);
    app.keyValues.faults.failsToWrite = (key) => key.includes(GAME);
    expect(await app.run(redux.storeHeldCopies())).toBe(false);
    expect([damage().held, select(redux.selectHasUnsavedSteps)]).toEqual([[GAME], true]);
  });
});

describe('a missing value', () => {
  test('is never taken for an empty one, by a write or by another read', async () => {
    await restartWithout('goalies', GAME);
    expect(await app.run(redux.saveRecord('goalies', { name: 'Eve' }))).toBeNull();
    expect(select(redux.selectMessages).problem.body).toBe(strings.storage.damaged);
    await app.run(redux.reload());
    await app.run(redux.storeHeldCopies());
    expect([damage(), spoiledCount()]).toEqual([{ held: [], missing: ['goalies', GAME] }, 2]);
  });

  test('that is the preferences can be replaced by the choices made since', async () => {
    await restartWithout('preferences');
    await app.run(redux.choosePreferences({ placementPrompt: 'goals' }));
    expect(damage()).toEqual({ held: ['preferences'], missing: [] });
    await app.run(redux.storeHeldCopies());
    await restartWithout();
    expect(select(redux.selectPreferences).placementPrompt).toBe('goals');
  });

  test('that is the preferences stops no import, even one that brings a benchmark', async () => {
    await restartWithout('preferences');
    const preferences = { benchmarkGame: 'girls', benchmarkLevel: 'youth' };
    expect(await app.importText(JSON.stringify({ ...sample, preferences }))).toBe(true);
    expect(spoiledCount()).toBe(1);
  });

  test('is named when an export leaves it out', async () => {
    await restartWithout('seasons', GAME);
    expect(JSON.parse(await app.exportText(redux.exportBackup())).goalies).toHaveLength(4);
    expect(select(redux.selectMessages).problem).toEqual({
      title: 'This export is incomplete',
      body: expect.stringContaining("couldn't be read: 1 game, seasons."),
    });
  });

  test.each([
    [GAME, 4],
    ['preferences', 3],
  ])('stops a merge unless it is the preferences: %s', async (name, goaliesLeft) => {
    await restartWithout(name);
    await app.run(redux.mergeRecords('goalies', 'A', 'D'));
    expect(app.records().goalies).toHaveLength(goaliesLeft);
  });

  test('that is a game may use any goalie, so she is archived instead of deleted', async () => {
    await restartWithout('preferences', GAME);
    await app.run(redux.retireRecord('goalies', 'A'));
    expect(redux.selectRecord(app.getState(), 'goalies', 'A').archived).toBe(true);
  });

  test('stops an import until it is discarded, and the backup then brings it back', async () => {
    await restartWithout('seasons', GAME);
    expect(await app.importText(JSON.stringify(sample))).toBe(false);
    expect(select(redux.selectMessages).problem.body).toBe(strings.storage.needsMissing('seasons'));
    await app.run(redux.discardDamaged());
    expect([damage(), spoiledCount()]).toEqual([NO_DAMAGE, 0]);
    await app.importText(JSON.stringify(sample));
    expect(app.records()).toMatchObject({ games: [{ id: 'live' }], seasons: sample.seasons });
  });

  test('gives way to made-up names only once it is really discarded', async () => {
    await restartWithout('goalies');
    app.keyValues.failNextWrite();
    await app.run(redux.discardDamaged());
    expect(select(redux.selectMessages).problem.title).toBe('Nothing was deleted');
    expect(damage().missing).toEqual(['goalies']);
    await app.run(redux.discardDamaged());
    await restartWithout();
    expect(select(redux.selectNames).goalies).toEqual({ A: 'Goalie 1', B: 'Goalie 2' });
  });
});

test('a start that can read nothing says why, and Retry holds no empty copy', async () => {
  spoil('seasons');
  app.keyValues.faults.failsToRead = () => true;
  app = await startApp(app.keyValues);
  expect(select(redux.selectLoadFailure)).toMatch('did not respond (Row too big');
  await app.run(redux.reload());
  expect(select(redux.selectLoadFailure)).not.toBeNull();
  app.keyValues.revive();
  spoil(GAME);
  await app.run(redux.reload());
  expect(select(redux.selectLoadFailure)).toBeNull();
  expect(app.records().goalies).toHaveLength(4);
  expect(damage()).toEqual({ held: [], missing: ['seasons', GAME] });
});
