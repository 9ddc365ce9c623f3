import { expectText, restartApp, settle, startGame, tap, tapAll } from './app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { screen } from '@testing-library/react-native';

const savePct = () => screen.getByTestId('live-save-pct');

beforeEach(startGame);

test('three saves and a goal make 75.0%, and Undo makes it 100.0%', async () => {
  await tapAll('Save', 'Save', 'Save', 'Goal Against');
  expect(savePct()).toHaveTextContent('75.0%');
  await tap('Undo Goal Against');
  expect(savePct()).toHaveTextContent('100.0%');
});

test('a game resumes with its plays after a restart, and Undo still works', async () => {
  await tapAll('Save', 'Save', 'Save', 'Goal Against');
  await restartApp();
  await tap(/^Resume game/);
  expect(screen.getByTestId('live-goalie')).toHaveTextContent(/Sam/);
  expect(savePct()).toHaveTextContent('75.0%');
  await tap('Undo Goal Against');
  expect(savePct()).toHaveTextContent('100.0%');
});

test('a tap writes one key and redraws neither the grid nor Home behind it', async () => {
  const iconsDrawn = () => MaterialDesignIcons.mock.calls.map(([{ name }]) => name);
  const goalButtonAndHomeCog = ['close-octagon', 'cog'];
  expect(iconsDrawn()).toEqual(expect.arrayContaining(goalButtonAndHomeCog));
  jest.clearAllMocks();
  await tap('Save');
  expect(AsyncStorage.setItem.mock.calls).toEqual([
    [expect.stringContaining('/game/'), expect.any(String)],
  ]);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  expect(iconsDrawn().filter((name) => goalButtonAndHomeCog.includes(name))).toEqual([]);
});

test('a repeated play gets a toast for the full time, and then stays as the last play', async () => {
  await tap('Save');
  await settle();
  await tap('Save');
  await settle();
  // By now the first toast would have faded.
  await settle();
  expect(screen.getByTestId('toast')).toHaveTextContent('Save');
  await settle();
  await settle();
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(screen.getByTestId('last-play')).toHaveTextContent('Save');
  expectText('Last play · Sam · Q1');
});
