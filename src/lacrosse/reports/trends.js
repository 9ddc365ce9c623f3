import { formatNumericDay, formatShortDay, yearOf } from '../dates';
import { groupBy } from '../records';
import { finalGames } from './filters';
import { eventsOfGoalie, formatNumber, formatPercent, goalieStats, statsOf } from '../stats/stats';

export const MIN_TREND_POINTS = 2;

/** Keyed by the stat they plot. `benchmark` names the figure behind the dashed line. */
export const METRICS = {
  savePct: { format: formatPercent, unit: '%', benchmark: 'savePctGood', ceiling: 100 },
  ggs: { format: formatNumber, unit: '', benchmark: 'ggsGood' },
  goalsAgainst: { format: String, unit: '' },
  saves: { format: String, unit: '' },
};

/**
 * The team whose benchmark a trend is drawn against. It is the one that played the most of its
 * games, so that a guest game does not change it, and in a tie the one that played last.
 */
function mainTeamOf(games) {
  const byTeam = [...groupBy([...games].reverse(), (game) => game.teamId)];
  return byTeam.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

/** One point per final game that the goalie played in, oldest first, and those games pooled. */
export function trendOf(allGames, filters, metric) {
  const { goalieId } = filters;
  const games = goalieId ? finalGames(allGames, filters) : [];
  return {
    games,
    teamId: mainTeamOf(games),
    pooled: statsOf(games.flatMap((game) => eventsOfGoalie(game, goalieId))),
    points: games
      .map((game) => ({ game, value: goalieStats(game, goalieId)[metric] }))
      .filter((point) => point.value !== null),
  };
}

const MAX_DATE_LABELS = 4;

/** Which points get a date under them, counted back from the newest: a map of index to text. */
export function dateLabels(points) {
  const dates = points.map(({ game }) => game.startedAt);
  const format = yearOf(dates[0]) === yearOf(dates.at(-1)) ? formatShortDay : formatNumericDay;
  const every = Math.ceil(dates.length / MAX_DATE_LABELS);
  const labeled = [...dates.entries()].filter(
    ([index]) => (dates.length - 1 - index) % every === 0,
  );
  return new Map(labeled.map(([index, date]) => [index, format(date)]));
}

const MAX_STEPS = 5;

/** Round, whole-number axis marks that span every value, even when all are equal. */
export function axisTicks(values, ceiling = Infinity) {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const low = lowest >= 0 ? Math.max(0, lowest - 1) : lowest - 1;
  const high = Math.min(ceiling, highest + 1);
  const roughStep = Math.max(1, (high - low) / MAX_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= roughStep);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, i) => (first + i) * step);
}
