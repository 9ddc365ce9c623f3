import { AxeBuilder } from '@axe-core/playwright';
import { madeUpBackup } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

// Visits every screen, scans it with axe, and leaves its picture in build/screens.
const VIEWS = [
  ['light', 360, 640],
  ['dark', 360, 640],
  ['light', 390, 844],
  ['dark', 390, 844],
];
const SETTLE_MS = 350;

for (const [colorScheme, width, height] of VIEWS) {
  test.describe(`${colorScheme} at ${width}×${height}`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    const inspect = async (page, name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `build/screens/${colorScheme}-${width}/${name}.png` });
      if (width !== 360) return;
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
      const found = violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
      );
      expect.soft(found, name).toEqual([]);
    };

    test('empty screens and forms are accessible', async ({ user, page }) => {
      for (const tab of ['Home', 'History', 'Trends', 'Roster']) {
        await user.tab(tab);
        await inspect(page, `empty-${tab.toLowerCase()}`);
      }
      await user.press('Add team');
      await inspect(page, 'form-team');
      await user.press('Back', 'Add goalie', 'Save goalie');
      await inspect(page, 'form-goalie');
      await user.press('Back');
      await user.tab('Home');
      await user.press('Settings');
      await inspect(page, 'empty-settings');
      await user.press('Add season');
      await inspect(page, 'form-season');
      await user.press('Back', 'Delete all data');
      await inspect(page, 'settings-delete');
      await user.press('Cancel', 'Guide');
      await inspect(page, 'guide');
    });

    test('screens with a season stored are accessible', async ({ user, page }) => {
      await user.chooseFile(madeUpBackup(11));
      await inspect(page, 'import');
      await user.confirm();
      await user.press('New game');
      await page.reload();
      await user.press('New game', 'Northgate');
      await inspect(page, 'form-game');
      await user.press('Start game', 'Save', 'Goal Against', 'Team Goal', 'Period +');
      await user.switchTo('Goalie B');
      await user.press(
        'Save',
        'Save',
        'Should-Save Goal',
        'Man-Up Save',
        'Team Goal',
        'Team Goal',
        'Clear',
        'Save',
      );
      await inspect(page, 'live');
      await user.press('All plays');
      await inspect(page, 'live-plays');
      await user.id('timeline-play').first().click();
      await inspect(page, 'live-edit');
      await user.press('Delete play');
      await inspect(page, 'live-put-back');
      await user.press('Switch goalie');
      await inspect(page, 'live-switch');
      await user.press('Close', 'Leave');
      await inspect(page, 'home');
      await user.tab('Roster');
      await inspect(page, 'roster');
      await user.tab('Trends');
      await expect(page.locator('canvas')).toBeVisible();
      await page.waitForTimeout(1500);
      await inspect(page, 'trends');
      await user.tab('History');
      await inspect(page, 'history');
      await user.press('Filters');
      await inspect(page, 'history-filters');
      await user.press('Close');
      await user.id('game-row').nth(1).click();
      await inspect(page, 'detail');
      await user.button('Why this GGS?').first().click();
      await inspect(page, 'detail-ggs');
    });
  });
}
