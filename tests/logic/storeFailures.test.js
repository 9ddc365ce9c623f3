import * as redux from '../../src/redux';
import { strings } from '../../src/strings';
import { gameAboutToStart } from '../support/madeUpBackup';
import { linesOf } from '../support/scriptedGame';
import { phoneWith } from './phones';
import { startApp } from './startApp';

// What the user is told, and what is kept, when a write fails or is slow.

jest.useFakeTimers();

const sample = gameAboutToStart({ id: 'game' });
sample.games.push({ ...sample.games[0], id: 'other' });
const { teamId, opponentId, seasonId, startedAt } = sample.games[0];
const form = { teamId, opponentId, startedAt, goalieIds: ['A'], activeGoalieId: 'A' };

let phone;
let faults;
const tap = (type) => redux.recordPlay('game', type);
const notice = () => redux.selectWriteFailure(phone.getState());
const messages = () => redux.selectMessages(phone.getState());
const linesOn = (app) => linesOf(redux.selectGame(app.getState(), 'game'));
const restarted = () => startApp(phone.keyValues.restart());

beforeEach(async () => {
  phone = await phoneWith(sample);
  phone.dispatch(redux.noteShown(null));
  ({ faults } = phone.keyValues);
});

describe('when storage is full', () => {
  beforeEach(() => {
    faults.isFull = true;
  });

  test('taps wait under a notice that counts them, until Retry stores them in order', async () => {
    await phone.run(tap('save'));
    phone.dispatch(tap('clear'));
    await jest.advanceTimersByTimeAsync(1);
    expect(notice()).toEqual({
      headline: '2 taps not saved',
      cause: strings.storage.full,
      isFull: true,
      isRetrying: false,
      isDamaged: false,
    });
    phone.keyValues.revive();
    await phone.run(redux.storeWaiting());
    expect([notice(), redux.selectHasUnsavedSteps(phone.getState())]).toEqual([null, false]);
    expect(linesOn(await restarted())).toBe('>A A:save A:clear');
  });

  test('waiting taps and choices stay on screen when storage is read again', async () => {
    await phone.run(tap('save'));
    await phone.run(redux.choosePreferences({ placementPrompt: 'shots' }));
    await phone.run(redux.reload());
    expect(linesOn(phone)).toBe('>A A:save');
    expect(phone.records().preferences.placementPrompt).toBe('shots');
    expect(notice().headline).toBe('2 taps not saved');
  });

  test('deleting another game to make room stores the waiting taps', async () => {
    await phone.run(tap('save'));
    phone.keyValues.revive();
    expect(await phone.run(redux.deleteGame('other'))).toBe(true);
    expect(phone.records().games).toMatchObject([{ id: 'game' }]);
    expect(linesOn(await restarted())).toBe('>A A:save');
  });

  test('deleting a game drops its waiting taps', async () => {
    await phone.run(tap('save'));
    await phone.run(redux.deleteGame('game'));
    expect(notice()).toBeNull();
  });

  test('waiting taps do not bring back a game that another tab has deleted', async () => {
    await phone.run(tap('save'));
    await (await startApp(phone.keyValues)).run(redux.deleteGame('game'));
    await phone.run(redux.reload());
    expect([notice(), phone.records().games]).toMatchObject([null, [{ id: 'other' }]]);
  });

  const newSeason = { label: 'Fall', startDate: '2027-09-01', endDate: '2027-11-30' };
  test.each([
    ['a new game', redux.startGame(form), null, 'Not saved'],
    ['an edited game', redux.editGame('game', { notes: 'Windy' }), null, 'Not saved'],
    ['a new season', redux.saveRecord('seasons', newSeason), null, 'Not saved'],
    ['a renamed goalie', redux.saveRecord('goalies', { name: 'Di' }, 'D'), null, 'Not saved'],
    ['a deleted goalie', redux.retireRecord('goalies', 'D'), false, 'Nothing was deleted'],
    ['a deleted season', redux.deleteSeason(seasonId), false, 'Nothing was deleted'],
    ['a merge', redux.mergeRecords('goalies', 'A', 'D'), undefined, 'Nothing was merged'],
  ])('%s is refused with the cause, and nothing changes', async (_, thunk, result, title) => {
    const before = phone.records();
    expect(await phone.run(thunk)).toBe(result);
    const problem = { title, body: strings.storage.full };
    expect(messages()).toMatchObject({ problem, note: null, busy: null });
    expect(phone.records()).toEqual(before);
    expect(redux.selectHeldValues(phone.getState())).toEqual([]);
  });
});

test('a game whose taps are waiting cannot be edited, and holds up no other game', async () => {
  faults.failsToWrite = (key) => key.includes('game/game');
  await phone.run(tap('save'));
  await phone.run(redux.recordPlay('other', 'clear'));
  expect(notice()).toMatchObject({ headline: '1 tap not saved', isFull: false });
  expect(await phone.run(redux.editGame('other', { notes: 'Windy' }))).toBe('other');
  expect(await phone.run(redux.editGame('game', { notes: 'Windy' }))).toBeNull();
  expect(messages().problem.body).toMatch(/^Some taps are still waiting.*disk I\/O error/);
});

test('a write that takes over two seconds is reported until it lands', async () => {
  faults.writeMs = 3000;
  phone.dispatch(tap('save'));
  await jest.advanceTimersByTimeAsync(1999);
  expect(notice()).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(notice()).toMatchObject({ headline: '1 tap not saved', cause: strings.storage.slow });
  await jest.advanceTimersByTimeAsync(1000);
  expect(notice()).toBeNull();
});

test('a tap is drawn within 50 ms, however slow its write is', async () => {
  const draw = jest.fn();
  phone.subscribe(draw);
  faults.writeMs = 1000;
  phone.dispatch(tap('save'));
  await jest.advanceTimersByTimeAsync(49);
  // Until then the figures wait, so that they can be drawn together with the toast.
  expect(draw).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(draw).toHaveBeenCalledTimes(1);
});

test.each([
  ['says that it is done', false, { note: 'All data deleted.', problem: null }],
  [
    'says when it could not erase it all',
    true,
    { note: null, problem: strings.settings.notErased },
  ],
])('deleting everything covers the app meanwhile, and %s', async (_, failsToRemove, said) => {
  faults.failsToRemove = failsToRemove;
  phone.dispatch(redux.deleteEverything());
  expect(messages().busy).toBe('Deleting…');
  await jest.runAllTimersAsync();
  expect(messages()).toMatchObject({ ...said, busy: null });
  expect(phone.records()).toMatchObject({ games: [], goalies: [] });
  await restarted();
  expect(JSON.stringify(phone.keyValues.entries())).not.toContain('Goalie A');
});
