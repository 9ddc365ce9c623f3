import { fullSeason, madeUpBackup } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

const expectOpenAt = (user, name) =>
  expect(user.id(`guide-${name}`).getByRole('heading').first()).toBeInViewport();

/** Taps every figure on the screen, and checks that the Guide opens at its entry. */
async function followFigures(user, column) {
  const testIds = await column
    .getByTestId(/^(stat|count)-/)
    .evaluateAll((figures) => figures.map((figure) => figure.dataset.testid));
  expect(testIds.length).toBeGreaterThan(1);
  for (const testId of testIds) {
    await column.getByTestId(testId).click();
    await expectOpenAt(user, testId.replace(/^\w+-/, ''));
    await user.press('Back');
  }
}

test.describe('at 390×844', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('it opens at under four screens, and unfolds', async ({ user }) => {
    await user.press('Settings', 'Guide');
    await expectOpenAt(user, 'start');
    const { y, height } = await user.id('guide-numbers').boundingBox();
    expect(y + height).toBeLessThan(4 * 844);
    await expect(user.id('effect')).toHaveCount(0);
    await user.press('Clears');
    await expect(user.id('guide-failed_clear')).toContainText('GGS −1');
    await user.press('Open all');
    await expect(user.id('guide-term-Crease')).toBeVisible();
    await user.press('Close all');
    await expect(user.id('effect')).toHaveCount(0);
  });
});

test('Live Game opens "Which button?", a search answers on one screen, and the game is unchanged', async ({
  user,
}) => {
  await user.setUp();
  await user.startGame();
  await user.press('Save', 'Goal Against', 'Guide');
  await expectOpenAt(user, 'whichButton');
  await expect(user.id('guide-pipe')).toBeInViewport();
  await user.field('Search the guide').fill('Picked-Off');
  await expect(user.id('guide-interception')).toBeInViewport({ ratio: 1 });
  await user.field('Search the guide').fill('xylophone');
  await expect(user.text(/^Nothing matches/)).toBeVisible();
  await user.press('Clear search');
  await expectOpenAt(user, 'start');
  await user.press('Back');
  await expect(user.id('live-save-pct')).toHaveText('50.0%');
});

test('each figure in Game Detail opens its own entry', async ({ user }) => {
  await user.importBackup(fullSeason(2));
  await user.tab('History');
  await user.id('game-row').first().click();
  await followFigures(user, user.id('goalie-line').first());
  await followFigures(user, user.id('goalie-totals').first());
  await user.press('Why this GGS?', 'GGS in the Guide');
  await expectOpenAt(user, 'ggs');
});

test('each figure in Season totals opens its own entry', async ({ user }) => {
  await user.importBackup(fullSeason(2));
  await user.tab('Trends');
  await user.press('Season totals');
  await followFigures(user, user.id('season-line').first());
});

test("from a game, the bar marks the goalie's figure, and a level chosen there is the team's", async ({
  user,
}) => {
  await user.setUp();
  await user.startGame();
  await user.press(...Array(3).fill('Save'), ...Array(4).fill('Goal Against'));
  await user.endGame();
  await expect(user.id('verdict')).toHaveText('Tap the save % to choose a benchmark');
  await user.id('stat-savePct').click();
  await expect(user.id('own-figure')).toHaveText(/Goalie A: 42\.9%/);
  await user.radio('Girls / women').click();
  await user.radio('Youth').click();
  await expect(user.text('Save % for youth girls')).toBeVisible();
  await user.press('Back');
  await expect(user.id('verdict')).toHaveText('Good for youth girls');
});

test('Trends draws its line, asks in place, and opens the Guide with its figure', async ({
  user,
}) => {
  await user.importBackup(madeUpBackup(3));
  await user.tab('Trends');
  await expect(user.text('Dashed line: 55%, the mark for high-school boys')).toBeVisible();
  await user.radio('Girls / women').click();
  await user.radio('College').click();
  await expect(user.text('Dashed line: 45%, the mark for college women')).toBeVisible();
  const [pooled] = (await user.text(/% over 3 games/).textContent()).split(' ');
  await user.press('Guide');
  await expectOpenAt(user, 'start');
  await user.press('Save % and benchmarks');
  await expect(user.id('own-figure')).toContainText(`Goalie A: ${pooled}`);
});
