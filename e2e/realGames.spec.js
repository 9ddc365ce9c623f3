import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { formatClock } from '../src/lacrosse/game/minutes';
import { EVENT_TYPES } from '../src/lacrosse/stats/eventTypes';
import { statsFromCounts, sum } from '../src/lacrosse/stats/stats';
import { madeUpBackup } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';
import { giveTime, openGame } from './support/scorer';

// Published games are not ours to redistribute, so these run only where the folder exists.
const FOLDER = process.env.REAL_GAMES ?? '../shared/real-games';
const files = existsSync(FOLDER) ? readdirSync(FOLDER) : [];
const read = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8');

const PUBLISHED_AS = {
  saves: /^(stat-saves|saves-of-shots)$/,
  goalsAgainst: 'stat-goalsAgainst',
  groundBalls: 'count-ground_ball',
  turnovers: 'count-turnover',
  causedTurnovers: 'count-caused_turnover',
};

const games = files
  .filter((file) => file.endsWith('.json'))
  .map((name) => [name, JSON.parse(read(name))]);
// A late switch is noticed this many plays on, or before the next one.
const LATE_BY = 5;

const skipCage = async (user) => (await user.button('Skip').isVisible()) && user.press('Skip');

/** Taps a game in. With `isLate`, each switch is made late and then moved to its place. */
async function tapIn(user, { goalies, taps }, { isLate }) {
  await user.startGame('Opponent', { goalies, starter: goalies.length > 1 && taps[0].goalie });
  let { goalie } = taps[0];
  let period = 1;
  let missedAt = null;
  for (const [index, tap] of taps.entries()) {
    // An open cage covers the header's buttons, though no play's.
    if (tap.period > period || tap.goalie !== goalie) await skipCage(user);
    for (; period < tap.period; period += 1) await user.press('Period +');
    if (tap.goalie !== goalie) {
      goalie = tap.goalie;
      if (isLate) missedAt = index;
      else await user.switchTo(goalie);
    }
    await user.press(EVENT_TYPES[tap.type].label);
    if (
      missedAt !== null &&
      (index + 1 - missedAt === LATE_BY || taps[index + 1]?.goalie !== goalie)
    ) {
      await user.switchTo(goalie);
      await user.press(/^All plays/);
      await user
        .id('timeline-play')
        .nth(index - missedAt)
        .click();
      await user.press('Another goalie was in', `${goalie} from here on`);
      missedAt = null;
    }
  }
  await skipCage(user);
  await user.endGame();
}

/** A figure that is 0 for every goalie has no row, and on Game Detail saves read as "6/11". */
async function expectLines(columns, lines) {
  await expect(columns.first()).toBeVisible();
  for (const { name, ...published } of lines) {
    const shown = {};
    for (const [stat, testId] of Object.entries(PUBLISHED_AS)) {
      const [text = '0'] = await columns
        .filter({ hasText: name })
        .getByTestId(testId)
        .allTextContents();
      shown[stat] = parseInt(text, 10);
    }
    expect(shown, name).toEqual(published);
  }
}

for (const [name, game] of games) {
  const ways = [
    ['with the cage opening after every shot', false],
    ...(game.goalies.length > 1 ? [['with each switch late and then fixed', true]] : []),
  ];
  for (const [way, isLate] of ways) {
    test(`${name} tapped in ${way} equals its box score`, async ({ user }) => {
      await user.setUp(game.goalies);
      if (!isLate) {
        await user.press('Settings');
        await user.radio('After every shot').click();
        await user.press('Back');
      }
      await tapIn(user, game, { isLate });
      const { teamGoals, opponentGoals, goalies } = game.published;
      await expect(user.id('detail-score')).toHaveText(`${teamGoals}–${opponentGoals}`);
      await expectLines(user.page.getByTestId(/^goalie-(line|totals)$/), goalies);
    });
  }
}

const timedGames = files.includes('minutes') ? JSON.parse(read('minutes/games.json')) : [];

for (const [index, { periodMinutes, overtimeSeconds, steps, published }] of timedGames.entries()) {
  test(`timed game ${index + 1} gives each goalie her official minutes`, async ({ user }) => {
    await openGame(user, { periodMinutes, onGame: Object.keys(published).length });
    for (const step of steps) {
      if (step.switch) await user.switchTo(step.switch);
      else await user.press(step.period ? 'Period +' : EVENT_TYPES[step.tap].label);
    }
    await user.press('End game');
    for (const [change, { clock }] of steps.filter((step) => step.switch).entries()) {
      if (!clock) continue;
      await user.id('end-change').nth(change).click();
      await giveTime(user, clock);
    }
    if (overtimeSeconds) {
      await user.id('end-time').click();
      await giveTime(user, formatClock(overtimeSeconds));
    }
    await user.confirm();
    for (const [name, { minutes, saves, ga }] of Object.entries(published)) {
      const line = user.id('goalie-line').filter({ hasText: name });
      await expect(line.getByTestId('stat-minutes')).toHaveText(minutes);
      await expect(line.getByTestId('saves-of-shots')).toHaveText(`${saves}/${saves + ga}`);
    }
  });
}

test("as one season, each goalie's totals are the sums of the published lines", async ({
  user,
}) => {
  test.skip(games.length === 0, 'No real games on this machine');
  const season = madeUpBackup(games.length);
  const idOf = (name) => name.replace(' ', '-');
  const names = [...new Set(games.flatMap(([, { goalies }]) => goalies))];
  const events = games.flatMap(([name, { taps }], index) =>
    taps.map(({ goalie, ...tap }, order) => ({
      ...season.events[0],
      ...tap,
      id: `${name}-${order}`,
      gameId: season.games[index].id,
      goalieId: idOf(goalie),
    })),
  );
  await user.importBackup({
    ...season,
    goalies: names.map((name) => ({ ...season.goalies[0], id: idOf(name), name })),
    games: season.games.map(({ switches, ...game }) => ({
      ...game,
      goalieIds: [],
      activeGoalieId: idOf(names[0]),
    })),
    events,
  });
  await user.tab('Trends');
  await user.press('Season totals');
  const published = games.flatMap(([, game]) => game.published.goalies);
  const summed = names.map((name) => {
    const lines = published.filter((line) => line.name === name);
    const totals = Object.keys(PUBLISHED_AS).map((stat) => [
      stat,
      sum(lines.map((line) => line[stat])),
    ]);
    return { name, ...Object.fromEntries(totals) };
  });
  await expectLines(user.page.getByTestId('season-line'), summed);
});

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
