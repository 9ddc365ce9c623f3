import { strings } from '../../strings';
import { formatLongDay } from '../dates';
import { isInHalves, OVERTIME } from '../game/periods';
import { isolated } from '../roster/names';
import { goalieName, teamName } from '../roster/roster';
import { outcomeOf, scoreOf } from '../game/score';
import { formatPercent, gameStats, goalieStats } from '../stats/stats';
import { goaliesWhoPlayed, periodsInCage } from '../game/stints';

// Messages for someone who was not there and knows no abbreviation.

const shotsInWords = (stats) =>
  strings.summary.shots(stats.saves, stats.shots, formatPercent(stats.savePct));

function periodsInWords(game, goalieId) {
  const periods = periodsInCage(game, goalieId);
  const regulation = periods.filter((period) => period !== OVERTIME);
  return strings.summary.periods(regulation, isInHalves(game), periods.includes(OVERTIME));
}

/** One game: its result, then each goalie who played, or only `goalieId`. */
export function buildSummary(game, names, goalieId) {
  const played = goaliesWhoPlayed(game);
  const isShared = played.length > 1;
  const result = strings.summary.result({
    ...scoreOf(game),
    outcome: outcomeOf(game),
    teamName: isolated(teamName(names, game.teamId)),
    opponentName: isolated(teamName(names, game.opponentId)),
    day: formatLongDay(game.startedAt),
    location: isolated(game.location ?? ''),
  });
  const lines = (goalieId ? [goalieId] : played).map((id) =>
    strings.summary.goalie(
      isolated(goalieName(names, id)),
      isShared && periodsInWords(game, id),
      shotsInWords(goalieStats(game, id)),
    ),
  );
  const together =
    isShared && !goalieId ? [strings.summary.together(shotsInWords(gameStats(game)))] : [];
  return [result, ...lines, ...together].join('\n\n');
}

/** One goalie's `goalieTotals`. `span` says over what, as in "Spring 2026". */
export const buildSeasonSummary = ({ goalieId, gameCount, record, stats }, names, span) =>
  strings.summary.season({
    span,
    name: goalieName(names, goalieId),
    gameCount,
    shots: shotsInWords(stats),
    ...record,
  });
