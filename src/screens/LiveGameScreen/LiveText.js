import { Text } from 'react-native';
import { BOLD, REGULAR } from '../../theme';
import { useLiveGame } from './liveGame';

// Rows have fixed heights so that no control ever moves. Past this, large text would not fit them.
const MAX_FONT_SCALE = 1.15;

/** For a stylesheet, so that a tap builds no style. */
export const font = (size, color, { plain, centered } = {}) => ({
  ...(plain ? REGULAR : BOLD),
  ...(centered && { textAlign: 'center' }),
  color,
  fontSize: size,
  lineHeight: Math.round(size * 1.15),
});

/** `isLarge` text is large enough already, and does not grow with the system's setting. */
export function LiveText({ isLarge, ...props }) {
  return <Text maxFontSizeMultiplier={isLarge ? 1 : MAX_FONT_SCALE} {...props} />;
}

/** Goes inside a LiveText, so that a tap changes its characters and renders nothing around them. */
export const Value = ({ of }) => useLiveGame(of);
