import { createHand, mockBoxes, mockLayout, mockOpacities, renderNatively } from './nativeRenderer';
import './mocks';
import { Platform, View } from 'react-native';
import { Overlay, OverlayHost } from '../../src/components/overlays/Overlay';
import { LiveButton } from '../../src/screens/LiveGameScreen/touch/LiveButton';
import { TouchSurface } from '../../src/screens/LiveGameScreen/touch/TouchSurface';

let mockIsFocused;
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockIsFocused,
}));

Object.assign(mockBoxes, {
  header: [0, 0, 390, 200],
  Undo: [300, 250, 80, 48],
  Clear: [8, 400, 183, 70],
  Save: [8, 600, 183, 200],
  Goal: [199, 600, 183, 200],
  // What lies over Save while a sheet or another screen is open.
  cover: [8, 600, 183, 200],
});

let presses;
let hand;

async function draw({ hasSheet = false, isFocused = true } = {}) {
  mockIsFocused = isFocused;
  renderNatively(
    <OverlayHost>
      <TouchSurface>
        <View testID="header" />
        {['Undo', 'Clear', 'Save', 'Goal'].map((name) => (
          <LiveButton
            key={name}
            testID={name}
            disabled={name === 'Undo'}
            onPress={() => presses.push(name)}
          />
        ))}
      </TouchSurface>
      {hasSheet && <Overlay title="Sheet" />}
    </OverlayHost>,
  );
  await jest.advanceTimersByTimeAsync(100);
}

/**
 * "+" lands, "-" lifts, "~" slides a little, "^" slides off, "x" is taken by the system, and a
 * number waits that many milliseconds.
 */
async function perform(script) {
  const moves = {
    '+': hand.land,
    '-': hand.lift,
    x: hand.cancel,
    '~': (name) => hand.slide(name, 30),
    '^': (name) => hand.slide(name, 150),
  };
  for (const step of script.split(' ')) {
    moves[step[0]]?.(step.slice(1));
    await jest.advanceTimersByTimeAsync(/^\d/.test(step) ? Number(step) : 20);
  }
}

jest.useFakeTimers();

beforeEach(async () => {
  presses = [];
  hand = createHand();
  Object.assign(mockLayout, { slideStart: 0, lateByMs: 0 });
  await draw();
});

test.each([
  ['one tap', '+Save -Save', 'Save'],
  ['two quick taps', '+Save -Save +Save -Save', 'Save Save'],
  ['a slow press', '+Save 3000 -Save', 'Save'],
  ['a smear', '+Save ~Save -Save', 'Save'],
  ['a slide off the button', '+Save ^Save -Save', ''],
  ['a touch that the system takes', '+Save xSave', ''],
  ['a disabled button', '+Undo -Undo', ''],
  ['overlapping taps', '+Save +Clear -Save -Clear', 'Save Clear'],
  ['one tap inside another', '+Save 100 +Clear -Clear 300 -Save', 'Clear Save'],
  ['a thumb resting on Goal Against', '+Goal 600 +Save -Save +Save -Save -Goal', 'Save Save'],
  ['a thumb that stays on after the tap', '+Goal +Save -Save 600 -Goal', 'Save'],
  ['a thumb that lands during the tap and stays', '+Save +Goal -Save 600 -Goal', 'Save'],
  ['a resting thumb that lifts first', '+Goal 900 +Save -Goal -Save', 'Save'],
  ['a slow press beside a resting thumb', '+Goal 600 +Save 900 -Save -Goal', 'Save'],
  [
    'a finger resting on the header',
    '+header +Save ~Save -Save +Clear -Clear -header',
    'Save Clear',
  ],
  ['a brush of the header during a slow press', '+Save +header -header 900 -Save', 'Save'],
])('%s: %s presses "%s"', async (_, script, expected) => {
  await perform(script);
  expect(presses.join(' ')).toBe(expected);
  expect(Object.values(mockOpacities).filter((opacity) => opacity < 1)).toEqual([]);
});

test('a button dims while a finger is on it', () => {
  hand.land('Save');
  expect(mockOpacities.Save).toBeLessThan(1);
  hand.cancel('Save');
});

test('while the screen slides in, a finger presses the button that it is on', async () => {
  mockLayout.slideStart = 96;
  // The slide has nearly ended for the first touch, and has 40 points to go for the second.
  for (const name of ['Goal', 'Save']) {
    hand.land(name, { pageX: 210 });
    hand.lift(name);
  }
  hand.land('header');
  hand.land('Goal', { pageX: 210 });
  await perform('~Goal -Goal -header');
  expect(presses).toEqual(['Goal', 'Save', 'Goal']);
});

test('measurements that answer late lose no tap', async () => {
  mockLayout.lateByMs = 50;
  await perform('+Save ~Save -Save 100 +header +Clear -Clear -header 100 +Goal ^Goal -Goal 100');
  expect(presses).toEqual(['Save', 'Clear']);
});

test('a quick tap that a busy phone hears of slowly is not taken for a resting finger', async () => {
  let stamp = 0;
  hand = createHand(() => (stamp += 30));
  await perform('+Save +Clear -Clear 900 -Save');
  expect(presses).toEqual(['Clear', 'Save']);
});

if (Platform.OS === 'android') {
  test.each([
    ['a sheet', { hasSheet: true }],
    ['another screen', { isFocused: false }],
  ])('with a thumb resting on the grid, a tap on %s records nothing', async (_, covering) => {
    await perform('+Goal 600');
    await draw(covering);
    await perform('+cover -cover');
    await draw();
    await perform('+Clear -Clear -Goal');
    expect(presses).toEqual(['Clear']);
  });
}
