import { expect, test } from './support/fixtures';
import { expectGoalieLines } from './support/scorer';
import { userOf } from './support/user';

const GOALIES = ['Goalie A', 'Goalie B'];

test('a tournament day survives mistakes, a force-quit and a change of phone', async ({
  user: beforeQuit,
  context,
}) => {
  await beforeQuit.setUp(GOALIES);
  await beforeQuit.startGame('Lakeshore', { goalies: GOALIES, starter: 'Goalie A' });
  await beforeQuit.press('Save', 'Goal Against', 'Team Goal', 'Period +');
  await beforeQuit.switchTo('Goalie B');
  await beforeQuit.press('Save', 'Team Goal');
  await expect(beforeQuit.id('toast')).toContainText('Team Goal');
  await beforeQuit.page.close();

  const user = userOf(await context.newPage());
  await user.page.goto('/');
  await user.press(/^Resume game/, 'Save');
  await user.endGame();
  await expect(user.id('detail-score')).toHaveText('2–1');
  await expectGoalieLines(user, ['Q1 1/2', 'Q2 2/2']);
  await user.press('Back');

  await test.step('the second game starts with the wrong goalie', async () => {
    await user.startGame('Northgate');
    await user.press('Save');
    await user.editPlay(0);
    await user.press('Another goalie was in', 'Goalie B from here on', 'Goal Against');
    await expect(user.id('live-save-pct')).toHaveText('50.0%');
    await user.endGame();
    await expect(user.text('Did not play: Goalie A')).toBeVisible();
    await user.press('Back');
  });

  await user.startGame('lakeshore');
  await expect(user.id('live-goalie')).toHaveText('Goalie B');
  await user.press('Save', 'Save', 'Undo Save');
  await user.endGame();
  await user.press('Back', 'Settings');
  const csv = await user.download('Export CSV');
  const backup = await user.download('Export full backup');

  await user.page.evaluate(() => localStorage.clear());
  await user.page.reload();
  await user.importBackup(backup.text);
  const note = await user.text('Backup imported.').boundingBox();
  expect(note.y + note.height).toBeLessThan((await user.button('New game').boundingBox()).y);
  await expect(user.button(/^vs /)).toHaveText([
    /Lakeshore.*100\.0%/,
    /Northgate.*50\.0%/,
    /Lakeshore.*75\.0%/,
  ]);
  await user.press('Settings');
  expect((await user.download('Export CSV')).text).toBe(csv.text);
});
