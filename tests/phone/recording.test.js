import { expectText, restartApp, settle, startGame, tap, tapAll, wait } from './app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { phone } from './asyncStorage';

const HAPTICS = Object.entries({ impactAsync, notificationAsync, performAndroidHapticsAsync });
const savePct = () => screen.getByTestId('live-save-pct');

/** The haptic calls that one tap makes. */
async function feelOf(label) {
  HAPTICS.forEach(([, haptic]) => haptic.mockClear());
  await tap(label);
  return HAPTICS.flatMap(([name, haptic]) => haptic.mock.calls.map(([kind]) => `${name} ${kind}`));
}

beforeEach(startGame);

test('three saves and a goal make 75.0%, and Undo makes it 100.0%', async () => {
  await tapAll('Save', 'Save', 'Save', 'Goal Against');
  expect(savePct()).toHaveTextContent('75.0%');
  await tap('Undo Goal Against');
  expect(savePct()).toHaveTextContent('100.0%');
});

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

test('the figures do not wait for a slow write, and the toast does', async () => {
  phone.storage.faults.writeMs = 800;
  fireEvent.press(screen.getByLabelText('Goal Against'));
  await wait(50);
  expect(screen.getByTestId('live-score')).toHaveTextContent('0–1');
  expect(screen.queryByTestId('toast')).toBeNull();
  await wait(750);
  expect(screen.getByTestId('toast')).toHaveTextContent('Goal Against');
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
