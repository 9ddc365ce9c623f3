import { answerAbout, cards } from '../src/screens/GuideScreen/prose/contents';
import { fullSeason, madeUpBackup } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

/** Checks that the first thing under the search field is the part, or the card, that holds `name`. */
async function expectOpenAt(user, name) {
  const first = user.page.getByTestId(/^guide-(?!answer)/).first();
  await expect(first).toHaveAttribute('data-testid', `guide-${answerAbout(name)?.id ?? name}`);
  await expect(first.getByRole('heading').first()).toBeInViewport();
}

/** Taps every figure on the screen, and checks that the Guide opens at its entry. */
async function followFigures(user, column, links = /^(stat|count)-/) {
  const testIds = await column
    .getByTestId(links)
    .evaluateAll((figures) => figures.map((figure) => figure.dataset.testid));
  expect(testIds.length).toBeGreaterThan(1);
  for (const testId of testIds) {
    await column.getByTestId(testId).click();
    await expectOpenAt(user, testId.replace(/^\w+-/, ''));
    await user.press('Back');
  }
}

const search = (user, typed) => user.field('Search the guide').fill(typed);

async function bottomOf(locator) {
  const { y, height } = await locator.boundingBox();
  return y + height;
}

test.describe('at 390×844', () => {
  test.use({ viewport: { width: 390, height: 844 } });
  // What an iPhone of this size takes for its status bar and its keyboard. A browser shows neither.
  const ABOVE_KEYBOARD = 844 - 47 - 336;

  test('it opens at under four screens, and unfolds to under 19', async ({ user }) => {
    await user.press('Settings', 'Guide');
    await expectOpenAt(user, 'start');
    const length = async () =>
      (await bottomOf(user.id('guide-numbers'))) - (await user.id('guide-start').boundingBox()).y;
    expect(await length()).toBeLessThan(4 * 844);
    await expect(user.id('effect')).toHaveCount(0);
    await user.press(/^The goalie lost the ball/);
    await expect(user.id('effect').first()).toHaveText('Failed Clear: GGS −1');
    await user.press('Open all');
    await expect(user.id('guide-term-Crease')).toBeVisible();
    expect(await length()).toBeLessThan(19 * 844);
    await user.press('Close all');
    await expect(user.id('effect')).toHaveCount(0);
  });

  test("each question's main cases fit above the keyboard", async ({ user }) => {
    await user.press('Settings', 'Guide', 'Open all');
    await search(user, 'pipe');
    const { y: top } = await user.id('guide-answer').first().boundingBox();
    for (const { id, mainCases } of cards.filter(({ question }) => question)) {
      const card = user.id(`guide-section-${id}`);
      const lastCase = card.getByTestId(`guide-${mainCases.at(-1).id}`);
      const height = (await bottomOf(lastCase)) - (await card.boundingBox()).y;
      expect.soft(top + height, id).toBeLessThanOrEqual(ABOVE_KEYBOARD);
    }
  });
});

test('Live Game opens the questions, a search shows a case with its opposite, and the game is unchanged', async ({
  user,
}) => {
  await user.setUp();
  await user.startGame();
  await user.press('Save', 'Goal Against', 'Guide');
  await expectOpenAt(user, 'whichButton');
  await search(user, 'goalie blocked it');
  const card = user.id('guide-answer').first();
  await expect(card.getByTestId('guide-save')).toBeInViewport({ ratio: 1 });
  await expect(card.getByTestId('guide-defender')).toBeInViewport({ ratio: 1 });
  await search(user, 'xylophone');
  await expect(user.text('No answer found')).toBeVisible();
  await expect(user.button(/^The shot stayed out/)).toBeInViewport();
  await user.press('Clear search');
  await expectOpenAt(user, 'whichButton');
  await user.press('Back');
  await expect(user.id('live-save-pct')).toHaveText('50.0%');
});

test('typing far down the page goes to the answer and keeps the field', async ({ user, page }) => {
  await user.press('Settings', 'Guide', 'Glossary');
  await user.field('Search the guide').click();
  await page.keyboard.type('forfeit', { delay: 50 });
  await expect(user.field('Search the guide')).toHaveValue('forfeit');
  await expectOpenAt(user, 'ending');
});

test('each figure in Game Detail opens its own entry', async ({ user }) => {
  await user.importBackup(fullSeason(2));
  await user.tab('History');
  await user.id('game-row').first().click();
  await followFigures(user, user.id('goalie-line').first(), /^stat-(?!minutes)/);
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

test("from a game, the Guide asks before it plots, and the level chosen there is the team's", async ({
  user,
}) => {
  await user.setUp();
  await user.startGame();
  await user.press(...Array(3).fill('Save'), ...Array(4).fill('Goal Against'));
  await user.endGame();
  await expect(user.id('verdict')).toHaveText('Tap the save % to choose a benchmark');
  await user.id('stat-savePct').click();
  await expectOpenAt(user, 'savePct');
  await expect(user.page.getByRole('img', { name: /^Save % bands/ })).toHaveCount(0);
  await user.radio('Girls / women').click();
  await user.radio('Youth').click();
  await expect(user.text('Save % for youth girls')).toBeVisible();
  await expect(user.id('own-figure')).toHaveText(/Goalie A: 42\.9%/);
  await user.press('Back');
  await expect(user.id('verdict')).toHaveText('Good save % for youth girls');
});

test("the game total's save % opens as the game's, not as one goalie's", async ({ user }) => {
  await user.setUp(['Goalie A', 'Goalie B']);
  await user.startGame('Lakeshore', { goalies: ['Goalie A', 'Goalie B'], starter: 'Goalie A' });
  await user.press('Save', 'Save', 'Save');
  await user.switchTo('Goalie B');
  await user.press('Goal Against', 'Save');
  await user.endGame();
  await user.id('game-line').getByTestId('stat-savePct').click();
  await user.radio('Girls / women').click();
  await user.radio('Youth').click();
  await expect(user.id('own-figure')).toHaveText('▼ Game total: 80.0%');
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
