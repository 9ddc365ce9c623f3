import { CLEAR_PCT_ROW, minuteRows, NO_FIGURE, playRow, SHOT_ROWS } from '../../components';
import {
  EVENT_TYPE_IDS,
  goalieName,
  goaliesWhoPlayed,
  eventsOf,
  eventsOfGoalie,
  isGoaliePlay,
  lastPeriodPlayed,
  minutesOf,
  periodLabel,
  periodsInCage,
  periodsOf,
  statsOf,
} from '../../lacrosse';
import { strings } from '../../strings';

// The columns and rows of a game's tables.

/** One for each goalie who played, and one for the game if there were several. */
export function columnsOf(game, names) {
  const column = (fields, events) => ({ ...fields, events, stats: statsOf(events) });
  const goalies = goaliesWhoPlayed(game).map((goalieId) =>
    column(
      {
        key: goalieId,
        goalieId,
        title: goalieName(names, goalieId),
        periods: periodsInCage(game, goalieId),
        minutes: minutesOf([game], goalieId),
      },
      eventsOfGoalie(game, goalieId),
    ),
  );
  if (goalies.length < 2) return goalies;
  return [...goalies, column({ key: '/total', title: strings.detail.total }, eventsOf(game))];
}

export const periodRows = (game) =>
  periodsOf(game)
    .filter((period) => period <= lastPeriodPlayed(game))
    .map((period) => ({
      label: periodLabel(period, game),
      entry: 'saves',
      cell({ periods, events }) {
        if (periods && !periods.includes(period)) return { value: NO_FIGURE };
        const { saves, goalsAgainst } = statsOf(events.filter((event) => event.period === period));
        return {
          value: strings.stats.savesCounted(saves),
          detail: strings.stats.goals(goalsAgainst),
        };
      },
    }));

// Plain saves and goals are within the totals above them.
const COUNTED = EVENT_TYPE_IDS.filter(
  (type) => isGoaliePlay({ type }) && !['save', 'goal_against'].includes(type),
);

export const otherRows = (columns) => [
  ...SHOT_ROWS,
  ...minuteRows(columns),
  ...COUNTED.map(playRow),
  CLEAR_PCT_ROW,
];
