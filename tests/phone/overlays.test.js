import { startGame, tap } from './app';
import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

beforeEach(startGame);

test.each(['All plays', 'End game'])(
  '%s shrinks to the screen and is not cut short',
  async (opener) => {
    await tap(opener);
    const styleOf = (testId) => StyleSheet.flatten(screen.getByTestId(testId).props.style);
    // On iOS, Paper draws a modal's surface as two views and shares the style out between them.
    const outermost = Platform.OS === 'ios' ? 'modal-surface-outer-layer' : 'modal-surface';
    expect(styleOf(outermost).flexShrink).toBe(1);
    expect(styleOf('modal-surface').maxHeight).toBe('100%');
  },
);
