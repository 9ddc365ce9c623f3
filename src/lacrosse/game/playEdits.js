import { withoutBlanks } from '../records';
import { isShot } from '../stats/eventTypes';
import { fieldsForScore, scoreOf } from './score';
import { stintFrom, stintsOf } from './stints';
import { withLineAtBreak } from './timeEdits';
import {
  findEntry,
  indexOfEntry,
  playOf,
  timelineOf,
  withEntryAt,
  withEntryFields,
  withEntryMoved,
  withoutEntry,
} from './timeline';

// Each edit takes a game and gives the game after it.

/**
 * Where a play belongs that came just before the play `beforeId`, or else last in a `period`. That
 * is before any goalie who went in at the next break.
 */
export function indexOfPlace(game, { beforeId, period }) {
  if (beforeId) return indexOfEntry(game, beforeId);
  const later = stintsOf(game).find(({ start }) => start.period > period)?.line;
  const index = timelineOf(game).findIndex((entry) => entry === later || entry.period > period);
  return index < 0 ? game.timeline.length : index;
}

/** Wherever a new play goes in the timeline, it is the next one that Undo takes. */
export const withPlayAt = (game, index, event) => ({
  ...withEntryAt(game, index, playOf(event)),
  tapOrder: [...game.tapOrder, event.id],
});

/** A tap shows that the game has gone on, so a time that was given for its end is asked for again. */
export function withPlayTapped(game, event) {
  const next = withPlayAt(game, game.timeline.length, event);
  return game.ending ? { ...next, ending: { period: game.ending.period } } : next;
}

/**
 * A score that was set to the scoreboard's already counts the goals that were missed or tapped
 * wrongly. So a fix that brings the taps closer to that score leaves the score as it is.
 */
function keepingScoreboard(game, next) {
  if (!game.untappedGoals && !game.untappedGoalsAgainst) return next;
  const kept = fieldsForScore(next, scoreOf(game));
  const closer = ['untappedGoals', 'untappedGoalsAgainst'].filter(
    (field) => Math.abs(kept[field] ?? 0) < Math.abs(game[field]),
  );
  return withoutBlanks({
    ...next,
    ...Object.fromEntries(closer.map((field) => [field, kept[field]])),
  });
}

/** Once a period has lost its only play, a goalie line at its end would be read as at its start. */
function keepingBreak(game, next) {
  const slipped = stintsOf(game).find(({ line, start }) => {
    const now = start.period > line.period && stintFrom(next, line.id).start;
    return now.isAtBreak && now.period < start.period;
  });
  return slipped ? withLineAtBreak(next, slipped.line.id, slipped.start.period) : next;
}

export const withMissedPlay = (game, place, play) =>
  keepingScoreboard(game, withPlayAt(game, indexOfPlace(game, place), play));

export function withoutPlay(game, id) {
  const tapOrder = game.tapOrder.filter((other) => other !== id);
  return keepingScoreboard(game, keepingBreak(game, { ...withoutEntry(game, id), tapOrder }));
}

/** Sets the `type` or `placement` of a play. Only a shot keeps a placement. */
export function withCorrectedPlay(game, id, fields) {
  const play = playOf({ ...findEntry(game, id), ...fields });
  const placement = isShot(play) ? play.placement : null;
  return keepingScoreboard(game, withEntryFields(game, id, { ...play, placement }));
}

/** Moves one play to the end of a period, where it is the play of whoever was in the cage then. */
export const withPlayMovedTo = (game, id, period) =>
  keepingBreak(game, withEntryMoved(game, indexOfEntry(game, id), indexOfPlace(game, { period })));
