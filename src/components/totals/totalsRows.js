import { formatClock, formatGaa, formatNumber, NO_FIGURE } from '../../lacrosse';
import { strings } from '../../strings';
import {
  CLEARS_ROW,
  MAN_DOWN_ROW,
  playRow,
  POSSESSION_ROWS,
  shareCell,
  shareRow,
  statRow,
} from '../statRows';

// The rows of Season totals and of a goalie's page. Each column is one goalie's totals.

/** A figure that only some games can give. It says how many, unless that is all of her games. */
const knownRow = (stat, field, format) =>
  statRow(stat, ({ [field]: known, gameCount }) => ({
    value: known ? format(known) : NO_FIGURE,
    detail: known?.gameCount < gameCount ? strings.history.games(known.gameCount) : undefined,
  }));

const GAA_ROW = knownRow('gaa', 'minutes', ({ gaa }) => formatGaa(gaa));
const MINUTES_ROW = knownRow('minutes', 'minutes', ({ seconds }) => formatClock(seconds));
const RECORD_ROW = knownRow('record', 'record', strings.totals.record);

const GAMES_ROW = statRow('games', ({ gameCount, starts }) => ({
  value: gameCount,
  detail: strings.totals.started(starts),
}));

const periodRows = (columns) =>
  Object.keys(columns[0].byPeriod)
    .filter((period) => columns.some(({ byPeriod }) => byPeriod[period].shots > 0))
    .map((period) => ({
      label: strings.totals.savePctIn(period),
      entry: 'savePctByPeriod',
      cell: ({ byPeriod }) => shareCell('savePct', byPeriod[period]),
    }));

export function totalsRows(columns) {
  const ifTimed = (row) => (columns.some(({ minutes }) => minutes) ? [row] : []);
  const leads = [shareRow('savePct'), ...ifTimed(GAA_ROW), statRow('saves'), GAMES_ROW];
  return [
    ...leads.map((row) => ({ ...row, isLead: true })),
    statRow('goalsAgainst'),
    statRow('shots'),
    ...ifTimed(MINUTES_ROW),
    ...(columns.some(({ record }) => record) ? [RECORD_ROW] : []),
    statRow('ggsPerGame', ({ ggsPerGame }) => ({ value: formatNumber(ggsPerGame.toFixed(1)) })),
    CLEARS_ROW,
    ...POSSESSION_ROWS,
    MAN_DOWN_ROW,
    shareRow('shouldSaveShare', playRow('should_save_goal').counts),
    ...periodRows(columns),
  ];
}
