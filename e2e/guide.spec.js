import { expect, test } from './support/fixtures';

const CONTENTS = {
  'Which button?': 'whichButton',
  'The 11 buttons': 'buttons',
  'The stats': 'stats',
  Benchmarks: 'benchmarks',
  'How to read the numbers': 'reading',
  'Why did my GGS drop?': 'ggs',
};
const FIGURES = {
  stat: ['savePct', 'ggs', 'clearPct', 'saves', 'goalsAgainst', 'shots'],
  count: [
    'man_up_save',
    'should_save_goal',
    'man_down_goal_against',
    'clear',
    'failed_clear',
    'ground_ball',
    'caused_turnover',
    'turnover',
  ],
};

/** The entry begins just under the title bar. */
async function expectOpenAt(user, name) {
  await expect(async () => {
    const title = await user.text('Stats guide').boundingBox();
    const entry = await user.id(`guide-${name}`).boundingBox();
    const gap = entry.y - (title.y + title.height);
    expect(gap, name).toBeGreaterThanOrEqual(0);
    expect(gap, name).toBeLessThan(60);
  }).toPass({ timeout: 15_000 });
}

async function startGame(user) {
  await user.setUp();
  await user.startGame();
  await user.press('Save', 'Goal Against');
}

test('Trends and Settings open the Guide at its start', async ({ user }) => {
  await user.tab('Trends');
  await user.press('Guide');
  await expectOpenAt(user, 'start');
  await user.press('Back');
  await user.tab('Home');
  await user.press('Settings', 'Guide');
  await expectOpenAt(user, 'start');
});

test('Live Game opens "Which button?" and is unchanged on return', async ({ user }) => {
  await startGame(user);
  await user.press('Guide');
  await expectOpenAt(user, 'whichButton');
  await user.press('Back');
  await expect(user.id('live-save-pct')).toHaveText('50.0%');
});

for (const [kind, names] of Object.entries(FIGURES)) {
  test(`each ${kind} in Game Detail opens its own entry`, async ({ user }) => {
    await startGame(user);
    await user.endGame();
    for (const name of names) {
      await user.id(`${kind}-${name}`).first().click();
      await expectOpenAt(user, name);
      await user.press('Back');
    }
  });
}

test('"Why this GGS?" leads to the GGS entry', async ({ user }) => {
  await startGame(user);
  await user.endGame();
  await user.button('Why this GGS?').first().click();
  await user.press('GGS in the Guide');
  await expectOpenAt(user, 'ggs');
});

test('every contents link jumps to its place', async ({ user }) => {
  await user.press('Settings', 'Guide');
  const contents = user.id('guide-contents');
  await expect(contents.getByRole('link')).toHaveCount(Object.keys(CONTENTS).length);
  for (const [label, name] of Object.entries(CONTENTS)) {
    await user.press('Contents');
    await expectOpenAt(user, 'contents');
    await contents.getByRole('link', { name: label, exact: true }).click();
    await expectOpenAt(user, name);
  }
});
