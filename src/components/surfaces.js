import { View } from 'react-native';
import { Card, List } from 'react-native-paper';
import { GAP, GUTTER, RADIUS, themedStyles } from '../theme';

/** Paper's card, flat. `style` lays out what is inside it. */
export function Panel({ style, testID, children }) {
  const styles = useStyles();
  return (
    <Card mode="contained" testID={testID} style={styles.surface}>
      <Card.Content style={[styles.content, style]}>{children}</Card.Content>
    </Card>
  );
}

export const TABLE_INSET = 12;

/** A panel of ruled lines. Its narrower margins leave room for another column of figures. */
export function TablePanel({ style, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.table, style]} />;
}

/** Paper's list item as a rounded button. `left` and `right` are elements. */
export function ListRow({ left, right, isRunning, style, ...item }) {
  const styles = useStyles();
  return (
    <List.Item
      role="button"
      borderless
      titleNumberOfLines={2}
      left={() => left}
      right={() => right}
      style={[styles.surface, styles.item, isRunning && styles.running, style]}
      containerStyle={styles.itemRow}
      contentStyle={styles.itemText}
      {...item}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  surface: { backgroundColor: colors.card, borderRadius: RADIUS },
  content: { paddingVertical: GUTTER, gap: GAP },
  table: { paddingHorizontal: TABLE_INSET, paddingVertical: 2 },
  item: { minHeight: 52, justifyContent: 'center', paddingLeft: GUTTER, paddingRight: GUTTER },
  itemRow: { alignItems: 'center', gap: 12, marginVertical: 0 },
  itemText: { paddingLeft: 0 },
  running: { backgroundColor: colors.running.fill },
}));
