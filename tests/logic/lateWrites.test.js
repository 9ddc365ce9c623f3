import { parseBackup } from '../../src/lacrosse';
import {
  deleteEverything,
  deleteGame,
  editGame,
  importBackup,
  problemShown,
  selectMessages,
  startGame,
} from '../../src/redux';
import { TimeoutError, withTimeLimit } from '../../src/storage/timeLimit';
import { madeUpBackup } from '../support/madeUpBackup';
import { PHONES } from '../support/memoryStore';
import { phoneWith, sharedRecords } from './phones';
import { startApp } from './startApp';

jest.useFakeTimers();

const sample = madeUpBackup(2);
const gameId = sample.games[0].id;
const importMore = () => importBackup(parseBackup(JSON.stringify(madeUpBackup(3, 2))).records);
const messagesOn = (phone) => selectMessages(phone.getState());

/** Starts `thunk`, whose first storage `call` takes `seconds`, and waits until just before that. */
async function startSlowly(phone, thunk, call, seconds = 60) {
  const { keyValues } = phone;
  const original = keyValues[call];
  jest.spyOn(keyValues, call).mockImplementationOnce((...args) => {
    keyValues.faults.writeMs = seconds * 1000;
    const answer = original(...args);
    keyValues.revive();
    return answer;
  });
  phone.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(seconds * 1000 - 100);
}

async function expectShownAsStored(phone) {
  await jest.runAllTimersAsync();
  expect(sharedRecords(phone)).toEqual(sharedRecords(await startApp(phone.keyValues.restart())));
}

describe.each(PHONES)('on %s', (platform) => {
  describe.each([
    ['deleting a game', () => deleteGame(gameId), 'multiRemove', 1],
    ['deleting everything', deleteEverything, 'setItem', 0],
    ['an import', importMore, 'setItem', 5],
  ])('%s', (_, thunk, call, gamesAfter) => {
    test('is not known until its slow write answers, and is then shown', async () => {
      const phone = await phoneWith(sample, platform);
      await startSlowly(phone, thunk(), call);
      expect(messagesOn(phone).problem.title).toBe('The result is not known yet');
      await expectShownAsStored(phone);
      expect(phone.records().games).toHaveLength(gamesAfter);
      expect(messagesOn(phone).problem.title).toBe('Storage has answered');
    });

    test('is shown as it is stored when the write is only a little late', async () => {
      const phone = await phoneWith(sample, platform);
      await startSlowly(phone, thunk(), call, 15);
      await expectShownAsStored(phone);
    });
  });

  test('an import that is given up on before its last write says that nothing happened', async () => {
    const phone = await phoneWith(sample, platform);
    await startSlowly(phone, importMore(), 'multiSet');
    expect(messagesOn(phone).problem.title).toBe('Nothing was imported');
    await expectShownAsStored(phone);
    expect(phone.records().games).toHaveLength(2);
  });

  test('a slow write that fails in the end changes nothing', async () => {
    const phone = await phoneWith(sample, platform);
    await startSlowly(phone, deleteEverything(), 'setItem');
    phone.keyValues.failNextWrite();
    await expectShownAsStored(phone);
    expect(phone.records().games).toHaveLength(2);
  });

  test('an edit made in the meantime is kept, and the answer then comes as a passing note', async () => {
    const phone = await phoneWith(sample, platform);
    await startSlowly(phone, deleteEverything(), 'setItem');
    phone.dispatch(problemShown(null));
    phone.dispatch(editGame(gameId, { notes: 'Windy' }));
    await expectShownAsStored(phone);
    expect(phone.find('games', gameId).notes).toBe('Windy');
    expect(messagesOn(phone)).toMatchObject({
      problem: null,
      note: expect.stringContaining('now shows what is stored'),
    });
  });
});

test('starting a game again leaves it as it is once it has plays', async () => {
  const phone = await phoneWith(sample);
  const before = phone.records();
  const { teamId, goalieIds, activeGoalieId, startedAt } = sample.games[0];
  const form = { id: gameId, teamId, goalieIds, activeGoalieId, startedAt, opponentName: 'Summit' };
  expect(await phone.run(startGame(form))).toBe(gameId);
  expect(phone.records()).toEqual(before);
});

test('time spent suspended does not count toward the limit', async () => {
  const failed = jest.fn();
  withTimeLimit({ setItem: () => new Promise(() => {}) })
    .setItem()
    .catch(failed);
  // An app that wakes up runs each overdue timer once.
  await jest.runOnlyPendingTimersAsync();
  await jest.advanceTimersByTimeAsync(8000);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(failed).toHaveBeenCalledWith(expect.any(TimeoutError));
  expect(jest.getTimerCount()).toBe(0);
});
