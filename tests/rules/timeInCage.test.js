import {
  cageTimeOf,
  fitsHalves,
  formatClock,
  formatPeriods,
  goaliesWhoPlayed,
  minutesOf,
  periodReached,
  toHundredths,
  upgradedGame,
  withChangeBefore,
  withCorrectedPlay,
} from '../../src/lacrosse';
import { cageOf, gameOf, linesOf, playOn, withoutChanges } from '../support/scriptedGame';

const HALVES = { periodFormat: 'halves' };
const SPLIT = 'A Q1–Q2; B Q3–Q4';
const GAME = 'save + save + B save + save';

describe('with A in the first half and B in the second, the scorer', () => {
  const late = gameOf('save + save + save goal save + save goal B save');

  test('notices the switch five plays late, and moves it', () =>
    expect(cageOf(withChangeBefore(late, 'p3', 'B'))).toBe(SPLIT));

  test('notices it five plays late, and gives B each play', () => {
    const give = (game, id) => withCorrectedPlay(game, id, { goalieId: 'B' });
    expect(cageOf(['p3', 'p4', 'p5', 'p6', 'p7'].reduce(give, late))).toBe(SPLIT);
  });

  test.each([
    ['switches to A for it', 'A save', { period: 1 }],
    ['switches to A and back', 'A save B', { period: 1 }],
    ['taps it for B', 'save', { period: 1, goalieId: 'A' }],
  ])('adds a missed Q1 save after the game, and %s', (_, script, fields) => {
    const game = withCorrectedPlay(playOn(gameOf(GAME), script), 'p5', fields);
    expect([cageOf(game), game.activeGoalieId]).toEqual([SPLIT, 'B']);
  });

  test.each([
    ['goes back to Q1 to add a play, then forward', 'save + save + B save - - save + + + save'],
    ['goes back to Q2 past a switch made before Period +', 'save + save B + save - save + +'],
    ['has no play in Q2, and switches before Period +', 'save + B + save + save'],
    ['taps Team Goal in Q3 before the switch', 'save + save + ours B save + save'],
    ['taps Period + at the final horn', `${GAME} +`],
    ['taps Period + at the horn, and switches', `${GAME} + C`],
    ['takes the swap at the break, and B faces nothing', 'save + save + B! +'],
    ['ends the game while back in Q1', `${GAME} - - -`],
  ])('%s', (_, script) => expect(cageOf(gameOf(script))).toBe(SPLIT));
});

test.each([
  ['', 'A Q1'],
  ['B', 'B Q1'],
  ['ours B save +', 'B Q1–Q2'],
  ['save B', 'A Q1; B Q1'],
  ['save B A save', 'A Q1'],
  ['save B + A save', 'A Q1–Q2'],
  ['save + B! A +', 'A Q1–Q3'],
  ['save + B! + A save', 'A Q1, Q3; B Q2'],
  ['save B save + + A save + save', 'A Q1, Q3–Q4; B Q1–Q2'],
  ['save + save + B save + A save', 'A Q1–Q2, Q4; B Q3'],
  ['save + B + +', 'A Q1–Q2; B Q3–Q4'],
  ['save + B@5:00 +', 'A Q1–Q2; B Q2–Q3'],
  ['save B@5:00 A@2:00 save', 'A Q1; B Q1'],
  ['save B@5:00 A@5:00 save', 'A Q1'],
  ['save B@5:00 A save', 'A Q1'],
  ['save B A@2:00 save', 'A Q1'],
  ['B@5:00 C + save', 'A Q1; B Q1; C Q2'],
  ['save B@0:00 +', 'A Q1; B Q2'],
  ['save + + + + ours', 'A Q1–OT'],
  ['save + + + + B save', 'A Q1–Q4; B OT'],
  ['save + B -', 'A Q1'],
  ['save + B - save + save', 'A Q1; B Q1–Q2'],
  ['save + B - C save + save', 'A Q1; C Q1–Q2'],
])('"%s" puts %s in the cage', (script, cage) => {
  const game = gameOf(script);
  expect(cageOf(game)).toBe(cage);
  expect(goaliesWhoPlayed(game)).toEqual(cage.split('; ').map((part) => part[0]));
});

test('halves run H1, H2, OT', () => {
  expect(cageOf(gameOf('save + B save + save', HALVES))).toBe('A H1; B H2–OT');
  expect(cageOf(gameOf('save + save +', HALVES))).toBe('A H1–H2');
  expect(formatPeriods([1, 5], HALVES)).toBe('H1, OT');
});

test.each([
  ['save +', true],
  ['save + + + +', true],
  ['save + +', false],
  ['save + + save -', false],
  ['save + + B -', false],
])('"%s" could be a game in halves: %s', (script, fits) =>
  expect(fitsHalves(gameOf(script))).toBe(fits),
);

test('with no goalie changes, only her own plays count', () => {
  const game = withoutChanges(gameOf('save + ours + save + B ours'));
  expect([cageOf(game), goaliesWhoPlayed(game), periodReached(game)]).toEqual([
    'A Q1, Q3',
    ['A'],
    4,
  ]);
  expect(fitsHalves(withoutChanges(gameOf('save')))).toBe(true);
});

describe('minutes and GAA', () => {
  const shown = (games, id) => {
    const minutes = minutesOf(games, id);
    return minutes && `${formatClock(minutes.seconds)} ${minutes.gaa.toFixed(2)}`;
  };
  const TWELVES = { periodMinutes: 12 };

  test.each([
    // 2 goals in half a game is 4 in a whole one.
    ['a change at a break', 'goal + goal + B goal + save', TWELVES, '24:00 4.00', '24:00 2.00'],
    // 24 + 6:30 of 48 minutes: 1 × 48 ÷ 30.5 and 2 × 48 ÷ 17.5.
    ['one in mid-period', 'goal + + save B@5:30 goal + goal', TWELVES, '30:30 1.57', '17:30 5.49'],
    // A has Q1 to 4:00 and Q4 from 9:00: 8 + 9 minutes.
    [
      'a starter who returns',
      'goal B@4:00 + goal + + A@9:00 goal',
      TWELVES,
      '17:00 5.65',
      '31:00 1.55',
    ],
    [
      'a clock at its ends',
      'goal B@0:00 + goal + A@12:00 + save',
      TWELVES,
      '36:00 1.33',
      '12:00 4.00',
    ],
    [
      'halves',
      'goal goal goal + save B@10:00 goal',
      { ...HALVES, periodMinutes: 25 },
      '40:00 3.75',
      '10:00 5.00',
    ],
    // Overtime adds minutes, and not to the 48 that GAA is for.
    [
      'overtime',
      'goal + + + + B goal',
      { ...TWELVES, overtimeSeconds: 150 },
      '48:00 1.00',
      '2:30 19.20',
    ],
    [
      'a change in overtime',
      'goal + + + + save B@1:00',
      { ...TWELVES, overtimeSeconds: 180 },
      '49:00 0.98',
      '2:00 0.00',
    ],
    [
      'one as overtime starts',
      'goal + + + + B@0:00',
      { ...TWELVES, overtimeSeconds: 60 },
      '48:00 1.00',
      '1:00 0.00',
    ],
    [
      'an overtime with only a length',
      'goal + + +',
      { ...TWELVES, overtimeSeconds: 120 },
      '50:00 0.96',
      null,
    ],
    ['an overtime that was not played', 'goal + + + +', TWELVES, '48:00 1.00', null],
    ['a goalie swapped straight out', 'goal B A goal + + +', TWELVES, '48:00 2.00', null],
  ])('%s', (_, script, fields, a, b) => {
    const games = [gameOf(script, fields)];
    expect([shown(games, 'A'), shown(games, 'B')]).toEqual([a, b]);
  });

  test.each([
    ['periodLength', gameOf('save + + +')],
    ['goalieChanges', withoutChanges(gameOf('save + + +', TWELVES))],
    ['ending', gameOf('save + +', TWELVES)],
    ['ending', gameOf('save + + +', { ...TWELVES, status: 'in_progress' })],
    ['overtimeLength', gameOf('save + + + + goal', TWELVES)],
    ['clock', gameOf('save B save + + +', TWELVES)],
    ['clock', gameOf('save B@12:01 save + + +', TWELVES)],
    ['clockOrder', gameOf('save B@2:00 save C@5:00 + + +', TWELVES)],
  ])('are not guessed without %s', (lacks, game) => {
    expect(cageTimeOf(game)).toEqual({ lacks });
    expect(minutesOf([game], 'A')).toBeNull();
  });

  test('a play at the horn gives no minutes, and so no GAA', () => {
    const game = gameOf('save B@5:00 goal A@5:00 + + +', TWELVES);
    expect(cageTimeOf(game)).toEqual({ seconds: { A: 2880, B: 0 } });
    expect(minutesOf([game], 'B')).toBeNull();
  });

  test('GAA pools the games whose minutes are known, each by its own length', () => {
    const games = [
      gameOf('goal goal goal + + +', TWELVES),
      gameOf('goal goal goal + B save', { ...HALVES, periodMinutes: 20 }),
      gameOf('goal goal goal goal + + +'),
    ];
    // 6 goals in a game and a half.
    expect(minutesOf(games, 'A')).toEqual({ gameCount: 2, seconds: 68 * 60, gaa: 4 });
  });

  test('an exact half rounds up', () => expect(toHundredths(1.005)).toBe(1.01));
});

describe('a version 1 game', () => {
  const upgraded = (script, switches) =>
    upgradedGame({
      ...withoutChanges(gameOf(script)),
      switches: switches
        .split(' ')
        .map(([goalieId, period]) => ({ goalieId, period: Number(period) })),
    });

  test.each([
    [GAME, 'A1 B3', 'Q1 >A A:save Q2 A:save Q3 >B B:save Q4 B:save', SPLIT],
    ['save + save B + save +', 'A1 B2', 'Q1 >A A:save Q2 A:save >B Q3 B:save', SPLIT],
    ['save + save + B +', 'A1 B3', 'Q1 >A A:save Q2 A:save Q3 >B!', SPLIT],
    ['save + + B ours +', 'A1 B3', 'Q1 >A A:save Q3 >B! B:ours', SPLIT],
    ['save + ours B + +', 'A1 B2', 'Q1 >A A:save Q2 A:ours >B', SPLIT],
    ['save B goal A save', 'A1 B1 A1', 'Q1 >A A:save >B B:goal >A A:save', 'A Q1; B Q1'],
    ['B save', 'A1 B1', 'Q1 >A >B B:save', 'B Q1'],
    // Going back to Q1 had pulled the switch there, which gave B the whole game.
    [GAME, 'A1 B1', 'Q1 >A A:save >B Q2 A:save Q3 B:save Q4 B:save', SPLIT],
    // The starter had been taken off the game.
    ['+ + B! save +', 'B3', 'Q3 >B B:save', 'B Q3–Q4'],
  ])('"%s" with switches %s', (script, switches, lines, cage) => {
    const game = upgraded(script, switches);
    expect([linesOf(game), cageOf(game), game.switches]).toEqual([lines, cage, undefined]);
    expect(game.events).toEqual(gameOf(script).events);
  });

  test('keeps changes that it already has', () => {
    const game = gameOf(GAME);
    expect(upgradedGame(game)).toBe(game);
    expect(upgradedGame({ ...game, switches: [{ goalieId: 'C', period: 1 }] })).toEqual(game);
  });
});
