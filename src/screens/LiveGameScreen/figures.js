import { lruMemoize } from '@reduxjs/toolkit';
import { formatPercent, formatScore, goalieStats, statsOf } from '../../lacrosse';

// Many parts of the screen read these on every change of the store, so each is worked out once.

export const activeStats = lruMemoize((game) => goalieStats(game, game.activeGoalieId));

export const scoreText = lruMemoize(formatScore);

/** The game's save %, once someone other than the active goalie has faced a shot. */
export const sharedSavePct = lruMemoize((game) => {
  const whole = statsOf(game.events);
  return whole.shots > activeStats(game).shots ? formatPercent(whole.savePct) : null;
});
