import {
  backUp,
  expectText,
  fillIn,
  importFile,
  pickFile,
  restartApp,
  startGame,
  tap,
  tapAll,
} from './app';
import { screen } from '@testing-library/react-native';
import { madeUpBackup } from '../support/madeUpBackup';
import { phone } from './asyncStorage';

/** Cuts a stored value short. Gives a function that mends it. */
function damage(name) {
  const [key, text] = phone.storage.entries().find(([each]) => each.includes(name));
  phone.storage.tamper(key, text.slice(0, 40));
  return () => phone.storage.tamper(key, text);
}

const playsAfterRestart = async () => {
  await restartApp();
  return (await backUp()).events.map(({ type }) => type);
};

beforeEach(async () => {
  await startGame();
  await tap('Save');
});

describe('a game damaged in mid-game', () => {
  beforeEach(async () => {
    damage('/game/');
    await tapAll('Clear', 'Goal Against');
  });

  test('can be stored again from Live Game', async () => {
    await tapAll('Store this copy', 'Save');
    expect(await playsAfterRestart()).toEqual(['save', 'clear', 'goal_against', 'save']);
  });

  test('blocks no form, and has a notice on Home', async () => {
    await tapAll('Leave', 'Roster', 'Add goalie');
    await fillIn('Goalie name', 'Alex');
    await tap('Save goalie');
    expectText('Alex');
    await tap('Home');
    expectText('Some stored data is damaged');
  });
});

test('a roster damaged while the app is open can be stored again', async () => {
  damage('goalies');
  await tapAll('Leave', 'Roster', 'Add goalie');
  await fillIn('Goalie name', 'Alex');
  await tapAll('Save goalie', 'OK', 'Back', 'Discard', 'Home', 'Store this copy');
  await restartApp();
  expect((await backUp()).goalies).toMatchObject([{ name: 'Sam' }]);
});

describe('with a game unreadable', () => {
  let mend;
  beforeEach(async () => {
    mend = damage('/game/');
    await restartApp();
  });

  test('a backup says what it leaves out', async () => {
    await tapAll('Settings', 'Export full backup');
    expectText(/leaves out what couldn't be read: 1 game\./);
  });

  test('a goalie is archived and not deleted', async () => {
    await tapAll('Roster', 'More for Sam', 'Delete', 'Archive');
    mend();
    await restartApp();
    await tap(/^Resume game/);
    expect(screen.getByTestId('live-goalie')).toHaveTextContent('Sam');
  });
});

test('with the seasons unreadable, an import takes no game out of its season', async () => {
  const backup = madeUpBackup(2);
  await tapAll('Leave', 'Settings');
  await importFile(backup);
  const mend = damage('seasons');
  await restartApp();
  await tap('Settings');
  await pickFile(JSON.stringify({ ...backup, seasons: [] }));
  if (screen.queryByLabelText('Import')) await tap('Import');
  else expectText(/needs stored data that couldn't be read: seasons/);
  mend();
  await restartApp();
  const { games } = await backUp();
  expect(games.filter((game) => game.seasonId === backup.seasons[0].id)).toHaveLength(2);
});
