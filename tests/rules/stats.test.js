import * as fc from 'fast-check';
import {
  benchmarkFor,
  BENCHMARKS,
  EVENT_TYPE_IDS,
  EVENT_TYPES,
  formatPercent,
  formatScore,
  formatSigned,
  formatStatLine,
  ggsItems,
  goalieStats,
  isBenchmarkChosen,
  isInProgress,
  outcomeOf,
  playLabel,
  savePctVerdict,
  shotOf,
  statsFromCounts,
  statsOf,
} from '../../src/lacrosse';
import { percent } from '../../src/lacrosse/stats/stats';
import { gameOf } from '../support/scriptedGame';

test.each([
  [23, 80, '28.8%'],
  [41, 80, '51.3%'],
  [1, 16, '6.3%'],
  [3, 4, '75.0%'],
  [0, 0, '—'],
])('%i of %i shows as %s', (saves, shots, shown) =>
  expect(formatPercent(percent(saves, shots))).toBe(shown),
);

test.each([
  ['save', 'Save', 'Saves', 'save', 1, 'save'],
  ['man_up_save', 'Man-Up Save', 'Man-Up Saves', 'save', 1, 'softSave'],
  ['goal_against', 'Goal Against', 'Goals Against', 'goal', -1, 'goal'],
  ['should_save_goal', 'Should-Save Goal', 'Should-Save Goals', 'goal', -2, 'softGoal'],
  [
    'man_down_goal_against',
    'Man-Down Goal Against',
    'Man-Down Goals Against',
    'goal',
    -1,
    'softGoal',
  ],
  ['clear', 'Clear', 'Clears', undefined, 1, 'won'],
  ['failed_clear', 'Failed Clear', 'Failed Clears', undefined, -1, 'lost'],
  ['ground_ball', 'Ground Ball', 'Ground Balls', undefined, 1, 'won'],
  ['caused_turnover', 'Caused Turnover', 'Caused Turnovers', undefined, 1, 'won'],
  ['turnover', 'Turnover', 'Turnovers', undefined, -1, 'lost'],
  ['team_goal', 'Team Goal', 'Team Goals', undefined, 0, 'team'],
])('%s', (type, label, plural, shot, ggs, tone) => {
  expect([playLabel(type), shotOf({ type }), statsOf([{ type }]).ggs]).toEqual([label, shot, ggs]);
  expect(EVENT_TYPES[type]).toMatchObject({ plural, tone, icon: expect.stringMatching(/\w/) });
});

test('every total of a game with each kind of play', () => {
  const stats = statsFromCounts({
    save: 10,
    man_up_save: 3,
    goal_against: 4,
    should_save_goal: 2,
    man_down_goal_against: 1,
    clear: 7,
    failed_clear: 1,
    ground_ball: 2,
    turnover: 1,
    team_goal: 9,
  });
  // GGS is 13 + 2 + 7 − 7 − 2 − 1 − 1.
  expect(stats).toMatchObject({ saves: 13, goalsAgainst: 7, shots: 20, savePct: 65, ggs: 11 });
  expect(stats).toMatchObject({ clearAttempts: 8, clearPct: 87.5, manDownShots: 4 });
  expect(stats).toMatchObject({ manDownSavePct: 75, shouldSaveShare: 28.6 });
  expect(formatStatLine(stats)).toBe('13 saves · 7 GA · 65.0%');
});

test('a GGS breakdown has a line for each play that moved it', () => {
  const { counts } = statsFromCounts({ should_save_goal: 2, team_goal: 3 });
  expect(ggsItems(counts)).toEqual([{ type: 'should_save_goal', count: 2, each: -2, points: -4 }]);
  expect([2, 0, -4].map(formatSigned)).toEqual(['+2', '0', '−4']);
});

test('the lines of a GGS breakdown add up to the formula', () =>
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...EVENT_TYPE_IDS), { maxLength: 120, size: 'max' }),
      (taps) => {
        const count = (...types) => taps.filter((type) => types.includes(type)).length;
        const formula =
          count('save', 'man_up_save', 'ground_ball', 'caused_turnover', 'clear') -
          count('goal_against', 'should_save_goal', 'man_down_goal_against') -
          count('should_save_goal', 'turnover', 'failed_clear');
        const { counts, ggs } = statsOf(taps.map((type) => ({ type })));
        expect(ggsItems(counts).reduce((total, item) => total + item.points, 0)).toBe(formula);
        expect(ggs).toBe(formula);
      },
    ),
    { seed: 2026, numRuns: 100 },
  ));

test("a goalie's stats are her own plays only", () => {
  const game = gameOf('save save B goal');
  expect(['A', 'B'].map((id) => goalieStats(game, id).savePct)).toEqual([100, 0]);
});

test.each([
  ['ours ours goal', {}, '2–1', 'won'],
  ['ours soft B goal', {}, '1–2', 'lost'],
  ['ours goal', {}, '1–1', 'tied'],
  ['ours goal', { untappedGoals: 4 }, '5–1', 'won'],
  ['ours', { status: 'in_progress' }, '1–0', 'in_progress'],
])('"%s" with %j is %s, %s', (script, fields, score, outcome) => {
  const game = gameOf(script, fields);
  expect([formatScore(game), outcomeOf(game)]).toEqual([score, outcome]);
  expect(isInProgress(game)).toBe(outcome === 'in_progress');
});

describe('benchmarks', () => {
  const choice = (benchmarkGame, benchmarkLevel) => ({ benchmarkGame, benchmarkLevel });

  test('the table', () =>
    expect(BENCHMARKS.map((row) => Object.values(row).join(' '))).toEqual([
      'boys youth youth boys 50 60 5 false',
      'boys high_school high-school boys 55 62 8 false',
      'boys college college men 56 59 10 true',
      'girls youth youth girls 40 50 2 false',
      'girls high_school high-school girls 45 53 4 false',
      'girls college college women 45 49 5 true',
    ]));

  test.each([
    [choice('girls', 'youth'), choice('boys', 'college'), 'youth girls', true],
    [choice('boys', 'high_school'), {}, 'high-school boys', true],
    [{ benchmarkGame: 'girls' }, choice('boys', 'college'), 'college men', true],
    [undefined, {}, 'high-school boys', false],
    [{}, choice('boys', 'high_school'), 'high-school boys', false],
    [{}, { ...choice('boys', 'high_school'), benchmarkChosen: true }, 'high-school boys', true],
  ])('a team with %j and preferences %j', (team, preferences, whose, isChosen) => {
    expect(benchmarkFor(team, preferences).whose).toBe(whose);
    expect(isBenchmarkChosen(team, preferences)).toBe(isChosen);
  });

  test.each([
    [4, 100, 'Too few shots to judge the save %', undefined],
    [5, 39.9, 'Save % under the 40% mark for youth girls', undefined],
    [5, 40, 'Good save % for youth girls', 'good'],
    [15, 49.9, 'Good save % for youth girls', 'good'],
    [15, 50, '★ Elite save % for youth girls', 'elite'],
  ])('the verdict on %i shots at %d%% is "%s"', (shots, savePct, text, band) => {
    const benchmark = benchmarkFor(choice('girls', 'youth'));
    expect(savePctVerdict({ shots, savePct }, benchmark)).toEqual({ text, band });
  });

  test('there is no verdict until a benchmark is chosen', () =>
    expect(savePctVerdict({ shots: 20, savePct: 90 })).toEqual({
      text: 'Tap the save % to choose a benchmark',
    }));
});
