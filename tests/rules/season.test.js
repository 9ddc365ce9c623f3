import * as fc from 'fast-check';
import {
  axisTicks,
  buildSeasonSummary,
  careerOf,
  countFilters,
  dateLabels,
  describeFilters,
  distinctLocations,
  EVENT_TYPE_IDS,
  filterGames,
  METRICS,
  NO_SEASON,
  oldestFirst,
  seasonTotals,
  sum,
  trendOf,
} from '../../src/lacrosse';
import { gameOf, NAMES } from '../support/scriptedGame';

const on = (day, id, script, fields) =>
  gameOf(script, { id, startedAt: `2026-${day}T15:00:00.000Z`, ...fields });

const GAMES = [
  on('04-18', 'shared', 'save goal goal + B save save ours ours ours', {
    seasonId: 'spring',
    location: 'Field 2',
  }),
  on('04-11', 'opener', 'save save save soft clear', { seasonId: 'spring', location: ' field  2' }),
  on('04-25', 'quiet', 'failed_clear + ', {
    teamId: 'club',
    opponentId: 'others',
    periodFormat: 'halves',
  }),
  on('05-02', 'open', 'goal', { status: 'in_progress', location: 'Annex' }),
];
const idsOf = (games) => games.map(({ id }) => id).join(' ');

test.each([
  [{}, 'shared opener quiet open'],
  [{ goalieId: 'B' }, 'shared'],
  [{ goalieId: 'C' }, ''],
  [{ opponentId: 'others' }, 'quiet'],
  [{ teamId: 'us' }, 'shared opener open'],
  [{ seasonId: 'spring' }, 'shared opener'],
  [{ seasonId: NO_SEASON }, 'quiet open'],
  [{ status: 'in_progress' }, 'open'],
  [{ location: 'FIELD 2' }, 'shared opener'],
  [{ from: '2026-04-18', to: '2026-04-25' }, 'shared quiet'],
  [{ from: '2026-04-25', to: '2026-04-18' }, ''],
  [{ goalieId: 'A', seasonId: 'spring', from: '2026-04-12' }, 'shared'],
])('the filters %j leave "%s"', (filters, ids) =>
  expect(idsOf(filterGames(GAMES, filters))).toBe(ids),
);

test.each([
  [{ goalieId: '' }, []],
  [
    { teamId: 'us', goalieId: 'B', opponentId: 'them', seasonId: 'spring' },
    ['Riverside', 'Bo', 'Against Lakeshore', 'Spring 2026'],
  ],
  [{ seasonId: NO_SEASON, location: 'Annex', status: 'final' }, ['No season', 'Annex', 'Final']],
  [{ from: '2026-04-01', to: '2026-04-30' }, ['Apr 1, 2026 to Apr 30, 2026']],
  [{ from: '2026-04-01' }, ['From Apr 1, 2026']],
  [{ to: '2026-04-30' }, ['Until Apr 30, 2026']],
])('the filters %j are %j', (filters, words) => {
  expect(describeFilters(filters, NAMES)).toEqual(words);
  expect(countFilters(filters)).toBe(words.length);
});

test('locations are listed once each, in order', () =>
  expect(distinctLocations([GAMES[1], ...GAMES.slice(2), GAMES[0]])).toEqual(['Annex', 'Field 2']));

test('games sort by start, then by id, also past the year 9999', () => {
  const at = (id, startedAt) => ({ id, startedAt });
  const games = [
    at('z', '+010000-01-01T04:00:00.000Z'),
    at('b', GAMES[0].startedAt),
    at('c', GAMES[0].startedAt),
    at('a', GAMES[0].startedAt),
    at('y', GAMES[1].startedAt),
  ];
  expect(idsOf(oldestFirst(games))).toBe('y a b c z');
  expect(games[0].id).toBe('z');
});

test.each([
  ['A', 'savePct', 'opener 75.0%, shared 33.3%'],
  ['A', 'ggs', 'opener 2, shared −1, quiet −1'],
  ['A', 'goalsAgainst', 'opener 1, shared 2, quiet 0'],
  ['A', 'saves', 'opener 3, shared 1, quiet 0'],
  ['B', 'savePct', 'shared 100.0%'],
  ['C', 'ggs', ''],
  [undefined, 'ggs', ''],
])("%s's %s trend has only her own plays in final games", (goalieId, metric, expected) => {
  const { points } = trendOf(GAMES, { goalieId }, metric);
  expect(
    points.map(({ game, value }) => `${game.id} ${METRICS[metric].format(value)}`).join(', '),
  ).toBe(expected);
});

test.each([
  [{}, 'us'],
  [{ from: '2026-04-18' }, 'club'],
  [{ teamId: 'club' }, 'club'],
  [{ to: '2026-01-01' }, undefined],
])('a trend over %j has the benchmark of the team %s', (filters, teamId) =>
  expect(trendOf(GAMES, { goalieId: 'A', ...filters }, 'ggs').teamId).toBe(teamId),
);

test('a trend pools its shots, and only two metrics have a benchmark', () => {
  const { pooled, games } = trendOf(GAMES, { goalieId: 'A', seasonId: 'spring' }, 'savePct');
  expect([pooled.saves, pooled.shots, pooled.savePct, games.length]).toEqual([4, 7, 57.1, 2]);
  expect(Object.values(METRICS).map(({ benchmark, unit }) => [benchmark, unit])).toEqual([
    ['savePctGood', '%'],
    ['ggsGood', ''],
    [undefined, ''],
    [undefined, ''],
  ]);
});

test.each([
  [[43, 87.5], 100, [40, 50, 60, 70, 80, 90]],
  [[100, 100], 100, [99, 100]],
  [[0, 0], undefined, [0, 1]],
  [[5, 5], undefined, [4, 5, 6]],
  [[-3, 4], undefined, [-4, -2, 0, 2, 4, 6]],
  [[1, 24], undefined, [0, 5, 10, 15, 20, 25]],
  [[0, 100], 100, [0, 20, 40, 60, 80, 100]],
])('an axis over %j', (values, ceiling, ticks) =>
  expect(axisTicks(values, ceiling)).toEqual(ticks),
);

test('dates are counted back from the newest game, with the year where it differs', () => {
  const labels = (days) => [
    ...dateLabels(days.map((day) => ({ game: { startedAt: `${day}T15:00:00Z` } }))),
  ];
  const april = [1, 2, 3, 4, 5, 6].map((day) => `2026-04-0${day}`);
  expect(labels(april)).toEqual([
    [1, 'Apr 2'],
    [3, 'Apr 4'],
    [5, 'Apr 6'],
  ]);
  expect(labels(['2026-04-01', '2026-05-01', '2027-01-02']).at(-1)).toEqual([2, '1/2/27']);
});

describe('season totals', () => {
  const [a, b, ...others] = seasonTotals(
    [...GAMES, on('04-01', 'early', 'B save + A save', { teamId: 'younger' })],
    {},
  );

  test('have each goalie who played, the busiest first', () => {
    expect([a.goalieId, b.goalieId, others]).toEqual(['A', 'B', []]);
    expect(a).toMatchObject({
      gameCount: 4,
      teamIds: ['younger', 'us', 'club'],
      record: { won: 1, lost: 0, tied: 0 },
    });
    expect(a.stats).toMatchObject({
      saves: 5,
      goalsAgainst: 3,
      savePct: 62.5,
      clearPct: 50,
      ggs: 1,
    });
    expect([a.ggsPerGame, b.ggsPerGame, a.minutes, b.events.length]).toEqual([0.3, 1.5, null, 6]);
  });

  test('put a reliever first if she has more games', () => {
    const games = [
      on('04-01', 'x', 'save B save'),
      on('04-02', 'y', 'B turnover turnover turnover turnover'),
    ];
    expect(
      seasonTotals(games, {}).map(({ goalieId, ggsPerGame }) => [goalieId, ggsPerGame]),
    ).toEqual([
      ['B', -1.5],
      ['A', 1],
    ]);
  });

  const periodsIn = (games) =>
    seasonTotals(games, {}).map(({ byPeriod }) =>
      Object.entries(byPeriod)
        .map(([label, { saves, shots }]) => `${label} ${saves}/${shots}`)
        .join(', '),
    );

  test('pool quarters into halves, for every goalie, only where the formats are mixed', () => {
    const quarters = on('04-01', 'q', 'save + save goal + B goal + save save + goal');
    const halves = on('04-02', 'h', 'goal + save', { periodFormat: 'halves' });
    expect(periodsIn([quarters])).toEqual([
      'Q1 1/1, Q2 1/2, Q3 0/0, Q4 0/0, OT 0/0',
      'Q1 0/0, Q2 0/0, Q3 0/1, Q4 2/2, OT 0/1',
    ]);
    expect(periodsIn([quarters, halves])).toEqual([
      'H1 2/4, H2 1/1, OT 0/0',
      'H1 0/0, H2 2/3, OT 0/1',
    ]);
  });

  test('count a result only where the score was kept', () => {
    const recordIn = (...games) => seasonTotals(games, {})[0].record;
    const unkept = on('04-01', 'x', 'goal goal');
    expect(recordIn(unkept)).toBeNull();
    expect(
      recordIn(
        unkept,
        on('04-02', 'y', 'goal', { isScoreConfirmed: true }),
        on('04-03', 'z', 'goal ours'),
      ),
    ).toEqual({ gameCount: 2, won: 0, lost: 1, tied: 1 });
  });

  const TIMED = [
    on('04-01', 'whole', 'save goal ground_ball ours + + + save B@2:30', { periodMinutes: 10 }),
    on('04-02', 'untimed', 'B save A save + + + goal', { periodMinutes: 10 }),
    on('04-03', 'noLength', 'save ours'),
  ];

  test('list the games that lack only a time', () =>
    expect(idsOf(seasonTotals(TIMED, {})[0].untimedGames)).toBe('untimed'));

  test('read as a recruiting profile, which says how many games each figure covers', () => {
    const [totals] = seasonTotals(TIMED, {});
    expect(
      buildSeasonSummary(totals, NAMES, { span: 'Spring 2026', gradYear: 2028 }).split('\n'),
    ).toEqual([
      'Ava, goalie for Riverside, class of 2028',
      '',
      'Spring 2026',
      'Played 3 games and started 2',
      'The team won 1, lost 0 and tied 1 of the 2 games whose score was kept',
      'Made 4 saves on 6 shots, a save percentage of 66.7%',
      'Picked up 1 ground ball',
      'Played 37 minutes 30 seconds in 1 timed game, with a goals against average of 1.07',
    ]);
  });

  test('leave out of the profile whatever was not recorded', () => {
    const [totals] = seasonTotals([gameOf('save goal')], {});
    expect(buildSeasonSummary(totals, NAMES, {}).split('\n')).toEqual([
      'Ava, goalie for Riverside',
      '',
      'All games',
      'Played 1 game and started 1',
      'Made 1 save on 2 shots, a save percentage of 50.0%',
    ]);
  });
});

describe('a career', () => {
  test('has the latest season first and the games in no season last', () => {
    const games = [...GAMES, on('01-10', 'indoor', 'save', { seasonId: 'winter' })];
    expect(careerOf(games, 'A').seasons).toMatchObject([
      { seasonId: 'spring', gameCount: 2 },
      { seasonId: 'winter', gameCount: 1 },
      { seasonId: undefined, gameCount: 1 },
    ]);
    expect(careerOf(games, 'C')).toBeNull();
  });

  const countsIn = ({ gameCount, starts, record, minutes, stats, byPeriod, untimedGames }) =>
    [
      ...[gameCount, starts, record?.won, record?.lost, record?.tied],
      ...[minutes?.gameCount, minutes?.seconds, untimedGames.length, stats.ggs],
      ...Object.values(stats.counts),
      ...Object.values(byPeriod).flatMap(({ saves, shots }) => [saves, shots]),
    ].map((count) => count ?? 0);

  test('equals the sum of her seasons and of her games in none', () => {
    const period = fc.array(fc.constantFrom('A', 'B', ...EVENT_TYPE_IDS), { maxLength: 6 });
    const anyGame = fc
      .record({
        periods: fc.array(period, { minLength: 1, maxLength: 5 }),
        periodFormat: fc.constantFrom(undefined, 'halves'),
        periodMinutes: fc.constantFrom(undefined, 12, 25),
        seasonId: fc.constantFrom(undefined, 'spring', 'fall'),
        status: fc.constantFrom('final', 'final', 'in_progress'),
      })
      .map(({ periods, ...fields }) => {
        const played = periods.slice(0, fields.periodFormat ? 3 : 5);
        return gameOf(played.map((words) => words.join(' ')).join(' + '), fields);
      });
    fc.assert(
      fc.property(fc.array(anyGame, { maxLength: 8, size: 'max' }), (someGames) => {
        const games = [gameOf('save'), ...someGames];
        const { total, seasons } = careerOf(games, 'A');
        const parts = seasons.map(countsIn);
        expect(countsIn(total)).toEqual(
          parts[0].map((_, at) => sum(parts.map((part) => part[at]))),
        );
        for (const { seasonId = NO_SEASON, stats } of seasons) {
          const line = seasonTotals(games, { seasonId }).find(({ goalieId }) => goalieId === 'A');
          expect(stats).toEqual(line.stats);
        }
      }),
      { seed: 2028, numRuns: 60 },
    );
  });
});
