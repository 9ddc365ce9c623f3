import { useRef, useState } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { strings } from '../strings';
import { BOLD, GUTTER, REGULAR, TARGET, themedStyles } from '../theme';
import { IconAction } from './buttons';
import { Grow, Row } from './layout';
import { TABLE_INSET, TablePanel } from './surfaces';
import { COLUMN_GAP, FONT_SIZES, layOutTable } from './tableLayout';
import { Caption } from './Typography';

// Cells use React Native's own Text, because Paper's doubles the time to draw a table.

/** Every row has the same height and the heading takes the rest, which keeps the columns level. */
function FigureColumn({ column, layout, onExplain }) {
  const styles = useStyles();
  const { title, cells, isTotal } = column;
  const { scale } = layout;
  const width = isTotal ? layout.totalWidth : layout.columnWidth;
  // A word too long for the column would break in two. On a line of its own it ends in "…" instead.
  const wraps = isTotal || layout.wrapsBetweenWords(title);
  const renderCell = ({ label, entry, isLead, value, detail, testID }) => (
    <TouchableRipple
      key={label}
      role="button"
      aria-label={strings.table.aboutStat(`${title}, ${label}`, value, detail)}
      onPress={() => onExplain(entry, column)}
      style={[styles.cell, { height: TARGET * scale }]}
    >
      <>
        <Text
          testID={testID}
          maxFontSizeMultiplier={scale}
          style={isLead ? styles.lead : styles.value}
        >
          {value}
        </Text>
        {detail && (
          <Text maxFontSizeMultiplier={scale} style={styles.detail}>
            {detail}
          </Text>
        )}
      </>
    </TouchableRipple>
  );
  return (
    <View testID={column.testID} style={[{ width }, layout.isPaged && !isTotal && styles.paged]}>
      <View style={styles.head}>
        {(wraps ? [title] : title.match(/\s*\S+/g)).map((part, index) => (
          <Text
            key={index}
            numberOfLines={wraps ? undefined : 1}
            maxFontSizeMultiplier={scale}
            style={styles.name}
          >
            {part}
          </Text>
        ))}
      </View>
      {cells.map(renderCell)}
    </View>
  );
}

function LabelColumn({ title, rows, layout: { scale } }) {
  const styles = useStyles();
  return (
    <Grow>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} maxFontSizeMultiplier={scale} style={styles.title}>
          {title}
        </Text>
      </View>
      {rows.map(({ label, isLead }) => (
        <View key={label} aria-hidden style={[styles.cell, { height: TARGET * scale }]}>
          <Text maxFontSizeMultiplier={scale} style={[styles.label, isLead && BOLD]}>
            {label}
          </Text>
        </View>
      ))}
    </Grow>
  );
}

/** More columns than fit. The arrows and a swipe both come to rest on whole columns. */
function PagedColumns({ labels, columns, total, layout: { shown, columnWidth }, words }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const [first, setFirst] = useState(0);
  const lastFirst = columns.length - shown;
  const inRange = (index) => Math.max(0, Math.min(index, lastFirst));
  const turn = (direction) =>
    scroller.current.scrollTo({
      x: inRange(first + direction * shown) * columnWidth,
      animated: false,
    });
  return (
    <>
      <Row style={styles.pager}>
        <Caption aria-live="polite" style={styles.range}>
          {strings.table.range(words.columns, first + 1, first + shown, columns.length)}
        </Caption>
        <IconAction
          icon="chevron-left"
          label={words.previous}
          disabled={first === 0}
          onPress={() => turn(-1)}
        />
        <IconAction
          icon="chevron-right"
          label={words.next}
          disabled={first === lastFirst}
          onPress={() => turn(1)}
        />
      </Row>
      <View style={styles.columns}>
        {labels}
        <View style={{ width: shown * columnWidth }}>
          <ScrollView
            ref={scroller}
            testID="table-columns"
            horizontal
            // A browser snaps to each column by `pagingEnabled`, and a phone by `snapToInterval`.
            pagingEnabled
            snapToInterval={columnWidth}
            decelerationRate="fast"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              setFirst(inRange(Math.round(nativeEvent.contentOffset.x / columnWidth)))
            }
          >
            {columns}
          </ScrollView>
        </View>
        {total}
      </View>
    </>
  );
}

/**
 * Goalies or seasons side by side, as `across` says. A column is `{ key, title, testID, isTotal }`,
 * and the total always stays in view. The rows are described in statRows.js. A tap on a figure calls
 * `onExplain(entry, column)`.
 */
export function StatTable({ title, across, rows: allRows, columns: allColumns, onExplain }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const folded = allRows.filter(
    ({ counts }) => counts && allColumns.every(({ stats }) => counts.of(stats) === 0),
  );
  const rows = allRows.filter((row) => !folded.includes(row));
  const filled = allColumns.map((column) => ({
    ...column,
    cells: rows.map((row) => ({ ...row, ...row.cell(column) })),
  }));
  const columns = filled.filter(({ isTotal }) => !isTotal);
  const total = filled.find(({ isTotal }) => isTotal);
  const layout = layOutTable({
    width: width - 2 * (GUTTER + TABLE_INSET),
    labels: [title, ...rows.map(({ label }) => label)],
    fontScale,
    columns,
    total,
  });
  const renderColumn = (column) => (
    <FigureColumn key={column.key} {...{ column, layout, onExplain }} />
  );
  const parts = {
    labels: <LabelColumn {...{ title, rows, layout }} />,
    columns: columns.map(renderColumn),
    total: total && renderColumn(total),
  };
  const table = layout.isPaged ? (
    // New widths would leave the old scroll position in the middle of a column.
    <PagedColumns
      key={[layout.columnWidth, layout.shown, columns.length].join()}
      {...parts}
      layout={layout}
      words={strings.table.across[across]}
    />
  ) : (
    <View style={styles.columns}>
      {parts.labels}
      {parts.columns}
      {parts.total}
    </View>
  );
  return (
    <TablePanel testID="stat-table">
      {rows.length > 0 && table}
      {folded.length > 0 && (
        <Caption style={[styles.none, rows.length > 0 && styles.cell]}>
          {strings.table.none(folded.map(({ counts }) => counts.name))}
        </Caption>
      )}
    </TablePanel>
  );
}

const useStyles = themedStyles((colors) => {
  const figure = { textAlign: 'right', color: colors.text };
  return {
    pager: { gap: 0, marginRight: -TABLE_INSET },
    range: { flex: 1, textAlign: 'right' },
    columns: { flexDirection: 'row' },
    // A browser puts each paged column in a view of its own, whose height the column must fill.
    paged: { flexGrow: 1 },
    head: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 8 },
    cell: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.divider },
    title: { ...REGULAR, fontSize: FONT_SIZES.label, color: colors.caption },
    label: { ...REGULAR, fontSize: FONT_SIZES.label, color: colors.text },
    name: { ...BOLD, ...figure, fontSize: FONT_SIZES.name, paddingLeft: COLUMN_GAP },
    lead: { ...BOLD, ...figure, fontSize: FONT_SIZES.lead },
    value: { ...REGULAR, ...figure, fontSize: FONT_SIZES.value },
    detail: { ...REGULAR, ...figure, fontSize: FONT_SIZES.detail, color: colors.caption },
    none: { paddingVertical: 10 },
  };
});
