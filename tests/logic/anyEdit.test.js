import * as fc from 'fast-check';
import {
  activeGoalieOf,
  currentPeriodOf,
  eventsOf,
  goaliesWhoPlayed,
  lacksTime,
  minutesOf,
  nearestBreaks,
  scoreOf,
  stintsOf,
  sum,
  timelineOf,
} from '../../src/lacrosse';
import * as redux from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { startApp } from './startApp';

jest.useFakeTimers();

const thunks = { ...redux };
const sample = madeUpBackup(1, 1, { goalieCount: 3 });
const [first, second] = sample.goalies.map(({ id }) => id);
const start = {
  ...sample.games[0],
  status: 'in_progress',
  currentPeriod: 1,
  teamGoals: 0,
  periodMinutes: 12,
  goalieIds: [first, second],
};

const isLine = ({ type }) => type === 'goalie' || type === 'period';
const playIds = (entries) => entries.filter((entry) => !isLine(entry)).map(({ id }) => id);

/** The plays from the entry `id` on, up to the next line of a `type`. */
function runFrom(entries, id, type) {
  const rest = entries.slice(entries.findIndex((entry) => entry.id === id));
  const end = rest.findIndex((entry, index) => index > 0 && entry.type === type);
  return playIds(end < 0 ? rest : rest.slice(0, end));
}

// Each edit gives its thunk's arguments, or nothing where the screen would not offer it. It also
// names the only plays whose `goalieId`, `period` or `type` it may alter, and what it `removes`.
const EDITS = {
  recordPlay: ({ type }) => ({ args: [type] }),
  nextPeriod: () => ({ args: [] }),
  switchGoalie: ({ goalieId }) => ({ args: [goalieId] }),
  undoPlay: ({ game }) => ({ args: [], removes: game.tapOrder.slice(-1) }),
  deletePlay: ({ play }) => play && { args: [play.id], removes: [play.id] },
  correctPlay: ({ play, type }) => play && { args: [play.id, { type }], type: [play.id] },
  addMissedPlay: ({ play, period, type, coin }) => ({
    args: [play && coin ? { beforeId: play.id } : { period }, type],
  }),
  movePlayToPeriod: ({ play, period }) =>
    play && { args: [play.id, period], period: [play.id], goalieId: [play.id] },
  givePlayTo: ({ play, goalieId }) =>
    play && play.goalieId !== goalieId && { args: [play.id, goalieId], goalieId: [play.id] },
  putGoalieInFrom: ({ game, play, goalieId }) =>
    play && { args: [play.id, goalieId], goalieId: runFrom(game.timeline, play.id, 'goalie') },
  correctGoalieLine: ({ game, line, goalieId }) => ({
    args: [line.id, goalieId],
    goalieId: runFrom(game.timeline, line.id, 'goalie'),
  }),
  swapGoalies: ({ game, line, goalieId }) => ({
    args: [line.id, goalieId],
    goalieId: playIds(
      eventsOf(game).filter((play) => [goalieId, line.goalieId].includes(play.goalieId)),
    ),
  }),
  removeGoalieLine: ({ game, change }) =>
    change && {
      args: [change.id],
      removes: [change.id],
      goalieId: runFrom(game.timeline, change.id, 'goalie'),
    },
  timeGoalieLine: ({ change, clock }) => change && { args: [change.id, clock] },
  moveGoalieLineToBreak: ({ game, change }) =>
    change && {
      args: [change.id, nearestBreaks(game, change.id)[0]],
      goalieId: playIds(eventsOf(game).filter(({ period }) => period === change.period)),
    },
  beginNextPeriodAt: ({ game, play }) =>
    play && { args: [play.id], period: runFrom(game.timeline, play.id, 'period') },
  extendEarlierPeriodTo: ({ game, play }) =>
    play && { args: [play.id], period: runFrom([...game.timeline].reverse(), play.id, 'period') },
  removeLastPeriod({ game }) {
    const line = game.timeline.findLast(({ type }) => type === 'period');
    return (
      line && { args: [], removes: [line.id], period: runFrom(game.timeline, line.id, 'period') }
    );
  },
  timeEnding: ({ game, clock }) => ({
    args: [clock === undefined ? undefined : { period: currentPeriodOf(game), clock }],
  }),
  setScore: ({ pick, coin }) => ({
    args: [{ team: pick % 3, opponent: pick % 5, isConfirmed: coin }],
  }),
  editGame: ({ game, goalieId, coin, pick }) => ({
    args: [
      {
        goalies: { added: [], removed: [goalieId] },
        periodFormat: coin ? 'halves' : '',
        periodMinutes: 10 + (pick % 3),
      },
    ],
    removes: game.timeline.filter((entry) => entry.goalieId === goalieId).map(({ id }) => id),
  }),
};

const anyStep = fc.record({
  name: fc.oneof(
    fc.constantFrom('recordPlay', 'recordPlay', 'nextPeriod', 'timeGoalieLine'),
    fc.constantFrom(...Object.keys(EDITS), 'merge', 'end and reopen', 'backup'),
  ),
  type: fc.constantFrom('save', 'goal_against', 'clear', 'team_goal'),
  clock: fc.constantFrom(undefined, 0, 60, 300, 600, 720),
  pick: fc.nat(999),
  coin: fc.boolean(),
});

const periodsIn = (game) => (game.periodFormat ? [1, 2, 5] : [1, 2, 3, 4, 5]);

function expectPlaysToMatchLines(game) {
  const { timeline, goalieIds } = game;
  const stateAt = (index) => {
    const upToIt = timeline.slice(0, index + 1);
    const goalieId = upToIt.findLast(({ type }) => type === 'goalie').goalieId;
    return [goalieId, periodsIn(game)[upToIt.filter(({ type }) => type === 'period').length]];
  };
  const events = eventsOf(game);
  expect(events.map(({ goalieId, period }) => [goalieId, period])).toEqual(
    events.map(({ id }) => stateAt(timeline.findIndex((entry) => entry.id === id))),
  );
  expect([activeGoalieOf(game), currentPeriodOf(game)]).toEqual(stateAt(timeline.length - 1));
  expect([...game.tapOrder].sort()).toEqual(playIds(timeline).sort());
  expect(new Set(timeline.map(({ id }) => id)).size).toBe(timeline.length);
  expect(timelineOf(game).filter(({ goalieId }) => !goalieIds.includes(goalieId))).toEqual([]);
  expect(scoreOf(game).team).toBeGreaterThanOrEqual(0);
}

function expectOnlyNamedToMove(game, next, { removes = [], ...named }) {
  const after = new Map(timelineOf(next).map((entry) => [entry.id, entry]));
  const kept = timelineOf(game).filter(({ id }) => !removes.includes(id));
  const isUnnamedMove = (play) => (field) =>
    play[field] !== after.get(play.id)[field] && !named[field]?.includes(play.id);
  expect(kept.filter(({ id }) => !after.has(id))).toEqual([]);
  expect(
    kept.filter(
      (entry) => !isLine(entry) && ['goalieId', 'period', 'type'].some(isUnnamedMove(entry)),
    ),
  ).toEqual([]);
}

/** The seconds that the game lasted by its own ending, or undefined where it does not say. */
function lengthOf(game) {
  const { ending, periodMinutes } = game;
  const [length, periods] = [periodMinutes * 60, periodsIn(game)];
  const regulation = (periods.length - 1) * length;
  if (ending?.period !== currentPeriodOf(game)) {
    return currentPeriodOf(game) < periods.at(-2) ? undefined : regulation;
  }
  return ending.period === 5 ? regulation + ending.clock : ending.period * length - ending.clock;
}

/** Gives whether every goalie's minutes were known. */
function expectMinutesToSum(inProgress) {
  const game = { ...inProgress, status: 'final' };
  const seconds = sum(game.goalieIds.map((id) => minutesOf([game], id)?.seconds ?? 0));
  const areAllKnown = !goaliesWhoPlayed(game).some((id) => lacksTime(game, id));
  if (areAllKnown && lengthOf(game) !== undefined) expect(seconds).toBe(lengthOf(game));
  return areAllKnown && goaliesWhoPlayed(game).length > 1;
}

test('after any edits in any order, plays match their lines and only what was named has moved', async () => {
  const tookEffect = new Set();
  let timedSharedGames = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 50 }), async (steps) => {
      const app = await startApp();
      await app.importText(JSON.stringify({ ...sample, games: [start], events: [] }));
      const gameIn = (some) => thunks.selectGame(some.getState(), start.id);
      const run = (name, ...args) => app.run(thunks[name](start.id, ...args));

      for (const { name, ...choice } of steps) {
        const game = gameIn(app);
        const oneOf = (items) => items[choice.pick % items.length];
        const roster = app.records().goalies.map(({ id }) => id);
        const lines = stintsOf(game).map(({ line }) => line);
        const edit = EDITS[name]?.({
          ...choice,
          game,
          goalieId: roster[Math.floor(choice.pick / 7) % roster.length],
          play: oneOf(eventsOf(game)),
          line: oneOf(lines),
          change: oneOf(lines.slice(1)),
          period: oneOf(periodsIn(game).filter((period) => period <= currentPeriodOf(game))),
        });
        if (edit) {
          await run(name, ...edit.args);
          expectOnlyNamedToMove(game, gameIn(app), edit);
          if (gameIn(app) !== game) tookEffect.add(name);
          const { waysBack } = thunks.selectSession(app.getState(), start.id);
          if (choice.pick % 5 === 0 && waysBack.at(-1)?.game === game) {
            await run('stepBack');
            expect(gameIn(app)).toEqual({ ...game, updatedAt: expect.any(String) });
          }
        } else if (name === 'merge' && roster.length > 2) {
          await app.run(thunks.mergeRecords('goalies', second, first));
          expectOnlyNamedToMove(game, gameIn(app), {
            goalieId: playIds(eventsOf(game).filter(({ goalieId }) => goalieId === second)),
          });
        } else if (name === 'end and reopen') {
          await run('endGame');
          await run('reopenGame');
          expect(gameIn(app).timeline).toEqual(game.timeline);
        } else if (name === 'backup') {
          const other = await startApp();
          await other.importText(await app.exportText(thunks.exportBackup()));
          expect(gameIn(other)).toStrictEqual(game);
        }
        expectPlaysToMatchLines(gameIn(app));
        if (expectMinutesToSum(gameIn(app))) timedSharedGames += 1;
      }
      expect(gameIn(await startApp(app.keyValues.restart()))).toEqual(gameIn(app));
    }),
    { seed: 2027, numRuns: 60 },
  );
  // The mutation run tries too few cases to meet every kind of edit.
  if (process.env.FEW_CASES) return;
  expect([...tookEffect].sort()).toEqual(Object.keys(EDITS).sort());
  expect(timedSharedGames).toBeGreaterThan(20);
});
