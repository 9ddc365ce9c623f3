import { Platform, StyleSheet, View } from 'react-native';
import { GAP } from '../theme';

/** For a scroll view that may hold no control, so that a browser's Tab key still reaches it. */
export const KEYBOARD_SCROLLS = Platform.select({ web: { tabIndex: 0 } });

export function Row({ style, wrap, ...props }) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Column({ style, ...props }) {
  return <View {...props} style={[styles.column, style]} />;
}

/** Takes the room that is left in a Row. */
export function Grow({ style, ...props }) {
  return <View {...props} style={[styles.grow, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  wrap: { flexWrap: 'wrap' },
  column: { gap: GAP },
  grow: { flex: 1 },
});
