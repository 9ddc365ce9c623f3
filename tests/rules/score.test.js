import { fieldsForScore, formatScore, outcomeOf } from '../../src/lacrosse';
import { gameOf } from '../support/scriptedGame';

test.each([
  ['ours ours goal', {}, '2–1', 'won'],
  ['ours goal soft', {}, '1–2', 'lost'],
  ['ours goal', {}, '1–1', 'tied'],
  ['ours goal', { status: 'in_progress' }, '1–1', 'in_progress'],
  ['save goal goal', {}, '0–2', 'final'],
  ['', {}, '0–0', 'final'],
  ['save goal goal', { isScoreConfirmed: true }, '0–2', 'lost'],
  ['goal goal', { untappedGoals: 3 }, '3–2', 'won'],
  ['ours goal', { untappedGoalsAgainst: 1 }, '1–2', 'lost'],
])('"%s" with %j is %s, %s', (script, fields, score, outcome) => {
  const game = gameOf(script, fields);
  expect([formatScore(game), outcomeOf(game)]).toEqual([score, outcome]);
});

test.each([
  [2, 2, {}],
  [9, 8, { untappedGoals: 7, untappedGoalsAgainst: 6 }],
  [1, 1, { untappedGoals: -1 }],
  [-1, 2, { untappedGoals: -2 }],
])('a scoreboard of %i–%i over taps of 2–2 stores %j', (team, opponent, fields) => {
  expect(fieldsForScore(gameOf('ours ours goal goal'), { team, opponent })).toEqual(fields);
});

test.each([
  [0, true, true],
  [0, false, undefined],
  [1, true, undefined],
])(
  'with %i goals for us and the box at %s, the stored confirmation is %s',
  (team, isConfirmed, stored) => {
    const fields = fieldsForScore(gameOf('goal'), { team, opponent: 1, isConfirmed });
    expect(fields.isScoreConfirmed).toBe(stored);
  },
);
