import { madeUpBackup } from '../tests/support/madeUpBackup';
import { expect, sampleBackup, test } from './support/fixtures';

test('bad input names its cause and keeps what was typed', async ({ user }) => {
  await user.press('Add goalie');
  await user.unfold();
  await user.field('Jersey number (optional)').fill('100');
  await user.press('Save goalie');
  await expect(user.text("A name is required. It can't be blank.")).toBeVisible();
  await expect(user.text('Use a whole number from 0 to 99.')).toBeVisible();
  await user.press('Back', 'Keep editing');
  await expect(user.field('Jersey number (optional)')).toHaveValue('100');
});

test('a used goalie is archived and restored; an unused team is deleted', async ({ user }) => {
  await user.setUp();
  await user.playGame('Lakeshore', ['Save']);
  await user.tab('Roster');
  await user.add('opponent', 'Summit');
  await user.menu('Summit', 'Delete');
  await user.confirm();
  await expect(user.text('Summit')).toHaveCount(0);
  await user.menu('Goalie A', 'Delete');
  await user.press('Archive');
  await expect(user.text('Goalie · Riverside')).toBeVisible();
  await expect(user.text('Archived')).toBeVisible();
  await user.menu('Goalie A', 'Restore');
  await expect(user.text('Archived')).toHaveCount(0);
  await user.menu('Goalie A', 'Edit');
  await user.field('Jersey number (optional)').fill('0');
  await user.press('Save goalie');
  await expect(user.text('Goalie A #0')).toBeVisible();
});

test('a game is edited, reopened and deleted', async ({ user, page }) => {
  await user.setUp();
  await user.startGame();
  await user.press('Save');
  await user.endGame();
  await user.menu('this game', 'Edit game');
  await user.field('Notes (optional)').fill('Windy');
  await user.press('Save changes');
  await expect(user.text('Windy')).toBeVisible();
  await user.menu('this game', 'Reopen game');
  await user.confirm();
  await user.press('Save');
  await user.endGame();
  await expect(user.id('saves-of-shots')).toHaveText('2/2');
  await user.menu('this game', 'Delete game');
  await user.confirm();
  await expect(user.text('Ready for game day')).toBeVisible();
  await page.reload();
  await expect(user.text('Ready for game day')).toBeVisible();
});

test('a season is checked, added and made the only active one', async ({ user }) => {
  await user.importBackup(sampleBackup('current.json'));
  await user.press('Settings', 'Add season');
  await user.field('Season name').fill('Fall');
  await user.field('End date').fill('2001-01-01');
  await user.press('Save season');
  await expect(user.text('The end date is before the start date.')).toBeVisible();
  await user.field('Start date').fill('2000-09-01');
  await expect(user.text('The end date is before the start date.')).toBeHidden();
  await user.press('Save season');
  await user.menu('Fall', 'Set active');
  await expect(user.text(/· Active$/)).toHaveText(['Fall · Active']);
});

test('a deleted season leaves its games in none', async ({ user }) => {
  const backup = madeUpBackup(2);
  await user.importBackup(backup);
  await user.press('Settings');
  await user.menu('Spring 2026 · Active', 'Delete');
  await user.confirm();
  await expect(user.text(/^Add a season/)).toBeVisible();
  const { seasons, games } = JSON.parse((await user.download('Export full backup')).text);
  expect([seasons, games.map(({ seasonId }) => seasonId)]).toEqual([[], [undefined, undefined]]);
});

test('a name that is taken is warned of, and namesakes get their jerseys', async ({ user }) => {
  await user.setUp();
  await user.press('New game', 'New goalie');
  await user.field('Goalie name').fill('goalie  a');
  await expect(user.text('You already have "Goalie A".')).toBeVisible();
  await user.unfold();
  await user.field('Jersey number (optional)').fill('30');
  await user.press('Save goalie');
  await expect(user.checkbox('goalie a #30')).toBeChecked();
  await user.radio('goalie a #30').click();
  await user.field('Opponent').fill('Summit');
  await user.press('Start game');
  await expect(user.id('live-goalie')).toHaveText('goalie a #30');
});

test('an archived opponent is restored by its next game, and Edit game respells it', async ({
  user,
}) => {
  await user.setUp();
  await user.playGame('st. marys', ['Save']);
  await user.tab('Roster');
  await user.menu('st. marys', 'Delete');
  await user.press('Archive');
  await user.tab('Home');
  await user.startGame('St.Marys');
  await user.endGame();
  await user.menu('this game', 'Edit game');
  await user.field('Opponent').fill('St. Marys');
  await user.press('Save changes', 'Back');
  await expect(user.button(/^vs /)).toHaveText([/^vs St\. Marys/, /^vs St\. Marys/]);
  await user.tab('Roster');
  await expect(user.text('Archived')).toBeHidden();
});

test("New Game follows the chosen team's last game, and the day's location", async ({ user }) => {
  await user.setUp(['Goalie A', 'Goalie B']);
  await user.press('New game');
  await user.field('Opponent').fill('Summit');
  await user.checkbox('Goalie B').check();
  await user.unfold();
  await user.radio('Halves').click();
  await user.field('Minutes in a period (optional)').fill('25');
  await user.field('Location (optional)').fill('Annex');
  await user.press('Start game', 'Period +');
  await expect(user.id('live-period')).toHaveText('H2');
  await user.press('Period +');
  await expect(user.id('live-period')).toHaveText('OT');
  await user.press('Leave');
  await user.tab('Roster');
  await user.add('team', 'Younger');
  await user.tab('Home');

  await user.press('New game');
  await user.unfold();
  await expect(user.field('Location (optional)')).toHaveValue('Annex');
  await user.field('Date and time').fill('2031-05-01T10:00');
  await expect(user.field('Location (optional)')).toHaveValue('');
  for (const [team, checked, minutes] of [
    ['Younger', false, ''],
    ['Riverside', true, '25'],
  ]) {
    await user.pick('Your team', team);
    await expect(user.checkbox('Goalie B')).toBeChecked({ checked });
    await expect(user.radio('Halves')).toBeChecked({ checked });
    await expect(user.field('Minutes in a period (optional)')).toHaveValue(minutes);
  }
});

test('New Game warns of a season that has ended', async ({ user }) => {
  await user.importBackup(madeUpBackup(1));
  await user.press('New game');
  await user.unfold();
  await user.field('Date and time').fill('2026-07-01T10:00');
  await expect(user.text(/^Spring 2026 ended on Jun 30, 2026/)).toBeInViewport();
  await user.field('Date and time').fill('2026-06-30T23:00');
  await expect(user.text(/^Spring 2026 ended/)).toBeHidden();
});

test('a date filter uses local days and reaches the CSV', async ({ user }) => {
  await user.importBackup(sampleBackup('current.json'));
  await user.tab('History');
  await user.press('Filters');
  await user.field('From').fill('2026-05-31');
  await user.field('To').fill('2026-05-31');
  await user.confirm();
  await expect(user.id('game-row')).toHaveText([/Montréal/]);
  await user.tab('Home');
  await user.press('Settings');
  const { text } = await user.download(
    'Export CSV',
    'Current filters, May 31, 2026 to May 31, 2026: 1 finished game',
  );
  expect(text.match(/^\d{4}-\d\d-\d\d/gm)).toEqual(['2026-05-31', '2026-05-31']);
});

test('a deleted team leaves no goalie and no filter pointing at it', async ({ user }) => {
  await user.setUp();
  await user.playGame('Summit', []);
  await user.tab('History');
  await user.press('Filters');
  await user.pick('Opponent', 'Summit');
  await user.confirm();
  await user.id('game-row').click();
  await user.menu('this game', 'Delete game');
  await user.confirm();
  await expect(user.text('No games match these filters')).toBeVisible();
  await user.tab('Roster');
  for (const team of ['Summit', 'Riverside']) {
    await user.menu(team, 'Delete');
    await user.confirm();
  }
  await user.tab('History');
  await expect(user.text('No games yet')).toBeVisible();
  await user.tab('Home');
  await user.press('Settings');
  const { teams, goalies } = JSON.parse((await user.download('Export full backup')).text);
  expect(teams).toEqual([]);
  expect(goalies.map((goalie) => goalie.teamId)).toEqual([undefined]);
});
