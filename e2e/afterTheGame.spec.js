import { fullSeason } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

// Goalie A plays all 20 games. Goalie B relieves in 3 of them, and Goalie C in 4.
test.beforeEach(({ user }) => user.importBackup(fullSeason()));

test("a two-goalie box score fits one screen, and the game's actions have words", async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await user.tab('History');
  await user.id('game-row').nth(3).click();
  await expect(user.id('goalie-line')).toHaveText([
    /^Goalie A.*youth boys$/,
    /^Goalie B.*youth boys$/,
  ]);
  for (const part of [
    user.id('detail-score'),
    user.text('Did not play: Goalie C'),
    user.id('stat-table'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expect(user.button('Share summary')).toContainText('Share');
  await user.press('More for this game');
  await expect(page.getByRole('menuitem')).toContainText([
    'Edit game',
    'Score and times',
    'Reopen game',
    'Delete game',
  ]);
});

test('the summary is copied as shown', async ({ user, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await user.tab('History');
  await user.id('game-row').first().click();
  await user.press('Share summary', 'Copy');
  await expect(user.button('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    await user.id('message').textContent(),
  );
});

test('Season totals follows the dates, and says when they hold no game', async ({ user }) => {
  await user.tab('Trends');
  await user.pick('Goalie', 'Goalie B #30');
  await user.press('Season totals');
  await expect(user.id('season-line')).toHaveText([/^Goalie B/, /^Goalie A/, /^Goalie C/]);
  await expect(user.id('stat-games')).toHaveText(['3', '20', '4']);
  await user.pick('Season or dates', 'Date range');
  await user.field('To').fill('2026-03-07');
  await expect(user.id('stat-games')).toHaveText(['1']);
  await user.field('From').fill('2026-04-01');
  await expect(user.text('The end date is before the start date.')).toBeVisible();
  await expect(user.text(/^No finished games in this season/)).toBeVisible();
});

test('Trends opens on the busiest goalie, shows a tapped point, and remembers a choice', async ({
  user,
  page,
}) => {
  await user.tab('Trends');
  await expect(user.button('Goalie: Goalie A #1')).toBeVisible();
  await expect(user.id('trend-point').first()).toContainText('Jun 10, 2026');
  const chart = page.getByRole('img', { name: /line chart/ });
  await expect(page.locator('canvas')).toBeVisible({ timeout: 60_000 });
  const { width } = await chart.boundingBox();
  for (const [x, day] of [
    [width - 26, 'Jun 10'],
    [56, 'Mar 7'],
  ]) {
    await expect(async () => {
      await chart.tap({ position: { x, y: 100 } });
      await expect(user.id('tapped-point')).toContainText(day, { timeout: 500 });
    }).toPass();
  }
  await user.pick('Goalie', 'Goalie B #30');
  await page.reload();
  await user.tab('Trends');
  await expect(user.id('trend-point')).toHaveCount(3);
  await user.pick('Season or dates', 'Date range');
  await user.field('From').fill('2030-01-01');
  await expect(user.text(/^No finished games in this season/)).toBeVisible();
});

test("History's goalie filter lists the games that she played, from the top", async ({ user }) => {
  await user.tab('History');
  await user.id('game-row').nth(7).scrollIntoViewIfNeeded();
  await user.press('Filters');
  await user.pick('Goalie', 'Goalie A #1');
  await user.confirm();
  await expect(user.text('20 of 20 games')).toBeInViewport();
  await user.press(/^Filters/);
  await user.pick('Goalie', 'Goalie B #30');
  await user.confirm();
  await expect(user.text('3 of 20 games')).toBeInViewport();
});
