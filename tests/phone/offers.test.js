import { startGame, tap, tapAll, wait } from './app';
import { fireEvent, screen } from '@testing-library/react-native';

const toast = () => screen.getByTestId('toast');
const sameOffer = () => screen.queryByLabelText(/^Same /);
const latestPlays = () => screen.getByTestId('latest-plays').children[0].children.length;

async function tapTwo(first, ms, second) {
  fireEvent.press(screen.getByLabelText(first));
  await wait(ms);
  await tap(second);
}

beforeEach(startGame);

test.each([
  [
    'Goal Against',
    10_000,
    'Should-Save Goal',
    'Should-Save Goal2 goals in 10 seconds',
    'Same goal',
  ],
  ['Save', 3000, 'Man-Up Save', 'Man-Up Save2 saves in 3 seconds', 'Same save'],
  ['Clear', 200, 'Clear', 'Clear ×22 plays in 1 second', 'Same play'],
  ['Team Goal', 200, 'Team Goal', 'Team Goal ×22 goals in 1 second', 'Same goal'],
])(
  '%s, and %d ms later %s, can be counted as the later one',
  async (first, ms, second, words, offer) => {
    await tapTwo(first, ms, second);
    await wait(20_000);
    expect(toast()).toHaveTextContent(words);
    expect(latestPlays()).toBe(2);
    await tapAll(offer, `Undo ${second}`);
    expect(latestPlays()).toBe(0);
  },
);

test('plays that often do come in a row get no such offer', async () => {
  for (const pair of [
    ['Goal Against', 10_001, 'Should-Save Goal'],
    ['Save', 2000, 'Save'],
    ['Save', 200, 'Goal Against'],
    ['Team Goal', 200, 'Goal Against'],
    ['Ground Ball', 200, 'Clear'],
  ]) {
    await tapTwo(...pair);
    expect(sameOffer()).toBeNull();
  }
  await tapAll('Goal Against', 'Period +', 'Goal Against');
  expect(sameOffer()).toBeNull();
});

test('Same goal keeps the last of three goals, and its way back returns the others', async () => {
  await tapAll('Goal Against', 'Goal Against', 'Should-Save Goal');
  expect(toast()).toHaveTextContent(/3 goals in 2 seconds/);
  await tap('Same goal');
  expect(screen.getByTestId('live-score')).toHaveTextContent('0–1');
  await tap('Count all 3');
  expect(screen.getByTestId('live-score')).toHaveTextContent('0–3');
});

test('Put back names each undone play in turn', async () => {
  await tapAll('Save', 'Clear', 'Undo Clear', 'Undo Save', 'Put back Save', 'Put back Clear');
  expect(latestPlays()).toBe(2);
  expect(screen.queryByLabelText(/^Put back/)).toBeNull();
});

test('the way back from Period + names the period, and leaves the last play', async () => {
  await tapAll('Save', 'Period +', 'Back to Q1');
  expect(toast()).toHaveTextContent('Back as it wasSam · Q1');
  expect(screen.getByTestId('live-period')).toHaveTextContent('Q1');
  expect(latestPlays()).toBe(1);
});
