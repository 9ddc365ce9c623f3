import { parse } from 'csv-parse/sync';
import { expect, sampleBackup, test } from './support/fixtures';

const times = (count, tap) => Array(count).fill(tap);

test('1: a team, an opponent and a goalie enable New game', async ({ user }) => {
  await expect(user.text('Add your team and a goalie to start.')).toBeVisible();
  await expect(user.button('New game')).toBeDisabled();
  await user.setUp();
  await user.tab('Roster');
  await user.add('opponent', 'Lakeshore');
  await user.tab('Home');
  await expect(user.button('New game')).toBeEnabled();
});

test('2, 3: save % follows taps and Undo', async ({ user }) => {
  await user.setUp();
  await user.startGame();
  await user.press(...times(3, 'Save'), 'Goal Against');
  await expect(user.id('live-sog')).toHaveText('4');
  await expect(user.id('live-save-pct')).toHaveText('75.0%');
  await user.press(/^Undo/);
  await expect(user.id('live-ga')).toHaveText('0');
  await expect(user.id('live-save-pct')).toHaveText('100.0%');
  await user.press('All plays');
  await expect(user.id('timeline-play')).toHaveText(times(3, /Save/));
});

test('4: stats split between goalies', async ({ user }) => {
  await user.setUp(['Goalie A', 'Goalie B']);
  await user.startGame('Lakeshore', { goalies: ['Goalie A', 'Goalie B'] });
  await user.press('Save', 'Save');
  await user.switchTo('Goalie B');
  await user.press('Goal Against');
  await user.endGame();
  await expect(user.id('saves-of-shots')).toHaveText(['2/2', '0/1', '2/3']);
});

test('5: a game resumes after a force-quit', async ({ user, page }) => {
  await user.setUp();
  await user.startGame();
  await user.press('Save', 'Clear', 'Goal Against', 'Team Goal', 'Turnover');
  await page.reload();
  await user.press(/^Resume game/);
  await expect(user.id('live-score')).toHaveText('1–1');
  await user.press('All plays');
  await expect(user.id('timeline-play')).toHaveCount(5);
});

test('6: History filters by opponent, remembers it, and clears', async ({ user, page }) => {
  await user.setUp();
  for (const opponent of ['Lakeshore', 'Summit', ' lakeshore '])
    await user.playGame(opponent, ['Save']);
  await user.tab('History');
  await user.press('Filters');
  await user.pick('Opponent', 'Lakeshore');
  await user.confirm();
  await page.reload();
  await user.tab('History');
  await expect(user.id('game-row')).toHaveText(times(2, /Lakeshore/));
  await user.press('Clear filters');
  await expect(user.id('game-row')).toHaveCount(3);
});

test('7: a trend needs two finished games', async ({ user, page }) => {
  await user.setUp();
  await user.playGame('Lakeshore', ['Save']);
  await user.tab('Trends');
  await expect(user.text('Play two finished games to see a trend.')).toBeVisible();
  await user.tab('Home');
  await user.playGame('Summit', ['Should-Save Goal']);
  await user.tab('Trends');
  await expect(user.id('trend-point')).toHaveText([/M0\.0%$/, /100\.0%$/]);
  await expect(page.locator('canvas')).toBeVisible({ timeout: 60_000 });
  await user.radio('GGS').click();
  await expect(user.id('trend-point')).toHaveText([/−2$/, /M1$/]);
});

test('8: GGS is 6 for the worked example', async ({ user }) => {
  await user.setUp();
  await user.startGame();
  await user.press(
    ...times(10, 'Save'),
    ...times(2, 'Ground Ball'),
    'Should-Save Goal',
    ...times(3, 'Goal Against'),
    'Turnover',
  );
  await user.endGame();
  await expect(user.id('stat-ggs')).toHaveText('6');
  expect(await user.message('Share summary')).toContain(
    'Goalie A made 10 saves on 14 shots, a save percentage of 71.4%',
  );
});

test('9: the CSV has only final games', async ({ user }) => {
  await user.setUp();
  await user.playGame('Lakeshore', ['Save']);
  await user.playGame('Summit', ['Goal Against']);
  await user.startGame('Eastfield');
  await user.press('Leave', 'Settings');
  const rows = parse((await user.download('Export CSV')).text, { bom: true, columns: true });
  expect(rows.map((row) => [row.Opponent, row['Save %'], row.GGS])).toEqual([
    ['Lakeshore', '100.0', '1'],
    ['Summit', '0.0', '-1'],
  ]);
});

test('10: a backup survives Delete all data', async ({ user, page }) => {
  const backUp = async () => ({
    ...JSON.parse((await user.download('Export full backup')).text),
    exportedAt: null,
  });
  await user.importBackup(sampleBackup('current.json'));
  await user.press('Settings');
  const before = await backUp();
  await user.deleteAll();
  await page.reload();
  await expect(user.text('Add your team and a goalie to start.')).toBeVisible();
  await user.importBackup(before);
  await user.press('Settings');
  expect(before.events).toHaveLength(24);
  expect(await backUp()).toEqual(before);
});

test('11: an older backup gets its teams and goalies back', async ({ user }) => {
  await user.importBackup(sampleBackup('older-without-names.json'));
  await user.tab('History');
  await expect(user.id('game-row')).toHaveCount(3);
  await user.tab('Roster');
  for (const name of ['Team 1', 'Team 2', 'Team 3', 'Goalie 1', 'Goalie 2'])
    await expect(user.text(name)).toBeVisible();
});

test('12: a broken file changes nothing', async ({ user }) => {
  await user.setUp();
  const before = await user.stored();
  await user.press('Settings');
  await user.chooseFile(sampleBackup('cut-off.json'));
  await expect(user.text("This file isn't a valid backup.")).toBeVisible();
  expect(await user.stored()).toEqual(before);
});
