import { expectText, importFile, openApp, restartApp, settle, tap, tapAll, tapId } from './app';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { madeUpBackup } from '../support/madeUpBackup';
import { installFresh, phone } from './asyncStorage';

const QUESTION = 'Did you save or send the backup?';
const neverSettling = () => new Promise(() => {});
const reminder = () => screen.queryByTestId('backup-reminder');

// The phone has five finished games. Its preferences are dropped, so it knows of no backup of them.
beforeEach(async () => {
  await openApp();
  await importFile({ ...madeUpBackup(5), events: [] });
  installFresh(phone.storage.entries().filter(([key]) => !key.includes('preferences')));
  await restartApp();
});

test('a message whose share sheet never answers does not block the next export', async () => {
  const share = jest.spyOn(Share, 'share').mockImplementationOnce(neverSettling);
  await tap('History');
  await tapId('game-row', -1);
  await tap(/^Share/);
  expect(share).toHaveBeenCalledTimes(1);
  await tapAll('Back', 'Home', 'Export full backup');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a double tap opens one share sheet, and its dropped half is no backup', async () => {
  shareAsync.mockImplementationOnce(neverSettling);
  const button = screen.getByLabelText('Export full backup');
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(reminder()).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('the reminder stays until the user says that the backup was saved', async () => {
  await tap('Export full backup');
  expectText(QUESTION);
  await tap('No');
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(reminder()).toBeOnTheScreen();

  await tapAll('Export full backup', 'Yes');
  await restartApp();
  expect(reminder()).toBeNull();
  await tapAll('Settings', 'Export full backup');
  expect(screen.queryByText(QUESTION)).toBeNull();
});
