import { describeMoment, hasTime, stintFrom } from '../lacrosse';

// What the toasts about goalie lines and period lines have in common.

export const GOALIE_ICON = 'swap-horizontal';
export const PERIOD_ICON = 'timer-outline';

/** When a goalie went in, in words, and her line's id if the toast should offer to give it a time. */
export function timeOfLine(game, lineId) {
  const start = stintFrom(game, lineId)?.start;
  if (!start) return { when: null, untimedId: null };
  const lacksTime = game.periodMinutes && !hasTime(start);
  return { when: describeMoment(game, start), untimedId: lacksTime ? lineId : null };
}
