import {
  eventsOf,
  goalieStats,
  minutesOf,
  periodsInCage,
  scoreOf,
  upgradedGame,
} from '../../src/lacrosse';
import usedOne from '../fixtures/version-1/randomUse.json';
import usedTwo from '../fixtures/version-2/randomUse.json';
import { gameOf, linesOf } from '../support/scriptedGame';

const TYPES = { goal: 'goal_against', ours: 'team_goal' };
const { timeline, tapOrder, ...DETAILS } = gameOf('');

/** A version 2 game, from words as `linesOf` writes them. ">B!" went in by the offer at a break. */
function versionTwo(words, fields) {
  const game = { ...DETAILS, currentPeriod: 1, goalieChanges: [], events: [] };
  let position = 0;
  for (const word of words.split(' ')) {
    const period = game.currentPeriod;
    const [, goalieId, clock, atBreak] = word.match(/^>(.)(?:@(\d+))?(!)?$/) ?? [];
    if (goalieId) {
      game.goalieChanges.push({
        goalieId,
        period,
        position,
        ...(clock && { clock: Number(clock) }),
        ...(atBreak && { atBreak: true }),
      });
      game.activeGoalieId = goalieId;
    } else if (word[1] === ':') {
      const type = TYPES[word.slice(2)] ?? word.slice(2);
      game.events.push({
        id: `p${game.events.length + 1}`,
        gameId: 'game',
        goalieId: word[0],
        period,
        type,
      });
    } else [game.currentPeriod, position] = [word === 'OT' ? 5 : Number(word[1]), -1];
    position += 1;
  }
  return { ...game, ...fields };
}

function versionOne(words, switches, fields) {
  const { goalieChanges, ...game } = versionTwo(words, { activeGoalieId: 'B', ...fields });
  const lines = switches
    ?.split(' ')
    .map(([goalieId, period]) => ({ goalieId, period: Number(period) }));
  return { ...game, switches: lines };
}

const LIVE = { status: 'in_progress' };

describe('a version 2 game', () => {
  test.each([
    '>A A:save Q2 Q3 >B B:goal Q4',
    '>A A:save >B@300 B:goal >A A:save',
    '>A A:save >B@208 >A@177 A:save',
    '>A Q2 >B >C@300 C:save',
    '>A A:save Q2 >B',
  ])('"%s" stays as it is', (words) => {
    const game = upgradedGame(versionTwo(words));
    expect([linesOf(game), eventsOf(game)]).toEqual([words, versionTwo(words).events]);
    expect(Object.keys(game).sort()).toEqual(Object.keys(gameOf('')).sort());
    expect(upgradedGame(game)).toBe(game);
  });

  test.each([
    // These lines were read as being at a break.
    ['>A A:save Q2 A:ours A:ours >B B:save', '>A A:save Q2 >B B:ours B:ours B:save'],
    ['>A A:save >B B:ours Q2 B:save', '>A A:save A:ours Q2 >B B:save'],
    ['>A A:save Q2 >B Q3 B:save', '>A A:save Q2 Q3 >B B:save'],
    ['>A A:save Q2 >B! Q3 B:save', '>A A:save Q2 >B Q3 B:save'],
    // These were read as nothing.
    ['>A A:save >B >A A:save', '>A A:save A:save'],
    ['>A A:save >B >C@300 C:save', '>A A:save >C@300 C:save'],
    ['>A A:save >B B:ours >A A:save', '>A A:save A:ours A:save'],
    ['>A >B B:save', '>B B:save'],
    // Here the plays disagree with the lines, and win.
    ['>A A:save B:goal A:save', '>A A:save >B B:goal >A A:save'],
    ['>A A:save Q2 B:goal A:ours B:save >B B:save', '>A A:save Q2 >B B:goal B:ours B:save B:save'],
    ['>A B:save', '>B B:save'],
    // The starter had been taken off this game.
    ['Q2 >B@300 B:save', '>B Q2 B:save'],
  ])('"%s" becomes "%s"', (words, lines) =>
    expect(linesOf(upgradedGame(versionTwo(words)))).toBe(lines),
  );

  test('keeps a missed play in its place, and last in the tapped order', () => {
    const older = versionTwo('>A A:save A:goal');
    older.events[1].position = 1;
    const game = upgradedGame(older);
    expect([linesOf(game), game.tapOrder]).toEqual(['>A A:goal A:save', ['p1', 'p2']]);
    expect(game.timeline[1]).toEqual({ id: 'p2', type: 'goal_against' });
  });

  test('in progress, still gives the next tap to the goalie who was showing', () =>
    expect(linesOf(upgradedGame(versionTwo('>A A:save B:goal', LIVE)))).toBe(
      '>A A:save >B B:goal >A',
    ));

  test('left in a past period, is in its latest one again', () => {
    const older = versionTwo('>A A:save Q2 >B B:goal Q3 >C', {
      ...LIVE,
      currentPeriod: 1,
      activeGoalieId: 'A',
    });
    expect(linesOf(upgradedGame(older))).toBe('>A A:save Q2 >B B:goal');
  });

  test.each(['>A A:save OT A:goal', '>A A:goal Q4'])(
    '"%s" keeps the time of its overtime',
    (words) => {
      const game = upgradedGame(versionTwo(words, { periodMinutes: 12, overtimeSeconds: 120 }));
      expect(minutesOf([game], 'A').seconds).toBe(50 * 60);
    },
  );

  test('with a period that no game has is refused, and loses no play silently', () =>
    expect(() => upgradedGame(versionTwo('>A A:save Q7 A:goal', { currentPeriod: 1 }))).toThrow(
      RangeError,
    ));
});

test.each([
  ['A:save Q3 B:save', 'A1 B3', '>A A:save Q2 Q3 >B B:save'],
  ['A:save Q2 A:save Q3 B:save', 'A1 B2', '>A A:save Q2 A:save Q3 >B B:save'],
  ['A:save Q4', 'A1 B3', '>A A:save Q2 Q3 >B Q4'],
  ['A:save Q3 B:ours Q4', 'A1 B3', '>A A:save Q2 Q3 >B B:ours Q4'],
  ['A:save Q2 A:ours Q4', 'A1 B2', '>A A:save Q2 A:ours Q3 >B Q4'],
  ['A:save B:goal A:save', 'A1 B1 A1', '>A A:save >B B:goal >A A:save'],
  ['B:save', 'A1 B1', '>B B:save'],
  // Going back to Q1 had pulled this switch there.
  ['A:save Q2 A:save Q3 B:save', 'A1 B1', '>A A:save Q2 A:save Q3 >B B:save'],
  // This switch was missed, made in Q4, and then fixed play by play.
  ['A:save Q3 B:save B:goal Q4 B:save', 'A1 B4', '>A A:save Q2 Q3 >B B:save B:goal Q4 B:save'],
  // A file with only the spec's fields has no lines at all.
  ['A:save B:ours B:goal Q2', undefined, '>A A:save >B B:ours B:goal Q2'],
  ['Q2', undefined, '>B Q2'],
])('a version 1 game of "%s" with the switches %s becomes "%s"', (words, switches, lines) =>
  expect(linesOf(upgradedGame(versionOne(words, switches)))).toBe(lines),
);

// Each release made these games from seeded random taps and fixes, and gave the figures beside them.
test.each([
  [1, usedOne],
  [2, usedTwo],
])('games made by random use of version %i have the figures that it showed', (_, samples) => {
  for (const { game: older, shown, score } of samples) {
    const game = upgradedGame(older);
    const figuresOf = (id) => ({
      ...goalieStats(game, id),
      periods: periodsInCage(game, id),
      minutes: minutesOf([game], id),
    });
    expect([scoreOf(game), game.goalieIds.map(figuresOf)]).toMatchObject([score, shown]);
  }
});
