import {
  backUp,
  exported,
  expectText,
  fillIn,
  restartApp,
  settle,
  startGame,
  tap,
  tapAll,
} from './app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { phone } from './asyncStorage';

const stored = () => Object.fromEntries(phone.storage.entries());
const keyOf = (name) => Object.keys(stored()).find((key) => key.includes(name));

async function playsInBackup() {
  return JSON.parse(await exported('Export full backup')).events.map(({ type }) => type);
}

async function expectSavesAfterRestart(saves) {
  await restartApp();
  await tap(/^Resume game/);
  expect(screen.getByTestId('live-saves')).toHaveTextContent(saves);
}

/** Gives a mock other behavior until the function that it returns is called. */
function breakMock(mock, behavior) {
  const original = mock.getMockImplementation();
  mock.mockImplementation(behavior);
  return () => mock.mockImplementation(original);
}

let mend;
afterEach(() => mend?.());

beforeEach(async () => {
  await startGame();
  await tap('Save');
});

test('a screen that throws offers a way back, a backup and another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  mend = breakMock(MaterialDesignIcons, ({ name }) => {
    if (name === 'chevron-down') throw new Error('A fault in the Guide');
    return null;
  });
  await tap('Guide');
  expectText('Something went wrong on this screen');
  expect(await playsInBackup()).toEqual(['save']);
  await tapAll('Back', 'Save', 'Guide');
  mend();
  await tap('Try again');
  expect(screen.getByTestId('guide-whichButton')).toBeOnTheScreen();
  await expectSavesAfterRestart('2');
  logged.mockRestore();
});

test('storage that cannot be read is not shown as empty, and Try again opens it', async () => {
  const before = stored();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database is locked'));
  await restartApp();
  expectText(/Database is locked.*Nothing has been changed/);
  expect(screen.queryByLabelText('Add team')).toBeNull();
  expect(stored()).toEqual(before);
  await tapAll('Try again', /^Resume game/);
  expect(screen.getByTestId('live-saves')).toHaveTextContent('1');
});

test('a store from a newer version is left alone', async () => {
  await AsyncStorage.setItem(keyOf('head'), JSON.stringify({ version: 99 }));
  const before = stored();
  await restartApp();
  await tap('Try again');
  expectText(/stored by a newer version/);
  expect(stored()).toEqual(before);
});

test('a damaged roster stays until it is discarded, and its games then get a goalie', async () => {
  const key = keyOf('goalies');
  await AsyncStorage.setItem(key, '[{"id":');
  await restartApp();
  await tap('Add goalie');
  await fillIn('Goalie name', 'Alex');
  await tap('Save goalie');
  expectText(/would change stored data that couldn't be read/);
  expect(await AsyncStorage.getItem(key)).toBe('[{"id":');

  await restartApp();
  await tapAll('Discard unreadable data', 'Discard');
  expect(screen.queryByText("Some data couldn't be read")).toBeNull();
  await expectSavesAfterRestart('1');
  expect(screen.getByTestId('live-goalie')).toHaveTextContent('Goalie 1');
});

test('a placement whose write fails is reported, and stored by Retry', async () => {
  await tap('Where?');
  phone.storage.faults.isFull = true;
  await tap('Mid left');
  expectText('1 tap not saved');
  phone.storage.revive();
  await tap('Retry');
  await restartApp();
  expect((await backUp()).events).toMatchObject([{ type: 'save', placement: 'mid_left' }]);
});

describe('with the store full', () => {
  beforeEach(async () => {
    phone.storage.faults.isFull = true;
    await tapAll('Save', 'Goal Against');
  });

  test('taps stay on screen, the notice follows the user, and a backup holds them', async () => {
    expectText('Storage is full');
    expect(screen.getByTestId('live-save-pct')).toHaveTextContent('66.7%');
    await tapAll('Leave', 'Settings');
    expectText('2 taps not saved');
    expect(await playsInBackup()).toEqual(['save', 'save', 'goal_against']);
  });

  test('going to the background stores them once there is room', async () => {
    phone.storage.revive();
    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    act(() => listeners.forEach(([, listener]) => listener('background')));
    await settle();
    await expectSavesAfterRestart('2');
  });
});
