import { kindOfPlay, repeatsEndingWith } from '../../src/lacrosse';
import { gameOf } from '../support/scriptedGame';

/** What the last tap of a script repeats, as "2 in 4 s". `times` has each step's milliseconds. */
function repeatsIn(script, times) {
  const [starter, ...entries] = gameOf(script).timeline;
  const timed = entries.map((entry, index) =>
    entry.createdAt ? { ...entry, createdAt: new Date(times[index]).toISOString() } : entry,
  );
  const repeats = repeatsEndingWith([starter, ...timed.slice(0, -1)], timed.at(-1));
  return repeats && `${repeats.taps.length} in ${repeats.seconds} s`;
}

test.each([
  ['goal soft', [0, 4000], '2 in 4 s'],
  ['goal goal', [0, 10_000], '2 in 10 s'],
  ['save man_up_save', [0, 10_000], '2 in 10 s'],
  ['save save', [0, 1000], '2 in 1 s'],
  ['clear clear', [0, 0], '2 in 1 s'],
  ['ours ours', [0, 200], '2 in 1 s'],
  ['goal goal soft', [0, 100, 3000], '3 in 3 s'],
  ['goal goal soft', [0, 6000, 12_000], '2 in 6 s'],
])('"%s" at %j ms may be one play: %s', (script, times, expected) =>
  expect(repeatsIn(script, times)).toBe(expected),
);

test.each([
  ['a first play', 'goal', [0]],
  ['two goals over ten seconds apart', 'goal soft', [0, 10_001]],
  ['a save and its rebound', 'save save', [0, 1001]],
  ['a save and a goal', 'save goal', [0, 100]],
  ['a goal and a save', 'goal man_up_save', [0, 100]],
  ['two different plays', 'ground_ball clear', [0, 100]],
  ['two goals with a play between', 'goal clear goal', [0, 100, 200]],
  ['two goals with a break between', 'goal + goal', [0, 100, 200]],
  ['two goals with a switch between', 'goal B goal', [0, 100, 200]],
  ['two goals as the clock goes back', 'goal goal', [5000, 0]],
])('%s is no repeated tap', (_, script, times) => expect(repeatsIn(script, times)).toBeNull());

test("either team's goal is called a goal, any save a save, and the rest plays", () => {
  const plays = gameOf('soft ours man_up_save clear').timeline.slice(1);
  expect(plays.map(kindOfPlay)).toEqual(['goal', 'goal', 'save', 'play']);
});
