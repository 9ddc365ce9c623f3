import {
  formatPeriods,
  inPeriod,
  isGoalieChange,
  periodAfter,
  periodLabel,
  periodsInCage,
  startingWith,
  timelineOf,
  withCorrectedChange,
  withPlayAtEndOf,
  withSwitch,
} from '../../src/lacrosse';

const TYPES = { goal: 'goal_against', soft: 'should_save_goal', ours: 'team_goal' };
const WORDS = Object.fromEntries(Object.entries(TYPES).map(([word, type]) => [type, word]));

const STEPS = [
  [/^\+$/, (game) => inPeriod(game, periodAfter(game, game.currentPeriod))],
  [/^-$/, (game) => inPeriod(game, periodAfter(game, game.currentPeriod, -1))],
  [/^([A-D])(!)?$/, (game, [, goalieId, atBreak]) => withSwitch(game, goalieId, atBreak && true)],
  [
    /^([A-D])@(\d+):(\d\d)$/,
    (game, [, goalieId, minutes, seconds]) => {
      const next = withSwitch(game, goalieId);
      const clock = 60 * minutes + Number(seconds);
      return withCorrectedChange(next, next.goalieChanges.length - 1, { goalieId, clock });
    },
  ],
  [
    /^([a-z_]+)(?:\/(\w+))?$/,
    (game, [, word, placement]) =>
      withPlayAtEndOf(game, game.currentPeriod, {
        id: `p${game.events.length + 1}`,
        gameId: game.id,
        createdAt: game.startedAt,
        type: TYPES[word] ?? word,
        ...(placement && { placement }),
      }),
  ],
];

/**
 * Plays on from `game`. In a script, "+" and "-" move the period, "B" switches to that goalie ("B!"
 * by the offer at a break, "B@5:30" with a clock), and a word is a play: its type, or "goal", "soft"
 * or "ours", with an optional "/placement". Plays get the ids p1, p2 and so on.
 */
export const playOn = (game, script) =>
  script
    .split(' ')
    .filter(Boolean)
    .reduce((next, word) => {
      const [pattern, step] = STEPS.find(([each]) => each.test(word));
      return step(next, word.match(pattern));
    }, game);

/** A final game that goalie A started. */
export const gameOf = (script, fields) =>
  playOn(
    {
      id: 'game',
      teamId: 'us',
      opponentId: 'them',
      startedAt: '2026-04-11T15:00:00.000Z',
      updatedAt: '2026-04-11T17:00:00.000Z',
      homeAway: 'home',
      status: 'final',
      currentPeriod: 1,
      activeGoalieId: 'A',
      goalieIds: ['A', 'B', 'C'],
      goalieChanges: startingWith('A'),
      events: [],
      ...fields,
    },
    script,
  );

/** The game as an import with no goalie changes has it. */
export function withoutChanges({ goalieChanges, ...game }) {
  return game;
}

/** "A Q1–Q2; B Q3–Q4". */
export const cageOf = (game) =>
  game.goalieIds
    .map((id) => [id, formatPeriods(periodsInCage(game, id), game)])
    .filter(([, periods]) => periods)
    .map((words) => words.join(' '))
    .join('; ');

/** The timeline: "Q1 >A A:save Q2 >B@300 B:goal". */
export const linesOf = (game) =>
  timelineOf(game)
    .flatMap((entry, index, entries) => [
      ...(entry.period === entries[index - 1]?.period ? [] : [periodLabel(entry.period, game)]),
      isGoalieChange(entry)
        ? `>${entry.goalieId}${entry.clock === undefined ? '' : `@${entry.clock}`}${entry.atBreak ? '!' : ''}`
        : `${entry.goalieId}:${WORDS[entry.type] ?? entry.type}`,
    ])
    .join(' ');

export const NAMES = {
  teams: { us: 'Riverside', them: 'Lakeshore' },
  goalies: { A: 'Ava', B: 'Bo', C: 'Cy' },
  seasons: { spring: 'Spring 2026' },
};
