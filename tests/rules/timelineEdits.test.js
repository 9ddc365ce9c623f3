import {
  activeGoalieOf,
  countInOtherPeriod,
  currentPeriodOf,
  eventsOf,
  formatScore,
  mergeInGame,
  nextChangeTime,
  patchGame,
  playsReassigned,
  runningScores,
  shownTimelineOf,
  withCorrectedPlay,
  withEarlierPeriodThrough,
  withGoalieFor,
  withGoalieFrom,
  withGoalieList,
  withGoaliesReplaced,
  withMissedPlay,
  withNextPeriodFrom,
  withoutLastPeriod,
  withoutPlay,
  withPlayMovedTo,
} from '../../src/lacrosse';
import { lastChangeOf } from '../../src/lacrosse/game/game';
import { gameOf, linesOf, playOn } from '../support/scriptedGame';

test("the spec's fields follow from the timeline", () => {
  const game = gameOf('save/low_left + B goal + C');
  const shared = { gameId: 'game', createdAt: game.startedAt };
  expect(eventsOf(game)).toEqual([
    { ...shared, id: 'p1', goalieId: 'A', period: 1, type: 'save', placement: 'low_left' },
    { ...shared, id: 'p2', goalieId: 'B', period: 2, type: 'goal_against' },
  ]);
  expect([activeGoalieOf(game), currentPeriodOf(game)]).toEqual(['C', 3]);
});

test('a repeating line is kept, and not shown', () => {
  const game = withGoalieFrom(gameOf('save goal B@5:00 save'), 'p2', 'B');
  expect(linesOf(game)).toBe('>A A:save >B B:goal >B@300 B:save');
  expect(shownTimelineOf(game).map(({ id }) => id)).toEqual([1, 'p1', 3, 'p2', 'p3']);
});

test('a short relief that is marked later moves only its own plays', () => {
  const game = gameOf('save goal ours save + + B save');
  const next = withGoalieFrom(withGoalieFrom(game, 'p2', 'B'), 'p4', 'A');
  expect(linesOf(next)).toBe('>A A:save >B B:goal B:ours >A A:save Q2 Q3 >B B:save');
  expect(playsReassigned(game, next).map(({ id }) => id)).toEqual(['p2']);
});

test.each([
  ['save goal save', 'B', '>A A:save >B B:goal >A A:save'],
  ['save goal', 'D', '>A A:save >D D:goal >A'],
  ['save goal C save', 'B', '>A A:save >B B:goal >C C:save'],
  ['save B@5:00 goal save', 'A', '>A A:save A:goal >B@300 B:save'],
  ['save B@5:00 goal save', 'C', '>A A:save >B@300 >C C:goal >B B:save'],
])('in "%s", giving only the goal to %s makes "%s"', (script, goalieId, lines) => {
  const next = withGoalieFor(gameOf(script), 'p2', goalieId);
  expect(linesOf(next)).toBe(lines);
  expect(next.goalieIds).toContain(goalieId);
});

test('two goalies who were reversed swap, and the change keeps its time', () =>
  expect(linesOf(withGoaliesReplaced(gameOf('save B@5:00 goal C'), { A: 'B', B: 'A' }))).toBe(
    '>B B:save >A@300 A:goal >C',
  ));

test.each([
  ['+ + B save goal', withoutLastPeriod, '>A Q2 >B B:save B:goal', 2, 1],
  ['save +', withoutLastPeriod, '>A A:save', 0, 0],
  ['save goal B save', withNextPeriodFrom, '>A A:save Q2 A:goal >B B:save', 2, 1],
  ['save goal + save +', withNextPeriodFrom, '>A A:save Q2 A:goal A:save Q3', 1, 0],
  ['+ B save goal save +', withEarlierPeriodThrough, '>A >B B:save B:goal Q2 B:save Q3', 2, 1],
])(
  'in "%s", %p at the second play moves no play to another goalie',
  (script, edit, expected, plays, lines) => {
    const game = gameOf(script);
    const next = edit(game, 'p2');
    expect([linesOf(next), countInOtherPeriod(game, next)]).toEqual([expected, { plays, lines }]);
  },
);

describe('a missed play', () => {
  const withMissed = (game, place, type = 'clear') =>
    withMissedPlay(game, place, { id: 'new', type });

  test.each([
    [{ untappedGoalsAgainst: 1 }, 'goal_against', '1–2'],
    [{ untappedGoalsAgainst: 1 }, 'team_goal', '2–2'],
    [{ untappedGoals: 2 }, 'team_goal', '3–1'],
    [{ untappedGoals: 2 }, 'goal_against', '3–2'],
  ])('in a game of 1–1 with %j, is no second count of a %s', (fields, type, score) =>
    expect(formatScore(withMissed(gameOf('ours goal', fields), { period: 1 }, type))).toBe(score),
  );

  test.each([
    ['save + B save', { period: 1 }, '>A A:save A:clear Q2 >B B:save'],
    ['save B + save', { period: 1 }, '>A A:save A:clear >B Q2 B:save'],
    ['save B@1:00 + save', { period: 1 }, '>A A:save >B@60 B:clear Q2 B:save'],
    ['save + B + save', { period: 2 }, '>A A:save Q2 >B B:clear Q3 B:save'],
    ['save save B', { period: 1 }, '>A A:save A:save >B B:clear'],
    ['save B save', { beforeId: 'p2' }, '>A A:save >B B:clear B:save'],
  ])('added to "%s" at %j makes "%s", and is the next to undo', (script, place, lines) => {
    const next = withMissed(gameOf(script), place);
    expect([linesOf(next), eventsOf(next).map(({ id }) => id)]).toEqual([
      lines,
      ['p1', 'p2', 'new'],
    ]);
    expect(withoutPlay(next, 'new')).toEqual(gameOf(script));
  });
});

describe('a corrected play', () => {
  test.each([
    ['p2', 1, '>A A:save A:goal Q2 >B'],
    ['p1', 2, '>A Q2 >B B:goal B:save'],
  ])('%s moved alone to period %i goes to whoever was in then', (id, period, lines) => {
    const next = withPlayMovedTo(gameOf('save + B goal'), id, period);
    expect([linesOf(next), next.tapOrder]).toEqual([lines, ['p1', 'p2']]);
  });

  test('keeps its placement only while it is a shot', () => {
    const placementAs = (type) =>
      eventsOf(withCorrectedPlay(gameOf('save/low_left'), 'p1', { type }))[0].placement;
    expect([placementAs('goal_against'), placementAs('clear')]).toEqual(['low_left', undefined]);
  });

  test('never leaves our score below 0, and the next Team Goal counts', () => {
    const game = gameOf('ours', { untappedGoals: -1 });
    for (const next of [
      withoutPlay(game, 'p1'),
      withCorrectedPlay(game, 'p1', { type: 'clear' }),
    ]) {
      expect([next, playOn(next, 'ours')].map(formatScore)).toEqual(['0–0', '1–0']);
    }
  });
});

test('a change made at the half stays there when the second quarter loses its only play', () => {
  const game = gameOf('save + goal B C + save');
  expect(linesOf(withoutPlay(game, 'p2'))).toBe('>A A:save Q2 Q3 >B >C C:save');
  expect(linesOf(withPlayMovedTo(game, 'p2', 1))).toBe('>A A:save A:goal Q2 Q3 >B >C C:save');
  expect(linesOf(withoutPlay(game, 'p1'))).toBe('>A Q2 A:goal >B >C Q3 C:save');
});

test('each goal has the score that it made', () =>
  expect(Object.fromEntries(runningScores(gameOf('goal save + ours B soft')))).toEqual({
    p1: '0–1',
    p3: '1–1',
    p4: '1–2',
  }));

describe('a game', () => {
  const game = gameOf('save B C goal');

  test('loses a goalie and her line only if she has no play and is not in', () => {
    const next = withGoalieList(playOn(game, 'D'), { added: ['E', 'C'], removed: ['A', 'B', 'D'] });
    expect([next.goalieIds, linesOf(next)]).toEqual([
      ['A', 'C', 'D', 'E'],
      '>A A:save >C C:goal >D',
    ]);
  });

  test('still starts with a goalie line when it loses its starter', () =>
    expect(linesOf(withGoalieList(gameOf('+ B@5:00 save'), { added: [], removed: ['A'] }))).toBe(
      '>B Q2 B:save',
    ));

  test('drops a blank field, and keeps its format once it has a third period', () => {
    expect(patchGame({ ...game, notes: 'Wet' }, { notes: '' })).toStrictEqual(game);
    expect(patchGame(game, { periodFormat: 'halves' }).periodFormat).toBe('halves');
    expect(patchGame(gameOf('+ +'), { periodFormat: 'halves' })).not.toHaveProperty('periodFormat');
  });

  test('never gets an earlier time of last change', () => {
    const [earlier, later] = ['2020-01-01T00:00:00.000Z', '2999-01-01T00:00:00.000Z'];
    expect(patchGame(game, { updatedAt: earlier }).updatedAt).toBe(game.updatedAt);
    expect(patchGame(game, { updatedAt: later }).updatedAt).toBe(later);
    const tappedLater = gameOf('save', { startedAt: later });
    expect(lastChangeOf(tappedLater)).toBe(later);
    expect(nextChangeTime(tappedLater)).toBe('2999-01-01T00:00:00.001Z');
    expect(
      Date.now() - Date.parse(nextChangeTime(gameOf('', { updatedAt: earlier }))),
    ).toBeLessThan(60_000);
  });

  test('merges a goalie or a team, and not the other kind with that id', () => {
    const merged = mergeInGame(game, { kind: 'goalies', fromId: 'C', intoId: 'A' });
    expect([linesOf(merged), merged.goalieIds]).toEqual(['>A A:save >B >A A:goal', ['A', 'B']]);
    expect(mergeInGame(game, { kind: 'goalies', fromId: 'us', intoId: 'A' })).toStrictEqual(game);
    expect(mergeInGame(game, { kind: 'teams', fromId: 'them', intoId: 'x' })).toEqual({
      ...game,
      opponentId: 'x',
    });
    expect(mergeInGame(game, { kind: 'teams', fromId: 'us', intoId: 'x' })).toEqual({
      ...game,
      teamId: 'x',
    });
  });
});
