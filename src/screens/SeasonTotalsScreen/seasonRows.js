import {
  CLEAR_PCT_ROW,
  minuteRows,
  NO_FIGURE,
  playRow,
  shareCell,
  SHOT_ROWS,
  statRow,
} from '../../components';
import { formatNumber, HALVES, periodLabel, periodsOf, regulationPeriodsOf } from '../../lacrosse';
import { strings } from '../../strings';

// The rows of Season totals. A column is a `goalieTotals`.

const IN_HALVES = { periodFormat: HALVES };
const PERIOD_LABELS = [
  ...regulationPeriodsOf({}).map((period) => periodLabel(period, {})),
  ...periodsOf(IN_HALVES).map((period) => periodLabel(period, IN_HALVES)),
];

const savePctCell = (stats) => shareCell(stats.saves, stats.shots);

const periodRows = (columns) =>
  PERIOD_LABELS.filter((label) =>
    columns.some(({ byPeriod }) => byPeriod.get(label)?.shots > 0),
  ).map((label) => ({
    label: strings.totals.savePctIn(label),
    entry: 'savePctByPeriod',
    cell: ({ byPeriod }) =>
      byPeriod.has(label) ? savePctCell(byPeriod.get(label)) : { value: NO_FIGURE },
  }));

export const seasonRows = (columns) => [
  statRow('games', ({ gameCount }) => ({ value: gameCount })),
  statRow('record', ({ record: { won, lost, tied } }) => ({ value: `${won}–${lost}–${tied}` })),
  ...SHOT_ROWS,
  statRow('savePct', ({ stats }) => savePctCell(stats)),
  ...minuteRows(columns, ({ gameCount }) => strings.history.games(gameCount)),
  statRow('manDownSavePct', ({ stats }) => shareCell(stats.counts.man_up_save, stats.manDownShots)),
  statRow('shouldSaveShare', ({ stats }) =>
    shareCell(stats.counts.should_save_goal, stats.goalsAgainst),
  ),
  CLEAR_PCT_ROW,
  ...['ground_ball', 'caused_turnover', 'turnover'].map(playRow),
  statRow('ggsPerGame', ({ ggsPerGame }) => ({ value: formatNumber(ggsPerGame.toFixed(1)) })),
  ...periodRows(columns),
];
