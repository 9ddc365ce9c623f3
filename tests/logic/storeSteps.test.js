import { eventsOf, formatScore } from '../../src/lacrosse';
import * as redux from '../../src/redux';
import { putChange } from '../../src/storage';
import { createDatabase } from '../../src/storage/database';
import { strings } from '../../src/strings';
import { createMemoryStore } from '../support/memoryStore';
import { gameOf, linesOf, NAMES } from '../support/scriptedGame';
import { startApp } from './startApp';

// What each step in a game says, what it then offers, and when it is refused. In a script the plays
// are p1, p2 and so on. The starter's line is 1, and each later goalie or period line is the next.

jest.useFakeTimers();

const GOALIE = { icon: 'swap-horizontal' };
const PERIOD = { icon: 'timer-outline' };
const UNDO = { icon: 'undo-variant' };
const SAVE = { type: 'save' };
const CLEAR = { type: 'clear' };

async function liveGame(script, fields) {
  const keyValues = createMemoryStore();
  const start = gameOf(script, { status: 'in_progress', periodMinutes: 12, ...fields });
  const goalies = Object.entries(NAMES.goalies).map(([id, name]) =>
    putChange('goalies', { id, name, createdAt: start.startedAt }),
  );
  await createDatabase(keyValues).apply([...goalies, putChange('games', start)]);
  const app = await startApp(keyValues);
  const read = (selector) => () => selector(app.getState(), 'game');
  const step = (thunk, ...args) => app.run(thunk('game', ...args));
  return {
    ...app,
    step,
    game: read(redux.selectGame),
    toast: read(redux.selectToast),
    offers: read(redux.selectSession),
    messages: read(redux.selectMessages),
    async tap(...types) {
      for (const type of types) await step(redux.recordPlay, type);
    },
  };
}

// Each row is a toast's text, and the script and step that lead to it. Its second line is the
// timeline after the step, the rest of the toast, and the label of the way back.
// prettier-ignore
const REVERSIBLE_STEPS = [
  ['Now in goal: Bo', 'save', [redux.switchGoalie, 'B'],
    '>A A:save >B', { ...GOALIE, detail: 'Q1 · no time yet' }, 'Back to Ava'],
  ['Now in Q3', 'goal + save', [redux.nextPeriod],
    '>A A:goal Q2 A:save Q3', { ...PERIOD, detail: `Q2: ${strings.stats.line(1, 0, '100.0%')}` }, 'Back to Q2'],
  ['Still in Q1', 'save + goal B', [redux.removeLastPeriod],
    '>A A:save A:goal >B', { ...PERIOD, detail: '1 play and 1 goalie change moved' }, 'Back to Q2'],
  ['Moved to Q2', 'save goal clear', [redux.beginNextPeriodAt, 'p2'],
    '>A A:save Q2 A:goal A:clear', { ...PERIOD, detail: '2 plays moved' }, 'Move back'],
  ['Moved to Q1', '+ save goal', [redux.extendEarlierPeriodTo, 'p1'],
    '>A A:save Q2 A:goal', { ...PERIOD, detail: '1 play moved' }, 'Move back'],
  ['Added Save', 'goal + B', [redux.addMissedPlay, { period: 1 }, 'save'],
    '>A A:goal A:save Q2 >B', { ...SAVE, detail: 'Ava · Q1' }, 'Remove it'],
  ['Changed to Clear', '+ B save', [redux.correctPlay, 'p1', CLEAR],
    '>A Q2 >B B:clear', { ...CLEAR, detail: 'Bo · Q2' }, 'Change back'],
  ['Moved Save', 'save + B goal', [redux.movePlayToPeriod, 'p1', 2],
    '>A Q2 >B B:goal B:save', { ...SAVE, detail: 'Bo · Q2' }, 'Move back'],
  ['Bo went in', 'save goal clear', [redux.putGoalieInFrom, 'p2', 'B'],
    '>A A:save >B B:goal B:clear', { ...GOALIE, detail: '2 plays moved · Q1 · no time yet' }, 'Move back'],
  ['Given to Bo', 'save goal clear', [redux.givePlayTo, 'p2', 'B'],
    '>A A:save >B B:goal >A A:clear', { ...GOALIE, detail: '1 play moved' }, 'Move back'],
  ['Cy started', 'save B', [redux.correctGoalieLine, 1, 'C'],
    '>C C:save >B', { ...GOALIE, detail: '1 play moved' }, 'Move back'],
  ['Cy went in', 'save B', [redux.correctGoalieLine, 2, 'C'],
    '>A A:save >C', { ...GOALIE, detail: 'No plays moved' }, 'Move back'],
  ['Goalies swapped', 'save B@5:00 goal', [redux.swapGoalies, 1, 'B'],
    '>B B:save >A@300 A:goal', { ...GOALIE, detail: '2 plays moved' }, 'Swap back'],
  ['Change removed', 'save B goal', [redux.removeGoalieLine, 2],
    '>A A:save A:goal', { ...GOALIE, detail: '1 play moved' }, 'Put it back'],
  ['Bo went in', 'save B goal', [redux.timeGoalieLine, 2, 330],
    '>A A:save >B@330 B:goal', { ...GOALIE, detail: 'Q1 · 5:30 left' }, 'Change back'],
  ['Bo went in', 'save + clear B goal', [redux.moveGoalieLineToBreak, 3, 2],
    '>A A:save Q2 >B B:clear B:goal', { ...GOALIE, detail: '1 play moved · Start of Q2' }, 'Change back'],
];

test.each(REVERSIBLE_STEPS)(
  'the step that says "%s" does just that, and can be taken back',
  async (text, script, step, lines, toast, label) => {
    const live = await liveGame(script);
    const before = live.game().timeline;
    await live.step(...step);
    expect(linesOf(live.game())).toBe(lines);
    expect(live.toast()).toMatchObject({ ...toast, text, stays: true });
    expect(live.offers()).toMatchObject({ waysBack: [{ label }], offersWhere: false });

    await live.step(redux.stepBack);
    expect(live.game().timeline).toEqual(before);
    expect(live.toast()).toMatchObject({ ...UNDO, text: 'Back as it was', stays: false });
    expect(live.offers()).toMatchObject({ waysBack: [], offersWhere: true });
  },
);

test.each([
  ['Undo with no play', '+ B', [redux.undoPlay]],
  ['a way back that was not offered', 'save', [redux.stepBack]],
  ['Same goal with no repeated tap', 'goal', [redux.keepLastTap]],
  ['a placement with no shot', 'clear', [redux.placeLatestShot, 'low_left']],
  ['switching to the goalie who is in', 'save', [redux.switchGoalie, 'A']],
  ['a swap that no break offered', 'save', [redux.swapAtBreak]],
  ['Period + in overtime', '+ + + +', [redux.nextPeriod]],
  ['removing the first period', 'save', [redux.removeLastPeriod]],
  ["removing the starter's line", 'save B', [redux.removeGoalieLine, 1]],
  ['changing a play to what it is', 'save', [redux.correctPlay, 'p1', SAVE]],
  ['fixing a play that is gone', 'save', [redux.correctPlay, 'p9', CLEAR]],
  ['adding before a play that is gone', 'save', [redux.addMissedPlay, { beforeId: 'p9' }, 'save']],
  ['the time that a line has', 'save B@5:00', [redux.timeGoalieLine, 2, 300]],
  ['a time out of order', 'save B@5:00 save C', [redux.timeGoalieLine, 3, 400]],
  ['an end before the last change', 'save B@5:00', [redux.timeEnding, { period: 1, clock: 400 }]],
  ['the ending that a game has', 'save', [redux.timeEnding, undefined]],
  ['the score that a game has', 'ours goal', [redux.setScore, { team: 1, opponent: 1 }]],
  ['reopening a game in progress', 'save', [redux.reopenGame]],
])('%s changes nothing and says nothing', async (_, script, step) => {
  const live = await liveGame(script);
  const before = live.game();
  await live.step(...step);
  expect([live.game(), live.toast()]).toEqual([before, null]);
});

test("a tap's toast comes once it is stored, and only in its own game", async () => {
  const live = await liveGame('+ B');
  live.keyValues.faults.writeMs = 500;
  live.dispatch(redux.recordPlay('game', 'save'));
  await jest.advanceTimersByTimeAsync(499);
  expect([linesOf(live.game()), live.toast()]).toEqual(['>A Q2 >B B:save', null]);
  await live.run(redux.choosePreferences({ placementPrompt: 'goals' }));
  expect(live.toast()).toMatchObject({ ...SAVE, text: 'Save', caption: 'Bo · Q2' });
  expect(redux.selectToast(live.getState(), 'other')).toBeNull();
  live.dispatch(redux.toastCleared());
  expect([live.toast(), live.offers().offersWhere]).toEqual([null, true]);
});

test('plays removed in a row are put back in turn, and an earlier offer is not among them', async () => {
  const live = await liveGame('save clear');
  await live.step(redux.nextPeriod);
  await live.step(redux.undoPlay);
  expect(live.toast()).toMatchObject({ ...UNDO, text: 'Undid Clear' });
  await live.step(redux.deletePlay, 'p1');
  expect(live.toast().text).toBe('Deleted Save');
  await live.step(redux.stepBack);
  expect(live.toast()).toMatchObject({ ...SAVE, text: 'Restored Save', stays: true });
  await live.step(redux.stepBack);
  expect(live.toast()).toMatchObject({ ...CLEAR, text: 'Restored Clear', stays: false });
  expect(linesOf(live.game())).toBe('>A A:save A:clear Q2');
});

test.each([
  ['opening Live Game again', redux.liveGameOpened('game')],
  ['an edit in the form', redux.editGame('game', { notes: 'Windy' })],
  ['setting the score', redux.setScore('game', { team: 3, opponent: 0 })],
  ['placing a shot', redux.placeShot('game', 'p1', 'low_left')],
  ['reading storage again', redux.reload()],
])('%s ends the way back, but not the count of undos in a row', async (_, action) => {
  const live = await liveGame('save clear');
  await live.step(redux.undoPlay);
  await live.run(action);
  expect(live.offers()).toMatchObject({ waysBack: [], undosInARow: 1 });
});

test('a stored change that does not touch the game leaves its way back', async () => {
  const live = await liveGame('save');
  await live.step(redux.undoPlay);
  await live.run(redux.saveRecord('goalies', { name: 'Di' }));
  live.dispatch(redux.toastCleared());
  await live.step(redux.stepBack);
  expect(linesOf(live.game())).toBe('>A A:save');
});

test('three goals in a row are named by the last button that was tapped', async () => {
  const live = await liveGame('');
  await live.tap('goal_against', 'goal_against', 'should_save_goal');
  expect(live.toast()).toMatchObject({ text: 'Should-Save Goal', detail: '3 goals in 1 second' });
});

describe('two taps that may be one play', () => {
  test.each([
    ['goal_against', 'Goal Against ×2'],
    ['should_save_goal', 'Should-Save Goal'],
  ])('are both counted, and a second tap on %s says so', async (type, text) => {
    const live = await liveGame('');
    await live.tap('goal_against', type);
    expect(live.toast()).toMatchObject({ type, text, detail: '2 goals in 1 second', stays: true });
    expect(formatScore(live.game())).toBe('0–2');
  });

  test.each(['low_left', undefined])(
    'can be counted as the later one, with the placement %s of the earlier',
    async (placement) => {
      const live = await liveGame('clear');
      await live.run(redux.choosePreferences({ placementPrompt: 'goals' }));
      await live.tap('goal_against');
      await live.step(redux.placeLatestShot, placement);
      await live.tap('should_save_goal');
      await live.step(redux.keepLastTap);
      expect(linesOf(live.game())).toBe('>A A:clear A:soft');
      expect(eventsOf(live.game())[1].placement).toBe(placement);
      expect(live.toast().detail).toBe('Counted as one goal');
      expect(live.offers()).toMatchObject({
        waysBack: [{ label: 'Count both' }],
        offersWhere: true,
        isCageOpen: !placement,
      });
    },
  );
});

describe('the cage', () => {
  test.each([
    ['never', []],
    ['goals', ['goal_against']],
    ['shots', ['save', 'goal_against']],
  ])('set to %s opens by itself after %j', async (placementPrompt, types) => {
    const live = await liveGame('');
    await live.run(redux.choosePreferences({ placementPrompt }));
    for (const type of ['save', 'goal_against', 'team_goal']) {
      await live.tap(type);
      expect(live.offers().isCageOpen).toBe(types.includes(type));
    }
  });

  test('opens by hand, places the latest shot, and closes', async () => {
    const live = await liveGame('goal save clear');
    await live.step(redux.toggleCage, true);
    expect(live.offers()).toMatchObject({ isCageOpen: true, undosInARow: 0 });
    await live.step(redux.placeLatestShot, 'high_left');
    expect(live.toast()).toMatchObject({ ...SAVE, text: 'Save', detail: 'High left' });
    expect(live.offers().isCageOpen).toBe(false);
    await live.step(redux.placeShot, 'p2', undefined);
    expect(live.toast().detail).toBe('No placement');
  });
});

test.each([
  ['in mid-period', [redux.switchGoalie, 'B'], {}, 2],
  ['that was missed', [redux.putGoalieInFrom, 'p2', 'B'], {}, 2],
  ['before any play', [redux.putGoalieInFrom, 'p1', 'B'], {}, null],
  ['for one play', [redux.givePlayTo, 'p2', 'B'], {}, null],
  ['with no period length', [redux.switchGoalie, 'B'], { periodMinutes: undefined }, null],
])('a goalie change %s asks for a time only if it needs one', async (_, step, fields, lineId) => {
  const live = await liveGame('save goal', fields);
  await live.step(...step);
  expect(live.offers().untimedId).toBe(lineId);
});

test('a break offers to put in a goalie who has not played', async () => {
  const live = await liveGame('save');
  await live.step(redux.nextPeriod);
  await live.step(redux.swapAtBreak);
  expect(live.toast()).toMatchObject({ text: 'Now in goal: Bo', detail: 'Start of Q2' });
});

test("a game ended at the scoreboard's score takes no tap, but its score and end can be set", async () => {
  const live = await liveGame('ours goal');
  await live.step(redux.endGame, { team: 4, opponent: 2 });
  await live.tap('team_goal');
  expect([live.game().status, formatScore(live.game())]).toEqual(['final', '4–2']);
  const ending = { period: 1, clock: 60 };
  await live.step(redux.setScore, { team: 5, opponent: 0 });
  await live.step(redux.timeEnding, ending);
  expect([live.game().ending, formatScore(live.game())]).toEqual([ending, '5–1']);
});

describe('a game', () => {
  const { timeline, startedAt } = gameOf('');

  test('takes its 2,000th play, and says why it takes no more', async () => {
    const tapOrder = Array.from({ length: 1999 }, (_, index) => `p${index}`);
    const plays = tapOrder.map((id) => ({ id, ...CLEAR, createdAt: startedAt }));
    const live = await liveGame('', { timeline: [...timeline, ...plays], tapOrder });
    await live.tap('save', 'goal_against');
    expect(eventsOf(live.game()).slice(1999)).toMatchObject([SAVE]);
    expect(live.messages().problem).toEqual({
      title: 'This play was not recorded',
      body: 'A game holds at most 2,000 plays.',
    });
  });

  test('takes its 5,000th line, and says why it takes no more', async () => {
    const lines = Array.from({ length: 4999 }, (_, index) => ({ ...timeline[0], id: index + 1 }));
    const live = await liveGame('save', { timeline: lines });
    await live.step(redux.switchGoalie, 'B');
    await live.step(redux.switchGoalie, 'C');
    expect(live.game().timeline.at(-1).goalieId).toBe('B');
    expect(live.messages().problem.body).toMatch('at most 5,000 goalie and period changes');
  });
});
