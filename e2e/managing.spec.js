import { expect, sampleBackup, test } from './support/fixtures';

test('bad input names its cause and keeps what was typed', async ({ user }) => {
  await user.press('Add goalie');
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
  await user.press('More for Summit', 'Delete');
  await user.confirm();
  await expect(user.text('Summit')).toHaveCount(0);
  await user.press('More for Goalie A', 'Delete', 'Archive');
  await expect(user.text('Archived')).toBeVisible();
  await user.press('More for Goalie A', 'Restore');
  await expect(user.text('Archived')).toHaveCount(0);
  await user.press('More for Goalie A', 'Edit');
  await user.field('Jersey number (optional)').fill('0');
  await user.press('Save goalie');
  await expect(user.text('Goalie A #0')).toBeVisible();
});

test('a game is edited, reopened and deleted', async ({ user, page }) => {
  await user.setUp();
  await user.startGame();
  await user.press('Save');
  await user.endGame();
  await user.press('Edit game');
  await user.field('Notes (optional)').fill('Windy');
  await user.press('Save changes');
  await expect(user.text('Windy')).toBeVisible();
  await user.press('Reopen game');
  await user.confirm();
  await user.press('Save');
  await user.endGame();
  await expect(user.id('saves-of-shots')).toHaveText('2/2');
  await user.press('Delete game');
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
  await user.press('Save season', 'More for Fall', 'Set active');
  await expect(user.text(/· Active$/)).toHaveText(['Fall · Active']);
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
  const { text } = await user.download('Export CSV', 'Current filters');
  expect(text.match(/^\d{4}-\d\d-\d\d/gm)).toEqual(['2026-05-31', '2026-05-31']);
});

test('a deleted team leaves no goalie and no filter pointing at it', async ({ user }) => {
  await user.setUp();
  await user.tab('Roster');
  await user.add('opponent', 'Summit');
  await user.tab('History');
  await user.press('Filters');
  await user.pick('Opponent', 'Summit');
  await user.confirm();
  await expect(user.text('No games match these filters')).toBeVisible();
  await user.tab('Roster');
  for (const team of ['Summit', 'Riverside']) {
    await user.press(`More for ${team}`, 'Delete');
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
