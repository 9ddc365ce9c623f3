import { setTimeout } from 'node:timers/promises';
import { fullSeason } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

// Two apps go the same way, one by single taps and one by double taps. They must never differ.

/** A step is a button's name, or gives the control to tap. */
const tab = (name) => (user) => user.page.getByRole('tab', { name });
const first = (testId) => (user) => user.id(testId).first();
const menuItem = (name) => (user) => user.page.getByRole('menuitem', { name });
const gameMenu = (name) => ['More for this game', menuItem(name)];
const confirm = first('confirm');
const typing = (label, text) => (user) => user.field(label).fill(text);
// Plays are not debounced, so these are tapped once in both apps.
const playing =
  (...names) =>
  (user) =>
    user.press(...names);

const WAYS = {
  'Live Game': [
    ...[
      'New game',
      /^Your team:/,
      'Close',
      'New goalie',
      'Back',
      typing('Opponent', 'Summit'),
      'Start game',
    ],
    ...[
      playing('Goal Against', 'Should-Save Goal'),
      'Same goal',
      'Period +',
      playing('Save'),
      'Where?',
      'Low left',
      'Where?',
      'Skip',
    ],
    ...['Switch goalie', /^Goalie B/, 'Switch goalie', 'Close', 'Switch goalie', 'New goalie'],
    ...[
      typing('Goalie name', 'Goalie D'),
      'Save goalie',
      /Change period$/,
      /^It is still Q1/,
      'Guide',
      'Back',
    ],
    ...['End game', 'Keep recording', 'Leave', /^Resume game/, 'End game', confirm],
  ],
  'All plays': [
    ...[
      'New game',
      typing('Opponent', 'Summit'),
      'Start game',
      playing('Save', 'Clear', 'Save', 'Save'),
    ],
    ...['All plays', first('timeline-play'), /^Where it went/, 'High left'],
    ...['All plays', first('timeline-play'), 'Close', first('timeline-play'), 'Delete play'],
    ...['All plays', first('timeline-play'), /^Another goalie/, /^Goalie B.* from here on/],
    ...['All plays', first('timeline-change'), /^Remove change/, 'Put it back'],
    ...['All plays', /^Add a missed play to/, 'Turnover'],
    ...['All plays', 'Close'],
  ],
  'Game Detail': [
    ...[
      tab('History'),
      'Filters',
      /^Goalie:/,
      /^Goalie A/,
      confirm,
      first('game-row'),
      'Share summary',
      'Close',
    ],
    ...['Why this GGS?', 'GGS in the Guide', 'Back', /^Place \d+ shot/, 'Mid center', 'Close'],
    ...[...gameMenu('Edit game'), 'Save changes', ...gameMenu('Delete game'), 'Cancel'],
    ...[...gameMenu('Reopen game'), confirm, 'End game', confirm],
    ...[...gameMenu('Delete game'), confirm],
  ],
  'the totals': [
    ...[tab('Roster'), /^Goalie A/, 'Share season line', 'Close', 'Edit goalie', 'Save goalie'],
    ...[first('stat-savePct'), 'Back', 'Back', tab('Trends'), 'Season totals', 'Back'],
    ...[tab('History'), first('game-row'), ...gameMenu('Score and times'), confirm],
  ],
  'Roster and Settings': [
    ...[
      tab('Roster'),
      'More for Goalie B #30',
      menuItem('Delete'),
      'Cancel',
      'More for Goalie B #30',
    ],
    ...[
      menuItem('Merge into…'),
      /^Goalie C/,
      confirm,
      'Add team',
      typing('Team name', 'Younger'),
      'Back',
    ],
    ...['Keep editing', 'Save team', 'More for Goalie A #1', menuItem('Edit'), 'Back', tab('Home')],
    ...['Settings', 'Add season', 'Save season', 'Delete all data', 'Cancel', 'Back'],
  ],
  'the first steps': [
    ...['Settings', 'Delete all data', typing('Type DELETE to confirm', 'DELETE'), confirm, 'Back'],
    ...['Add team', typing('Team name', 'Riverside'), 'Save team'],
    ...[typing('Goalie name', 'Sam'), 'Save goalie', typing('Opponent', 'Summit'), 'Start game'],
  ],
};

const GAP_MS = 60;

/** Taps `control` at each of `times`, in milliseconds, without waiting for the page in between. */
async function tapAt(control, times, { slowdown = 1 } = {}) {
  const page = control.page();
  await control.tap({ trial: true });
  // A sheet is still sliding in as it first holds still enough to be tapped.
  await page.waitForTimeout(200);
  const { x, y, width, height } = await control.boundingBox();
  // It is a little off center, because the middle of a wide button is the gap between two plays.
  const spot = { x: x + width * 0.6, y: y + height / 2 };
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: slowdown });
  const start = Date.now();
  const send = async (ms, type, ...touchPoints) => {
    await setTimeout(ms);
    const timestamp = (start + ms) / 1000;
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  };
  await Promise.all(
    times.flatMap((ms) => [send(ms, 'touchStart', spot), send(ms + 30, 'touchEnd')]),
  );
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
}

async function take(user, step, times) {
  const control = typeof step === 'function' ? await step(user) : user.button(step);
  if (!control) return;
  await tapAt(control, times);
  await expect(user.id('double-tap-shield')).toBeHidden();
}

/** What is open, and what is stored, less the ids and times that differ by chance. */
async function standing(user) {
  const stored = Object.values(await user.stored()).map((text) =>
    text.trim().replace(/"[0-9a-f-]{36}"|"\d{4}-\d\d-\d\dT[^"]*"|"revision":\d+/g, ''),
  );
  const open = await user.page
    .locator('[role=dialog], [role=menu], h1')
    .filter({ visible: true })
    .evaluateAll((parts) => parts.map((part) => part.ariaLabel ?? part.textContent));
  return { open, stored: stored.sort() };
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });
    for (const [name, steps] of Object.entries(WAYS)) {
      test(`a double tap does one thing in ${name}`, async ({ user, secondUser }) => {
        test.slow();
        const season = fullSeason(2);
        const events = season.events.map(({ placement, ...event }) => event);
        for (const each of [user, secondUser]) {
          await each.importBackup({ ...season, events });
          await each.page.reload();
        }
        for (const [index, step] of steps.entries()) {
          await Promise.all([take(user, step, [0]), take(secondUser, step, [0, GAP_MS])]);
          await expect(async () => {
            expect(await standing(secondUser), `step ${index}: ${step}`).toEqual(
              await standing(user),
            );
          }).toPass({ timeout: 5000 });
        }
      });
    }
  });
}

for (const gap of [60, 150, 300]) {
  test(`on a slow phone, Start game tapped twice in ${gap} ms records nothing`, async ({
    user,
  }) => {
    await user.setUp();
    await user.press('New game');
    await user.field('Opponent').fill('Summit');
    await tapAt(user.button('Start game'), [0, gap], { slowdown: 6 });
    await user.press('Clear');
    await expect.poll(user.latestPlays).toEqual(['clear']);
  });
}

test('on a slow phone, Period + takes a tap after 400 ms and none before', async ({ user }) => {
  await user.setUp();
  await user.startGame();
  await tapAt(user.button('Period +'), [0, 100, 380, 460], { slowdown: 20 });
  await user.press('Clear');
  await expect(user.id('live-period')).toHaveText('Q3');
});

test('Place shots takes every quick Skip', async ({ user, page }) => {
  await user.setUp();
  await user.startGame();
  await user.press(...Array(4).fill('Save'));
  await user.endGame();
  await user.press('Place 4 shots');
  await tapAt(user.button('Skip'), [0, 150, 300]);
  await expect(page.getByRole('dialog')).toContainText('Shot 4 of 4');
});

test('no button looks ready at a spot where a second tap would be dropped', async ({
  user,
  page,
}) => {
  await user.setUp();
  await user.startGame();
  // The page looks as the disc appears, since the disc may be gone before the test could ask.
  await page.evaluate(() => {
    let tap;
    window.addEventListener('pointerdown', (event) => (tap = event), true);
    const under = ([x, y]) =>
      document.elementFromPoint(tap.pageX + x, tap.pageY + y).dataset.testid;
    const edge = [
      [-40, 0],
      [40, 0],
      [0, -40],
      [0, 40],
      [24, 32],
    ];
    const look = () => (window.atTheEdge ??= tap && edge.map(under));
    new MutationObserver(([{ addedNodes }]) => addedNodes.length > 0 && look()).observe(
      document.body,
      { childList: true },
    );
  });
  await expect(user.id('double-tap-shield')).toBeHidden();
  await user.press('Period +');
  expect(await page.evaluate(() => window.atTheEdge)).toEqual(Array(5).fill('double-tap-shield'));
});
