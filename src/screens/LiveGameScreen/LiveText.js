import { Text } from 'react-native';
import { BOLD, REGULAR } from '../../theme';
import { useLiveGame } from './liveGame';

// Rows have fixed heights so that no control ever moves. Past this, large text would not fit them.
const MAX_FONT_SCALE = 1.15;

/** A text style for a stylesheet. */
export const font = (size, color, { plain, centered } = {}) => ({
  ...(plain ? REGULAR : BOLD),
  ...(centered && { textAlign: 'center' }),
  color,
  fontSize: size,
  includeFontPadding: false,
});

/**
 * Text that grows a little with the system's setting. Give it no `lineHeight`, because Android
 * grows that without any limit.
 */
export const LiveText = (props) => <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;

/** Text that is large already or fills its row, and so does not grow. */
export const FixedText = (props) => <Text allowFontScaling={false} {...props} />;

/** Goes inside a text, so that a tap changes its characters and renders nothing around them. */
export const Value = ({ of }) => useLiveGame(of);
