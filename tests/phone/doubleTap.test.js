import { startGame, wait } from './app';
import { fireEvent, screen } from '@testing-library/react-native';

const shield = () => screen.queryByTestId('double-tap-shield', { includeHiddenElements: true });

/** A finger lifts off a button at 100, 500. */
function touch(label) {
  const button = screen.getByLabelText(label);
  fireEvent(button, 'touchEndCapture', {
    nativeEvent: { changedTouches: [{ pageX: 100, pageY: 500 }] },
  });
  fireEvent.press(button);
}

beforeEach(startGame);

test.each(['All plays', 'End game', 'Guide', 'Leave'])(
  'after a tap on %s, the 40 points around it take no touch for 400 ms',
  async (label) => {
    touch(label);
    await wait(390);
    expect(shield()).toHaveStyle({ left: 60, top: 460, width: 80, height: 80 });
    await wait(20);
    expect(shield()).toBeNull();
  },
);

test('a finger that lands there just in time is covered until it lifts', async () => {
  touch('All plays');
  fireEvent(shield(), 'touchStart');
  await wait(900);
  fireEvent(shield(), 'touchEnd');
  await wait(60);
  expect(shield()).toBeNull();
});

test('a play is never guarded', () => {
  touch('Save');
  expect(shield()).toBeNull();
});
