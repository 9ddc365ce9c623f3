// Starting the app is the slow part, so each test walks one screen's promises in a single visit.
import {
  backUp,
  confirm,
  endGame,
  expectText,
  importFile,
  openApp,
  pickFile,
  tap,
  tapAll,
  tapId,
} from './app';
import { fireEvent, screen } from '@testing-library/react-native';
import { gameAboutToStart } from '../support/madeUpBackup';
import { phone } from './asyncStorage';

// The chart's engine is slow to load, and Trends lists every point under the chart.
jest.mock('../../src/screens/TrendsScreen/LazyChart', () => ({ LazyChart: () => null }));

const sample = gameAboutToStart({ onGame: 2 });
const [riverside, , northgate] = sample.teams;
const [spring] = sample.seasons;

/** Each game is on the day after the one before it. Its `plays` read like "A:save B:clear". */
function backupOf(...games) {
  const startOf = (index) => new Date(2026, 3, index + 1, 12).toISOString();
  return {
    ...sample,
    games: games.map(({ plays, ...fields }, index) => ({
      ...sample.games[0],
      id: `game-${index}`,
      startedAt: startOf(index),
      status: 'final',
      ...fields,
    })),
    events: games.flatMap(({ plays = 'A:save' }, index) =>
      plays.split(' ').map((play, order) => {
        const [goalieId, type] = play.split(':');
        const ids = { id: `play-${index}-${order}`, gameId: `game-${index}`, goalieId };
        return { ...ids, type, period: 1, createdAt: startOf(index) };
      }),
    ),
  };
}

const SHARED_GAME = { plays: 'A:save A:save B:goal_against', activeGoalieId: 'B' };

async function openWithGames(...games) {
  await openApp();
  await importFile(backupOf(...games));
}

/** Expects one element with this test id for each of `contents`, in that order. */
function expectEach(testId, contents) {
  const elements = screen.queryAllByTestId(testId);
  expect(elements.length).toBe(contents.length);
  contents.forEach((content, index) => expect(elements[index]).toHaveTextContent(content));
}

function expectHeader(figures) {
  for (const [name, content] of Object.entries(figures)) expectEach(`live-${name}`, [content]);
}

const daysListed = () =>
  screen.queryAllByText(/^Apr \d/).map(({ props }) => Number(props.children.match(/\d+/)));

test('Home prompts for a roster, and later has every game in progress and the last five finished', async () => {
  await openApp();
  expectText('Add your team and a goalie to start.');
  expect(screen.getByLabelText('New game')).toBeDisabled();

  const running = { status: 'in_progress' };
  await importFile(backupOf(running, ...Array(6).fill({}), running));
  expect(screen.queryByText('Add your team and a goalie to start.')).toBeNull();
  expect(screen.getAllByText('Resume game').length).toBe(2);
  expect(daysListed()).toEqual([8, 1, 7, 6, 5, 4, 3]);
});

test('a new game starts now, in the active season, and each button records its play for the starter', async () => {
  const BUTTONS = {
    Save: 'save',
    'Goal Against': 'goal_against',
    Clear: 'clear',
    'Should-Save Goal': 'should_save_goal',
    'Failed Clear': 'failed_clear',
    'Ground Ball': 'ground_ball',
    Turnover: 'turnover',
    'Caused Turnover': 'caused_turnover',
    'Man-Up Save': 'man_up_save',
    'Man-Down Goal Against': 'man_down_goal_against',
    'Team Goal': 'team_goal',
  };
  await openWithGames();
  jest.setSystemTime(new Date('2026-05-02T15:00:00Z'));
  await tapAll('New game', 'Northgate', 'Goalie A', 'Goalie B');
  fireEvent.press(screen.getByRole('radio', { name: 'Goalie B' }));
  await tap('Start game');
  expectHeader({ goalie: 'Goalie B', period: 'Q1', score: '0–0', 'save-pct': '—' });

  await tapAll(...Object.keys(BUTTONS));
  expectHeader({ score: '1–3', saves: '2', ga: '3', sog: '5', 'save-pct': '40.0%' });
  await tap('Leave');
  expect(await backUp()).toMatchObject({
    games: [
      {
        teamId: riverside.id,
        opponentId: northgate.id,
        seasonId: spring.id,
        startedAt: '2026-05-02T15:00:00.000Z',
        status: 'in_progress',
        goalieIds: ['A', 'B'],
      },
    ],
    events: Object.values(BUTTONS).map((type) => ({ type, goalieId: 'B', period: 1 })),
  });
});

test("Game Detail has each goalie's saves and the total, and reopens, fixes and deletes the game", async () => {
  await openWithGames(SHARED_GAME);
  await tap('Final');
  expectEach('goalie-line', [/^Goalie A.*2\/2/, /^Goalie B.*0\/1/]);
  expectEach('game-line', [/2\/3/]);

  await tapAll('More for this game', 'Reopen game');
  await confirm();
  expectHeader({ goalie: 'Goalie B', sog: '1', 'save-pct': '0.0%' });
  await tapAll('Period +', /^Q2\./, /^Add a missed play/, 'Man-Up Save');
  expectHeader({ period: 'Q2', 'save-pct': '50.0%' });
  await tapAll(/^Q2\./, /^It is still/, /^Undo/);
  expectHeader({ period: 'Q1', 'save-pct': '0.0%' });
  await tap(/^All plays/);
  expectEach('timeline-play', [/^Goal Against/, /^Save/, /^Save/]);
  await tapId('timeline-play', 1);
  await tapAll(/^Another goalie was in/, 'Goalie B from here on');
  await endGame();
  expectEach('saves-of-shots', ['1/1', '1/2', '2/3']);

  await tapAll('More for this game', 'Delete game', 'Cancel', 'More for this game', 'Delete game');
  await confirm();
  expect(await backUp()).toMatchObject({ games: [], events: [] });
});

test('History shows every status, filters its games, and gets them back from Clear filters', async () => {
  await openWithGames(
    { ...SHARED_GAME, teamGoals: 3 },
    { opponentId: northgate.id },
    { status: 'in_progress' },
  );
  const rows = [
    /^vs Lakeshore.*Apr 3.*0–0In progress100\.0%/,
    /^vs Northgate.*Apr 2/,
    /^vs Lakeshore.*Apr 1.*3–1Final.*66\.7%/,
  ];
  await tapAll('History', 'Filters', /^Opponent:/, 'Northgate', /^Show/);
  expectEach('game-row', [rows[1]]);
  await tap('Clear filters');
  expectEach('game-row', rows);

  await tapAll('Filters', /^Goalie:/, 'Goalie B', 'In progress', /^Show/);
  expectText('No games match these filters');
  await tap('Clear filters');
  expectEach('game-row', rows);

  await tapId('game-row');
  expectEach('timeline-play', ['Save']);
  // Only a finished game has a summary.
  expect(screen.queryByLabelText('Share summary')).toBeNull();
});

test('Trends needs two finished games, follows the goalie, season and metric, and opens the Guide', async () => {
  await openWithGames(
    SHARED_GAME,
    { plays: 'A:save A:should_save_goal' },
    { plays: 'A:goal_against', seasonId: null },
    { plays: 'B:save', activeGoalieId: 'B', status: 'in_progress' },
  );
  await tap('Trends');
  expect(daysListed()).toEqual([3, 2, 1]);
  await tapAll(/^Season or dates:/, 'Spring 2026');
  expectEach('trend-point', [/50\.0%$/, /100\.0%$/]);
  await tap('GGS');
  expectEach('trend-point', [/−1$/, /[^−]2$/]);
  await tapAll(/^Goalie:/, 'Goalie B');
  expectText('Play two finished games to see a trend.');
  expect(screen.queryByLabelText(/line chart/)).toBeNull();

  await tapAll('Guide', 'Save % and benchmarks', 'GGS and the other stats');
  expect(screen.getAllByText(/^Formula: /).map(({ props }) => props.children)).toEqual(
    [
      'Saves ÷ shots on goal',
      'Saves + Ground Balls + Caused Turnovers + Clears − GA − Should-Save Goals − Turnovers − Failed Clears',
      'Save + Man-Up Save',
      'Goal Against + Should-Save Goal + Man-Down Goal Against',
      'Saves + GA',
      'Clears ÷ (Clears + Failed Clears)',
    ].map((formula) => `Formula: ${formula}`),
  );
  expectEach('guide-benchmark', [/Youth\D*50%60%5High school\D*55%62%8College\D*56%59%10/]);
});

test('Trends asks for two finished games also in a season that has none', async () => {
  await openWithGames({ seasonId: null });
  await tapAll('Trends', /^Season or dates:/, 'Spring 2026');
  expectText('Play two finished games to see a trend.');
});

test('a goalie or team that a game uses is archived, which hides it only from new games', async () => {
  await openWithGames(SHARED_GAME);
  await tap('Roster');
  for (const name of ['Goalie B', 'Lakeshore']) {
    await tapAll(`More for ${name}`, 'Delete');
    await confirm();
  }
  await tapAll('Trends', /^Goalie:/, /^Goalie B/);
  await tapAll('History', 'Filters', /^Goalie:/, /^Goalie B/, /^Opponent:/, /^Lakeshore/, /^Show/);
  expectEach('game-row', [/^vs Lakeshore.*Goalie B/]);

  const offered = () =>
    ['Goalie A', 'Goalie B', 'Lakeshore'].filter((name) => screen.queryAllByLabelText(name)[0]);
  await tapAll('Home', 'New game');
  expect(offered()).toEqual(['Goalie A']);
  await tapAll('Back', 'Roster', 'More for Goalie B', 'Restore', 'Home', 'New game');
  expect(offered()).toEqual(['Goalie A', 'Goalie B']);
});

test('a broken file is refused with its cause, and neither it nor a canceled import changes anything', async () => {
  await openWithGames({});
  const { storage } = phone;
  const stored = storage.entries();
  const larger = JSON.stringify(backupOf({}, {}));
  await tap('Settings');
  await pickFile(larger.slice(0, -1));
  expectText("This file isn't a valid backup.");
  expectText(/not JSON/);
  await tap('OK');

  await pickFile(larger);
  expectText(/Games: 1 new, 0 changed, 1 the same/);
  await tap('Cancel');
  expect(storage.entries()).toEqual(stored);
});

test('Settings sets the active season, and only one is active', async () => {
  const fall = { ...spring, id: 'fall', label: 'Fall', active: false };
  await openApp();
  await importFile({ ...backupOf(), seasons: [spring, fall] });
  await tapAll('Settings', 'More for Fall', 'Set active');
  expect(screen.getByText(/· Active$/)).toHaveTextContent(/^Fall/);
});
