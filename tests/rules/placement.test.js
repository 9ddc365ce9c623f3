import {
  eventsOf,
  gameStats,
  PLACEMENT_PROMPTS,
  PLACEMENTS,
  shotMapOf,
  sideFor,
  unplacedShots,
} from '../../src/lacrosse';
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

const spread = (times) => ({
  'goal/high_left': times,
  'goal/high_right': times,
  'goal/mid_left': times,
  'goal/mid_right': times,
});

test.each([
  [
    { 'goal/low_right': 9, ...spread(3) },
    { placement: 'low_right', goals: 9, placedGoals: 21 },
  ],
  [
    { 'goal/low_right': 5, 'goal/high_left': 3 },
    { placement: 'low_right', goals: 5, placedGoals: 8 },
  ],
  [
    { 'goal/low_right': 6, ...spread(3), 'goal/low_left': 2 },
    { placement: 'low_right', goals: 6, placedGoals: 20 },
  ],
  [{ 'goal/low_right': 4 }, null],
  [{ 'goal/low_right': 5, 'goal/high_left': 4 }, null],
  [{ 'goal/low_right': 5, ...spread(3) }, null],
])('%j gives the finding %j', (plays, finding) => expect(mapOf(plays).finding).toEqual(finding));
