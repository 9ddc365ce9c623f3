import { describeOn, settle, startGame, tap, tapAll } from './app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import nativeKeepAwake from '../../node_modules/expo-keep-awake/src/ExpoKeepAwake';
import { AccessibilityInfo, AppState, DeviceEventEmitter, StyleSheet } from 'react-native';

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

test('large system text grows no label past what its row can hold', async () => {
  await tap('Save');
  await tap('Where?');
  const texts = screen.getAllByText(/./).map((text) => text.props);
  await tap('Skip');
  texts.push(...screen.getAllByText(/./).map((text) => text.props));
  const growing = texts.filter((text) => text.allowFontScaling !== false);
  expect(growing.length).toBeGreaterThan(20);
  for (const { maxFontSizeMultiplier, style } of growing) {
    expect(maxFontSizeMultiplier).toBeLessThanOrEqual(1.15);
    // Android applies that limit to the font's size but not to a line's height.
    expect(StyleSheet.flatten(style)).not.toHaveProperty('lineHeight');
  }
});

test('a screen reader hears who is in goal, which shot Where? is for, and its zone', async () => {
  await tapAll('Man-Up Save', 'Clear');
  expect(screen.getByLabelText('Switch goalie')).toHaveAccessibilityValue({ text: 'Sam' });
  expect(screen.getByLabelText('Where?')).toHaveAccessibilityValue({ text: 'Man-Up Save' });
  await tapAll('Where?', 'Low left', 'Where?');
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Low left');
});

describeOn('android', 'the back button', () => {
  async function pressBack() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await settle();
  }

  test('leaves the game in progress, on Home', async () => {
    await tap('Save');
    await pressBack();
    await tap(/^Resume game/);
    expect(screen.getByTestId('live-saves')).toHaveTextContent('1');
  });

  test.each(['All plays', 'Switch goalie', 'End game', 'Guide'])(
    'closes %s and stays in the game',
    async (opener) => {
      await tap(opener);
      expect(screen.queryByTestId('live-saves')).toBeNull();
      await pressBack();
      expect(screen.getByTestId('live-saves')).toBeOnTheScreen();
    },
  );
});
