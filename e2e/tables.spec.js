import { crowdedSeason, GOALIES } from '../tests/support/crowdedSeason';
import { fullSeason } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

/** Runs in the page. The names of a table's columns in view, and whatever in it is cut or broken. */
function readTable(table) {
  const linesOf = (node, from = 0, to = node.length) => {
    const range = document.createRange();
    range.setStart(node, from);
    range.setEnd(node, to);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size;
  };
  const faults = [];
  const texts = document.createTreeWalker(table, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const isFigure = node.parentElement.closest('[role="button"]');
    const isLabel = node.parentElement.closest('[aria-hidden]');
    if (linesOf(node) > (isFigure ? 1 : 2) && (isFigure || isLabel)) faults.push(node.data);
    for (const { 0: word, index } of node.data.matchAll(/[^\s-]+/g)) {
      if (linesOf(node, index, index + word.length) > 1) faults.push(word);
    }
  }
  const inView = [];
  const cells = [...table.querySelectorAll('[aria-label$="Explain in the Guide"]')];
  for (const column of new Set(cells.map((cell) => cell.parentElement))) {
    const name = column.firstChild.textContent;
    const own = column.getBoundingClientRect();
    const frame = (
      column.closest('[data-testid="table-columns"]') ?? table
    ).getBoundingClientRect();
    const labels = table.querySelector('h2').parentElement;
    const drop =
      column.firstChild.getBoundingClientRect().bottom - labels.getBoundingClientRect().bottom;
    if (Math.abs(drop) > 1) faults.push(`The rows of ${name} are not level with their labels`);
    const seen = Math.min(own.right, frame.right) - Math.max(own.left, frame.left);
    if (seen > own.width - 1) inView.push(name);
    else if (seen > 1) faults.push(`The column of ${name}`);
  }
  return { inView, faults };
}

/** Turns through the table's pages, each of which must be whole. Gives the names on each. */
async function pagesOf(user, nextLabel) {
  const pages = [];
  const next = user.button(nextLabel);
  for (;;) {
    const { inView, faults } = await user.id('stat-table').evaluate(readTable);
    expect(faults).toEqual([]);
    pages.push(inView);
    if ((await next.count()) === 0 || (await next.isDisabled())) return pages;
    const range = user.text(/ of \d+ (goalies|seasons)$/);
    const before = await range.textContent();
    await next.click();
    await expect(range).not.toHaveText(before);
  }
}

const namesIn = (pages) => [...new Set(pages.flat())].sort();

for (const width of [320, 360, 430]) {
  test(`at ${width} wide, every column can be reached and none is cut`, async ({ user, page }) => {
    await page.setViewportSize({ width, height: 640 });
    await user.importBackup(crowdedSeason());
    await user.tab('History');
    await user.id('game-row').first().click();
    const inGame = await pagesOf(user, 'More goalies');
    expect(namesIn(inGame)).toEqual([...GOALIES, 'Game']);
    expect(inGame.filter((names) => !names.includes('Game'))).toEqual([]);

    await user.press('Back');
    await user.tab('Trends');
    await user.press('Season totals');
    expect(namesIn(await pagesOf(user, 'More goalies'))).toEqual(GOALIES);

    await user.press('Back');
    await user.tab('Roster');
    await user.press(/^Alexandria/);
    const seasons = await pagesOf(user, 'Earlier seasons');
    expect(namesIn(seasons)).toEqual(['Career', 'Fall 2025', 'No season', 'Spring 2026']);
  });
}

test('a swipe that stops inside a column comes to rest on a whole one', async ({ user }) => {
  await user.importBackup(crowdedSeason());
  await user.tab('Trends');
  await user.press('Season totals');
  await user.id('table-columns').evaluate((columns) => columns.scrollBy(60, 0));
  await expect(user.text('2–3 of 5 goalies')).toBeVisible();
  expect((await user.id('stat-table').evaluate(readTable)).faults).toEqual([]);
});

test('a double tap on an arrow ends on whole columns', async ({ user }) => {
  await user.importBackup(crowdedSeason());
  await user.tab('Trends');
  await user.press('Season totals');
  await user.button('More goalies').dblclick({ delay: 100 });
  await expect(user.text(/^(3–4|4–5) of 5 goalies/)).toBeVisible();
  expect((await user.id('stat-table').evaluate(readTable)).faults).toEqual([]);
});

test('the long figures of 150 games are whole', async ({ user }) => {
  await user.importBackup(fullSeason(150));
  await user.tab('Roster');
  await user.press(/^Goalie A/);
  expect(await pagesOf(user, 'Earlier seasons')).toEqual([['Spring 2026', 'Career']]);
});

test('a right-to-left opponent leaves the score in its order', async ({ user }) => {
  await user.setUp();
  await user.startGame('מכבי חיפה');
  await user.press('Team Goal', 'Save', 'Team Goal', 'Goal Against');
  await user.endGame();
  await user.press('Share summary');
  const lefts = await user.id('message').evaluate(({ firstChild: text }) =>
    ['מ', '2–', '–1', '1 on'].map((part) => {
      const range = document.createRange();
      range.setStart(text, text.data.indexOf(part));
      range.setEnd(text, text.data.indexOf(part) + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
});
