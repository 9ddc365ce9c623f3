import { isGoaliePlay } from '../stats/eventTypes';
import { clockFault } from './minutes';
import { OVERTIME, periodAfter } from './periods';
import { endOfGame, stintFrom, stintsOf } from './stints';
import {
  currentPeriodOf,
  eventsOf,
  indexOfEntry,
  indexOfPeriod,
  isGoalieLine,
  withEntryFields,
  withTimeline,
} from './timeline';

/** Why the time at one end of a stint would be refused if it were typed now, or null. */
export function refusalOfTime(game, moment) {
  // A clock at either end of its period says that nothing was played between it and the break.
  const isBeyondIt = ({ start, end }, play) =>
    (start === moment && play.period < start.period) ||
    (end === moment && play.period === end.period);
  const isImpossibleBreak =
    moment.isAtBreak &&
    stintsOf(game).some((stint) =>
      stint.plays.some((play) => isGoaliePlay(play) && isBeyondIt(stint, play)),
    );
  return clockFault(game, moment) ?? (isImpossibleBreak ? 'leavesNoTime' : null);
}

export function refusalOfLineTime(game, lineId, clock) {
  const next = withEntryFields(game, lineId, { clock });
  return refusalOfTime(next, stintFrom(next, lineId).start);
}

export function refusalOfEnding(game, ending) {
  const next = { ...game, ending };
  return refusalOfTime(next, endOfGame(next));
}

/** The endings that take one tap. No ending at all means full time, and one with no clock has no time. */
export function endingsOnOffer(game) {
  const period = currentPeriodOf(game);
  const isEmpty = period > 1 && !eventsOf(game).some((play) => play.period === period);
  if (period === OVERTIME) return isEmpty ? [undefined] : [];
  const atStart = isEmpty ? [{ period, clock: game.periodMinutes * 60 }] : [];
  const later =
    periodAfter(game, period) === OVERTIME ? [undefined, { period }] : [{ period, clock: 0 }];
  return [...atStart, ...later].filter((ending) => !refusalOfEnding(game, ending));
}

/** Moves a goalie line to the break before `period`. Unseen lines on its way go too, and so stay unseen. */
export function withLineAtBreak(game, lineId, period) {
  const { timeline } = withEntryFields(game, lineId, { clock: undefined });
  const [at, periodAt] = [indexOfEntry(game, lineId), indexOfPeriod(game, period)];
  const lines = (
    at < periodAt ? timeline.slice(at, periodAt) : timeline.slice(periodAt + 1, at + 1)
  ).filter(isGoalieLine);
  const others = timeline.filter((entry) => !lines.includes(entry));
  return withTimeline(
    game,
    others.flatMap((entry) => (entry === timeline[periodAt] ? [entry, ...lines] : entry)),
  );
}

/** The breaks, by the period after each, that a goalie line reaches past the fewest plays. */
export function nearestBreaks(game, lineId) {
  const stints = stintsOf(game);
  const index = stints.findIndex(({ line }) => line.id === lineId);
  if (index < 1) return [];
  const [before, own, after] = stints.slice(index - 1);
  const { period } = own.line;
  const playsPassed = ({ plays }) =>
    plays.filter((play) => play.period === period && isGoaliePlay(play)).length;
  const isAt = ({ start }, breakPeriod) => start.isAtBreak && start.period === breakPeriod;

  // A line never passes another goalie's, and never takes the whole of the starter's game.
  const isFirst = before.start.period < period || isAt(before, period);
  const isLast = (after?.line.period ?? currentPeriodOf(game)) > period;
  const reachable = [
    isFirst && (period > 1 || playsPassed(before) === 0) && { period, passes: playsPassed(before) },
    isLast && { period: periodAfter(game, period), passes: playsPassed(own) },
  ].filter(Boolean);
  const fewest = Math.min(...reachable.map(({ passes }) => passes));
  return reachable
    .filter((each) => each.passes === fewest && !isAt(own, each.period))
    .map((each) => each.period);
}
