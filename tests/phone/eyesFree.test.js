import { settle, startGame, tap, tapAll } from './app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import nativeKeepAwake from '../../node_modules/expo-keep-awake/src/ExpoKeepAwake';
import { AccessibilityInfo, AppState } from 'react-native';

const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(startGame);

test('the screen stays awake until the game is left', async () => {
  const { activate, deactivate } = nativeKeepAwake;
  expect(activate).toHaveBeenCalledTimes(1);
  await tapAll('Save', 'Guide', 'Back');
  expect(deactivate).not.toHaveBeenCalled();
  await tap('Leave');
  expect(deactivate.mock.calls).toEqual(activate.mock.calls);
});

test('the screen is kept awake again when the app comes back', () => {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener('active')));
  expect(nativeKeepAwake.activate).toHaveBeenCalledTimes(2);
});

test.each(['accessibilityTap', 'click'])(
  "a screen reader's %s records one play",
  async (action) => {
    fireEvent(screen.getByLabelText('Save'), action, { nativeEvent: {} });
    await settle();
    expect(screen.getByTestId('live-saves')).toHaveTextContent('1');
  },
);

test('a screen reader hears each play once, with the new save %', async () => {
  await tapAll('Clear', 'Save');
  await settle();
  await tapAll('Save', 'Goal Against', 'Undo Goal Against');
  expect(announced()).toEqual([
    'Clear. No shots yet.',
    'Save. Save percentage 100.',
    'Save. Save percentage 100.',
    'Goal Against. Save percentage 66.7.',
    'Undid Goal Against. Save percentage 100.',
  ]);
});

test('a screen reader hears of a failed write before it hears the play', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Write failed'));
  await tap('Save');
  expect(announced()).toEqual(["Couldn't save, retrying", 'Save. Save percentage 100.']);
});

test('a screen reader hears who is in goal, which shot Where? is for, and its zone', async () => {
  await tapAll('Man-Up Save', 'Clear');
  expect(screen.getByLabelText('Switch goalie')).toHaveAccessibilityValue({ text: 'Sam' });
  expect(screen.getByLabelText('Where?')).toHaveAccessibilityValue({ text: 'Man-Up Save' });
  await tapAll('Where?', 'Low left', 'Where?');
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Low left');
});
