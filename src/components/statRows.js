import { EVENT_TYPE_IDS, EVENT_TYPES, formatPercent, isGoaliePlay, isShot } from '../lacrosse';
import { strings } from '../strings';

// The rows of a StatTable. A row has a `label`, a `testID`, the Guide `entry` that explains it, and
// `cell(column)`, which gives a `value` and perhaps a smaller `detail` under it. `isLead` makes it
// stand out. A row with `counts: { name, of(stats) }` folds into the table's "None" line when that
// count is zero in every column.

/** A row whose label, Guide entry and test id are named for its `stat`. */
export const statRow = (stat, cell = ({ stats }) => ({ value: stats[stat] })) => ({
  label: strings.stats.names[stat],
  entry: stat,
  testID: `stat-${stat}`,
  cell,
});

/** How often one play was tapped. */
export const playRow = (type) => ({
  label: EVENT_TYPES[type].plural,
  entry: type,
  testID: `count-${type}`,
  cell: ({ stats }) => ({ value: stats.counts[type] }),
  counts: { name: EVENT_TYPES[type].plural.toLowerCase(), of: (stats) => stats.counts[type] },
});

// The counts behind each percentage: the part, and the whole that it is a share of.
const SHARES = {
  savePct: (stats) => [stats.saves, stats.shots],
  clearPct: (stats) => [stats.counts.clear, stats.clearAttempts],
  manDownSavePct: (stats) => [stats.counts.man_up_save, stats.manDownShots],
  shouldSaveShare: (stats) => [stats.counts.should_save_goal, stats.goalsAgainst],
};

/** A percentage over the counts behind it. */
export const shareCell = (stat, stats) => ({
  value: formatPercent(stats[stat]),
  detail: stats[stat] === null ? undefined : strings.stats.outOf(...SHARES[stat](stats)),
});

export const shareRow = (stat, counts) => ({
  ...statRow(stat, ({ stats }) => shareCell(stat, stats)),
  counts,
});

export const CLEARS_ROW = shareRow('clearPct', {
  name: strings.table.clears,
  of: (stats) => stats.clearAttempts,
});

export const MAN_DOWN_ROW = shareRow('manDownSavePct', {
  name: strings.table.manDownShots,
  of: (stats) => stats.manDownShots,
});

/** A row for each of a goalie's plays that is neither a shot nor counted in Clear %. */
export const POSSESSION_ROWS = EVENT_TYPE_IDS.filter(
  (type) =>
    isGoaliePlay({ type }) && !isShot({ type }) && !['clear', 'failed_clear'].includes(type),
).map(playRow);
