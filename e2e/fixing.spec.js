import { expect, test } from './support/fixtures';
import { expectGoalieLines, giveTime, openGame } from './support/scorer';

const FIRST_HALF = ['Save', 'Period +', 'Save', 'Period +'];

async function expectAtTheEnd(user, lines) {
  await user.endGame();
  await expectGoalieLines(user, lines);
}

async function otherGoalie(user, play, choice) {
  await user.editPlay(play);
  await user.press('Another goalie was in', choice);
}

const tapPeriod = (user) => user.button(/^(Q\d|OT)\b/).click();

test.beforeEach(({ user }) => openGame(user));

test('a goal missed before the half goes to the goalie who was in then', async ({ user }) => {
  await user.press(...FIRST_HALF, 'Put in Goalie B');
  await tapPeriod(user);
  await user.press('Add a missed play to Q2', 'Goal Against');
  await expect(user.text('Goalie A · Q2')).toBeVisible();
  await expect(user.id('live-goalie')).toHaveText('Goalie B');
  await user.press('Save', 'Period +');
  await expectAtTheEnd(user, ['Q1–Q2 2/3 24:00', 'Q3–Q4 1/1 24:00']);
});

test('a period begun too soon is removed, and the goalie who went in stays in', async ({
  user,
}) => {
  await user.press('Save', 'Period +', 'Period +', 'Put in Goalie B', 'Save', 'Goal Against');
  await tapPeriod(user);
  await user.press('It is still Q2, Moves 2 plays and 1 goalie change to Q2');
  await expect(user.text('2 plays and 1 goalie change moved')).toBeVisible();
  await expect(user.id('live-period')).toHaveText('Q2');
  await user.press('Save', 'Period +', 'Period +');
  await expectAtTheEnd(user, ['Q1 1/1 12:00', 'Q2–Q4 2/3 36:00']);
});

test('a short relief that is marked after the second half moves only its own plays', async ({
  user,
}) => {
  await user.press('Save', 'Goal Against', ...FIRST_HALF, 'Put in Goalie B', 'Save', 'Period +');
  await otherGoalie(user, 1, 'Goalie B from here on');
  await otherGoalie(user, 2, 'Goalie A from here on');
  await expect(user.text('2 plays moved · Q1 · no time yet')).toBeVisible();
  await expectAtTheEnd(user, ['Q1–Q2 3/3', 'Q1, Q3–Q4 1/2']);
});

test('two goalies who were reversed are swapped, and the change keeps its time', async ({
  user,
}) => {
  await user.press(...FIRST_HALF, 'Save', 'Switch goalie', /^Goalie B/, 'Add time');
  await giveTime(user, '5:30');
  await user.press('Goal Against', 'Period +', /^All plays/, 'Goalie A started', 'Goalie B');
  await user.press(/^Swap Goalie A and Goalie B/);
  await expect(user.id('live-goalie')).toHaveText('Goalie A');
  await expectAtTheEnd(user, ['Q3–Q4 0/1 17:30', 'Q1–Q3 3/3 30:30']);
});

test('one play of three goes to a goalie from the roster, between two lines that can be timed', async ({
  user,
}) => {
  await user.press('Save', 'Goal Against', 'Save', 'Period +', 'Period +', 'Period +');
  await otherGoalie(user, 1, 'Goalie D for this play only');
  await user.press('End game');
  for (const [index, time] of ['7:00', '6:00'].entries()) {
    await user.id('end-change').nth(index).click();
    await giveTime(user, time);
  }
  await user.confirm();
  await expectGoalieLines(user, ['Q1–Q4 2/2 47:00', 'Q1 0/1 1:00']);
});

test('a starter whose only play was given away can be taken off the game, and brought back', async ({
  user,
}) => {
  await user.press('Save', 'Switch goalie', /^Goalie B/, 'Goal Against');
  await otherGoalie(user, 0, 'Goalie B for this play only');
  await user.endGame();
  await user.menu('this game', 'Edit game');
  await user.checkbox('Goalie A').click();
  await user.press('Save changes');
  await user.menu('this game', 'Reopen game');
  await user.confirm();
  await otherGoalie(user, 1, 'Goalie A from here on');
  await user.press(/^All plays/);
  await expect(user.id('timeline-change')).toHaveText([/Goalie A went in/, /Goalie B started/]);
});

test('a missed switch says what moved, and can be taken back', async ({ user }) => {
  await user.press(...FIRST_HALF, 'Goal Against', 'Save', 'Period +', 'Save');
  await user.editPlay(2);
  await user.press('Another goalie was in');
  await expect(user.text('“From here on” covers 3 plays.')).toBeVisible();
  await user.press('Goalie B from here on');
  await expect(user.text('3 plays moved · Start of Q3')).toBeVisible();
  await user.press('Move back');
  await expect(user.id('live-goalie')).toHaveText('Goalie A');
  await expectAtTheEnd(user, ['Q1–Q4 4/5 48:00']);
});

test('a missed Period +, a missed play and a wrong one are fixed one after another', async ({
  user,
}) => {
  await user.press('Save', 'Period +', 'Save', 'Switch goalie', /^Goalie B/, 'Save', 'Clear');
  await user.editPlay(2);
  await user.press(
    'It was in another period',
    'It was already Q3, Moves 2 plays to Q3',
    'Period +',
  );
  await user.editPlay(1);
  await user.press('Add a missed play before it', 'Goal Against');
  await expect(user.button(/^Undo Goal Against/)).toBeVisible();
  await user.editPlay(4);
  await user.press('It was another play', 'Save');
  await user.editPlay(4);
  await user.press(
    'It was in another period',
    'Only this play, to the end of Q1, Gives 1 play to Goalie A',
  );
  await expectAtTheEnd(user, ['Q1–Q2 3/4 24:00', 'Q3–Q4 1/1 24:00']);
});

test('a mistaken Period + or switch has its own way back, and keeps the last play', async ({
  user,
}) => {
  await user.press('Save', 'Period +');
  await expect(user.text('Q1: 1 save · 0 GA · 100.0%')).toBeVisible();
  await user.press('Back to Q1');
  await expect(user.id('live-period')).toHaveText('Q1');
  await user.switchTo('Goalie C');
  await user.press('Back to Goalie A');
  await expect(user.id('live-goalie')).toHaveText('Goalie A');
  await expect(user.button('Undo Save')).toBeEnabled();
});

test('All plays gives the running score and the total, and a change can be removed there', async ({
  user,
}) => {
  await user.press('Save', 'Team Goal', 'Switch goalie', /^Goalie C/, 'Goal Against', /^All plays/);
  await expect(user.id('timeline-play')).toHaveText([
    /Goalie C1–1/,
    /Team Goal1–0/,
    /SaveGoalie A/,
  ]);
  await expect(user.text('Game: 1 save · 1 GA · 50.0%')).toBeVisible();
  await user.press(/^Goalie C went in/, 'Remove change, Gives 1 play to Goalie A');
  await expect(user.id('live-goalie')).toHaveText('Goalie A');
  await expect(user.id('live-save-pct')).toHaveText('50.0%');
});

test('a goalie who is new to the roster is added in the middle of a fix', async ({ user }) => {
  await user.press('Save');
  await otherGoalie(user, 0, 'New goalie');
  await user.field('Goalie name').fill('Robin');
  await user.press('Save goalie', 'Robin from here on');
  await expect(user.id('live-goalie')).toHaveText('Robin');
  await expect(user.id('live-saves')).toHaveText('1');
});

test('each question about a play fits a small phone', async ({ user, page }) => {
  const expectAllInView = async () => {
    const controls = await page.getByRole('dialog').getByRole('button').all();
    expect(controls.length).toBeGreaterThan(4);
    for (const control of controls) await expect(control).toBeInViewport({ ratio: 0.99 });
  };
  await user.press(...FIRST_HALF, 'Period +');
  await user.editPlay(1);
  await expectAllInView();
  for (const question of [
    'It was another play',
    'Where it went',
    'Another goalie was in',
    'It was in another period',
  ]) {
    await user.press(question);
    await expectAllInView();
    await user.press('Close');
  }
});
