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

    const belowHeader = Object.fromEntries(
      [...PLAYS, 'Undo', 'All plays'].map((name) => [name, before[name]]),
    );
    for (const [taps, unmoved] of [
      [PLAYS, before],
      [[UNDO], before],
      [['Goal Against', 'Should-Save Goal'], before],
      [['Period +'], before],
      [['Save', 'Where?'], belowHeader],
    ]) {
      await user.press(...taps);
      await expect.poll(() => buttonsOn(page)).toMatchObject(unmoved);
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
  [360, 700],
]) {
  test(`the widest figures are shown whole at ${width}×${height}`, async ({ user, page }) => {
    await page.setViewportSize({ width, height });
    await user.press(...Array(10).fill('Save'));
    await expect(user.id('live-save-pct')).toHaveText('100.0%');
    const cutShort = await page
      .getByTestId(/^live-/)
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
  await user.press('Put back Goal Against');
  await expect(user.id('live-save-pct')).toHaveText('50.0%');
  await expect(user.id('live-score')).toHaveText('0–1');
});

test('an older play can be changed and deleted', async ({ user }) => {
  await user.press('Save', 'Clear', 'Team Goal', 'All plays');
  await user.id('timeline-play').last().click();
  await user.press(/^It was another play/, 'Goal Against');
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
  await user.press(/Change period$/, /^It is still Q2/);
  await expect(user.id('live-period')).toHaveText('Q2');
});

test('a goalie added mid-game takes the next plays', async ({ user }) => {
  await user.press('Goal Against', 'Switch goalie', 'New goalie');
  await user.field('Goalie name').fill('Goalie C');
  await user.press('Save goalie');
  await expect(user.id('live-goalie')).toHaveText('Goalie C');
  await user.press('Save');
  await expect(user.id('live-save-pct')).toHaveText('100.0%');
});

test('a second thought about a goal stores both, and Same goal keeps the later', async ({
  user,
  page,
}) => {
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await user.press('Goal Against');
  await page.clock.setFixedTime(now + 4000);
  await user.press('Should-Save Goal');
  await expect(user.id('toast')).toContainText('2 goals in 4 seconds');
  await expect(user.id('live-score')).toHaveText('0–2');
  await user.button('Same goal').dblclick();
  await expect(user.id('toast')).toContainText('Counted as one goal');
  expect(await user.latestPlays()).toEqual(['should_save_goal']);
});

test('a sheet takes the focus, closes on Escape, and gives the focus back', async ({
  user,
  page,
}) => {
  await user.button('Switch goalie').press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(user.button('Switch goalie')).toBeFocused();
});

test('Escape closes a dialog from inside its text field', async ({ user, page }) => {
  await user.press('Leave', 'Settings', 'Delete all data');
  await user.field('Type DELETE to confirm').press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(user.button('Delete all data')).toBeFocused();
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

test('the layout follows a window that shrinks', async ({ user, page }) => {
  await page.setViewportSize({ width: 360, height: 568 });
  await expect(user.button('Save')).toBeInViewport({ ratio: 1 });
});

test("a goalie's long name stays inside Switch goalie", async ({ user }) => {
  await user.press('Switch goalie', 'New goalie');
  await user.field('Goalie name').fill('Alexandria Wolfeschlegelstein-Montgomery');
  await user.press('Save goalie');
  await expect(user.id('live-goalie')).toContainText('Montgomery');
  const overflow = await user
    .button('Switch goalie')
    .evaluate((button) => [
      button.scrollWidth - button.clientWidth,
      button.scrollHeight - button.clientHeight,
    ]);
  expect(overflow).toEqual([0, 0]);
});
