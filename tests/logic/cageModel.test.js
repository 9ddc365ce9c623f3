import * as fc from 'fast-check';
import { activeGoalieOf, isPlay, periodsInCage, timelineOf } from '../../src/lacrosse';
import {
  addMissedPlay,
  deletePlay,
  nextPeriod,
  putGoalieInFrom,
  recordPlay,
  removeLastPeriod,
  selectGame,
  stepBack,
  switchGoalie,
} from '../../src/redux';
import { madeUpBackup } from '../support/madeUpBackup';
import { startApp } from './startApp';

jest.useFakeTimers();

const sample = madeUpBackup(1, 1, { goalieCount: 3 });
const goalieIds = sample.goalies.map(({ id }) => id);
const start = { ...sample.games[0], status: 'in_progress', currentPeriod: 1, teamGoals: 0 };

// What really happened: in each of four periods, one or two goalies, each with some plays.
const anyStint = fc.record({
  goalieId: fc.constantFrom(...goalieIds),
  plays: fc.array(fc.constantFrom('save', 'goal_against', 'clear'), { minLength: 1, maxLength: 3 }),
  // How the scorer got it in.
  switchIs: fc.constantFrom('on time', 'before Period +', 'missed', 'a play late'),
  slip: fc.constantFrom('none', 'missed play', 'false play', 'false switch', 'false Period +'),
});
const anyGame = fc.array(fc.array(anyStint, { minLength: 1, maxLength: 2 }), {
  minLength: 4,
  maxLength: 4,
});

test('whatever the scorer misses and then fixes, each goalie has her own plays and periods', () =>
  fc.assert(
    fc.asyncProperty(anyGame, async (periods) => {
      let lastId = 0;
      const app = await startApp(undefined, () => `play-${(lastId += 1)}`);
      await app.importText(JSON.stringify({ ...sample, games: [start], events: [] }));
      const act = (thunk, ...args) => app.dispatch(thunk(start.id, ...args));
      const tap = (type) => act(recordPlay, type) && `play-${lastId}`;
      const shown = () => selectGame(app.getState(), start.id);
      const laterFixes = [];

      for (const [index, stints] of periods.entries()) {
        if (index > 0 && stints[0].switchIs === 'before Period +')
          act(switchGoalie, stints[0].goalieId);
        if (index > 0) act(nextPeriod);
        for (const { goalieId, plays, switchIs, slip } of stints) {
          if (switchIs !== 'missed' && switchIs !== 'a play late') act(switchGoalie, goalieId);
          const firstId = tap(plays[0]);
          const wasWrong = activeGoalieOf(shown()) !== goalieId;
          if (switchIs === 'a play late') act(switchGoalie, goalieId);
          const [missed, ...rest] = plays.slice(1);
          if (missed && !(slip === 'missed play' && rest.length > 0)) tap(missed);
          const restIds = rest.map(tap);
          if (slip === 'missed play' && rest.length > 0) {
            laterFixes.push(() => act(addMissedPlay, { beforeId: restIds[0] }, missed));
          }
          if (slip === 'false play') laterFixes.push(act.bind(null, deletePlay, tap('turnover')));
          if (wasWrong) {
            // Every fix can be taken back, and then made again.
            const before = shown();
            act(putGoalieInFrom, firstId, goalieId);
            act(stepBack);
            expect(shown()).toEqual({ ...before, updatedAt: expect.any(String) });
            act(putGoalieInFrom, firstId, goalieId);
          }
          if (slip === 'false switch') {
            act(
              switchGoalie,
              goalieIds.find((id) => id !== goalieId),
            );
            act(switchGoalie, goalieId);
          }
          if (slip === 'false Period +') act(nextPeriod) && act(removeLastPeriod);
          expect(activeGoalieOf(shown())).toBe(goalieId);
        }
      }
      laterFixes.forEach((fix) => fix());

      await jest.runAllTimersAsync();
      const game = selectGame((await startApp(app.keyValues.restart())).getState(), start.id);
      expect(game).toEqual(shown());
      const plays = timelineOf(game).filter((entry) => isPlay(entry) && entry.type !== 'team_goal');
      expect(plays.map(({ period, goalieId, type }) => [period, goalieId, type])).toEqual(
        periods.flatMap((stints, index) =>
          stints.flatMap((stint) => stint.plays.map((type) => [index + 1, stint.goalieId, type])),
        ),
      );
      for (const id of goalieIds) {
        const hers = [1, 2, 3, 4].filter((period) =>
          periods[period - 1].some(({ goalieId }) => goalieId === id),
        );
        expect(periodsInCage(game, id)).toEqual(hers);
      }
    }),
    { seed: 2027, numRuns: 150 },
  ));
