import { isShot } from '../stats/eventTypes';
import { withActiveGoalie } from './goalieEdits';
import { periodAfter } from './periods';
import { withoutBlanks } from '../records';
import { goalieAtEndOf } from './stints';
import { indexOfPlay, inserted, isGoalieChange, timelineOf, withTimeline } from './timeline';

// Each edit takes a game and gives the game after it.

/** After the period's last play, and before a change that took this play's goalie out at its end. */
function atEndOfPeriod(entries, play) {
  let index = entries.findLastIndex((entry) => entry.period <= play.period) + 1;
  const tookHerOut = (entry) =>
    isGoalieChange(entry) && entry.period === play.period && entry.goalieId !== play.goalieId;
  while (index > 1 && tookHerOut(entries[index - 1])) index -= 1;
  return inserted(entries, index, play);
}

function atStartOfPeriod(entries, play) {
  let index = entries.findLastIndex((entry) => entry.period < play.period) + 1;
  const putHerIn = (entry) =>
    entry?.period === play.period && isGoalieChange(entry) && entry.goalieId === play.goalieId;
  while (putHerIn(entries[index])) index += 1;
  return inserted(entries, index, play);
}

/** Adds `play` at the end of a period, for whoever was in the cage then. */
export function withPlayAtEndOf(game, period, play) {
  const goalieId =
    period === game.currentPeriod ? game.activeGoalieId : goalieAtEndOf(game, period);
  return withTimeline(game, atEndOfPeriod(timelineOf(game), { ...play, goalieId, period }));
}

/** Adds `play` just before another, for the same goalie and period. */
export function withPlayBefore(game, otherId, play) {
  const entries = timelineOf(game);
  const index = indexOfPlay(entries, otherId);
  const { goalieId, period } = entries[index];
  return withTimeline(game, inserted(entries, index, { ...play, goalieId, period }));
}

export const withoutPlay = (game, id) =>
  withTimeline(
    game,
    timelineOf(game).filter((entry) => entry.id !== id),
  );

/** A scorer may switch to a goalie only to enter one old play of hers, and then move it back. */
function wasOnlyForPlay(game, entries, index, moved) {
  const [change, next] = [entries[index - 1], entries[index + 1]];
  return (
    index > 1 &&
    isGoalieChange(change) &&
    change.clock === undefined &&
    change.goalieId === moved.goalieId &&
    (!next || isGoalieChange(next)) &&
    goalieAtEndOf(game, moved.period) === moved.goalieId
  );
}

/** Sets some fields of a play. Only a shot keeps a placement. */
export function withCorrectedPlay(game, id, fields) {
  const entries = timelineOf(game);
  const index = indexOfPlay(entries, id);
  const before = entries[index];
  const edited = { ...before, ...fields };
  const play = withoutBlanks({ ...edited, placement: isShot(edited) ? edited.placement : null });
  const others = entries.filter((entry) => entry !== before);
  if (play.period === before.period) return withTimeline(game, inserted(others, index, play));
  if (play.period > before.period) return withTimeline(game, atStartOfPeriod(others, play));
  if (!wasOnlyForPlay(game, entries, index, play)) {
    return withTimeline(game, atEndOfPeriod(others, play));
  }
  others.splice(index - 1, 1);
  return withActiveGoalie(withTimeline(game, atEndOfPeriod(others, play)));
}

/** The periods that could have begun just before a play: the next, or its own if it began early. */
export function periodsThatCouldBegin(game, id) {
  const entries = timelineOf(game).filter((entry) => !isGoalieChange(entry));
  const index = indexOfPlay(entries, id);
  const { period } = entries[index];
  const beganEarly = period > 1 && entries[index - 1]?.period === period;
  return [beganEarly && period, periodAfter(game, period)].filter(Boolean);
}

/** Moves the start of `period` to just before a play, with the entries that this puts in or out of it. */
export function withPeriodBefore(game, id, period) {
  const entries = timelineOf(game);
  const index = indexOfPlay(entries, id);
  const from = entries[index].period;
  const isLate = period > from;
  const moved = entries.map((entry, other) => {
    if (entry.period !== from || other >= index !== isLate) return entry;
    const { atBreak, ...fields } = entry;
    return { ...fields, period: isLate ? period : periodAfter(game, period, -1) };
  });
  const currentPeriod = isLate && game.currentPeriod === from ? period : game.currentPeriod;
  return withTimeline({ ...game, currentPeriod }, moved);
}
