import { groupBy, oncePerRecord } from '../records';
import { isGoaliePlay } from '../stats/eventTypes';
import { OVERTIME, periodAfter, periodsOf } from './periods';
import { currentPeriodOf, isGoalieLine, isPlay, shownTimelineOf } from './timeline';

// A stint is one goalie's unbroken time in the cage. It starts and ends at a moment, which is
// `{ period, clock, isAtBreak }`. A break counts as the start of the period after it, and a moment
// that is neither at a break nor has a clock has no time.

const breakBefore = (period) => ({ period, isAtBreak: true });

export const hasTime = (moment) => Boolean(moment.isAtBreak) || moment.clock !== undefined;

/** The scoreboard counts down, so its two ends are breaks. Overtime's clock is the time played. */
function onClock(game, { period, clock }) {
  const atStart = period === OVERTIME ? 0 : game.periodMinutes * 60;
  if (clock === atStart) return { ...breakBefore(period), clock };
  return clock === 0 ? { ...breakBefore(periodAfter(game, period)), clock } : { period, clock };
}

/** An overtime with no play and no time was not played: Period + was tapped at the final horn. */
export function lastPeriodPlayed(game) {
  const period = currentPeriodOf(game);
  const showsPlay = (entry) => entry.period === period && (isPlay(entry) || entry.clock > 0);
  const hasLength = game.ending?.period === period && game.ending.clock > 0;
  const wasPlayed = period !== OVERTIME || hasLength || shownTimelineOf(game).some(showsPlay);
  return wasPlayed ? period : periodAfter(game, period, -1);
}

/** A game that reached its last regulation period ends at full time, unless its `ending` differs. */
function endOf(game) {
  // An ending that was given before the game went on to another period no longer holds.
  if (game.ending?.period === currentPeriodOf(game)) return onClock(game, game.ending);
  const period = lastPeriodPlayed(game);
  return periodAfter(game, period) === OVERTIME ? breakBefore(OVERTIME) : { period };
}

/** Each stint as `{ line, goalieId, start, end, plays }`. The last one ends with the game. */
export const stintsOf = oncePerRecord((game) => {
  const stints = [];
  const showsTime = (entry) => isPlay(entry) || entry.clock !== undefined;
  for (const [period, entries] of groupBy(shownTimelineOf(game), (entry) => entry.period)) {
    const [first, last] = [entries.findIndex(showsTime), entries.findLastIndex(showsTime)];
    const startOf = (line, index) => {
      if (line.clock !== undefined) return onClock(game, line);
      if (first < 0 || index < first) return breakBefore(period);
      const isAtEnd = index > last && period < currentPeriodOf(game);
      return isAtEnd ? breakBefore(periodAfter(game, period)) : { period };
    };
    entries.forEach((entry, index) => {
      if (isPlay(entry)) stints.at(-1).plays.push(entry);
      if (!isGoalieLine(entry)) return;
      stints.push({
        line: entry,
        goalieId: entry.goalieId,
        start: startOf(entry, index),
        plays: [],
      });
    });
  }
  return stints.map((stint, index) => ({ ...stint, end: stints[index + 1]?.start ?? endOf(game) }));
});

/** The stint that a goalie line begins. A repeating line begins none. */
export const stintFrom = (game, lineId) => stintsOf(game).find(({ line }) => line.id === lineId);

/** With no play, only a later period or two different times show that she was really in. */
const wasSwappedStraightOut = ({ start, end, plays }) =>
  plays.length === 0 &&
  start.period === end.period &&
  (end.isAtBreak || !hasTime(start) || !hasTime(end) || start.clock === end.clock);

const stintsPlayed = (game) =>
  stintsOf(game).filter((stint, _, all) => stint === all.at(-1) || !wasSwappedStraightOut(stint));

export function periodsInCage(game, goalieId) {
  const hers = stintsPlayed(game).filter((stint) => stint.goalieId === goalieId);
  return periodsOf(game).filter((period) =>
    hers.some(
      ({ start, end, plays }) =>
        (start.period <= period && (end.isAtBreak ? period < end.period : period <= end.period)) ||
        plays.some((play) => play.period === period && isGoaliePlay(play)),
    ),
  );
}

export const goaliesWhoPlayed = oncePerRecord((game) =>
  game.goalieIds.filter((id) => periodsInCage(game, id).length > 0),
);

export const playedIn = (game, goalieId) => goaliesWhoPlayed(game).includes(goalieId);

export const starterOf = (game) => stintsPlayed(game)[0].goalieId;

export const endOfGame = (game) => stintsOf(game).at(-1).end;

/** Whom a new period offers to put in: a goalie who has not been in, unless one has just gone in. */
export function relieverFor(game) {
  if (stintsOf(game).at(-1).start.period === currentPeriodOf(game)) return null;
  return game.goalieIds.find((id) => !playedIn(game, id)) ?? null;
}
