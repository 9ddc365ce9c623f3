import { expect, test } from './support/fixtures';

const NAMES = { 'Team name': 'Riverside', 'Goalie name': 'Sam', Opponent: 'Hilltop' };

test('the first save takes three names and five taps', async ({ user, page }) => {
  // The page does the counting. The keyboard's key is a tap too.
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
    window.addEventListener('keydown', ({ key }) => (window.taps += key === 'Enter'), true);
  });
  await user.press('Add team');
  for (const [label, name] of Object.entries(NAMES)) {
    await expect(user.field(label)).toBeFocused();
    await page.keyboard.type(`${name}\n`);
  }
  await user.press('Save');
  await expect(user.id('live-saves')).toHaveText('1');
  expect(await page.evaluate(() => window.taps)).toBe(5);
});

test("a second press of the keyboard's key leaves the next form ready for typing", async ({
  user,
  page,
}) => {
  await user.press('Add team');
  for (const [label, name] of Object.entries(NAMES)) {
    await expect(user.field(label)).toBeFocused();
    await page.keyboard.press('Enter', { delay: 100 });
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.keyboard.type(`${name}\n\n`);
  }
  await expect(user.id('live-score')).toHaveText('0–0');
  await user.press('Leave');
  await expect(user.button(/^Resume game/)).toHaveCount(1);
});

test('folded fields come into view when opened, and again for an error', async ({ user }) => {
  await user.setUp();
  await user.press('New game');
  await user.field('Opponent').fill('Summit');
  await user.unfold();
  await expect(user.field('Date and time')).toBeInViewport();
  await user.field('Location (optional)').fill('x'.repeat(201));
  await user.press(/^More options/, 'Start game');
  await expect(user.field('Location (optional)')).toBeFocused();
  await expect(user.text('Too long: use at most 200 characters.')).toBeInViewport();

  await user.field('Location (optional)').fill('Annex');
  await user.field('Date and time').fill('');
  await user.field('Opponent').scrollIntoViewIfNeeded();
  await user.press('Start game');
  await expect(user.text('Enter a date and a time.')).toBeInViewport();
});

test("a goalie added during a game needs only her name and the keyboard's key", async ({
  user,
  page,
}) => {
  await user.setUp();
  await user.startGame();
  await user.press('Switch goalie', 'New goalie');
  await expect(user.field('Goalie name')).toBeFocused();
  await page.keyboard.type('Alex\n');
  await expect(user.id('live-goalie')).toContainText('Alex');
});
