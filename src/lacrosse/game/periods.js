export const OVERTIME = 5;
const PERIODS = [1, 2, 3, 4, OVERTIME];
export const HALVES = 'halves';

const PERIODS_IN_HALVES = [1, 2, OVERTIME];

/** A game with no `periodFormat` is in quarters. */
export const isInHalves = (game) => game.periodFormat === HALVES;

export const periodsOf = (game) => (isInHalves(game) ? PERIODS_IN_HALVES : PERIODS);

export const regulationPeriodsOf = (game) => periodsOf(game).slice(0, -1);

/** The period `by` steps from `period`, or undefined past either end. */
export const periodAfter = (game, period, by = 1) =>
  periodsOf(game)[periodsOf(game).indexOf(period) + by];

export const periodLabel = (period, game) =>
  period === OVERTIME ? 'OT' : `${isInHalves(game) ? 'H' : 'Q'}${period}`;

/** [1, 2, 4] gives "Q1–Q2, Q4". */
export function formatPeriods(periods, game) {
  const lacks = (by) => (period) => !periods.includes(periodAfter(game, period, by));
  const ends = periods.filter(lacks(1));
  return periods
    .filter(lacks(-1))
    .map((start, run) =>
      [...new Set([start, ends[run]])].map((period) => periodLabel(period, game)).join('–'),
    )
    .join(', ');
}
