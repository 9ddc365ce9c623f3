import { gameStats } from '../stats/stats';
import { isFinal } from './status';

// The score follows the taps. Where the scoreboard differs, `untappedGoals` (ours) and
// `untappedGoalsAgainst` hold the difference, and those goals are nobody's play.

export function scoreOf(game) {
  const { counts, goalsAgainst } = gameStats(game);
  return {
    team: counts.team_goal + (game.untappedGoals ?? 0),
    opponent: goalsAgainst + (game.untappedGoalsAgainst ?? 0),
  };
}

/** The fields that give a game this score. The opponent's never goes below the goals against. */
export function fieldsForScore(game, { team, opponent }) {
  const { counts, goalsAgainst } = gameStats(game);
  return {
    untappedGoals: Math.max(team, 0) - counts.team_goal || undefined,
    untappedGoalsAgainst: opponent > goalsAgainst ? opponent - goalsAgainst : undefined,
  };
}

export function formatScore(game) {
  const { team, opponent } = scoreOf(game);
  return `${team}–${opponent}`;
}

/** Many scorers never tap Team Goal, so our 0 is a score only once the scorer says that it is. */
export const isScoreKept = (game) => scoreOf(game).team > 0 || game.isScoreConfirmed === true;

/** 'won', 'lost' or 'tied' for a final game whose score was kept. Any other gives its status. */
export function outcomeOf(game) {
  if (!isFinal(game) || !isScoreKept(game)) return game.status;
  const { team, opponent } = scoreOf(game);
  if (team === opponent) return 'tied';
  return team > opponent ? 'won' : 'lost';
}
