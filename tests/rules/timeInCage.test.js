import {
  canChangeFormat,
  describeMoment,
  endingsOnOffer,
  endOfGame,
  formatClock,
  formatPeriods,
  goaliesWhoPlayed,
  lacksTime,
  minutesOf,
  nearestBreaks,
  refusalOfEnding,
  refusalOfLineTime,
  relieverFor,
  starterOf,
  stintsOf,
  withLineAtBreak,
} from '../../src/lacrosse';
import { toHundredths } from '../../src/lacrosse/game/minutes';
import { cageOf, gameOf, linesOf } from '../support/scriptedGame';

const HALVES = { periodFormat: 'halves' };
const TWELVES = { periodMinutes: 12 };
const endingAt = (period, clock) => ({ ...TWELVES, ending: { period, clock } });
const firstChange = (game) => stintsOf(game)[1];

test.each([
  ['', 'A Q1'],
  ['B', 'B Q1'],
  ['ours B save +', 'A Q1; B Q1–Q2'],
  ['save B', 'A Q1; B Q1'],
  ['save B A save', 'A Q1'],
  ['save B ours A save', 'A Q1; B Q1'],
  ['save B + A save', 'A Q1–Q2'],
  ['save + B A +', 'A Q1–Q3'],
  ['save + B + A save', 'A Q1, Q3; B Q2'],
  ['save + save B + save + save', 'A Q1–Q2; B Q3–Q4'],
  ['save + save + B +', 'A Q1–Q2; B Q3–Q4'],
  ['save + save + ours B save +', 'A Q1–Q3; B Q3–Q4'],
  ['save B save + + A save + save', 'A Q1, Q3–Q4; B Q1–Q2'],
  ['save + B@5:00 +', 'A Q1–Q2; B Q2–Q3'],
  ['save B@5:00 A@2:00 save', 'A Q1; B Q1'],
  ['save B@5:00 A@5:00 save', 'A Q1'],
  ['save B@5:00 A save', 'A Q1'],
  ['save B A@2:00 save', 'A Q1'],
  ['save + B A@12:00 save', 'A Q1–Q2'],
  ['B@5:00 C + save', 'A Q1; B Q1; C Q2'],
  ['save B@0:00 +', 'A Q1; B Q2'],
  ['save B@0:00 goal +', 'A Q1; B Q1–Q2'],
  ['save B@0:00 ours +', 'A Q1; B Q2'],
  ['save + + + + ours', 'A Q1–OT'],
  ['save + + + + B save', 'A Q1–Q4; B OT'],
  ['save + + + + B@1:00', 'A Q1–OT; B OT'],
  // Period + was tapped at the final horn.
  ['save + + + +', 'A Q1–Q4'],
  ['save + + + + B', 'A Q1–Q4'],
])('"%s" puts %s in the cage', (script, cage) => {
  const game = gameOf(script, TWELVES);
  expect(cageOf(game)).toBe(cage);
  expect(goaliesWhoPlayed(game)).toEqual(cage.split('; ').map((part) => part[0]));
  expect(starterOf(game)).toBe(cage[0]);
});

test('halves run H1, H2, OT', () => {
  expect(cageOf(gameOf('save + B save + save', HALVES))).toBe('A H1; B H2–OT');
  expect(cageOf(gameOf('save + save +', HALVES))).toBe('A H1–H2');
  expect(formatPeriods([1, 5], HALVES)).toBe('H1, OT');
});

test('the format can change only until a third period begins', () =>
  expect(['save +', 'save + +'].map((script) => canChangeFormat(gameOf(script)))).toEqual([
    true,
    false,
  ]));

test.each([
  ['save +', 'B'],
  ['save B save +', 'C'],
  ['save B A save +', 'B'],
  ['save B +', null],
  ['save B save C save +', null],
])('after "%s" the break offers %s, and never a goalie who has come out', (script, offered) =>
  expect(relieverFor(gameOf(script))).toBe(offered),
);

describe('minutes and GAA', () => {
  const shown = (game, id) => {
    const minutes = minutesOf([game], id);
    if (lacksTime(game, id)) return '?';
    return minutes ? `${formatClock(minutes.seconds)} ${minutes.gaa.toFixed(2)}` : '-';
  };

  test.each([
    // 2 goals in half a game is 4 in a whole one.
    ['goal + goal + B goal + save', TWELVES, '24:00 4.00, 24:00 2.00, -'],
    // 24 + 6:30 of 48 minutes: 1 × 48 ÷ 30.5 and 2 × 48 ÷ 17.5.
    ['goal + + save B@5:30 goal + goal', TWELVES, '30:30 1.57, 17:30 5.49, -'],
    // A has Q1 to 4:00 and Q4 from 9:00, which is 8 + 9 minutes.
    ['goal B@4:00 + goal + + A@9:00 goal', TWELVES, '17:00 5.65, 31:00 1.55, -'],
    ['goal B@0:00 + goal + A@12:00 + save', TWELVES, '36:00 1.33, 12:00 4.00, -'],
    [
      'goal goal goal + save B@10:00 goal',
      { ...HALVES, periodMinutes: 25 },
      '40:00 3.75, 10:00 5.00, -',
    ],
    ['goal B@3:28 A@2:57 + + +', TWELVES, '47:29 1.01, 0:31 0.00, -'],
    // A repeating line ends no stint, so it needs no time.
    ['goal + + B goal B save +', TWELVES, '24:00 2.00, 24:00 2.00, -'],
    // Overtime adds minutes, and not to the 48 that GAA is for.
    ['goal + + + + B goal', endingAt(5, 150), '48:00 1.00, 2:30 19.20, -'],
    ['goal + + + + save B@1:00', endingAt(5, 180), '49:00 0.98, 2:00 0.00, -'],
    ['goal + + + + B@0:00', endingAt(5, 900), '48:00 1.00, 15:00 0.00, -'],
    ['goal + + + +', endingAt(5, 120), '50:00 0.96, -, -'],
    ['goal + + + + B', TWELVES, '48:00 1.00, -, -'],
    ['goal + + + + B goal', TWELVES, '48:00 1.00, ?, -'],
    // Each goalie's own stints decide, and nothing is guessed.
    ['goal + + B save + save C save', TWELVES, '24:00 2.00, ?, ?'],
    ['goal + + + ours ours B save', TWELVES, '?, ?, -'],
    ['goal B A goal + + +', TWELVES, '?, -, -'],
    // These games were stopped early.
    ['goal + + save', TWELVES, '?, -, -'],
    ['goal + B + save', TWELVES, '12:00 4.00, ?, -'],
    ['goal + + save', endingAt(3, 240), '32:00 1.50, -, -'],
    ['goal + + save', endingAt(3, 0), '36:00 1.33, -, -'],
    ['goal + +', endingAt(3, 720), '24:00 2.00, -, -'],
    ['goal + + + save', endingAt(4), '?, -, -'],
    // The game went on after this ending was given.
    ['goal + + + save', endingAt(3, 240), '48:00 1.00, -, -'],
    // A later edit has made these times impossible.
    ['goal + B save C@12:01 save + +', TWELVES, '12:00 4.00, ?, ?'],
    ['save B@2:00 save C@5:00 + + +', TWELVES, '?, ?, ?'],
    ['save B@5:00 goal A@5:00 + + +', TWELVES, '?, ?, -'],
  ])('"%s" with %j gives %s', (script, fields, expected) => {
    const game = gameOf(script, fields);
    expect(game.goalieIds.map((id) => shown(game, id)).join(', ')).toBe(expected);
  });

  test.each([
    ['no period length', {}],
    ['a game in progress', { ...TWELVES, status: 'in_progress' }],
  ])('are neither given nor asked for with %s', (_, fields) =>
    expect(shown(gameOf('save + + +', fields), 'A')).toBe('-'),
  );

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

describe('the time of a goalie change', () => {
  test.each([
    ['save + B save', TWELVES, 'Start of Q2'],
    ['save B + save', {}, 'Start of Q2'],
    ['save B save', TWELVES, 'Q1 · no time yet'],
    ['save B save', {}, 'During Q1'],
    ['save B@5:30', TWELVES, 'Q1 · 5:30 left'],
    ['save B@0:00', TWELVES, 'End of Q1'],
    ['+ + + + B@1:05', TWELVES, 'OT · 1:05 played'],
    ['+ + + + B', TWELVES, 'Start of OT'],
  ])('in "%s" with %j reads "%s"', (script, fields, words) => {
    const game = gameOf(script, fields);
    expect(describeMoment(game, firstChange(game).start)).toBe(words);
  });

  test.each([
    ['save B goal', 300, null],
    ['save B goal', undefined, null],
    ['save B goal', 721, 'tooLong'],
    ['+ + + + save B goal', 721, null],
    ['+ + + save B goal', 0, 'leavesNoTime'],
    ['save B goal + save', 0, 'leavesNoTime'],
    ['save B ours + save', 0, null],
    ['+ save B goal', 720, 'leavesNoTime'],
    ['save + ours B goal', 720, null],
    ['save B goal C@5:00', 299, 'outOfOrder'],
    ['save B goal C A@5:00', 299, 'outOfOrder'],
    ['save B goal C@5:00', 300, 'leavesNoTime'],
    ['save B ours C@5:00', 300, null],
    ['save B goal C@5:00', 301, null],
  ])('in "%s" at %s seconds is refused as %s', (script, clock, refusal) => {
    const game = gameOf(script, TWELVES);
    expect(refusalOfLineTime(game, firstChange(game).line.id, clock)).toBe(refusal);
  });

  test.each([
    ['+ ours ours B save', ['>A Q2 >B B:ours B:ours B:save']],
    ['ours B@9:00 save', ['>A >B B:ours B:save']],
    ['save save B goal +', ['>A A:save A:save A:goal Q2 >B']],
    ['+ save B goal goal +', ['>A Q2 >B B:save B:goal B:goal Q3']],
    ['+ save B goal +', ['>A Q2 >B B:save B:goal Q3', '>A Q2 A:save A:goal Q3 >B']],
    ['+ B +', ['>A Q2 Q3 >B']],
    ['+ ours A B save', ['>A Q2 >A >B B:ours B:save']],
    ['save B ours B +', ['>A A:save A:ours Q2 >B >B']],
    ['+ B save +', []],
    ['save B', []],
    ['+ save save B C@1:00 +', ['>A Q2 >B B:save B:save >C@60 Q3']],
  ])('in "%s" can go to the nearest break: %j', (script, timelines) => {
    const game = gameOf(script, TWELVES);
    const { id } = firstChange(game).line;
    expect(
      nearestBreaks(game, id).map((period) => linesOf(withLineAtBreak(game, id, period))),
    ).toEqual(timelines);
  });

  test('never passes another change on its way to a break', () => {
    const second = (game) => stintsOf(game)[2].line.id;
    const blocked = gameOf('+ save B save C save');
    expect(nearestBreaks(blocked, second(blocked))).toEqual([]);
    const behind = gameOf('+ B ours C save');
    expect(linesOf(withLineAtBreak(behind, second(behind), 2))).toBe('>A Q2 >B >C C:ours C:save');
  });
});

describe('the end of a game', () => {
  test.each([
    ['save', ['End of Q1']],
    ['+ + save', ['End of Q3']],
    ['+ +', ['Start of Q3', 'End of Q3']],
    ['+ + B@3:00', ['End of Q3']],
    ['+ + + save', ['Full time', 'Q4 · no time yet']],
    ['+ + +', ['Start of Q4', 'Full time', 'Q4 · no time yet']],
    ['+ + + +', ['Full time']],
    ['+ + + + goal', []],
  ])('after "%s" can in one tap be %j', (script, words) => {
    const game = gameOf(script, TWELVES);
    const ended = endingsOnOffer(game).map((ending) => ({ ...game, ending }));
    expect(ended.map((each) => describeMoment(each, endOfGame(each)))).toEqual(words);
  });

  test.each([
    ['+ save B@5:00 save', { period: 2, clock: 299 }, null],
    ['+ save B@5:00 save', { period: 2, clock: 300 }, 'leavesNoTime'],
    ['+ save B@5:00 save', { period: 2, clock: 301 }, 'outOfOrder'],
    ['+ save', { period: 2, clock: 720 }, 'leavesNoTime'],
    ['+ save', { period: 2, clock: 721 }, 'tooLong'],
    ['+ + + + goal', { period: 5, clock: 0 }, 'leavesNoTime'],
  ])('after "%s" at %j is refused as %s', (script, ending, refusal) =>
    expect(refusalOfEnding(gameOf(script, TWELVES), ending)).toBe(refusal),
  );
});

test.each([
  [90, 'A Q1–OT', '49:30'],
  [0, 'A Q1–Q4', '48:00'],
])('an overtime of %i seconds with no play gives %s and %s', (clock, periods, minutes) => {
  const game = gameOf('save + + + +', endingAt(5, clock));
  expect([cageOf(game), formatClock(minutesOf([game], 'A').seconds)]).toEqual([periods, minutes]);
});

test('a stint with a save among our goals needs some time', () => {
  const game = gameOf('save B@5:00 ours save C', TWELVES);
  expect(refusalOfLineTime(game, stintsOf(game)[2].line.id, 300)).toBe('leavesNoTime');
});

test('a game with no play since a break can end at that break', () =>
  expect(endingsOnOffer(gameOf('save +', TWELVES))[0]).toEqual({ period: 2, clock: 720 }));

test('only the plays of its own period decide which break is nearest to a change', () => {
  const game = gameOf('save save save + save B save save + +', TWELVES);
  expect(nearestBreaks(game, firstChange(game).line.id)).toEqual([2]);
});
