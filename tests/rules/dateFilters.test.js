import { Settings } from 'luxon';
import { filterGames } from '../../src/lacrosse';

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each([
  ['a New York evening', 'America/New_York', '2026-05-31', '2026-05-31T04:00Z', 24],
  ['an Auckland morning', 'Pacific/Auckland', '2026-06-01', '2026-05-31T12:00Z', 24],
  ['clocks going forward in New York', 'America/New_York', '2026-03-08', '2026-03-08T05:00Z', 23],
  ['clocks going back in New York', 'America/New_York', '2026-11-01', '2026-11-01T04:00Z', 25],
  ['clocks going back in Auckland', 'Pacific/Auckland', '2026-04-05', '2026-04-04T11:00Z', 25],
])('a date filter covers the whole local day with %s', (_, zone, day, midnight, hours) => {
  Settings.defaultZone = zone;
  const start = Date.parse(midnight);
  const end = start + hours * 3_600_000;
  const games = Object.entries({ before: start - 1, first: start, last: end - 1, after: end }).map(
    ([id, millis]) => ({ id, startedAt: new Date(millis).toISOString() }),
  );
  const idsWith = (filters) => filterGames(games, filters).map((game) => game.id);

  expect(idsWith({ from: day, to: day })).toEqual(['first', 'last']);
  expect(idsWith({ from: day })).toEqual(['first', 'last', 'after']);
  expect(idsWith({ to: day })).toEqual(['before', 'first', 'last']);
});
