import { formatPercent, percent, statsFromCounts } from '../../src/lacrosse';

test.each([
  [23, 80, '28.8%'],
  [41, 80, '51.3%'],
  [1, 16, '6.3%'],
  [3, 4, '75.0%'],
  [0, 0, '—'],
])('%i of %i shows as %s', (saves, shots, shown) =>
  expect(formatPercent(percent(saves, shots))).toBe(shown),
);

test('a should-save goal counts twice in GGS', () => {
  const counts = { save: 10, ground_ball: 2, should_save_goal: 1, goal_against: 3, turnover: 1 };
  expect(statsFromCounts(counts)).toMatchObject({ saves: 10, goalsAgainst: 4, shots: 14, ggs: 6 });
});
