import { prepareGame, tap } from './app';
import { screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

beforeEach(prepareGame);

test("a form's button rides on the keyboard, which is put away before the game starts", async () => {
  const footer = screen.UNSAFE_getAllByType(KeyboardStickyView).at(-1);
  expect(within(footer).getByLabelText('Start game')).toBeOnTheScreen();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tap('Start game');
  expect(dismiss).toHaveBeenCalled();
});
