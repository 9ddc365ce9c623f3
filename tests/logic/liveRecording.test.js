import * as fc from 'fast-check';
import {
  activeGoalieOf,
  currentPeriodOf,
  EVENT_TYPE_IDS,
  eventsOf,
  formatScore,
} from '../../src/lacrosse';
import {
  deletePlay,
  editGame,
  mergeRecords,
  nextPeriod,
  stepBack,
  recordPlay,
  selectGame,
  selectWriteFailure,
  storeWaiting,
  switchGoalie,
  undoPlay,
} from '../../src/redux';
import { activeStats } from '../../src/screens/LiveGameScreen/activeStats';
import { createDatabase } from '../../src/storage/database';
import { madeUpBackup } from '../support/madeUpBackup';
import { createMemoryStore } from '../support/memoryStore';
import { startApp } from './startApp';

jest.useFakeTimers();

const sample = madeUpBackup(1);
const goalieIds = sample.goalies.map((goalie) => goalie.id);
const game = { ...sample.games[0], status: 'in_progress', currentPeriod: 1, teamGoals: 0 };
const OVERTIME = 5;

const summaryOf = (stored) => ({
  plays: eventsOf(stored).map(({ id, type, goalieId, period }) => ({ id, type, goalieId, period })),
  goalieId: activeGoalieOf(stored),
  period: currentPeriodOf(stored),
});

/** What the header should say, counted from the model's plays by their names alone. */
function headerOf({ plays, goalieId }) {
  const count = (some, name) => some.filter(({ type }) => name.test(type)).length;
  const own = plays.filter((play) => play.goalieId === goalieId);
  const CONCEDED = /goal_against$|^should_save_goal$/;
  const [saves, goalsAgainst] = [count(own, /save$/), count(own, CONCEDED)];
  const shots = saves + goalsAgainst;
  const savePct = shots === 0 ? null : Math.round((1000 * saves) / shots) / 10;
  const score = `${count(plays, /^team_goal$/)}–${count(plays, CONCEDED)}`;
  return { saves, goalsAgainst, shots, savePct, score };
}

/** A live game beside a simple model of it. Each step acts on both and does not wait for writes. */
async function startGame() {
  const keyValues = createMemoryStore();
  let lastId = 0;
  const newId = () => `play-${(lastId += 1)}`;
  let app = await startApp(keyValues, newId);
  await app.importText(JSON.stringify({ ...sample, games: [game], events: [] }));

  const model = { plays: [], goalieId: goalieIds[0], period: 1 };
  let removed = [];
  let undosInARow = 0;
  const act = (thunk, ...args) => app.dispatch(thunk(game.id, ...args));
  const takeOut = (index, byUndo) =>
    removed.push({ index, byUndo, play: model.plays.splice(index, 1)[0] });

  const steps = {
    tap(type) {
      act(recordPlay, type);
      const { goalieId, period } = model;
      model.plays.push({ id: `play-${lastId}`, type, goalieId, period });
      removed = [];
      undosInARow = 0;
    },
    undo() {
      act(undoPlay);
      if (model.plays.length === 0 || undosInARow === 20) return;
      takeOut(model.plays.length - 1, true);
      undosInARow += 1;
    },
    putBack() {
      const last = removed.pop();
      if (!last) return;
      act(stepBack);
      model.plays.splice(last.index, 0, last.play);
      undosInARow -= Number(last.byUndo);
    },
    remove(index) {
      act(deletePlay, model.plays[index]?.id);
      if (model.plays[index]) takeOut(index, false);
    },
    switchTo(goalieId) {
      if (act(switchGoalie, goalieId)) removed = [];
      model.goalieId = goalieId;
    },
    endPeriod() {
      if (act(nextPeriod)) removed = [];
      model.period = Math.min(OVERTIME, model.period + 1);
    },
    failOnce: () => keyValues.failNextWrite(),
    failAfter: (writes) => keyValues.killAfterWrites(writes),
    wait: (millis) => jest.advanceTimersByTimeAsync(millis),
    async restart() {
      keyValues.revive();
      await app.run(storeWaiting());
      expect(selectWriteFailure(app.getState())).toBeNull();
      app = await startApp(keyValues, newId);
      removed = [];
      undosInARow = 0;
    },
  };
  return {
    app,
    steps,
    model,
    shown: () => summaryOf(selectGame(app.getState(), game.id)),
    header() {
      const shown = selectGame(app.getState(), game.id);
      return { ...activeStats(shown), score: formatScore(shown) };
    },
    stored: async () => summaryOf((await createDatabase(keyValues).load()).games[0]),
    trouble: () => selectWriteFailure(app.getState()),
  };
}

const type = fc.constantFrom(...EVENT_TYPE_IDS);
const goalieId = fc.constantFrom(...goalieIds);
const index = fc.nat(12);
const step = (name, argument = fc.constant(), mostTimes = 1) =>
  fc.tuple(fc.constant(name), argument, fc.integer({ min: 1, max: mostTimes }));
const anyStep = fc.oneof(
  { weight: 2, arbitrary: step('tap', type, 25) },
  step('undo', undefined, 25),
  step('putBack', undefined, 5),
  step('remove', index),
  step('switchTo', goalieId),
  step('endPeriod', undefined, 2),
  step('failOnce'),
  step('failAfter', fc.nat(2)),
  { weight: 2, arbitrary: step('wait', fc.constantFrom(0, 300, 700)) },
  step('restart'),
);

test('any run of taps, corrections, failed writes and restarts matches the model', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 30, size: 'max' }), async (script) => {
      const { steps, model, shown, header, stored, trouble } = await startGame();
      for (const [name, argument, times] of script) {
        await Promise.all(Array.from({ length: times }, () => steps[name](argument)));
        expect(shown()).toEqual(model);
        expect(header()).toMatchObject(headerOf(model));
      }
      await jest.runAllTimersAsync();
      // Whatever is shown is stored, unless the user is told that it is not.
      if (!trouble()) expect(await stored()).toEqual(model);
      await steps.restart();
      expect(shown()).toEqual(model);
    }),
    { seed: 2026, numRuns: 60 },
  ));

test('undo stops after 20 in a row, and a tap starts a new run', async () => {
  const { steps, shown } = await startGame();
  for (let taps = 0; taps < 25; taps += 1) steps.tap('save');
  for (let undos = 0; undos < 25; undos += 1) steps.undo();
  expect(shown().plays).toHaveLength(5);
  steps.tap('clear');
  steps.undo();
  steps.undo();
  await steps.restart();
  expect(shown().plays).toHaveLength(4);
});

test('a failed write is shown, and tried again after 600 ms', async () => {
  const { steps, stored, trouble } = await startGame();
  steps.failOnce();
  steps.tap('save');
  await steps.wait(599);
  expect(trouble()).toMatchObject({ isRetrying: true });
  expect((await stored()).plays).toHaveLength(0);
  await steps.wait(1);
  expect(trouble()).toBeNull();
  expect((await stored()).plays).toHaveLength(1);
});

const laterCopy = { ...game, notes: 'From the coach', updatedAt: '2099-01-01T00:00:00.000Z' };

test.each([
  ['an edit in its form', (app) => app.run(editGame(game.id, { notes: 'Windy' }))],
  [
    'an import',
    (app) => app.importText(JSON.stringify({ ...sample, games: [laterCopy], events: [] })),
  ],
  ['a merge of its goalie', (app) => app.run(mergeRecords('goalies', goalieIds[0], goalieIds[1]))],
])("a game's way back does not survive %s", async (_, change) => {
  const { app, steps } = await startGame();
  const current = () => selectGame(app.getState(), game.id);
  steps.tap('save');
  steps.undo();
  const undone = current();
  await change(app);
  const changed = current();
  expect({ ...changed, updatedAt: undone.updatedAt }).not.toEqual(undone);
  await app.run(stepBack(game.id));
  expect(current()).toBe(changed);
});
