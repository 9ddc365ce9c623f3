import { shotOf } from '../stats/eventTypes';
import { gameStats } from '../stats/stats';
import { isFinal } from './status';

// The score follows the taps. Where the scoreboard differs, `untappedGoals` (ours) and
// `untappedGoalsAgainst` hold the difference, and those goals are nobody's play.

export const MAX_GOALS = 4000;

export function scoreOf(game) {
  const { counts, goalsAgainst } = gameStats(game);
  return {
    team: counts.team_goal + (game.untappedGoals ?? 0),
    opponent: goalsAgainst + (game.untappedGoalsAgainst ?? 0),
  };
}

/** The fields that give a game this score. The opponent's never goes below the goals against. */
export function fieldsForScore(game, { team, opponent, isConfirmed = game.isScoreConfirmed }) {
  const { counts, goalsAgainst } = gameStats(game);
  return {
    isScoreConfirmed: (team === 0 && isConfirmed) || undefined,
    untappedGoals: Math.max(team, 0) - counts.team_goal || undefined,
    untappedGoalsAgainst: opponent > goalsAgainst ? opponent - goalsAgainst : undefined,
  };
}

const inFigures = ({ team, opponent }) => `${team}–${opponent}`;

export const formatScore = (game) => inFigures(scoreOf(game));

/** Many scorers never tap Team Goal, so our 0 is a score only once the scorer says that it is. */
export const isScoreKept = (game) => scoreOf(game).team > 0 || game.isScoreConfirmed === true;

/** 'won', 'lost' or 'tied' for a final game whose score was kept. Any other gives its status. */
export function outcomeOf(game) {
  if (!isFinal(game) || !isScoreKept(game)) return game.status;
  const { team, opponent } = scoreOf(game);
  if (team === opponent) return 'tied';
  return team > opponent ? 'won' : 'lost';
}

/** The score that each tapped goal made, such as "3–7", by the id of its play. */
export function runningScores(game) {
  const scores = new Map();
  const score = { team: 0, opponent: 0 };
  for (const entry of game.timeline) {
    if (entry.type === 'team_goal') score.team += 1;
    else if (shotOf(entry) === 'goal') score.opponent += 1;
    else continue;
    scores.set(entry.id, inFigures(score));
  }
  return scores;
}
