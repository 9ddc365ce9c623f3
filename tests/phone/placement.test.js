import {
  backUp,
  endGame,
  expectText,
  importFile,
  restartApp,
  settle,
  startGame,
  tap,
  tapAll,
  tapId,
} from './app';
import { fireEvent, screen } from '@testing-library/react-native';
import { installFresh } from './asyncStorage';

const isCageOpen = () => screen.queryByLabelText('High left') !== null;

async function storedPlays() {
  await restartApp();
  const { events } = await backUp();
  return events.map(({ type, placement }) => [type, placement].join(' ').trim());
}

async function openCageAfter(choice) {
  await tapAll('Leave', 'Settings', choice, 'Back', /^Resume game/);
}

beforeEach(startGame);

test('Where? places the latest shot in one tap, also after the clear that follows it', async () => {
  await tap('Clear');
  expect(screen.queryByLabelText('Where?')).toBeNull();
  await tapAll('Goal Against', 'Save', 'Clear');
  expect(isCageOpen()).toBe(false);
  expect(screen.getByLabelText('Where?')).toHaveTextContent('Where?Save');
  await tap('Where?');
  expectText('Where was the save?');
  await tap('Low right');
  expect(isCageOpen()).toBe(false);
  expect(await storedPlays()).toEqual(['clear', 'goal_against', 'save low_right', 'clear']);
});

test('Same goal keeps the placement that the first tap was given', async () => {
  await tapAll('Goal Against', 'Where?', 'High left', 'Should-Save Goal', 'Same goal');
  expect(await storedPlays()).toEqual(['should_save_goal high_left']);
});

test('a rebound with the cage open is recorded, and closes it', async () => {
  await tapAll('Save', 'Where?', 'Goal Against');
  expect(isCageOpen()).toBe(false);
  expect(await storedPlays()).toEqual(['save', 'goal_against']);
});

test('after goals it opens by itself, for the newest shot', async () => {
  await openCageAfter('After goals');
  await tap('Save');
  expect(isCageOpen()).toBe(false);
  await tapAll('Goal Against', 'Man-Down Goal Against', 'Mid center');
  expect(await storedPlays()).toEqual(['save', 'goal_against', 'man_down_goal_against mid_center']);
});

test('Undo takes the play with its placement, and Put back returns both', async () => {
  await tapAll('Save', 'Where?', 'High left', 'Undo Save');
  expect(screen.getByTestId('live-sog')).toHaveTextContent('0');
  await tap('Put back Save');
  expect(await storedPlays()).toEqual(['save high_left']);
});

test("a play's sheet sets and clears a placement, and a non-shot loses it", async () => {
  const edit = async (index, ...labels) => {
    await tap('All plays');
    await tapId('timeline-play', index);
    await tapAll(...labels);
  };
  await tapAll('Save', 'Where?', 'High left', 'Save', 'Where?', 'High left', 'Save');
  await edit(0, /^Where it went/, 'Low left');
  await edit(1, /^Where it went/, 'No placement');
  await edit(2, /^It was another play/, 'Ground Ball');
  expect(await storedPlays()).toEqual(['ground_ball', 'save', 'save low_left']);
});

test("Game Detail places a final game's shots, and maps them for a left-handed goalie", async () => {
  await tapAll(...Array(6).fill('Goal Against'), 'Clear', 'Save');
  await endGame();
  expect(screen.queryByTestId('shot-map')).toBeNull();
  await tapAll('Place 7 shots', ...Array(5).fill('Low left'), 'High right', 'Skip');
  expectText('5 of 6 placed goals went low left.');
  await tapAll('Back', 'Roster', 'More for Sam', 'Edit', 'Left', 'Save goalie', 'Home');

  const backup = await backUp();
  installFresh();
  await restartApp();
  await importFile(backup);
  await tapAll('Trends', 'Season totals');
  // A list draws what lies below its header once it knows its own size.
  const list = screen.getByTestId('season-totals');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 360, height: 640 } } });
  fireEvent(list, 'contentSizeChange', 360, 1300);
  await settle();
  expectText('5 of 6 placed goals went off-stick low.');
  expectText(/^6 of 7 shots placed/);
  // With the save unplaced, no zone may read 0%.
  expect(screen.getByLabelText('stick side high: 1 goal, 0 saves')).toBeOnTheScreen();
});

test('Place shots can take the goals only, and says which zone a placed one has', async () => {
  await tapAll('Save', 'Goal Against', 'Save', 'Should-Save Goal');
  await endGame();
  await tapAll('Place 4 shots', 'Goals only', 'Low left', 'Previous');
  expectText('Where? Shot 1 of 2');
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Low left');
  await tapAll('Skip', 'High right');
  expect(await storedPlays()).toEqual([
    'save',
    'goal_against low_left',
    'save',
    'should_save_goal high_right',
  ]);
});
