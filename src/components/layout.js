import { Pressable, StyleSheet, View } from 'react-native';
import { GAP } from '../theme';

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

export const Touchable = (props) => <Pressable role="button" {...props} />;
