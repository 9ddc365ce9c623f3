import {
  backUp,
  confirm,
  endGame,
  exported,
  expectText,
  fillIn,
  importFile,
  openApp,
  pickFile,
  restartApp,
  startGame,
  tap,
  tapAll,
} from './app';
import { screen } from '@testing-library/react-native';
import { madeUpBackup } from '../support/madeUpBackup';
import { installFresh } from './asyncStorage';

const playsOf = ({ events }) => events.map(({ type }) => type);

async function newPhone() {
  installFresh();
  await restartApp();
}

async function importFromSettings(backup) {
  await tap('Settings');
  await importFile(backup);
  await tap('Back');
}

describe('two copies of a game', () => {
  let halfTime;
  let final;
  beforeEach(async () => {
    await startGame();
    await tapAll('Save', 'Save', 'Team Goal', 'Goal Against', 'Leave');
    halfTime = await backUp();
    await tapAll(/^Resume game/, /^Undo/, /^Undo/, 'Save', 'Team Goal');
    await endGame();
    await tap('Back');
    final = await backUp();
  });

  test('the later copy replaces the earlier one whole', async () => {
    await newPhone();
    await importFile(halfTime);
    await importFromSettings(final);
    expectText('1–0');
    expectText('100.0% saved');
    expect(playsOf(await backUp())).toEqual(['save', 'save', 'save', 'team_goal']);
  });

  test('an earlier backup leaves the finished game alone', async () => {
    await importFromSettings(halfTime);
    expect(await backUp()).toMatchObject({ games: final.games, events: final.events });
  });

  test('both are shown, and the earlier one can be chosen', async () => {
    await tap('Settings');
    await pickFile(JSON.stringify(halfTime));
    expectText(/Games: 0 new, 1 changed, 0 the same Events: 2 new, 0 changed, 2 the same/);
    expect(screen.getByLabelText(/^On this device: 1–0, Final\. 4 plays/)).toBeChecked();
    await tapAll(/^In the file: 1–1, In progress/, 'Import', 'Back');
    expect(await backUp()).toMatchObject({ games: halfTime.games, events: halfTime.events });
  });
});

test("another phone's backup sets the season and benchmark only where there is none", async () => {
  const withSettings = (seed, benchmarkLevel) => ({
    ...madeUpBackup(1, seed),
    preferences: { benchmarkGame: 'girls', benchmarkLevel },
  });
  const first = withSettings(1, 'youth');
  await openApp();
  await importFile(first);
  await importFromSettings(withSettings(2, 'college'));
  const { seasons, preferences } = await backUp();
  expect(seasons.filter(({ active }) => active)).toEqual(first.seasons);
  expect(preferences).toMatchObject(first.preferences);
});

test('a retyped goalie and team are merged with the imported ones', async () => {
  await startGame();
  await tapAll('Save', 'Leave');
  await importFromSettings(madeUpBackup(2));
  await tap('Roster');
  for (const [from, into] of [
    ['Goalie A #1', /^Sam, 1 game/],
    ['Riverside U14', /^Riverside, 1 game/],
  ]) {
    await tapAll(`More for ${from}`, 'Merge into…', into);
    expectText(/^2 games will move/);
    expect(screen.queryByText(/may be two people/)).toBeNull();
    await confirm();
  }
  await restartApp();
  const { teams, goalies, games, events } = await backUp();
  const [team, ...otherTeams] = teams.filter(({ kind }) => kind === 'own');
  expect(otherTeams).toEqual([]);
  expect(goalies).toMatchObject([{ name: 'Sam', jersey: 1 }, { name: 'Goalie B' }]);
  expect(games.map(({ teamId }) => teamId)).toEqual([team.id, team.id, team.id]);
  expect(new Set(events.map(({ goalieId }) => goalieId))).toEqual(
    new Set(goalies.map(({ id }) => id)),
  );
});

test("a goalie's two copies show how they differ, and the later one is marked", async () => {
  const backup = madeUpBackup(1);
  await openApp();
  await importFile(backup);
  await tapAll('Roster', 'More for Goalie A #1', 'Edit');
  await fillIn('Goalie name', 'Ava');
  await tapAll('Left', 'Save goalie', 'Home', 'Settings');
  await pickFile(JSON.stringify(backup));
  expectText('Goalie: Ava');
  expect(
    screen.getByLabelText(/^On this device\. Name: Ava\. Top hand: Left\. Last/),
  ).toBeChecked();
  await tapAll('In the file. Name: Goalie A. Top hand: None', 'Import', 'Back');
  expect((await backUp()).goalies).toEqual(backup.goalies);
});

test('an import points out a second season of one name, until the two are merged', async () => {
  const backup = madeUpBackup(2);
  await openApp();
  await tapAll('Settings', 'Add season');
  await fillIn('Season name', 'spring 2026');
  await tap('Save season');
  await importFile(backup);
  expectText('The backup brought another "Spring 2026".');
  expectText('Mar 1, 2026 – Jun 30, 2026 · 2 games');
  await tapAll('More for spring 2026 · Active', 'Merge into…', 'Spring 2026, 2 games', 'Merge');
  expect(screen.queryByTestId('namesakes')).toBeNull();
  await tap('Back');
  expect((await backUp()).seasons).toMatchObject(backup.seasons);
});

test('merging two goalies who shared a game comes with a warning', async () => {
  await openApp();
  await importFile(madeUpBackup(3));
  await tapAll('Roster', 'More for Goalie B #30', 'Merge into…');
  expectText('Merge Goalie B #30 (1 game) into…');
  await tap('Goalie A #1, 3 games');
  expectText(/^These goalies shared 1 game, so they may be two people/);
});

describe('awkward input', () => {
  const backup = madeUpBackup(1);
  beforeEach(openApp);

  test('a game late on 31 December 9999 survives its own backup', async () => {
    const startedAt = '9999-12-31T23:30:00-05:00';
    await importFile({ ...backup, games: [{ ...backup.games[0], startedAt }] });
    const own = await backUp();
    await newPhone();
    await importFile(own);
    expect((await backUp()).games).toEqual(own.games);
  });

  test.each(['\u200B', '\u2060 \u200D', '\u3164'])(
    'the unseen name %j is refused',
    async (name) => {
      await tap('Add team');
      await fillIn('Team name', name);
      await tap('Save team');
      expectText(/A name is required/);
    },
  );

  test('a team and a goalie with one id are told apart', async () => {
    const [goalie] = backup.goalies;
    const twin = { ...backup.teams[1], id: goalie.id, name: 'Twin', archived: true };
    await importFile({ ...backup, teams: [...backup.teams, twin] });
    await tapAll('Roster', 'More for Twin', 'Delete');
    await confirm();
    await tap('Home');
    const { teams, goalies } = await backUp();
    expect([teams, goalies]).toEqual([backup.teams, backup.goalies]);
  });

  test('text after a semicolon does not become a formula', async () => {
    await importFile({ ...backup, games: [{ ...backup.games[0], location: 'a;=1+1; "@x\n-2' }] });
    await tap('Settings');
    const cells = (await exported('Export CSV')).split(/[;\n]/);
    expect(cells.filter((cell) => /^[ "]*[=+@-]/.test(cell))).toEqual([]);
    expect(cells).toContain("'=1+1");
  });

  test.each([
    ['nested lists', '['.repeat(1_000_001) + ']'.repeat(1_000_001)],
    ['empty records', `[${'{},'.repeat(1_000_000)}{}]`],
    ['numbers', `[${'0,'.repeat(7_000_001)}0]`],
  ])('megabytes of %s are refused unread', async (_, text) => {
    await pickFile(text);
    expectText(/over the limit of 1,000,000 records/);
  });
});
