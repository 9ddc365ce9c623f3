import { Pressable, View } from 'react-native';
import { GAP, GUTTER, PRESSED, RADIUS, TARGET, themedStyles } from '../theme';

/** A rounded surface. With `onPress` it is a button. */
export function Panel({ style, onPress, ...props }) {
  const { panel } = useStyles();
  if (!onPress) return <View {...props} style={[panel, style]} />;
  return <Touchable {...props} onPress={onPress} style={[panel, style]} />;
}

/** Anything tappable: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }) {
  const { target, pressed: dimmed } = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [target, style, pressed && dimmed]}
    />
  );
}

export function Row({ style, wrap, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Column({ style, ...props }) {
  return <View {...props} style={[useStyles().column, style]} />;
}

/** Takes the room that is left in a Row. */
export function Grow({ style, ...props }) {
  return <View {...props} style={[useStyles().grow, style]} />;
}

const useStyles = themedStyles((colors) => ({
  panel: { backgroundColor: colors.card, borderRadius: RADIUS, padding: GUTTER, gap: GAP },
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: PRESSED,
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  wrap: { flexWrap: 'wrap' },
  column: { gap: GAP },
  grow: { flex: 1 },
}));
