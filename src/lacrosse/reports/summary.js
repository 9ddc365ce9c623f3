import { strings } from '../../strings';
import { formatLongDay } from '../dates';
import { isInHalves, OVERTIME } from '../game/periods';
import { isolated } from '../roster/names';
import { goalieName, teamName } from '../roster/roster';
import { outcomeOf, scoreOf } from '../game/score';
import { formatGaa, formatPercent, gameStats, goalieStats } from '../stats/stats';
import { goaliesWhoPlayed, periodsInCage } from '../game/stints';

// These messages are for someone who was not at the game, so they use no abbreviations.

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

/**
 * One goalie's totals as a recruiting profile gives them, a fact to a line. `span` says which games
 * they cover, as in "Spring 2026". Whatever is not known is left out.
 */
export function buildSeasonSummary(totals, names, { span, gradYear }) {
  const { goalieId, teamIds, gameCount, starts, record, stats, minutes } = totals;
  const words = strings.summary.profile;
  const teams = teamIds.map((id) => isolated(teamName(names, id)));
  const lines = [
    span || strings.trends.allGames,
    words.games(gameCount, starts),
    record && words.record(record, gameCount),
    words.shots(shotsInWords(stats)),
    // A scorer who taps only the shots has not said that there were no ground balls.
    stats.counts.ground_ball > 0 && words.groundBalls(stats.counts.ground_ball),
    minutes && words.minutes(minutes, formatGaa(minutes.gaa), gameCount),
  ];
  const who = words.who(isolated(goalieName(names, goalieId)), teams, gradYear);
  return `${who}\n\n${lines.filter(Boolean).join('\n')}`;
}
