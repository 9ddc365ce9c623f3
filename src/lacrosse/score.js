import { gameStats } from './stats';
import { isFinal } from './status';

/** `untappedGoals` are team goals that an imported game states but has no events for. */
export function scoreOf(game) {
  const { counts, goalsAgainst } = gameStats(game);
  return { team: counts.team_goal + (game.untappedGoals ?? 0), opponent: goalsAgainst };
}

export function formatScore(game) {
  const { team, opponent } = scoreOf(game);
  return `${team}–${opponent}`;
}

/** 'won', 'lost' or 'tied' for a final game, else 'in_progress'. */
export function outcomeOf(game) {
  if (!isFinal(game)) return game.status;
  const { team, opponent } = scoreOf(game);
  if (team === opponent) return 'tied';
  return team > opponent ? 'won' : 'lost';
}
