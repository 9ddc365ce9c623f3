import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { strings } from '../strings';
import { BOLD, REGULAR, TARGET, themedStyles } from '../theme';
import { Panel } from './surfaces';
import { Caption, Strong } from './Typography';

/**
 * Goalies side by side. Each row is `{ label, entry, cell(column) }`, where a cell is
 * `{ value, detail, testID }`, and each column is `{ key, title, testID }`. A tap on a figure calls
 * `onExplain(entry, column)`. A column is one view, so rows share a height to stay level.
 */
export function StatTable({ title, rows, columns, onExplain }) {
  const styles = useStyles();
  const line = { height: TARGET * Math.max(1, useWindowDimensions().fontScale) };
  const renderCell = (column, { label, entry, cell }) => {
    const { value, detail, testID } = cell(column);
    const spoken = [value, detail].filter((part) => part !== undefined).join(', ');
    return (
      <TouchableRipple
        key={label}
        role="button"
        aria-label={strings.detail.aboutStat(`${column.title}, ${label}`, spoken)}
        onPress={() => onExplain(entry, column)}
        style={[styles.cell, line]}
      >
        {/* Bare text, since a table has some sixty cells and Paper's doubles the time to draw them. */}
        <Text testID={detail ? undefined : testID} style={styles.value}>
          {detail ? <Text testID={testID}>{value}</Text> : value}
          {detail && <Text style={styles.detail}>{`\n${detail}`}</Text>}
        </Text>
      </TouchableRipple>
    );
  };
  return (
    <Panel style={styles.table}>
      <View style={styles.labels}>
        <View style={[styles.head, line]}>
          <Strong role="heading" aria-level={2}>
            {title}
          </Strong>
        </View>
        {rows.map(({ label }) => (
          <View key={label} aria-hidden style={[styles.cell, line]}>
            <Caption numberOfLines={2} style={styles.label}>
              {label}
            </Caption>
          </View>
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {columns.map((column) => (
          <View key={column.key} testID={column.testID} style={styles.column}>
            <View style={[styles.head, line]}>
              <Strong numberOfLines={3} style={[styles.centered, styles.name]}>
                {column.title}
              </Strong>
            </View>
            {rows.map((row) => renderCell(column, row))}
          </View>
        ))}
      </ScrollView>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { flexDirection: 'row', gap: 0, paddingVertical: 4, paddingLeft: 12, paddingRight: 4 },
  labels: { width: 100 },
  label: { fontSize: 13, lineHeight: 16, color: colors.text },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, width: 70 },
  head: { justifyContent: 'center' },
  name: { fontSize: 13, lineHeight: 15 },
  cell: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.divider },
  centered: { textAlign: 'center' },
  value: { ...BOLD, fontSize: 16, lineHeight: 19, textAlign: 'center', color: colors.text },
  detail: { ...REGULAR, fontSize: 12, color: colors.caption },
}));
