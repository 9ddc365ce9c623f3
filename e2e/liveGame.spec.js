import { EVENT_TYPES } from '../src/lacrosse/stats/eventTypes';
import { expect, test } from './support/fixtures';

const PLAYS = Object.values(EVENT_TYPES).map(({ label }) => label);
const COMMONEST = ['Save', 'Goal Against', 'Clear', 'Team Goal'];
const UNDO = /^Undo /;

test.beforeEach(async ({ user }) => {
  await user.setUp(['Goalie A', 'Goalie B']);
  await user.startGame('Lakeshore', { goalies: ['Goalie A', 'Goalie B'], starter: 'Goalie A' });
});

test.describe('on the smallest phone', () => {
  const viewport = { width: 360, height: 568 };
  test.use({ viewport });

  /** Each button's box by its name, and whether something lies over its middle. */
  const buttonsOn = (page) =>
    page.getByRole('button').evaluateAll((buttons) =>
      Object.fromEntries(
        buttons.map((button) => {
          const { x, y, width, height } = button.getBoundingClientRect();
          const isCovered = !button.contains(
            document.elementFromPoint(x + width / 2, y + height / 2),
          );
          const name = (button.ariaLabel ?? button.textContent)
            .replace(/^Undo.*/, 'Undo')
            .replace(/^\w+\. /, '');
          return [name, { x, y, width, height, isCovered }];
        }),
      ),
    );

  test('every button fits a thumb, is on screen, and is never moved or covered', async ({
    user,
    page,
  }) => {
    await expect(user.id('double-tap-shield')).toBeHidden();
    const before = await buttonsOn(page);
    expect(Object.keys(before)).toEqual(expect.arrayContaining(PLAYS));

    for (const taps of [PLAYS, [UNDO], ['Period +'], ['Save', 'Where?']]) {
      await user.press(...taps);
      await expect.poll(() => buttonsOn(page)).toMatchObject(before);
      for (const [name, { x, y, width, height }] of Object.entries(await buttonsOn(page))) {
        expect(Math.min(width, height), name).toBeGreaterThanOrEqual(48);
        expect(
          Math.min(x, y, viewport.width - x - width, viewport.height - y - height),
          name,
        ).toBeGreaterThanOrEqual(0);
      }
    }
    await expect(user.button('Low right')).toBeVisible();
  });

  test('the four commonest plays are in the lower half, and the largest', async ({
    user,
    page,
  }) => {
    await user.button('Save').click({ trial: true });
    const boxes = await buttonsOn(page);
    const area = (name) => boxes[name].width * boxes[name].height;
    const largestRare = Math.max(...PLAYS.filter((name) => !COMMONEST.includes(name)).map(area));
    for (const name of COMMONEST) {
      expect(boxes[name].y, name).toBeGreaterThan(viewport.height / 2);
      expect(area(name), name).toBeGreaterThan(largestRare);
    }
  });
});

for (const [width, height] of [
  [360, 568],
  [375, 740],
  [385, 740],
]) {
  test(`the widest figures are shown whole at ${width}×${height}`, async ({ user, page }) => {
    await page.setViewportSize({ width, height });
    await user.press('Save');
    await user.switchTo('Goalie B');
    await user.press(...Array(10).fill('Save'));
    await expect(user.id('live-game-save-pct')).toHaveText('100.0%');
    const cutShort = await page
      .getByTestId(/^live-(?!benchmark)/)
      .evaluateAll((texts) =>
        texts
          .filter((text) => text.scrollWidth > text.clientWidth)
          .map((text) => text.dataset.testid),
      );
    expect(cutShort).toEqual([]);
  });
}

test('a slow press records one play', async ({ user }) => {
  await user.button('Save').click({ delay: 900 });
  await expect(user.id('live-saves')).toHaveText('1');
});

test('Undo names the play, and the goalie when it is the other one', async ({ user }) => {
  await expect(user.button('Undo nothing left')).toBeDisabled();
  await user.press('Save', 'Goal Against');
  await expect(user.button('Undo Goal Against')).toBeEnabled();
  await user.switchTo('Goalie B');
  await user.press('Undo Goal Against · Goalie A');
  await expect(user.id('live-score')).toHaveText('0–0');
  await expect(user.id('live-goalie')).toHaveText('Goalie B');
});

test('Undo stops at 20 in a row, until the next play', async ({ user }) => {
  await user.press(...Array(21).fill('Save'));
  await user.press(...Array(20).fill('Undo Save'));
  await expect(user.button('Undo limit: 20 in a row')).toBeDisabled();
  await expect(user.id('live-saves')).toHaveText('1');
  await user.press('Clear');
  await expect(user.button('Undo Clear')).toBeEnabled();
});

test('Put back restores an undone play', async ({ user }) => {
  await user.press('Save', 'Goal Against', UNDO);
  await expect(user.id('live-save-pct')).toHaveText('100.0%');
  await user.press('Put back');
  await expect(user.id('live-save-pct')).toHaveText('50.0%');
  await expect(user.id('live-score')).toHaveText('0–1');
});

test('an older play can be changed and deleted', async ({ user }) => {
  await user.press('Save', 'Clear', 'Team Goal', 'All plays');
  await user.id('timeline-play').last().click();
  await user.radio('Goal Against').click();
  await user.press('Change play');
  await expect(user.id('live-score')).toHaveText('1–1');
  await expect(user.id('live-saves')).toHaveText('0');

  await user.press('All plays');
  await user.id('timeline-play').last().click();
  await user.press('Delete play');
  await expect(user.id('live-score')).toHaveText('1–0');
  await expect.poll(user.latestPlays).toEqual(['clear', 'team_goal']);
});

test('tapping the period goes back a period', async ({ user }) => {
  await user.press('Period +', 'Period +');
  await expect(user.id('live-period')).toHaveText('Q3');
  await user.press(/Change period$/, 'Return to Q2');
  await expect(user.id('live-period')).toHaveText('Q2');
});

test('a goalie added mid-game takes the next plays', async ({ user }) => {
  await user.press('Goal Against', 'Switch goalie', 'New goalie');
  await user.field('Goalie name').fill('Goalie C');
  await user.press('Save goalie');
  await expect(user.id('live-goalie')).toHaveText('Goalie C');
  await user.press('Save');
  await expect(user.id('live-save-pct')).toHaveText('100.0%');
  await expect(user.id('live-game-save-pct')).toHaveText('50.0%');
});

test('a double tap records both plays and says so', async ({ user, page }) => {
  // The clock is held, and the toast noted as it appears, so that a slow machine cannot miss it.
  await page.clock.setFixedTime(Date.now());
  const toasts = await user.button('Save').evaluateHandle((button) => {
    const seen = [];
    new MutationObserver(() =>
      seen.push(document.querySelector('[data-testid=toast]')?.textContent),
    ).observe(document.body, { subtree: true, childList: true, characterData: true });
    button.click();
    button.click();
    return seen;
  });
  await expect.poll(() => toasts.jsonValue()).toContain('Save ×2');
  await expect(user.id('live-saves')).toHaveText('2');
});

test("a verdict shows from the fifth shot, once the team's benchmark is chosen", async ({
  user,
}) => {
  await user.press(...Array(5).fill('Save'));
  await expect(user.id('live-sog')).toHaveText('5');
  await expect(user.id('live-benchmark')).toBeHidden();
  await user.press('Leave');
  await user.tab('Roster');
  await user.menu('Riverside', 'Edit');
  await user.radio('Girls / women').click();
  await user.radio('Youth').click();
  await user.press('Save team');
  await user.tab('Home');
  await user.press(/^Resume game/);
  await expect(user.id('live-benchmark')).toHaveText(/Elite for youth girls$/);
  await user.press(UNDO);
  await expect(user.id('live-benchmark')).toBeHidden();
});

test("the game's save % shows once another goalie has faced a shot", async ({ user }) => {
  await user.press('Save', 'Clear', 'Should-Save Goal', 'Man-Up Save');
  await expect(user.id('live-game-save-pct')).toBeHidden();
  await user.switchTo('Goalie B');
  await expect(user.id('live-save-pct')).toHaveText('—');
  await expect(user.id('live-game-save-pct')).toHaveText('66.7%');
});

test("the toast has its play's color", async ({ user, page }) => {
  await page.clock.install();
  const fill = (element) => getComputedStyle(element).backgroundColor;
  for (const label of COMMONEST) {
    await user.press(label);
    await expect(user.id('toast')).toHaveText(label);
    expect(await user.id('toast').locator('..').evaluate(fill)).toBe(
      await user.button(label).evaluate(fill),
    );
  }
});

test('the wake lock is taken again when the page comes back', async ({ user, page }) => {
  const requests = await page.evaluate(async () => {
    let count = 0;
    navigator.wakeLock.request = async () => ({ number: (count += 1) });
    document.dispatchEvent(new Event('visibilitychange'));
    return count;
  });
  expect(requests).toBe(1);
  await expect(user.button('Save')).toBeVisible();
});

test('a screen reader is told each play and the new save %', async ({ user, page }) => {
  await user.press('Save', 'Goal Against', UNDO);
  await expect(page.getByRole('status')).toHaveText('Undid Goal Against. Save percentage 100.');
});

test("End game's question shows the score, and can be declined", async ({ user, page }) => {
  await user.press('Team Goal', 'Team Goal', 'Goal Against', 'End game');
  await expect(page.getByRole('dialog')).toContainText('Riverside 2–1 Lakeshore');
  await user.press('Keep recording', 'Save');
  await expect(user.id('live-saves')).toHaveText('1');
});

test('the layout follows a window that shrinks', async ({ user, page }) => {
  await page.setViewportSize({ width: 360, height: 568 });
  await expect(user.button('Save')).toBeInViewport({ ratio: 1 });
});
