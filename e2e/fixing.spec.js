import { expect, test } from './support/fixtures';

const GOALIES = ['Goalie A', 'Goalie B', 'Goalie C', 'Goalie D'];
const HALF = ['Save', 'Period +', 'Save'];

async function expectSplitAtTheHalf(user, savesOfShots) {
  await user.endGame();
  await expect(user.id('periods-in-cage')).toHaveText(['Q1–Q2', 'Q3–Q4']);
  await expect(user.id('goalie-line').getByTestId('saves-of-shots')).toHaveText(savesOfShots);
}

test.beforeEach(async ({ user }) => {
  await user.setUp(GOALIES);
  await user.startGame('Lakeshore', { goalies: GOALIES, starter: 'Goalie A' });
});

test('a missed switch takes three taps, says what moved, and can be taken back', async ({
  user,
}) => {
  await user.press(...HALF, 'Period +', 'Goal Against', 'Save', 'Period +', 'Save');
  for (const isKept of [false, true]) {
    await user.editPlay(2);
    await user.press('Goalie B went in before this play');
    await expect(user.id('toast').locator('..')).toHaveText('Goalie B went in3 plays moved');
    await expect(user.id('live-goalie')).toHaveText('Goalie B');
    if (isKept) break;
    await user.press('Take back');
    await expect(user.id('live-goalie')).toHaveText('Goalie A');
    await expect(user.id('live-sog')).toHaveText('5');
  }
  await expectSplitAtTheHalf(user, ['2/2', '2/3']);
});

test('a break gives the line of the period, and offers the swap', async ({ user }) => {
  await user.press(...HALF, 'Goal Against', 'Period +');
  await expect(user.text('Q2: 1 save · 1 GA · 50.0%')).toBeVisible();
  await user.press('Put in Goalie B', 'Period +', 'Save', 'Period +');
  await expectSplitAtTheHalf(user, ['2/3', '1/1']);
});

test('a missed Period + and a missed play are fixed in their places', async ({ user }) => {
  await user.press(...HALF, 'Switch goalie', /^Goalie B/, 'Save');
  await user.editPlay(2);
  await user.press('Q3 began before this play', 'Period +');
  await user.editPlay(1);
  await user.press('Add a missed play before this play', 'Goal Against');
  await expect(user.button('Undo Goal Against · Goalie A')).toBeVisible();
  await user.press('All plays', 'Add a missed play to Q1', 'Save');
  await expectSplitAtTheHalf(user, ['3/4', '1/1']);
});

test('going back a period to add a play gives it to whoever was in then', async ({ user }) => {
  await user.press(...HALF, 'Period +', 'Put in Goalie B', 'Save');
  await user.id('live-period').click({ force: true });
  await user.confirm();
  await expect(user.id('live-goalie')).toHaveText('Goalie A');
  await user.press('Save', 'Period +', 'Period +');
  await expect(user.id('live-goalie')).toHaveText('Goalie B');
  await expectSplitAtTheHalf(user, ['3/3', '1/1']);
});

test('a mistaken Period + or switch has its own way back, and keeps the last play', async ({
  user,
}) => {
  await user.press('Save', 'Period +', 'Take back');
  await expect(user.id('live-period')).toHaveText('Q1');
  await user.switchTo('Goalie C');
  await user.press('Take back');
  await expect(user.id('live-goalie')).toHaveText('Goalie A');
  await expect(user.button('Undo Save')).toBeEnabled();
});

test('a change is a line that can be removed', async ({ user }) => {
  await user.press('Save', 'Switch goalie', /^Goalie C/, 'Goal Against', 'All plays');
  await expect(user.id('timeline-change')).toHaveText([/Goalie C went in/, /Goalie A started/]);
  await user.id('timeline-change').first().click();
  await user.press('Remove change');
  await expect(user.id('live-goalie')).toHaveText('Goalie A');
  await expect(user.id('live-save-pct')).toHaveText('50.0%');
});

test('the editor fits a small phone at its fullest', async ({ user, page }) => {
  await user.press('Save', 'Period +', 'Put in Goalie B', 'Save', 'Save');
  await user.editPlay(2);
  await expect(user.button(/before this play$/)).toHaveCount(7);
  const controls = page.getByRole('dialog').locator('[role=radio], button');
  for (const control of (await controls.all()).slice(1))
    await expect(control).toBeInViewport({ ratio: 1 });
});
