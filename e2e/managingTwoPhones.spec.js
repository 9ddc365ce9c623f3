import { madeUpBackup } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

const backup = madeUpBackup(5);

async function exportOf(user) {
  await user.tab('Home');
  const { text } = await user.download('Settings', 'Export full backup');
  return text;
}

test('a restore asks for no backup, and importing it again undoes no edit', async ({ user }) => {
  await user.importBackup(backup);
  await expect(user.text('Recent games')).toBeVisible();
  await expect(user.id('backup-reminder')).toHaveCount(0);
  await user.tab('Roster');
  await user.press(/^Goalie A #1/, 'Edit goalie');
  await user.field('Goalie name').fill('Ava');
  await user.press('Save goalie', 'Back');
  await user.tab('Home');
  await user.press('Settings');
  await user.chooseFile(backup);
  await expect(user.radio('In the file. Name: Goalie A')).not.toBeChecked();
  await expect(user.radio(/^On this device\. Name: Ava\. Last changed/)).toBeChecked();
  await user.confirm();
  await expect(user.text('Backup imported.')).toBeVisible();
  await user.press('Back');
  expect(JSON.parse(await exportOf(user)).goalies[0].name).toBe('Ava');
});

test('a duplicate goalie is pointed out, and her merge reaches the other phone', async ({
  user,
  secondUser,
}) => {
  await secondUser.importBackup(backup);
  await user.tab('Roster');
  await user.add('goalie', 'Goalie A');
  await user.tab('Home');
  await user.importBackup(backup);
  await expect(user.id('namesakes')).toHaveText(/another "Goalie A".*Merge into…/);
  await user.tab('Roster');
  await expect(user.text('Riverside U14 · 5 games')).toBeVisible();
  await user.menu('Goalie A #1', 'Merge into…');
  await user.press('Goalie A, 0 games', 'Merge');
  await expect(user.text('Merged.')).toBeVisible();
  const merged = await exportOf(user);
  await expect(user.id('namesakes')).toHaveCount(0);
  await user.chooseFile(backup);
  await expect(user.text(/Goalies: 0 new, 0 changed[^]*Games: 0 new, 0 changed/)).toBeVisible();

  await secondUser.press('Settings');
  await secondUser.chooseFile(merged);
  await expect(secondUser.text(/merged here too:\sGoalie: Goalie A/)).toBeVisible();
  await secondUser.confirm();
  await secondUser.press('Back');
  const { goalies, games } = JSON.parse(merged);
  expect(JSON.parse(await exportOf(secondUser))).toMatchObject({
    goalies: expect.arrayContaining(goalies),
    games,
  });
});

test('a first season takes in the games so far', async ({ user }) => {
  await user.setUp();
  await user.playGame('Lakeshore', ['Save']);
  await user.press('Settings', 'Add season', 'Save season');
  await expect(user.text('Season added. 1 game joined it.')).toBeVisible();
});
