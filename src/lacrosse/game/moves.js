import { isGoaliePlay } from '../stats/eventTypes';
import { isGoalieLine, isPlay, shownTimelineOf, timelineOf } from './timeline';

// What an edit moves is worked out by comparing the game before it with the game after it, so the
// words of a choice or a toast can't drift from what the edit does.

function entriesWithAnother(field, game, next) {
  const before = new Map(timelineOf(game).map((entry) => [entry.id, entry[field]]));
  return shownTimelineOf(next).filter(
    ({ id, [field]: value }) => before.has(id) && before.get(id) !== value,
  );
}

/** The plays that go to another goalie. A Team Goal is nobody's, and so is never among them. */
export const playsReassigned = (game, next) =>
  entriesWithAnother('goalieId', game, next).filter(
    (entry) => isPlay(entry) && isGoaliePlay(entry),
  );

/** How many `plays` and goalie `lines` go to another period. */
export function countInOtherPeriod(game, next) {
  const moved = entriesWithAnother('period', game, next);
  return { plays: moved.filter(isPlay).length, lines: moved.filter(isGoalieLine).length };
}
