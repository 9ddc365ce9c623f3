// What Live Game does differently on iOS and on Android. Touches have suites of their own.
import { describeOn, settle, startGame, tap } from './app';
import { act, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

const HAPTICS = Object.entries({ impactAsync, notificationAsync, performAndroidHapticsAsync });

/** The haptic calls that one tap makes. */
async function feelOf(label) {
  HAPTICS.forEach(([, haptic]) => haptic.mockClear());
  await tap(label);
  return HAPTICS.flatMap(([name, haptic]) => haptic.mock.calls.map(([kind]) => `${name} ${kind}`));
}

beforeEach(startGame);

test.each(['All plays', 'End game'])(
  '%s shrinks to the screen and is not cut short',
  async (opener) => {
    await tap(opener);
    const styleOf = (testId) => StyleSheet.flatten(screen.getByTestId(testId).props.style);
    // On iOS, Paper draws a modal's surface as two views and shares the style out between them.
    const outermost = Platform.OS === 'ios' ? 'modal-surface-outer-layer' : 'modal-surface';
    expect(styleOf(outermost).flexShrink).toBe(1);
    expect(styleOf('modal-surface').maxHeight).toBe('100%');
  },
);

test('a save, a goal, an undo and any other play each feel different', async () => {
  const feels = [];
  for (const label of ['Save', 'Goal Against', 'Undo Goal Against', 'Ground Ball']) {
    feels.push(await feelOf(label));
  }
  expect(feels).not.toContainEqual([]);
  expect(new Set(feels.map(String)).size).toBe(4);
  // On Android the other two calls need the VIBRATE permission, which the app does not hold.
  for (const call of feels.flat()) {
    expect(call.startsWith('performAndroid')).toBe(Platform.OS === 'android');
  }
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
