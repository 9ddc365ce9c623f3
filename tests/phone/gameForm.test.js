import {
  backUp,
  confirm,
  expectText,
  fillIn,
  importFile,
  openApp,
  tap,
  tapAll,
  tapId,
  unfold,
} from './app';
import { fireEvent, screen } from '@testing-library/react-native';
import { madeUpBackup } from '../support/madeUpBackup';

const backup = madeUpBackup(1);
const FALL = {
  id: 'fa11fa11-0000-4000-8000-000000000000',
  label: 'Fall 2026',
  startDate: '2026-09-01',
  endDate: '2026-11-30',
  active: false,
};

async function setDate(minute) {
  await tap(/^Date and time:/);
  const nativeEvent = { timestamp: new Date(minute).getTime() };
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
  await tap('Done');
}

const expectSeason = (label) => expect(screen.getByLabelText(`Season: ${label}`)).toBeOnTheScreen();

async function editStoredGame() {
  await tap('History');
  await tapId('game-row');
  await tapAll('More for this game', 'Edit game');
}

beforeEach(async () => {
  await openApp();
  await importFile({ ...backup, seasons: [...backup.seasons, FALL] });
});

test('a typed opponent that is already saved is reused, whatever its case and spacing', async () => {
  for (const typed of ["St. Mary's", '  st.  MARY’S ']) {
    await tap('New game');
    await fillIn('Opponent', typed);
    await tapAll('Start game', 'Leave');
  }
  const { teams, games } = await backUp();
  const namesakes = teams.filter(({ name }) => /mary/i.test(name));
  expect(namesakes).toMatchObject([{ name: "St. Mary's", kind: 'opponent' }]);
  expect(games.filter((game) => game.opponentId === namesakes[0].id)).toHaveLength(2);
});

test("a new game's season follows its date, and a date in no season gets a warning", async () => {
  await tapAll('New game', 'Summit');
  await unfold();
  await setDate('2026-11-30T23:30');
  expectSeason('Fall 2026');
  expect(screen.queryByText(/Check the season/)).toBeNull();
  await setDate('2026-08-31T10:00');
  expectSeason('Fall 2026');
  expectText('Fall 2026 starts on Sep 1, 2026. Check the season.');
});

test('a saved game moves to the season of its new date', async () => {
  await editStoredGame();
  await setDate('2026-10-03T10:00');
  await tapAll('Save changes', 'Back', 'Home');
  expect((await backUp()).games).toMatchObject([{ seasonId: FALL.id }]);
});

test('a season chosen by hand survives a change of the time of day', async () => {
  await editStoredGame();
  await setDate('2026-10-03T10:00');
  await tapAll(/^Season:/, 'No season');
  await setDate('2026-10-03T11:00');
  expectSeason('No season');
});

test('Edit game sets the score, and saving the form keeps it', async () => {
  await editStoredGame();
  await fillIn('Location (optional)', 'Annex');
  await tapAll('Score and times', 'Add a goal for us');
  await confirm();
  await tapAll('Save changes', 'Back', 'Home');
  expect((await backUp()).games).toMatchObject([
    { location: 'Annex', teamGoals: backup.games[0].teamGoals + 1 },
  ]);
});
