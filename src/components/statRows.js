import { EVENT_TYPES, formatClock, formatPercent, percent } from '../lacrosse';
import { strings } from '../strings';

// StatTable rows that a game and a season share. A column has `stats`, and `minutes` where known.

export const NO_FIGURE = formatPercent(null);

/** A percentage over the counts behind it. */
export const shareCell = (part, whole) => ({
  value: formatPercent(percent(part, whole)),
  detail: strings.stats.outOf(part, whole),
});

/** A row whose Guide entry and test id are named for its `stat`. */
export const statRow = (stat, cell = ({ stats }) => ({ value: stats[stat] })) => ({
  label: strings.stats.names[stat],
  entry: stat,
  cell: (column) => ({ ...cell(column), testID: `stat-${stat}` }),
});

export const playRow = (type) => ({
  label: EVENT_TYPES[type].plural,
  entry: type,
  cell: ({ stats }) => ({ value: stats.counts[type], testID: `count-${type}` }),
});

export const SHOT_ROWS = ['saves', 'goalsAgainst', 'shots'].map((stat) => statRow(stat));

export const CLEAR_PCT_ROW = statRow('clearPct', ({ stats }) =>
  shareCell(stats.counts.clear, stats.clearAttempts),
);

/** Minutes and GAA, or no rows where nobody's are known. `detailOf(minutes)` goes under each. */
export function minuteRows(columns, detailOf) {
  if (!columns.some(({ minutes }) => minutes)) return [];
  const cell =
    (format) =>
    ({ minutes }) =>
      minutes ? { value: format(minutes), detail: detailOf?.(minutes) } : { value: NO_FIGURE };
  return [
    statRow(
      'minutes',
      cell(({ seconds }) => formatClock(seconds)),
    ),
    statRow(
      'gaa',
      cell(({ gaa }) => gaa.toFixed(2)),
    ),
  ];
}
