import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import {
  buildCsv,
  buildSummary,
  EVENT_TYPE_IDS,
  EVENT_TYPES,
  seasonTotals,
  splitName,
  sum,
  trendOf,
} from '../../src/lacrosse';
import { gameOf, NAMES } from '../support/scriptedGame';

const goalies = [{ id: 'B', jersey: 30 }, { id: 'A', jersey: 0 }, { id: 'C' }];
const csvOf = (games, filters) => buildCsv({ games, goalies }, NAMES, filters);
const rowsOf = (...args) => parse(csvOf(...args), { bom: true, columns: true });

const GAME = gameOf(
  'save man_up_save soft clear clear failed_clear + + B@5:40 man_down_goal_against + ground_ball turnover turnover caused_turnover ours',
  { seasonId: 'spring', location: 'Field 2', periodMinutes: 12, homeAway: 'away' },
);

describe('the CSV', () => {
  test('has a row for each goalie on a final game, with blanks for the bench', () =>
    expect(csvOf([GAME, gameOf('save', { status: 'in_progress' })]).split('\r\n')).toEqual([
      '\uFEFFDate,Season,Team,Opponent,Location,Goalie,Saves,Goals Against,Shots on Goal,Should-Save Goals,Man-Up Saves,Man-Down Goals Against,Clears,Failed Clears,Clear %,Ground Balls,Turnovers,Caused Turnovers,Save %,GGS,Jersey,Home/Away,Team Score,Opponent Score,Result,Periods,Minutes,GAA',
      '2026-04-11,Spring 2026,Riverside,Lakeshore,Field 2,Ava,2,1,3,1,1,0,2,1,66.7,0,0,0,66.7,1,0,Away,1,2,Lost,Q1–Q3,30.33,1.58',
      '2026-04-11,Spring 2026,Riverside,Lakeshore,Field 2,Bo,0,1,1,0,0,1,0,0,,1,2,1,0.0,-1,30,Away,1,2,Lost,Q3–Q4,17.67,2.72',
      '2026-04-11,Spring 2026,Riverside,Lakeshore,Field 2,Cy,,,,,,,,,,,,,,,,Away,1,2,Lost,Did not play,,',
      '',
    ]));

  test('has a column for every play but Team Goal, which is the score', () => {
    const headings = Object.keys(rowsOf([GAME])[0]);
    expect(EVENT_TYPE_IDS.filter((type) => !headings.includes(EVENT_TYPES[type].plural))).toEqual([
      'team_goal',
    ]);
  });

  test("with a goalie filter has only that goalie's rows, and with no rows is nothing", () => {
    expect(rowsOf([GAME], { goalieId: 'B' }).map((row) => row.Goalie)).toEqual(['Bo']);
    expect(csvOf([GAME], { status: 'in_progress' })).toBeNull();
  });

  test('leaves blank what is not known', () =>
    expect(rowsOf([gameOf('D clear', { goalieIds: ['A', 'D'] })], { goalieId: 'D' })).toMatchObject(
      [{ Goalie: 'Unknown goalie', Jersey: '', 'Save %': '', Season: '' }],
    ));

  test.each([
    [{}, ['', '', '']],
    [{ untappedGoalsAgainst: 1 }, ['', '', '']],
    [{ isScoreConfirmed: true }, ['0', '2', 'Lost']],
    [{ untappedGoals: 4, untappedGoalsAgainst: 1 }, ['4', '3', 'Won']],
  ])('of a game with no Team Goal and %j gives the score and result %j', (fields, cells) => {
    const [row] = rowsOf([gameOf('save goal goal', fields)]);
    expect([row['Team Score'], row['Opponent Score'], row.Result]).toEqual(cells);
    expect(row['Goals Against']).toBe('2');
  });

  const locationIn = (location) => rowsOf([{ ...GAME, location }])[0].Location;

  test.each([
    ...[
      '=A1',
      '+1',
      '-x',
      '@home',
      '＝1',
      '\tx',
      '7-5',
      '12/31/2026',
      '3:15',
      '2011-12',
      '2011/3',
      '2011-03',
    ],
    ...[
      'May 2026',
      'sept 5',
      '12-Jan',
      'January 1',
      'Feb 1',
      'february 1',
      'Mar 1',
      'March 1',
      'Apr 1',
      'April 1',
    ],
    ...[
      'Jun 1',
      'July 1',
      'Aug 1',
      'August 1',
      'Sep 1',
      'Oct 1',
      'October 1',
      'Nov 1',
      'December 1',
      '007',
      '12E34',
    ],
  ])('keeps %j as text', (text) => expect(locationIn(text)).toBe(`'${text}`));

  test.each(['Field 7-5', '7-5 Park', '2026-27', 'Mayfield 2', '1 Mayfair', '70', 'a=b', 'a; b'])(
    'leaves %j alone',
    (text) => expect(locationIn(text)).toBe(text),
  );

  test('keeps text after a separator as text', () =>
    expect(locationIn('a;=1\t+2; "@3')).toBe(`a;'=1\t'+2;' "@3`));
});

test('the season line, Trends and the CSV agree on any season', () => {
  const word = fc.constantFrom('A', 'B', 'C', '+', ...EVENT_TYPE_IDS);
  const withinOvertime = (words) =>
    words.filter(
      (each, at) => each !== '+' || words.slice(0, at).filter((other) => other === '+').length < 4,
    );
  const anyGame = fc
    .array(word, { maxLength: 30, size: 'max' })
    .map((words) => withinOvertime(words).join(' '));
  fc.assert(
    fc.property(fc.array(anyGame, { minLength: 1, maxLength: 5 }), (scripts) => {
      const games = scripts.map((script, index) => gameOf(script, { id: `g${index}` }));
      const totals = seasonTotals(games, {});
      for (const [goalieId, name] of Object.entries(NAMES.goalies)) {
        const rows = rowsOf(games).filter((row) => row.Goalie === name && row.Saves !== '');
        const line = totals.find((each) => each.goalieId === goalieId);
        expect(line?.gameCount ?? 0).toBe(rows.length);
        for (const [stat, heading] of Object.entries({
          saves: 'Saves',
          goalsAgainst: 'Goals Against',
          ggs: 'GGS',
        })) {
          const values = trendOf(games, { goalieId }, stat).points.map(({ value }) => value);
          expect(values).toEqual(rows.map((row) => Number(row[heading])));
          expect(line?.stats[stat] ?? 0).toBe(sum(values));
        }
        expect(trendOf(games, { goalieId }, 'savePct').pooled.savePct).toBe(
          line?.stats.savePct ?? null,
        );
      }
    }),
    { seed: 2027, numRuns: 40 },
  );
});

describe('the summary', () => {
  const lines = (...args) => buildSummary(args[0], NAMES, args[1]).split('\n\n');

  test('of a shared game has each goalie who played, and both together', () =>
    expect(lines(GAME)).toEqual([
      'Riverside lost to Lakeshore 1–2 on Saturday, April 11, 2026 at Field 2.',
      'Ava was in goal in the first, second and third quarters, and made 2 saves on 3 shots, a save percentage of 66.7%.',
      'Bo was in goal in the third and fourth quarters, and made 0 saves on 1 shot, a save percentage of 0.0%.',
      'Together they made 2 saves on 4 shots, a save percentage of 50.0%.',
    ]));

  test('of one goalie leaves the others out', () => {
    const game = gameOf('save + B save + C ours', { periodFormat: 'halves' });
    expect(['A', 'C'].map((id) => lines(game, id).slice(1))).toEqual([
      [
        'Ava was in goal in the first half, and made 1 save on 1 shot, a save percentage of 100.0%.',
      ],
      ['Cy was in goal in overtime, and faced no shots on goal.'],
    ]);
  });

  test.each([
    [{}, 'played Lakeshore'],
    [{ isScoreConfirmed: true }, 'lost to Lakeshore 0–2'],
    [{ untappedGoals: 3, untappedGoalsAgainst: 1 }, 'tied Lakeshore 3–3'],
  ])('of a game with no Team Goal and %j says "%s"', (fields, words) =>
    expect(lines(gameOf('save goal goal', fields))[0]).toBe(
      `Riverside ${words} on Saturday, April 11, 2026.`,
    ),
  );

  test.each(['מכבי חיפה', 'الأهلي 2028', 'Hawks \u202Eabc'])(
    'fences in the name %j, so that it cannot turn the score around',
    (them) => {
      const names = { ...NAMES, teams: { ...NAMES.teams, them } };
      expect(buildSummary(gameOf('ours ours ours goal'), names)).toContain(
        `Riverside beat \u200E\u2068${them}\u2069\u200E 3–1 on`,
      );
      expect(splitName(them)).toEqual([them, '']);
    },
  );

  test('of a game with one goalie names no periods', () =>
    expect(lines(gameOf('ours save'))).toEqual([
      'Riverside beat Lakeshore 1–0 on Saturday, April 11, 2026.',
      'In goal, Ava made 1 save on 1 shot, a save percentage of 100.0%.',
    ]));
});
