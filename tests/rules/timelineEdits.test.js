import {
  changeGoalies,
  goaliesWhoCouldGoIn,
  lastChangeOf,
  mergeInGame,
  nextChangeTime,
  patchGame,
  periodsThatCouldBegin,
  withChangeBefore,
  withCorrectedChange,
  withCorrectedPlay,
  withGoalies,
  withoutChange,
  withoutPlay,
  withPeriodBefore,
  withPlayAtEndOf,
  withPlayBefore,
} from '../../src/lacrosse';
import { gameOf, linesOf, playOn, withoutChanges } from '../support/scriptedGame';

const CLEAR = { id: 'new', type: 'clear' };
const standing = (game) => `${linesOf(game)} | ${game.activeGoalieId} in ${game.currentPeriod}`;
const tapOrder = (game) => game.events.map(({ id }) => id).join(' ');

test.each([
  [
    'a missed switch',
    'save goal + ours save',
    'p2',
    'B',
    'Q1 >A A:save >B B:goal Q2 B:ours B:save | B in 2',
  ],
  [
    'a late switch',
    'save goal + save B save',
    'p2',
    'B',
    'Q1 >A A:save >B B:goal Q2 B:save B:save | B in 2',
  ],
  ['an early switch', 'save B goal + save', 'p3', 'B', 'Q1 >A A:save A:goal Q2 >B B:save | B in 2'],
  ['a wrong starter', 'save goal', 'p1', 'B', 'Q1 >B B:save B:goal | B in 1'],
  ['the wrong reliever', 'save + B! goal', 'p2', 'C', 'Q1 >A A:save Q2 >C C:goal | C in 2'],
  ['a switch that never was', 'save B goal', 'p2', 'A', 'Q1 >A A:save A:goal | A in 1'],
  [
    'a starter who came back',
    'save B goal save',
    'p3',
    'A',
    'Q1 >A A:save >B B:goal >A A:save | A in 1',
  ],
  [
    'one between two others',
    'save goal C save',
    'p2',
    'B',
    'Q1 >A A:save >B B:goal >C C:save | C in 1',
  ],
  [
    'a clock, kept in its period',
    'save goal B@5:00',
    'p2',
    'B',
    'Q1 >A A:save >B@300 B:goal | B in 1',
  ],
  [
    'a clock, dropped in another',
    'save goal + B@5:00',
    'p2',
    'B',
    'Q1 >A A:save >B B:goal | B in 2',
  ],
  ['after a timed change', 'save B@5:00 goal', 'p2', 'C', 'Q1 >A A:save >B@300 >C C:goal | C in 1'],
  [
    'after a change at the break',
    'save B + goal',
    'p2',
    'C',
    'Q1 >A A:save >B Q2 >C C:goal | C in 2',
  ],
])('"went in before this play" fixes %s', (_, script, playId, goalieId, expected) =>
  expect(standing(withChangeBefore(gameOf(script), playId, goalieId))).toBe(expected),
);

test('an imported game gets lines for what its plays show, once one is needed', () => {
  const game = withoutChanges(gameOf('ours B ours goal save + ours C save goal'));
  expect(linesOf(withChangeBefore(game, 'p7', 'A'))).toBe(
    'Q1 >B A:ours B:ours B:goal B:save Q2 B:ours >C C:save >A A:goal',
  );
  expect(standing(playOn(withoutChanges(gameOf('ours')), '+ - B'))).toBe(
    'Q1 >A A:ours >B | B in 1',
  );
  expect(withoutPlay(game, 'p1')).not.toHaveProperty('goalieChanges');
});

test.each([
  ['save goal', 'p1', 'B C'],
  ['save goal', 'p2', 'B C'],
  ['save B goal save', 'p2', 'A C'],
  ['save B goal save', 'p3', 'A B C'],
])('in "%s", before %s could have gone in: %s', (script, playId, goalies) =>
  expect(goaliesWhoCouldGoIn(gameOf(script), playId).join(' ')).toBe(goalies),
);

test("a play given to a goalie who was not in can still get her change, and keeps others' plays", () => {
  const game = withCorrectedPlay(gameOf('save goal save'), 'p2', { goalieId: 'B' });
  expect(goaliesWhoCouldGoIn(game, 'p2')).toEqual(['A', 'B', 'C']);
  expect(linesOf(withChangeBefore(game, 'p1', 'C'))).toBe('Q1 >C C:save B:goal C:save');
});

describe('a line', () => {
  const game = gameOf('save B goal + save C goal');

  test.each([
    [0, { goalieId: 'C' }, 'Q1 >C C:save >B B:goal Q2 B:save >C C:goal | C in 2'],
    [1, { goalieId: 'B', clock: 90 }, 'Q1 >A A:save >B@90 B:goal Q2 B:save >C C:goal | C in 2'],
    [1, { goalieId: 'C' }, 'Q1 >A A:save >C C:goal Q2 C:save C:goal | C in 2'],
    [2, { goalieId: 'A' }, 'Q1 >A A:save >B B:goal Q2 B:save >A A:goal | A in 2'],
  ])('%i corrected to %j takes its plays along', (number, fields, expected) =>
    expect(standing(withCorrectedChange(game, number, fields))).toBe(expected),
  );

  test.each([
    [1, 'Q1 >A A:save A:goal Q2 A:save >C C:goal | C in 2'],
    [2, 'Q1 >A A:save >B B:goal Q2 B:save B:goal | B in 2'],
  ])('%i removed gives its plays to the goalie before', (number, expected) =>
    expect(standing(withoutChange(game, number))).toBe(expected),
  );

  test('keeps its place when plays around it go', () =>
    expect(linesOf(withoutPlay(withoutPlay(game, 'p1'), 'p4'))).toBe(
      'Q1 >A >B B:goal Q2 B:save >C',
    ));
});

test.each([
  ['never tapped', 'save goal B save', 'p2', 2, 'Q1 >A A:save Q2 A:goal >B B:save | B in 2'],
  ['tapped late', 'save goal + ours', 'p2', 2, 'Q1 >A A:save Q2 A:goal A:ours | A in 2'],
  ['missed long ago', 'save goal + + ours', 'p2', 2, 'Q1 >A A:save Q2 A:goal Q3 A:ours | A in 3'],
  ['tapped early', 'save + B! goal ours', 'p3', 2, 'Q1 >A A:save >B B:goal Q2 B:ours | B in 2'],
])('"began before this play" fixes a Period + %s', (_, script, playId, period, expected) =>
  expect(standing(withPeriodBefore(gameOf(script), playId, period))).toBe(expected),
);

test.each([
  ['save goal', 'p2', [2]],
  ['save + B goal ours', 'p2', [3]],
  ['save + B goal ours', 'p3', [2, 3]],
  ['+ save', 'p1', [3]],
  ['+ + + + save', 'p1', []],
])('in "%s", before %s could have begun %j', (script, playId, periods) =>
  expect(periodsThatCouldBegin(gameOf(script), playId)).toEqual(periods),
);

describe('a missed play', () => {
  const game = gameOf('save B + goal + C save');

  test('goes before another, and is still the newest for Undo', () => {
    const next = withPlayBefore(game, 'p2', CLEAR);
    expect(linesOf(next)).toBe('Q1 >A A:save >B Q2 B:clear B:goal Q3 >C C:save');
    expect(tapOrder(next)).toBe('p1 p2 p3 new');
    expect(withoutPlay(next, 'new')).toEqual(game);
    expect(withoutPlay(next, 'p2').events.at(-1)).not.toHaveProperty('position');
  });

  test.each([
    [1, 'Q1 >A A:save A:clear >B Q2 B:goal Q3 >C C:save'],
    [2, 'Q1 >A A:save >B Q2 B:goal B:clear Q3 >C C:save'],
    [3, 'Q1 >A A:save >B Q2 B:goal Q3 >C C:save C:clear'],
  ])('at the end of period %i is for whoever was in the cage', (period, lines) =>
    expect(linesOf(withPlayAtEndOf(game, period, CLEAR))).toBe(lines),
  );

  test('in a period with no plays stays after the starter and any earlier change', () => {
    expect(linesOf(withPlayAtEndOf(gameOf('B + save'), 1, CLEAR))).toBe(
      'Q1 >A A:clear >B Q2 B:save',
    );
    const moved = withCorrectedPlay(gameOf('+ save'), 'p1', { period: 1, goalieId: 'B' });
    expect(linesOf(moved)).toBe('Q1 >A B:save');
    const after = withCorrectedPlay(gameOf('save B + + save'), 'p2', { period: 2, goalieId: 'C' });
    expect(linesOf(after)).toBe('Q1 >A A:save >B Q2 C:save');
  });
});

describe('a corrected play', () => {
  test.each([
    ['save goal ours', 'p2', { type: 'clear' }, 'Q1 >A A:save A:clear A:ours | A in 1'],
    ['save + B goal', 'p1', { period: 2 }, 'Q1 >A Q2 A:save >B B:goal | B in 2'],
    ['save + B goal', 'p1', { period: 2, goalieId: 'B' }, 'Q1 >A Q2 >B B:save B:goal | B in 2'],
    ['save ours + goal', 'p1', { period: 2 }, 'Q1 >A A:ours Q2 A:save A:goal | A in 2'],
    [
      'save + + B goal',
      'p1',
      { period: 2, goalieId: 'B' },
      'Q1 >A Q2 B:save Q3 >B B:goal | B in 3',
    ],
    ['save', 'p1', { period: 3 }, 'Q1 >A Q3 A:save | A in 1'],
    // The line stays unless it was made only for this play.
    ['save + B goal', 'p2', { period: 1 }, 'Q1 >A A:save B:goal Q2 >B | B in 2'],
    ['save + B goal', 'p2', { period: 1, goalieId: 'A' }, 'Q1 >A A:save A:goal Q2 >B | B in 2'],
    ['save + B ours A goal', 'p3', { period: 1 }, 'Q1 >A A:save A:goal Q2 >B B:ours | B in 2'],
    [
      'save + B ours A goal ours',
      'p3',
      { period: 1 },
      'Q1 >A A:save A:goal Q2 >B B:ours >A A:ours | A in 2',
    ],
    [
      'save + B ours A@1:00 goal',
      'p3',
      { period: 1 },
      'Q1 >A A:save A:goal Q2 >B B:ours >A@60 | A in 2',
    ],
    ['save + goal', 'p2', { period: 1 }, 'Q1 >A A:save A:goal | A in 2'],
    ['+ goal', 'p1', { period: 1 }, 'Q1 >A A:goal | A in 2'],
  ])('in "%s", %s to %j', (script, id, fields, expected) => {
    const game = gameOf(script);
    const next = withCorrectedPlay(game, id, fields);
    expect([standing(next), tapOrder(next)]).toEqual([expected, tapOrder(game)]);
  });

  test('keeps its placement only while it is a shot', () => {
    const placementAs = (type) =>
      withCorrectedPlay(gameOf('save/low_left'), 'p1', { type }).events[0].placement;
    expect([placementAs('goal_against'), placementAs('clear')]).toEqual(['low_left', undefined]);
  });
});

describe('a game', () => {
  const game = gameOf('save B C goal');

  test('loses a goalie and her line only if she has no play and is not in', () => {
    const next = changeGoalies(playOn(game, 'D'), { added: ['E', 'C'], removed: ['A', 'B', 'D'] });
    expect([next.goalieIds, linesOf(next)]).toEqual([['A', 'C', 'E'], 'Q1 >A A:save >C C:goal >D']);
    const stays = changeGoalies(playOn(game, 'B'), { added: [], removed: ['B'] });
    expect(stays.goalieIds).toEqual(['A', 'B', 'C']);
  });

  test('gains whoever a patch puts in', () => {
    expect(patchGame(game, { activeGoalieId: 'D' }).goalieIds).toEqual(['A', 'B', 'C', 'D']);
    expect(patchGame(game, { goalieChanges: [{ goalieId: 'E', period: 1 }] }).goalieIds).toContain(
      'E',
    );
    expect(withGoalies(game, ['A'])).toBe(game);
  });

  test('drops a blank field, and halves that no longer fit', () => {
    expect(patchGame({ ...game, notes: 'Wet' }, { notes: '' })).toStrictEqual(game);
    expect(patchGame(game, { periodFormat: 'halves' }).periodFormat).toBe('halves');
    expect(patchGame(gameOf('+ +'), { periodFormat: 'halves' })).not.toHaveProperty('periodFormat');
  });

  test('never gets an earlier time of last change', () => {
    const [earlier, later] = ['2020-01-01T00:00:00.000Z', '2999-01-01T00:00:00.000Z'];
    expect(patchGame(game, { updatedAt: earlier }).updatedAt).toBe(game.updatedAt);
    expect(patchGame(game, { updatedAt: later }).updatedAt).toBe(later);
    const tappedLater = { ...game, events: [{ createdAt: later }, { createdAt: earlier }] };
    expect(lastChangeOf(tappedLater)).toBe(later);
    expect(nextChangeTime(tappedLater)).toBe('2999-01-01T00:00:00.001Z');
    expect(
      Date.now() - Date.parse(nextChangeTime({ events: [], updatedAt: earlier })),
    ).toBeLessThan(60_000);
  });

  test('merges a goalie or a team, and not the other kind with that id', () => {
    const merged = mergeInGame(game, { kind: 'goalies', fromId: 'C', intoId: 'A' });
    expect([standing(merged), merged.goalieIds]).toEqual([
      'Q1 >A A:save >B >A A:goal | A in 1',
      ['A', 'B'],
    ]);
    expect(
      mergeInGame(withoutChanges(game), { kind: 'goalies', fromId: 'us', intoId: 'A' }),
    ).toStrictEqual(withoutChanges(game));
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
