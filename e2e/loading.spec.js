import { madeUpBackup } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

test('the chart engine loads only on Trends', async ({ user, page }) => {
  const engineFiles = [];
  page.on('request', (request) => {
    if (/\.wasm|TrendChart/.test(request.url())) engineFiles.push(request.url());
  });
  await user.importBackup(madeUpBackup(3));
  await page.reload();
  await user.playGame('Lakeshore', ['Save']);
  for (const tab of ['History', 'Roster']) await user.tab(tab);
  expect(engineFiles).toEqual([]);

  await user.tab('Trends');
  await expect(page.locator('canvas')).toBeVisible();
  expect(engineFiles).toContainEqual(expect.stringContaining('.wasm'));
});
