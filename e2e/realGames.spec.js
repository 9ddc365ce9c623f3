import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { EVENT_TYPES } from '../src/lacrosse/eventTypes';
import { statsFromCounts } from '../src/lacrosse/stats';
import { expect, test } from './support/fixtures';

// Published games are not ours to redistribute, so these run only where the folder exists.
const FOLDER = process.env.REAL_GAMES ?? '../shared/real-games';
const files = existsSync(FOLDER) ? readdirSync(FOLDER) : [];
const read = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8');

const PUBLISHED_AS = {
  saves: 'stat-saves',
  goalsAgainst: 'stat-goalsAgainst',
  groundBalls: 'count-ground_ball',
  turnovers: 'count-turnover',
  causedTurnovers: 'count-caused_turnover',
};

for (const name of files.filter((file) => file.endsWith('.json'))) {
  test(`${name} tapped in equals its box score`, async ({ user }) => {
    const { goalies, taps, published } = JSON.parse(read(name));
    await user.setUp(goalies);
    await user.startGame('Opponent', { goalies, starter: goalies.length > 1 && taps[0].goalie });
    let { goalie } = taps[0];
    let period = 1;
    for (const tap of taps) {
      for (; period < tap.period; period += 1) await user.press('Period +');
      if (tap.goalie !== goalie) await user.switchTo((goalie = tap.goalie));
      await user.press(EVENT_TYPES[tap.type].label);
    }
    await user.endGame();

    await expect(user.id('detail-score')).toHaveText(
      `${published.teamGoals}–${published.opponentGoals}`,
    );
    for (const line of published.goalies) {
      const card = user.id('goalie-totals').filter({ hasText: line.name });
      for (const [stat, testId] of Object.entries(PUBLISHED_AS)) {
        await expect(card.getByTestId(testId)).toHaveText(String(line[stat]));
      }
    }
  });
}

test('save % equals every published season line', () => {
  test.skip(files.length === 0, 'No real games on this machine');
  const lines = parse(read('season-lines.csv'), { from: 2 }).filter((line) => line[3] !== '');
  const differing = lines.filter(([, saves, goals, published]) => {
    const { savePct } = statsFromCounts({ save: Number(saves), goal_against: Number(goals) });
    // The source rounds exact halves both ways, so there it may be one step below ours.
    const isExactHalf = ((2000 * saves) / (Number(saves) + Number(goals))) % 2 === 1;
    return Math.abs(savePct / 100 - published) > (isExactHalf ? 0.001 : 0.0005) + 1e-9;
  });
  expect(lines.length).toBeGreaterThan(6000);
  // This one line is wrong at its source.
  expect(differing).toEqual([['pll', '6', '10', '0.75']]);
});
