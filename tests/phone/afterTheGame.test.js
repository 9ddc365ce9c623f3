import {
  endGame,
  expectText,
  fillIn,
  importFile,
  openApp,
  startGame,
  tap,
  tapAll,
  tapId,
} from './app';
import { screen, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { fullSeason } from '../support/madeUpBackup';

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

describe('with a season stored', () => {
  beforeEach(async () => {
    await openApp();
    await importFile(fullSeason(5));
  });

  test("one goalie's game and season can be shared", async () => {
    await tap('History');
    await tapId('game-row');
    await tapAll('Share summary', 'Goalie B', 'Send', 'Close', 'Back', 'Roster');
    expect(share.mock.lastCall[0].message).toMatch(
      /\n\nGoalie B was in goal in the third and fourth quarters[^\n]*$/,
    );
    await tapAll('More for Goalie C #44', 'Season totals', 'Share season line', 'Send');
    expect(share.mock.lastCall[0].message).toMatch(/^Goalie C played 1 game in goal/);
  });

  test('Home asks for a backup until one is exported', async () => {
    expectText(/^5 finished games since your last backup/);
    await tap('Export full backup');
    expect(screen.queryByTestId('backup-reminder')).toBeNull();
  });
});

test("minutes follow from a period length and a change's time, entered after the game", async () => {
  await startGame();
  await tapAll('Goal Against', 'Switch goalie', 'New goalie');
  await fillIn('Goalie name', 'Alex');
  await tapAll('Save goalie', 'Save', 'Period +', 'Period +', 'Period +');
  await endGame();
  expect(screen.queryByTestId('stat-minutes')).toBeNull();
  await tap('Edit game');
  await fillIn('Minutes in a period (optional)', '10');
  await tap('Save changes');
  expectText(/tap each mid-period goalie change/);

  await tapId('timeline-change', -1);
  await fillIn('Minutes', '11');
  expectText('A period in this game is 10 minutes.');
  await fillIn('Minutes', '2');
  await fillIn('Seconds', '30');
  await tap('Done');
  const [first, second] = screen.getAllByTestId('goalie-totals').map((column) => within(column));
  expect(first.getByTestId('stat-minutes')).toHaveTextContent('7:30');
  expect(first.getByTestId('stat-gaa')).toHaveTextContent('5.33');
  expect(second.getByTestId('stat-minutes')).toHaveTextContent('32:30');
  expect(second.getByTestId('stat-gaa')).toHaveTextContent('0.00');
});
