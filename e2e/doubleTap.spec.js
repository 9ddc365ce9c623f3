import { fullSeason } from '../tests/support/madeUpBackup';
import { expect, test } from './support/fixtures';

// Two apps go the same way, one by single taps and one by double taps. They must never differ.

/** A step is a button's name, or gives the control to tap. */
const tab = (name) => (user) => user.page.getByRole('tab', { name });
const first = (testId) => (user) => user.id(testId).first();
const menuItem = (name) => (user) => user.page.getByRole('menuitem', { name });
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
      playing('Save', 'Goal Against', 'Period +', 'Save'),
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
      'Return to Q1',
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
    ...['All plays', first('timeline-play'), 'Where?', 'High left', 'Change play'],
    ...['All plays', first('timeline-play'), 'Close', first('timeline-play'), 'Delete play'],
    ...[
      'All plays',
      first('timeline-play'),
      /^Goalie B went in/,
      'All plays',
      first('timeline-change'),
      'Done',
    ],
    ...[
      'All plays',
      first('timeline-change'),
      'Remove change',
      'All plays',
      /^Add a missed play to/,
      'Turnover',
    ],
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
    ...[
      'Edit game',
      'Save changes',
      'Delete game',
      'Cancel',
      'Reopen game',
      confirm,
      'End game',
      confirm,
    ],
    ...['Delete game', confirm],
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
    ...[
      'Keep editing',
      'Save team',
      'More for Goalie A #1',
      menuItem('Season totals'),
      'Back',
      tab('Home'),
    ],
    ...['Settings', 'Add season', 'Save season', 'Delete all data', 'Cancel', 'Back'],
  ],
};

const GAP_MS = 60;

async function take(user, step, taps) {
  const control = typeof step === 'function' ? await step(user) : user.button(step);
  if (!control) return;
  await control.tap({ trial: true });
  // A sheet is still sliding in as it first holds still enough to be tapped.
  await user.page.waitForTimeout(200);
  const { x, y, width, height } = await control.boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2 };
  const devTools = await user.page.context().newCDPSession(user.page);
  const send = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Sent on the clock without waiting for the page, as a finger would.
  const sent = [];
  for (let tap = 0; tap < taps; tap += 1) {
    sent.push(send('touchStart', spot), send('touchEnd'));
    await user.page.waitForTimeout(GAP_MS);
  }
  await Promise.all(sent);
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
          await Promise.all([take(user, step, 1), take(secondUser, step, 2)]);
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
