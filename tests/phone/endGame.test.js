import { screen } from '@testing-library/react-native';
import { gameAboutToStart } from '../support/madeUpBackup';
import {
  confirm,
  endGame,
  expectText,
  fillIn,
  importFile,
  openApp,
  restartApp,
  tap,
  tapAll,
  tapId,
} from './app';

async function openGame(fields) {
  await openApp();
  await importFile(gameAboutToStart(fields));
  await tap(/^Resume game/);
}

const minutes = () => screen.queryAllByTestId('stat-minutes').map(({ props }) => props.children);

test('a game with none of our goals has no result until the scorer confirms the 0', async () => {
  await openGame();
  await tapAll('Goal Against', 'End game', 'Add a goal for us', 'Keep recording');
  expect(screen.getByTestId('live-score')).toHaveTextContent('0–1');
  await endGame();
  expect(screen.queryByText(/Lost/)).toBeNull();
  await tapAll('More for this game', 'Score and times', /^We really scored no goals/);
  await confirm();
  expectText(/Lost/);
});

test('a relief with no shot and a game stopped in Q3 get their times in End game', async () => {
  await openGame();
  await tapAll('Save', 'Switch goalie', /^Goalie B/, 'Switch goalie', /^Goalie A,/);
  await tapAll('Save', 'Period +', 'Period +', 'Save', 'End game');
  for (const [index, typed] of [
    [0, '4'],
    [1, '5'],
  ]) {
    await tapId('end-change', index);
    await fillIn('Minutes', typed);
    await confirm();
  }
  expectText(/^That is out of order/);
  await fillIn('Minutes', '3');
  await confirm();
  await tapAll('Ended, Q3, Add time', 'End of Q3');

  await restartApp();
  await tap(/^Resume game/);
  await endGame();
  expect(minutes()).toEqual(['35:00', '1:00']);
});

test('a switch made by mistake is removed in End game, which gives the starter her minutes', async () => {
  await openGame({ periodFormat: 'halves' });
  await tapAll('Period +', 'Save', 'Switch goalie', /^Goalie B/, 'End game');
  await tapId('end-change');
  await tap('Remove change');
  await confirm();
  expect(minutes()).toEqual(['24:00']);
});

test('a time of 0:00 is questioned once the goalie has conceded after it', async () => {
  await openGame();
  await tapAll('Save', 'Switch goalie', /^Goalie B/, 'Add time');
  await fillIn('Minutes', '0');
  await confirm();
  await tapAll('Goal Against', 'Period +', 'End game');
  expect(screen.getByTestId('end-change')).toHaveTextContent(/Check time/);
});

test('a game that goes on after it was stopped is asked for its end again', async () => {
  await openGame({ periodFormat: 'halves' });
  await tapAll('Period +', 'End game', 'Ended, Full time');
  await fillIn('Minutes', '10');
  await confirm();
  await tapAll('Keep recording', 'Save', 'End game');
  expect(screen.getByTestId('end-time')).toHaveTextContent(/Add time/);
});
