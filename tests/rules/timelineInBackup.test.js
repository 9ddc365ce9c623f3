import { buildBackup, mergeBackup, parseBackup } from '../../src/lacrosse';
import { strings } from '../../src/strings';
import { gameOf, linesOf } from '../support/scriptedGame';

const EMPTY = { teams: [], goalies: [], seasons: [], games: [], preferences: {} };
const GAME = gameOf('save goal + B save');

/** Exports the game, lets `edit(game, events)` change the file, and reads that again. */
function readEdited(edit) {
  const file = JSON.parse(buildBackup({ ...EMPTY, games: [GAME] }, GAME.updatedAt));
  edit(file.games[0], file.events);
  const { ok, cause, records } = parseBackup(JSON.stringify(file));
  return ok ? linesOf(mergeBackup(records, EMPTY).games[0]) : cause;
}

test.each([
  ['nothing', () => {}, '>A A:save A:goal Q2 >B B:save'],
  [
    "a play's goalie",
    (_, events) => (events[0].goalieId = 'C'),
    '>C C:save >A A:goal Q2 >B B:save',
  ],
  ["a play's period", (_, events) => (events[2].period = 3), '>A A:save A:goal Q2 Q3 >B B:save'],
  ['a play removed', (_, events) => events.shift(), '>A A:goal Q2 >B B:save'],
  [
    'a play added',
    (_, events) => events.push({ ...events[0], id: 'new', type: 'clear' }),
    '>A A:save A:goal A:clear Q2 >B B:save',
  ],
])(
  'in a file edited by hand, with %s changed, the events win over the timeline',
  (_, edit, lines) => expect(readEdited(edit)).toBe(lines),
);

test.each([
  ['starts with a play', ({ timeline }) => timeline.shift()],
  ['is empty', ({ timeline }) => timeline.splice(0)],
  ['repeats a line', ({ timeline }) => timeline.push(timeline[0])],
  [
    'has a sixth period',
    ({ timeline }) => timeline.push(...[7, 8, 9, 10].map((id) => ({ id, type: 'period' }))),
  ],
])('a timeline that %s is refused', (_, edit) =>
  expect(readEdited(edit)).toBe(strings.timeline.impossible('Game 1')),
);

test.each([[{ id: 9, type: 'goalie' }], [{ id: 9, type: 'period', goalieId: 'A' }], [7], [null]])(
  'a timeline with the entry %j is refused, and the message says where',
  (entry) =>
    expect(readEdited(({ timeline }) => timeline.push(entry))).toMatch(/^Game 1: timeline\.6 is /),
);

test.each(['timeline', 'goalieChanges', 'switches', 'goalieIds'])(
  'a game with 8,000 entries in %s is refused for that',
  (list) =>
    expect(readEdited((game) => (game[list] = Array(8000).fill({})))).toMatch(/over the limit/),
);
