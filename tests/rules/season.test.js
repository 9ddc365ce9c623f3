import {
  axisTicks,
  buildSeasonSummary,
  countFilters,
  dateLabels,
  describeFilters,
  distinctLocations,
  filterGames,
  METRICS,
  NO_SEASON,
  oldestFirst,
  seasonTotals,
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
    expect(a).toMatchObject({ gameCount: 4, teamId: 'us', record: { won: 1, lost: 0, tied: 0 } });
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

  test('keep quarters and halves apart', () =>
    expect(
      [...a.byPeriod].map(([label, { saves, shots }]) => `${label} ${saves}/${shots}`).sort(),
    ).toEqual(['H1 0/0', 'Q1 4/7', 'Q2 1/1']));

  test('read as a message', () => {
    expect(buildSeasonSummary(a, NAMES, 'Spring 2026')).toBe(
      'Spring 2026: Ava played 4 games in goal and made 5 saves on 8 shots, a save percentage of 62.5%. The team won 1 and lost 0.',
    );
    expect(buildSeasonSummary(seasonTotals([GAMES[0]], {})[1], NAMES, '')).toBe(
      'Bo played 1 game in goal and made 2 saves on 2 shots, a save percentage of 100.0%. The team won 1 and lost 0.',
    );
  });
});
