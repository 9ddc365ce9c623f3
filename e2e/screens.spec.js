import { AxeBuilder } from '@axe-core/playwright';
import { crowdedSeason } from '../tests/support/crowdedSeason';
import { fullSeason } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

// Visits every screen, scans it with axe, and leaves its picture in build/screens.
const SIZES = [
  [360, 568],
  [360, 640],
  [390, 844],
];
const SCANNED_HEIGHT = 640;
const SETTLE_MS = 450;
const MID_GAME = ['Save', 'Save', 'Should-Save Goal', 'Man-Up Save', 'Team Goal', 'Clear', 'Save'];

const views = ['light', 'dark'].flatMap((scheme) => SIZES.map((size) => [scheme, ...size]));

for (const [colorScheme, width, height] of views) {
  test.describe(`${colorScheme} at ${width}×${height}`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    const inspect = async (page, name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `build/screens/${colorScheme}-${height}/${name}.png` });
      if (height !== SCANNED_HEIGHT) return;
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
      const found = violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
      );
      expect.soft(found, name).toEqual([]);
    };
    const inspectAt = async (target, name) => {
      await target.evaluate((element) => element.scrollIntoView());
      await inspect(target.page(), name);
    };

    test('Live Game is accessible', async ({ user, page }) => {
      await user.importBackup(fullSeason());
      await page.reload();
      await user.press('New game');
      await user.field('Opponent').fill('Harbor City Elite 2028 White');
      await inspect(page, 'form-game');
      await user.press('Start game', 'Save', 'Goal Against', 'Team Goal', 'Period +');
      await inspect(page, 'live-break');
      await user.press(/^Put in/, ...MID_GAME);
      await inspect(page, 'live');
      await user.press('Man-Down Goal Against');
      await inspect(page, 'live-goal');
      await user.press('Where?');
      await inspect(page, 'live-cage');
      await user.press('Low right', /^All plays/);
      await inspect(page, 'live-plays');
      await user.id('timeline-play').nth(2).click();
      await inspect(page, 'live-edit');
      await user.press('Another goalie was in');
      await inspect(page, 'live-edit-goalie');
      await user.press('Close', 'Delete play');
      await inspect(page, 'live-put-back');
      await user.press(/^All plays/);
      await user.id('timeline-change').first().click();
      await inspect(page, 'live-change');
      await user.press(/^Remove change/, /^Switch goalie/);
      await inspect(page, 'live-switch');
      await user.press(/^Goalie C/, 'Add time');
      await inspect(page, 'live-time');
      await user.press('Cancel', /Change period$/);
      await inspect(page, 'live-period');
      await user.press('Close', 'End game');
      await inspect(page, 'live-end');
      await user.press('Keep recording', 'Leave');
      await inspect(page, 'home');
      await user.tab('History');
      await user.id('game-row').nth(1).click();
      await inspect(page, 'detail');
      await inspectAt(user.id('shot-map').first(), 'detail-map');
    });

    if (height < SCANNED_HEIGHT) return;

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
      await inspect(page, 'settings');
      await user.press('Add season');
      await inspect(page, 'form-season');
      await user.press('Back', 'Delete all data');
      await inspect(page, 'settings-delete');
    });

    test('the Guide is accessible folded, unfolded and searched', async ({ user, page }) => {
      await user.press('Settings', 'Guide');
      await inspect(page, 'guide');
      await inspectAt(user.id('guide-whichButton'), 'guide-sections');
      await user.press('Open all');
      await inspectAt(user.id('guide-section-penalties'), 'guide-open');
      await user.field('Search the guide').fill('picked off');
      await inspect(page, 'guide-search');
    });

    test('screens with a season stored are accessible', async ({ user, page }) => {
      const season = fullSeason();
      await user.importBackup(season);
      await page.reload();
      await user.press('Settings');
      await user.chooseFile({ ...season, events: season.events.slice(5) });
      await inspect(page, 'import');
      await user.press('Cancel', 'Back');
      await user.tab('Roster');
      await user.press('More for Goalie A #1');
      await inspect(page, 'roster');
      await page.keyboard.press('Escape');
      await user.tab('Trends');
      await expect(page.locator('canvas')).toBeVisible();
      await page.waitForTimeout(1500);
      await inspect(page, 'trends');
      await user.press('Season totals');
      await inspect(page, 'totals');
      await inspectAt(user.id('stat-manDownSavePct').first(), 'totals-lower');
      await inspectAt(user.id('shot-map').first(), 'totals-map');
      await user.press('Back');
      await user.tab('History');
      await inspect(page, 'history');
      await user.press('Filters');
      await inspect(page, 'history-filters');
      await user.press('Close');
      await user.id('game-row').first().click();
      await user.press('Share summary');
      await inspect(page, 'detail-summary');
      await user.press('Close');
      await inspectAt(user.text('By period'), 'detail-tables');
      await user.press('Why this GGS?');
      await inspect(page, 'detail-ggs');
      await user.press('Close');
      await inspectAt(user.text('Timeline'), 'detail-timeline');
      await user.press(/^Place \d+ shot/);
      await inspect(page, 'detail-place');
    });

    test('screens with five goalies and two teams are accessible', async ({ user, page }) => {
      await user.importBackup(crowdedSeason());
      await page.reload();
      await user.tab('Roster');
      await user.press(/^Alexandria/);
      await inspect(page, 'goalie');
      await user.press('Back');
      await user.tab('Trends');
      await user.press('Season totals');
      await inspect(page, 'crowded-totals');
      await user.press('1 game lacks a time');
      await inspect(page, 'crowded-untimed');
      await user.press(/^at Northgate/);
      await inspectAt(user.id('game-line'), 'crowded-detail');
      await user.press('More for this game');
      await inspect(page, 'detail-menu');
      await page.getByRole('menuitem', { name: 'Score and times' }).click();
      await inspect(page, 'detail-score');
    });
  });
}
