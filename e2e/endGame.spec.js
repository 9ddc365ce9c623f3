import { expect, test } from './support/fixtures';
import { expectGoalieLines, giveTime, openGame } from './support/scorer';

const TO_THE_FOURTH = ['Save', 'Period +', 'Period +', 'Period +'];

test('quick taps on + all count, and the score can be set again from Game Detail', async ({
  user,
  page,
}) => {
  await openGame(user, { periodMinutes: null });
  await user.press('Save', 'Goal Against', 'End game', 'Add a goal for them');
  await expect(user.text('1 goal is charged to no goalie.')).toBeVisible();
  await expect(user.id('end-time')).toHaveCount(0);
  const { x, y } = await user.button('Add a goal for us').boundingBox();
  for (let goal = 0; goal < 3; goal += 1) await page.touchscreen.tap(x + 24, y + 24);
  await user.confirm();
  await expect(user.id('detail-score')).toHaveText('3–2');
  await expectGoalieLines(user, ['Q1 1/2']);

  await user.menu('this game', 'Score and times');
  await user.press('Take a goal from them');
  await expect(user.button('Take a goal from them')).toBeDisabled();
  await user.confirm();
  await expect(user.id('detail-score')).toHaveText('3–1');
});

test('a change after two of our goals has no time until its break is chosen', async ({ user }) => {
  await openGame(user);
  await user.press(...TO_THE_FOURTH, 'Team Goal', 'Team Goal', 'Switch goalie', /^Goalie B/);
  await user.press('Goal Against');
  await user.endGame();
  await expectGoalieLines(user, ['Q1–Q4 1/1', 'Q4 0/1']);

  await user.menu('this game', 'Score and times');
  await user.press('Goalie B in, Q4, Add time');
  await giveTime(user, '0:00');
  await expect(user.text(/^That leaves no time/)).toBeVisible();
  await user.press('Start of Q4', 'Close');
  await expectGoalieLines(user, ['Q1–Q3 1/1 36:00', 'Q4 0/1 12:00']);
});

test('a game stopped early in its last period takes the time on the scoreboard', async ({
  user,
}) => {
  await openGame(user, { periodFormat: 'halves', periodMinutes: 25 });
  await user.press('Save', 'Period +', 'Save', 'Goal Against', 'End game', 'Ended, Full time');
  await giveTime(user, '22:00');
  await expect(user.id('end-time')).toContainText('H2 · 22:00 left');
  await user.confirm();
  await expectGoalieLines(user, ['H1–H2 2/3 28:00']);
});
