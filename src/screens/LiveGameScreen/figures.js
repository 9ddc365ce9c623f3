import {
  activeGoalieOf,
  formatPercent,
  formatScore,
  gameStats,
  goalieStats,
  oncePerRecord,
} from '../../lacrosse';

// Many parts of the screen read these on every change of the store, so each is worked out once.

export const activeStats = oncePerRecord((game) => goalieStats(game, activeGoalieOf(game)));

export const scoreText = oncePerRecord(formatScore);

/** The game's save %, once someone other than the active goalie has faced a shot. */
export const sharedSavePct = oncePerRecord((game) => {
  const whole = gameStats(game);
  return whole.shots > activeStats(game).shots ? formatPercent(whole.savePct) : null;
});
