import { periodAfter } from './periods';
import {
  findEntry,
  indexOfEntry,
  indexOfPeriod,
  isPeriodLine,
  PERIOD_LINE,
  withEntryAt,
  withEntryMoved,
  withoutEntry,
} from './timeline';

// These edits add, move or remove one period line, so no play changes its goalie.

export const withNextPeriod = (game) => withEntryAt(game, game.timeline.length, PERIOD_LINE);

/** Leaves everything that was recorded in the current period in the one before it. */
export const withoutLastPeriod = (game) =>
  withoutEntry(game, game.timeline.findLast(isPeriodLine).id);

/** The next period began just before this play. */
export function withNextPeriodFrom(game, playId) {
  const index = indexOfEntry(game, playId);
  const line = indexOfPeriod(game, periodAfter(game, findEntry(game, playId).period));
  return line < 0 ? withEntryAt(game, index, PERIOD_LINE) : withEntryMoved(game, line, index);
}

/** The period before this play's lasted until just after it. */
export function withEarlierPeriodThrough(game, playId) {
  const line = indexOfPeriod(game, findEntry(game, playId).period);
  return withEntryMoved(game, line, indexOfEntry(game, playId) + 1);
}
