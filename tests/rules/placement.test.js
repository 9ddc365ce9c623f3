import * as fc from 'fast-check';
import {
  eventsOf,
  gameStats,
  PLACEMENT_PROMPTS,
  shotMapOf,
  sideFor,
  unplacedShots,
} from '../../src/lacrosse';
import { PLACEMENTS } from '../../src/lacrosse/stats/placement';
import { strings } from '../../src/strings';
import { gameOf } from '../support/scriptedGame';

/** `{ 'goal/low_left': 2 }` is two such plays. */
const mapOf = (plays) =>
  shotMapOf(
    eventsOf(
      gameOf(
        Object.entries(plays)
          .map(([word, times]) => `${word} `.repeat(times))
          .join(''),
      ),
    ),
  );

test('each of the nine zones has a name, and the cage opens by itself for the chosen shots', () => {
  expect(PLACEMENTS).toEqual(Object.keys(strings.placement.zones));
  expect(PLACEMENT_PROMPTS).toEqual({ never: [], goals: ['goal'], shots: ['goal', 'save'] });
});

test.each([
  ['right', ['stick', 'center', 'offStick']],
  ['left', ['offStick', 'center', 'stick']],
  [undefined, ['left', 'center', 'right']],
])("with top hand %s, the shooter's left, center and right are %j", (hand, sides) =>
  expect(['left', 'center', 'right'].map((side) => sideFor(side, hand))).toEqual(sides),
);

test('a placement changes no stat, and only shots are left to place', () => {
  const game = gameOf('save/high_left clear goal ours soft/low_left');
  expect(gameStats(game)).toEqual(gameStats(gameOf('save clear goal ours soft')));
  expect(unplacedShots(eventsOf(game)).map(({ id }) => id)).toEqual(['p3']);
});

test('there is a map only where something was placed', () => {
  expect(mapOf({ save: 3, goal: 2 })).toBeNull();
  const map = mapOf({
    'save/mid_left': 3,
    'soft/mid_left': 1,
    'goal/low_right': 2,
    save: 1,
    clear: 2,
  });
  expect(map).toMatchObject({ placed: 6, shots: 7 });
  expect(map.zones.filter((zone) => zone.saves + zone.goalsAgainst > 0)).toEqual([
    { placement: 'mid_left', saves: 3, goalsAgainst: 1, savePct: null },
    { placement: 'low_right', saves: 0, goalsAgainst: 2, savePct: null },
  ]);
});

test.each([
  [{ 'save/high_left': 9, save: 1, 'goal/high_left': 3 }, 75],
  [{ 'save/high_left': 8, save: 1, 'goal/high_left': 3 }, null],
  [{ 'save/high_left': 30, 'goal/high_left': 3, goal: 1 }, null],
  [{ 'goal/high_left': 30, save: 1 }, null],
])("with %j a zone's save %% is %s", (plays, savePct) =>
  expect(mapOf(plays).zones[0].savePct).toBe(savePct),
);

/** The finding for this many goals in each zone, from high left to low right. */
const findingOf = (goals) =>
  shotMapOf(
    PLACEMENTS.flatMap((placement, zone) =>
      Array(goals[zone]).fill({ type: 'goal_against', placement }),
    ),
  ).finding;

test.each([
  [[1, 1, 1, 2, 1, 1, 7, 7, 7], { height: 'low', goals: 21, placedGoals: 28 }],
  [[5, 1, 0, 4, 0, 1, 5, 1, 1], { side: 'left', goals: 14, placedGoals: 18 }],
  [[3, 0, 3, 3, 0, 3, 0, 0, 9], { height: 'low', side: 'right', goals: 9, placedGoals: 21 }],
  [[0, 0, 0, 0, 0, 0, 2, 1, 2], { height: 'low', goals: 5, placedGoals: 5 }],
  [[0, 0, 1, 0, 0, 0, 2, 1, 2], null],
  [[0, 0, 0, 0, 0, 0, 0, 0, 4], null],
  // Evenly spread, 17 or more of 28 go low 0.27% of the time, and 16 or more 0.82%.
  [[2, 2, 2, 2, 1, 2, 6, 6, 5], { height: 'low', goals: 17, placedGoals: 28 }],
  [[2, 2, 2, 2, 2, 2, 5, 6, 5], null],
  [[900, 900, 900, 900, 900, 900, 900, 900, 950], null],
  [
    [900, 900, 900, 900, 900, 900, 999, 999, 999],
    { height: 'low', goals: 2997, placedGoals: 8397 },
  ],
])('the goals %j give the finding %j', (goals, finding) =>
  expect(findingOf(goals)).toEqual(finding),
);

test.each([5, 10, 28, 100])(
  '%i evenly spread goals give a finding less than one time in ten',
  (total) => {
    const goal = fc.record({
      type: fc.constant('goal_against'),
      placement: fc.constantFrom(...PLACEMENTS),
    });
    const seasons = fc.sample(fc.array(goal, { minLength: total, maxLength: total }), {
      seed: 2027,
      numRuns: 300,
      unbiased: true,
    });
    expect(seasons.filter((goals) => shotMapOf(goals).finding).length).toBeLessThan(30);
  },
);

test.each([
  ['low', undefined, 'low'],
  [undefined, 'offStick', 'to the off-stick side'],
  ['low', 'right', 'low right'],
  ['high', 'stick', 'stick side high'],
])('the height %s and the side %s read "%s"', (height, side, words) =>
  expect(strings.placement.areaInWords(height, side)).toBe(words),
);
