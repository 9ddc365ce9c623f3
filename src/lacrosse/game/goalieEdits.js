import {
  goalieLine,
  indexOfEntry,
  isGoalieLine,
  timelineOf,
  withEntryAt,
  withEntryMoved,
  withTimeline,
} from './timeline';

// Each edit takes a game and gives the game after it.

export const withSwitch = (game, goalieId) =>
  withEntryAt(game, game.timeline.length, goalieLine(goalieId));

/** She went in just before this play, and so has every play up to the next goalie line. */
export const withGoalieFrom = (game, playId, goalieId) =>
  withEntryAt(game, indexOfEntry(game, playId), goalieLine(goalieId));

/** She has this play, and every other play keeps its goalie. */
export function withGoalieFor(game, playId, goalieId) {
  const entries = timelineOf(game);
  const index = indexOfEntry(game, playId);
  // If she came out just before the play, then she only stayed in for one play longer.
  if (isGoalieLine(entries[index - 1]) && entries[index - 2]?.goalieId === goalieId) {
    return withEntryMoved(game, index - 1, index + 1);
  }
  const next = withGoalieFrom(game, playId, goalieId);
  if (isGoalieLine(entries[index + 1])) return next;
  return withEntryAt(next, index + 2, goalieLine(entries[index].goalieId));
}

/** Gives each goalie line to the goalie whom `replacements` has under the id of its own, if any. */
export function withGoaliesReplaced(game, replacements) {
  const replaced = (line) => ({ ...line, goalieId: replacements[line.goalieId] ?? line.goalieId });
  return withTimeline(
    game,
    game.timeline.map((entry) => (isGoalieLine(entry) ? replaced(entry) : entry)),
  );
}

/** Drops the lines of goalies who have no play. If one of them started, the next goalie now does. */
export function withoutLinesOf(game, goalieIds) {
  const kept = game.timeline.filter((entry) => !goalieIds.includes(entry.goalieId));
  const { clock, ...starter } = kept.find(isGoalieLine);
  return withTimeline(game, [starter, ...kept.filter((entry) => entry.id !== starter.id)]);
}
