import { isGoaliePlay } from '../stats/eventTypes';
import { withoutBlanks } from '../records';
import { inserted, timelineOf, withTimeline } from './timeline';

/**
 * A version 1 game has `switches`, which give only each change's period. The change goes before
 * the incoming goalie's first play there, or at the period's end if she has none.
 */
export function upgradedGame(stored) {
  if (!stored.switches) return stored;
  const { switches, ...game } = stored;
  if (game.goalieChanges) return game;
  let entries = timelineOf(game);
  let from = 0;
  for (const [number, { goalieId, period }] of switches.entries()) {
    const isAfterIt = (entry, index) =>
      index >= from &&
      (entry.period > period ||
        (entry.period === period && (number === 0 || entry.goalieId === goalieId)));
    const next = entries.findIndex(isAfterIt);
    const index = next < 0 ? entries.length : next;
    // Version 1 gave her the period if nobody else had a play in it.
    const isAnothers = (play) =>
      play.period === period && (isGoaliePlay(play) || play.goalieId !== goalieId);
    const atBreak = (number > 0 && !game.events.some(isAnothers)) || undefined;
    entries = inserted(entries, index, withoutBlanks({ goalieId, period, atBreak }));
    from = index + 1;
  }
  return withTimeline(game, entries);
}
