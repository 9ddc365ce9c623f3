import {
  formatPeriods,
  isGoalieLine,
  isPeriodLine,
  periodLabel,
  periodsInCage,
  startingWith,
  timelineOf,
  withEntryFields,
  withNextPeriod,
  withSwitch,
} from '../../src/lacrosse';
import { withPlayAt } from '../../src/lacrosse/game/playEdits';

const TYPES = { goal: 'goal_against', soft: 'should_save_goal', ours: 'team_goal' };
const WORDS = Object.fromEntries(Object.entries(TYPES).map(([word, type]) => [type, word]));

const STEPS = [
  [/^\+$/, withNextPeriod],
  [
    /^([A-E])(?:@(\d+):(\d\d))?$/,
    (game, [, goalieId, minutes, seconds]) => {
      const next = withSwitch(game, goalieId);
      const clock = minutes && 60 * minutes + Number(seconds);
      return withEntryFields(next, next.timeline.at(-1).id, { clock });
    },
  ],
  [
    /^([a-z_]+)(?:\/(\w+))?$/,
    (game, [, word, placement]) =>
      withPlayAt(game, game.timeline.length, {
        id: `p${game.tapOrder.length + 1}`,
        createdAt: game.startedAt,
        type: TYPES[word] ?? word,
        ...(placement && { placement }),
      }),
  ],
];

/**
 * Plays on from `game`. In a script, "+" is Period +, "B" switches to that goalie ("B@5:30" with a
 * clock), and a word is a play: its type, or "goal", "soft" or "ours", with an optional
 * "/placement". Plays get the ids p1, p2 and so on.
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
      goalieIds: ['A', 'B', 'C'],
      ...startingWith('A'),
      ...fields,
    },
    script,
  );

/** "A Q1–Q2; B Q3–Q4". */
export const cageOf = (game) =>
  game.goalieIds
    .map((id) => [id, formatPeriods(periodsInCage(game, id), game)])
    .filter(([, periods]) => periods)
    .map((words) => words.join(' '))
    .join('; ');

/** The timeline, repeating lines included: ">A A:save Q2 >B@300 B:goal". */
export const linesOf = (game) =>
  timelineOf(game)
    .map((entry) => {
      if (isPeriodLine(entry)) return periodLabel(entry.period, game);
      if (!isGoalieLine(entry)) return `${entry.goalieId}:${WORDS[entry.type] ?? entry.type}`;
      return `>${entry.goalieId}${entry.clock === undefined ? '' : `@${entry.clock}`}`;
    })
    .join(' ');

export const NAMES = {
  teams: { us: 'Riverside', them: 'Lakeshore' },
  goalies: { A: 'Ava', B: 'Bo', C: 'Cy' },
  seasons: { spring: 'Spring 2026' },
};
