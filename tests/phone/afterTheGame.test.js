import {
  confirm,
  endGame,
  expectText,
  exported,
  fillIn,
  importFile,
  openApp,
  startGame,
  tap,
  tapAll,
  tapId,
} from './app';
import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { CLUB, crowdedSeason, GOALIES } from '../support/crowdedSeason';
import { fullSeason } from '../support/madeUpBackup';

// chart.test.js draws the chart, on an engine that is slow to load.
jest.mock('../../src/screens/TrendsScreen/LazyChart', () => ({ LazyChart: () => null }));

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const textsOf = (testId) => screen.queryAllByTestId(testId).map(textOf);

async function openWith(backup) {
  await openApp();
  await importFile(backup);
}

async function openLatestGame() {
  await tap('History');
  await tapId('game-row');
}

let share;
beforeEach(() => {
  share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
});

test('the summary goes to the share sheet as message text, not as a file', async () => {
  await startGame();
  await tapAll('Save', 'Team Goal');
  await endGame();
  await tap('Share summary');
  expect(share.mock.calls).toEqual([
    [
      {
        message: expect.stringMatching(
          /^Riverside beat Hilltop 1–0 on .*\n\nIn goal, Sam made 1 save/,
        ),
      },
    ],
  ]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a game of only saves and goals has no result, and its empty rows fold into a line', async () => {
  await startGame();
  await tapAll('Save', 'Goal Against', 'Period +', 'Goal Against');
  await endGame();
  expect(textsOf('detail-score')).toEqual(['0–2']);
  expect(screen.queryByText(/Lost/)).toBeNull();
  expect(textsOf('goalie-line')).toEqual([
    'SamQ1–Q2GA 2GGS −133.3%1/3 savedTap the save % to choose a benchmark',
  ]);
  expect(screen.getByTestId('period-table')).toHaveAccessibleName(
    /Q1: 1 save, 1 goal against; Q2: 0 saves, 1 goal against\./,
  );
  expect(textsOf('stat-table')).toEqual([
    'None: clears, ground balls, caused turnovers, turnovers, should-save goals, man-down shots',
  ]);
  await tap('Why this GGS?');
  expect(screen.queryByText(/rule of thumb/)).toBeNull();
  await tapAll('Close', 'Share summary');
  expect(share.mock.lastCall[0].message).toMatch(/^Riverside played Hilltop on /);
  await tapAll('Back', 'Trends', 'Season totals');
  expect([textsOf('stat-games'), textsOf('stat-record')]).toEqual([['1'], []]);
});

test('a game with no result leads to its score, which may hold goals that are no play', async () => {
  await startGame();
  await tapAll('Save', 'Goal Against');
  await endGame();
  await tapId('what-is-missing');
  await tapAll('Add a goal for them', ...Array(3).fill('Add a goal for us'));
  await confirm();
  expect([textsOf('detail-score'), textsOf('saves-of-shots')]).toEqual([['3–2'], ['1/2']]);
  expectText(/^Final · Won/);
  expectText(
    '1 goal against is charged to no goalie. Our score includes 3 goals that were not tapped.',
  );
  expect(screen.queryByTestId('what-is-missing')).toBeNull();
});

test('Game Detail says when our score is lower than what was tapped', async () => {
  await startGame();
  await tapAll('Team Goal', 'Save', 'Team Goal');
  await endGame();
  await tapAll('More for this game', 'Score and times', 'Take a goal from us');
  await confirm();
  expect(textsOf('detail-score')).toEqual(['1–0']);
  expectText('Our score leaves out 1 tapped Team Goal.');
});

test('Season totals leads to a game that lacks a time, and counts it once it has one', async () => {
  const backup = fullSeason(2);
  const [, shared] = backup.games;
  const [starter] = shared.goalieChanges;
  // The starter keeps the third quarter's first play, so the change is no longer at the break.
  const play = backup.events.find(({ gameId, period }) => gameId === shared.id && period === 3);
  Object.assign(play, { goalieId: starter.goalieId, type: 'clear', placement: null });
  shared.goalieChanges = [starter];
  await openWith(backup);
  await tapAll('Trends', 'Season totals');
  expect(textsOf('stat-minutes')).toEqual([]);

  await tapAll('1 game lacks a time', /^at Northgate/);
  await tapId('what-is-missing');
  await tapId('end-change');
  await fillIn('Minutes', '2');
  await fillIn('Seconds', '30');
  await confirm();
  await confirm();
  expect(textsOf('stat-minutes')).toEqual(['27:30', '12:30']);
  const gaas = textsOf('stat-goalsAgainst')
    .slice(0, -1)
    .map((goals, index) => ((goals * 40) / [27.5, 12.5][index]).toFixed(2));
  expect(textsOf('stat-gaa')).toEqual(gaas);
  await tap('Back');
  expect([textsOf('stat-minutes'), textsOf('stat-gaa')]).toEqual([['27:30', '12:30'], gaas]);
  expect(screen.queryByText(/lacks a time/)).toBeNull();
});

describe('with one team', () => {
  beforeEach(() => openWith(fullSeason(5)));

  test("one goalie's game and season can be shared", async () => {
    await openLatestGame();
    await tapAll('Share summary', 'Goalie B', 'Send', 'Close', 'Back');
    expect(share.mock.lastCall[0].message).toMatch(
      /\n\nGoalie B was in goal in the third and fourth quarters[^\n]*$/,
    );
    await tapAll('Trends', 'Season totals', 'Share season line', 'Goalie C', 'Send');
    expect(share.mock.lastCall[0].message).toMatch(
      /^Goalie C, goalie for Riverside U14\n\nSpring 2026\nPlayed 1 game and started 0\n/,
    );
    await tap('Close');
    expect(screen.queryByLabelText(/^Team:/, { includeHiddenElements: true })).toBeNull();
  });

  test('"Why this GGS?" gives the mark and says whose it is', async () => {
    await openLatestGame();
    const goaliesScores = textsOf('stat-ggs').slice(0, -1);
    await tap('Why this GGS?');
    expectText('As a rule of thumb, 5 or more in a whole game is good for youth boys.');
    expect(textsOf('ggs-total')).toEqual(goaliesScores);
  });

  test("History's rows name the goalies, and its filter only the opponents played", async () => {
    await tap('History');
    expect(textsOf('game-row')[0]).toMatch(/^vs Harbor CityGoalie A, Goalie BMay/);
    await tap('Filters');
    expect(screen.queryByLabelText(/^Team:/)).toBeNull();
    await tap(/^Opponent:/);
    expect(screen.getByLabelText('Eastfield')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Summit')).toBeNull();
  });
});

describe('with a school and a club', () => {
  beforeEach(() => openWith(crowdedSeason()));

  test("the CSV follows History's filters, unless all games are chosen", async () => {
    await tapAll('History', 'Filters', /^Team:/, CLUB, /^Goalie:/, 'Bo Li #30', 'Show 1 game');
    await tapAll('Home', 'Settings');
    const rowsFor = async (choice) => {
      await tap('Export CSV');
      return parse(await exported(choice), { bom: true, columns: true });
    };
    expect(await rowsFor(/filters, /)).toMatchObject([
      { Date: '2025-10-14', Team: CLUB, Goalie: 'Bo Li' },
    ]);
    // Nineteen games have three goalies on them, and the last has five.
    expect(await rowsFor(/^All games/)).toHaveLength(19 * 3 + 5);
  });

  test("Trends uses the benchmark of a goalie's main team, or of the team chosen", async () => {
    await tap('Trends');
    expectText('Dashed line: 50%, the mark for youth boys');
    expectText(/^That is the benchmark of Riverside U14/);
    await tapAll(/^Team:/, CLUB);
    expectText(/% over 6 games/);
    expectText('Dashed line: 40%, the mark for youth girls');
    expect(screen.queryByText(/^That is the benchmark/)).toBeNull();
  });

  test('Season totals opens on the active season, unless the chosen team has no game in it', async () => {
    await tapAll('Trends', 'Season totals');
    expect(screen.getByLabelText('Season or dates: Spring 2026')).toBeOnTheScreen();
    expect(textsOf('stat-games')).toEqual(['13', '3', '3', '1', '1']);
    await tapAll('Back', /^Team:/, CLUB, 'Season totals');
    expect(screen.getByLabelText('Season or dates: All games')).toBeOnTheScreen();
    expect(textsOf('stat-games')).toEqual(['6', '1', '1']);
  });

  test("a goalie's page has her seasons and career, and shares or edits her", async () => {
    await tapAll('Roster', new RegExp(`^${GOALIES[0]}`));
    expect([...textsOf('season-column'), ...textsOf('career-column')]).toEqual(
      [/^Spring 2026/, /^Fall 2025/, /^No season/, /^Career/].map(expect.stringMatching),
    );
    expect(textsOf('stat-games')).toEqual(['13', '6', '1', '20']);
    await tapAll('Share season line', 'Fall 2025', 'Send', 'Close');
    expect(share.mock.lastCall[0].message).toContain(
      `${GOALIES[0]}, goalie for ${CLUB}, class of 2028\n\nFall 2025\nPlayed 6 games and started 6`,
    );
    await tap('Edit goalie');
    await fillIn('Goalie name', 'Alex');
    await tap('Save goalie');
    expectText('Alex #1');
  });
});

test('the page of a goalie with no finished game says so, and has nothing to share', async () => {
  await startGame();
  await tapAll('Save', 'Leave', 'Roster', /^Sam/);
  expectText('No finished games yet');
  expect(screen.queryByLabelText('Share season line')).toBeNull();
});
