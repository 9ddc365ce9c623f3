import { strings } from '../../strings';
import { goalieName } from '../roster/roster';
import { isGoaliePlay } from '../stats/eventTypes';
import { formatClock } from './minutes';
import { OVERTIME, periodLabel } from './periods';
import { endOfGame } from './stints';
import { currentPeriodOf } from './timeline';

/** Whose a play is and when it came, such as "Sam · Q3". A Team Goal has only its period. */
export const describePlace = (game, play, names) =>
  [isGoaliePlay(play) && goalieName(names, play.goalieId), periodLabel(play.period, game)]
    .filter(Boolean)
    .join(' · ');

/** "Start of Q3", "Q3 · 5:30 left", "Full time", or "During Q3" for a moment with no time. */
export function describeMoment(game, moment) {
  const { period, isAtBreak, clock } = moment;
  const label = periodLabel(period, game);
  const { times } = strings;
  if (isAtBreak && period === OVERTIME && moment === endOfGame(game)) return times.fullTime;
  if (period > currentPeriodOf(game)) return times.endOf(periodLabel(currentPeriodOf(game), game));
  if (isAtBreak) return times.startOf(label);
  if (clock === undefined) return game.periodMinutes ? times.untimed(label) : times.during(label);
  return (period === OVERTIME ? times.played : times.left)(label, formatClock(clock));
}
