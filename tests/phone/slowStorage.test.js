import {
  backUp,
  confirm,
  endGame,
  expectText,
  fillIn,
  prepareGame,
  restartApp,
  startGame,
  tap,
  tapAll,
  tapId,
  wait,
} from './app';
import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from './asyncStorage';

const setFaults = (faults) => Object.assign(phone.storage.faults, faults);
const live = (name) => screen.getByTestId(`live-${name}`);

/** A save takes effect with its one `setItem`, whatever it has written before that. */
function delayLastWriteOfNextSave(writeMs) {
  const { setItem } = phone.storage;
  jest.spyOn(phone.storage, 'setItem').mockImplementationOnce((...args) => {
    setFaults({ writeMs });
    const answer = setItem(...args);
    phone.storage.revive();
    return answer;
  });
}

async function deleteAll() {
  await tap('Delete all data');
  await fillIn('Type DELETE to confirm', 'DELETE');
  await confirm();
}

test('the figures do not wait for a slow write, and the toast does', async () => {
  await startGame();
  setFaults({ writeMs: 800 });
  fireEvent.press(screen.getByLabelText('Goal Against'));
  await wait(50);
  expect(screen.getByTestId('live-score')).toHaveTextContent('0–1');
  expect(screen.queryByTestId('toast')).toBeNull();
  await wait(750);
  expect(screen.getByTestId('toast')).toHaveTextContent('Goal Against');
});

test('a write that never answers is reported, and Retry stores the taps once storage is back', async () => {
  await startGame();
  setFaults({ hangs: true });
  await tapAll(...Array(10).fill('Save'));
  expect(screen.getByTestId('toast')).toHaveTextContent('10 taps not saved');
  await endGame();
  expectText('11 taps not saved');

  await wait(30_000);
  phone.storage.revive();
  await tap('Retry');
  expect(screen.queryByText(/not saved/)).toBeNull();
  await restartApp();
  const { games, events } = await backUp();
  expect([games[0].status, events.length]).toEqual(['final', 10]);
});

test('the notice about a slow write goes when the write lands', async () => {
  await startGame();
  setFaults({ writeMs: 5000 });
  await tap('Save');
  await wait(1500);
  expect(screen.getByTestId('toast')).toHaveTextContent('1 tap not saved');
  await wait(3000);
  expect(screen.getByTestId('toast')).toHaveTextContent('Save');
});

test('a start that lands but reports an error makes one game on retry', async () => {
  await startGame();
  await tapAll('Leave', 'New game');
  await fillIn('Opponent', 'Hilltop');
  setFaults({ falseErrors: 1 });
  await tapAll('Start game', 'OK', 'Start game');
  await restartApp();
  expect((await backUp()).games).toHaveLength(2);
});

describe.each([
  ['games', ['New game'], 'Opponent', 'Start game'],
  ['teams', ['Roster', 'Add team'], 'Team name', 'Save team'],
  ['goalies', ['Roster', 'Add goalie'], 'Goalie name', 'Save goalie'],
  ['seasons', ['Settings', 'Add season'], 'Season name', 'Save season'],
])('a form that adds to the %s outlasts the time limit', (kind, way, field, save) => {
  test.each([
    ['before', 0],
    ['after', 10_000],
  ])('saving it again %s its write lands adds only one', async (_, pauseMs) => {
    await startGame();
    await tap('Leave');
    const before = (await backUp())[kind];
    await tapAll(...way);
    await fillIn(field, 'Sumit');
    delayLastWriteOfNextSave(30_000);
    await tap(save);
    await wait(20_000);
    expectText('The result is not known yet');
    await wait(pauseMs);
    await tap('OK');
    await fillIn(field, 'Summit');
    await tap(save);
    await wait(20_000);

    await restartApp();
    const backup = await backUp();
    const added = backup[kind].filter(({ id }) => !before.some((record) => record.id === id));
    const nameOf = ({ name, label, opponentId }) =>
      name ?? label ?? backup.teams.find(({ id }) => id === opponentId).name;
    expect(added.map(nameOf)).toEqual(['Summit']);
  });
});

describe('with 5 s writes', () => {
  beforeEach(async () => {
    await startGame();
    await tapAll('Switch goalie', 'New goalie');
    await fillIn('Goalie name', 'Alex');
    await tapAll('Save goalie', 'Leave', 'History');
    await tapId('game-row');
  });

  test('a late save of Edit game changes only what was edited, and closes nothing', async () => {
    await tapAll('More for this game', 'Edit game');
    await fillIn('Notes (optional)', 'Windy');
    setFaults({ writeMs: 5000 });
    await tapAll('Save changes', 'Back', 'Resume game', 'Switch goalie', /^Sam/);
    await wait(20_000);
    expect(live('goalie')).toHaveTextContent('Sam');

    phone.storage.revive();
    await tap('Goal Against');
    await restartApp();
    const { games, goalies, events } = await backUp();
    const sam = goalies.find(({ name }) => name === 'Sam');
    expect(games).toMatchObject([{ notes: 'Windy', activeGoalieId: sam.id }]);
    expect(events).toMatchObject([{ goalieId: sam.id }]);
  });

  test('a delete that outlasts the time limit is not known, and then shown', async () => {
    setFaults({ writeMs: 20_000 });
    await tapAll('More for this game', 'Delete game');
    await confirm();
    await wait(10_000);
    expectText('The result is not known yet');
    await wait(10_000);
    expectText('Storage has answered');
    await tapAll('OK', 'Back');
    expectText('No games yet');
  });

  test('a late delete does not close the screen that is open by then', async () => {
    setFaults({ writeMs: 5000 });
    await tapAll('More for this game', 'Delete game');
    await confirm();
    await tapAll('Back', 'Home', 'Settings');
    await wait(10_000);
    expect(screen.getByLabelText('Export CSV')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  beforeEach(async () => {
    await prepareGame();
    await tapAll('Start game', 'Save', 'Leave', 'Settings');
  });

  test('does nothing until DELETE is typed', async () => {
    const before = phone.storage.entries();
    await tap('Delete all data');
    for (const typed of [null, 'DELET', 'delete']) {
      if (typed) await fillIn('Type DELETE to confirm', typed);
      await confirm();
      expect(phone.storage.entries()).toEqual(before);
    }
    await fillIn('Type DELETE to confirm', 'DELETE');
    await confirm();
    expectText('All data deleted.');
  });

  test('covers the app until it is done', async () => {
    setFaults({ writeMs: 5000 });
    await deleteAll();
    expectText('Deleting…');
    expect(screen.queryByLabelText('Back')).toBeNull();
    await wait(10_000);
    expectText('All data deleted.');
  });

  test('says when names are still stored, and the next start removes them', async () => {
    const storedText = () => JSON.stringify(phone.storage.entries());
    setFaults({ failsToRemove: true });
    await deleteAll();
    expect(storedText()).toContain('Riverside');
    expectText('Not fully erased yet');
    await restartApp();
    expect(storedText()).not.toMatch(/Riverside|Hilltop|Sam/);
  });
});
