import './mocks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import App from '../../App';
import { disk } from './fileSystem';

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.clear();
  await AsyncStorage.clear();
});

/** Lets writes, screen transitions and haptic pulses finish. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** `describe`, for what exists on one platform only. */
export const describeOn = (platform, name, tests) => {
  if (Platform.OS === platform) describe(name, tests);
};

export async function openApp() {
  render(<App />);
  await settle();
}

export async function restartApp() {
  screen.unmount();
  await openApp();
}

export async function tap(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}

export async function fillIn(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function tapAll(...labels) {
  for (const label of labels) await tap(label);
}

export const PICKED = 'file:///cache/DocumentPicker/backup.json';

/** Taps Import backup and picks a file that holds `text`. */
export async function pickFile(text) {
  disk.set(PICKED, text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: PICKED }] });
  await tap('Import backup');
}

/** From a fresh install to New Game, with a team, a goalie and an opponent filled in. */
export async function prepareGame() {
  await openApp();
  await tap('Add team');
  await fillIn('Team name', 'Riverside');
  await tapAll('Save team', 'Add goalie');
  await fillIn('Goalie name', 'Sam');
  await tapAll('Save goalie', 'New game');
  await fillIn('Opponent', 'Hilltop');
}

export async function startGame() {
  await prepareGame();
  await tap('Start game');
}
