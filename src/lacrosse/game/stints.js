import { isGoaliePlay } from '../stats/eventTypes';
import { lastPeriodPlayed, OVERTIME, periodAfter, periodReached, periodsOf } from './periods';
import { oncePerRecord } from '../records';
import { hasGoalieChanges, isGoalieChange, timelineOf } from './timeline';

// A stint is one goalie's unbroken time in the cage: `{ goalieId, period, isAtBreak, clock }` says
// when it began, and it lasts until the next. At a break, `period` is the one after the break.

const breakBefore = (period) => ({ period, isAtBreak: true });
const breakAfter = (game, period) => breakBefore(periodAfter(game, period));

/** Whether an entry shows that its period was under way. A Team Goal is nobody's play. */
const marksTime = (entry) => !isGoalieChange(entry) || entry.clock !== undefined;

/** The scoreboard counts down, so its two ends are breaks. Overtime's clock is the time played. */
function startOnClock(game, { period, clock }) {
  const atStart = period === OVERTIME ? 0 : game.periodMinutes * 60;
  if (clock === atStart) return breakBefore(period);
  return clock === 0 ? breakAfter(game, period) : { period, clock };
}

function startOf(game, entries, index) {
  const entry = entries[index];
  const { period } = entry;
  if (index === 0) return breakBefore(period);
  if (entry.clock !== undefined) return startOnClock(game, entry);
  const inPeriod = (some) => some.filter((other) => other.period === period);
  const isUnderWay = inPeriod(entries.slice(0, index)).some(marksTime);
  const goesOn = inPeriod(entries.slice(index)).some(
    (other) => marksTime(other) || (other.atBreak && !isUnderWay),
  );
  if (!goesOn && period < periodReached(game)) return breakAfter(game, period);
  return isUnderWay ? { period } : breakBefore(period);
}

/** One with no play has time only if a break or two different clock times say so. */
function isSwappedStraightOut(stint, next) {
  if (stint.hasPlay || next?.period !== stint.period) return false;
  if (next.clock === undefined) return true;
  return !stint.isAtBreak && (stint.clock ?? next.clock) === next.clock;
}

/** The entries that can begin or end a stint. Most games have one goalie, and need no timeline. */
function entriesThatMatter(game) {
  const [starter, second] = game.goalieChanges ?? [];
  if (!second && game.events.every((play) => play.goalieId === starter?.goalieId)) {
    return game.goalieChanges ?? [];
  }
  return timelineOf(game).filter((entry) => isGoalieChange(entry) || isGoaliePlay(entry));
}

export const stintsOf = oncePerRecord((game) => {
  const entries = entriesThatMatter(game);
  const stints = [];
  entries.forEach((entry, index) => {
    // A play by a goalie who was not in shows that she went in before it.
    if (isGoalieChange(entry) || entry.goalieId !== stints.at(-1)?.goalieId) {
      stints.push({ goalieId: entry.goalieId, ...startOf(game, entries, index) });
    }
    if (!isGoalieChange(entry)) stints.at(-1).hasPlay = true;
  });
  const lastPeriod = lastPeriodPlayed(game);
  return stints
    .filter((stint, index) => !isSwappedStraightOut(stint, stints[index + 1]))
    .filter((stint, index, kept) => stint.goalieId !== kept[index - 1]?.goalieId)
    .filter((stint) => stint.period <= lastPeriod);
});

export const goalieAtEndOf = (game, period) =>
  stintsOf(game).findLast((stint) => stint.period <= period)?.goalieId ?? game.activeGoalieId;

const playsOf = (goalieId) => (event) => event.goalieId === goalieId && isGoaliePlay(event);

/** An imported game may have no goalie changes, and then only her plays show where she was. */
export function periodsInCage(game, goalieId) {
  const stints = hasGoalieChanges(game) ? stintsOf(game) : [];
  const plays = game.events.filter(playsOf(goalieId));
  const end = { period: lastPeriodPlayed(game) };
  const covers = (period) => (stint, index) => {
    const next = stints[index + 1] ?? end;
    const lasts = next.isAtBreak ? period < next.period : period <= next.period;
    return stint.goalieId === goalieId && stint.period <= period && lasts;
  };
  return periodsOf(game).filter(
    (period) => stints.some(covers(period)) || plays.some((play) => play.period === period),
  );
}

export function playedIn(game, goalieId) {
  if (game.events.some(playsOf(goalieId))) return true;
  // Most of the bench was never in, which takes no timeline to see.
  const wentIn = game.goalieChanges?.some((change) => change.goalieId === goalieId);
  return Boolean(wentIn) && periodsInCage(game, goalieId).length > 0;
}

export const goaliesWhoPlayed = (game) => game.goalieIds.filter((id) => playedIn(game, id));

/** The id of the goalie who started, or undefined where that is not known. */
export const starterOf = (game) => stintsOf(game)[0]?.goalieId;
