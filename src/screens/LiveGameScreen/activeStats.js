import { activeGoalieOf, goalieStats, oncePerRecord } from '../../lacrosse';

/** The stats of the goalie in the cage. Several parts read them on every change of the store. */
export const activeStats = oncePerRecord((game) => goalieStats(game, activeGoalieOf(game)));
