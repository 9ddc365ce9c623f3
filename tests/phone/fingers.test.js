import { createHand, mockBoxes, mockOpacities, renderNatively } from './nativeRenderer';
import './mocks';
import { View } from 'react-native';
import { LiveButton } from '../../src/screens/LiveGameScreen/touch/LiveButton';
import { TouchSurface } from '../../src/screens/LiveGameScreen/touch/TouchSurface';

Object.assign(mockBoxes, {
  header: [0, 0, 390, 200],
  Undo: [300, 250, 80, 48],
  Clear: [8, 400, 183, 70],
  Save: [8, 600, 183, 200],
  Goal: [199, 600, 183, 200],
});

let presses;

beforeAll(async () => {
  jest.useFakeTimers();
  renderNatively(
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
    </TouchSurface>,
  );
  await jest.advanceTimersByTimeAsync(100);
});

// "+" lands, "-" lifts, "~" slides a little, "^" slides off, "x" is taken by the system, and a
// number waits that many milliseconds.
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
  presses = [];
  const hand = createHand();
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
  expect(presses.join(' ')).toBe(expected);
  expect(Object.values(mockOpacities).filter((opacity) => opacity < 1)).toEqual([]);
});

test('a button dims while a finger is on it', () => {
  const hand = createHand();
  hand.land('Save');
  expect(mockOpacities.Save).toBeLessThan(1);
  hand.cancel('Save');
});
