import './mocks';

import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import App from '../../App';
import { createAppStore, saveRecord } from '../../src/redux';
import { connectDevice } from '../../src/storage/device';
import { installFresh, phone } from './asyncStorage';
import { disk } from './fileSystem';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.clear();
  installFresh();
});

/** Lets writes, screen transitions and haptic pulses finish. */
export const settle = () => wait(1000);

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** A `describe` block for what exists on only one platform. */
export const describeOn = (platform, name, tests) => {
  if (Platform.OS === platform) describe(name, tests);
};

export async function openApp() {
  // The device is connected anew, so that nothing in memory outlives a restart.
  render(<App device={connectDevice()} />);
  await settle();
}

export async function restartApp() {
  screen.unmount();
  jest.clearAllTimers();
  phone.storage.restart();
  await openApp();
}

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));

// A screen reader names an unlabeled button by all its lines of text, but the testing library
// matches only one line at a time.
const buttonReading = (name) =>
  screen
    .queryAllByRole('button')
    .find((button) => within(button).queryAllByText(/./).map(textIn).join(' ') === name);

/** Presses the button, tab, chip or menu item that a screen reader calls `name`. */
export async function tap(name) {
  fireEvent.press(
    screen.queryByLabelText(name) ?? buttonReading(name) ?? screen.getByRole('button', { name }),
  );
  await settle();
}

export async function fillIn(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Shows the optional fields of a form for a new team, goalie or game. */
export const unfold = () => tap(/^More options/);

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

export async function importFile(backup) {
  await pickFile(typeof backup === 'string' ? backup : JSON.stringify(backup));
  await tap('Import');
}

/** Taps an export button and gives the text of the file that goes to the share sheet. */
export async function exported(label) {
  await tap(label);
  return disk.get(shareAsync.mock.lastCall[0]);
}

/** Exports a backup and gives what it holds. It starts on Home and returns there. */
export async function backUp() {
  await tap('Settings');
  const backup = JSON.parse(await exported('Export full backup'));
  // A backup made while something is unreadable comes with a notice.
  if (screen.queryByLabelText('OK')) await tap('OK');
  await tap('Back');
  return backup;
}

export async function endGame() {
  await tap('End game');
  await confirm();
}

export const confirm = () => tapId('confirm');

export async function tapId(testId, index = 0) {
  fireEvent.press(screen.getAllByTestId(testId).at(index));
  await settle();
}

/** Stores a team and a goalie without drawing their forms, which most suites have no need to test. */
async function storeRoster() {
  const { dispatch } = createAppStore(connectDevice()).store;
  await settle();
  const teamId = await dispatch(saveRecord('teams', { name: 'Riverside', kind: 'own' }));
  await dispatch(saveRecord('goalies', { name: 'Sam', teamId }));
}

/** From a fresh install to New Game, with a team, a goalie and an opponent filled in. */
export async function prepareGame() {
  await storeRoster();
  await openApp();
  await tap('New game');
  await fillIn('Opponent', 'Hilltop');
}

export async function startGame() {
  await prepareGame();
  await tap('Start game');
}
