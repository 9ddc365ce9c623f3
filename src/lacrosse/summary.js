import { strings } from '../strings';
import { formatDay } from './dates';
import { formatPeriods, periodsInCage, playedIn } from './periods';
import { goalieName, teamName } from './roster';
import { formatPercent, formatScore, goalieStats, statsOf } from './stats';

const statLine = (stats) =>
  strings.summary.line({ ...stats, savePct: formatPercent(stats.savePct) });

/** One game, short enough for a text message. */
export function buildSummary(game, names) {
  const goalieIds = game.goalieIds.filter((id) => playedIn(game, id));
  const goalieLines = goalieIds.map((id) => {
    const periods = formatPeriods(periodsInCage(game, id));
    const who = periods ? `${goalieName(names, id)} (${periods})` : goalieName(names, id);
    return `${who}: ${statLine(goalieStats(game, id))}`;
  });
  const lines = [
    `${teamName(names, game.teamId)} ${formatScore(game)} ${teamName(names, game.opponentId)}`,
    [strings.summary.final, formatDay(game.startedAt), game.location].filter(Boolean).join(' · '),
    '',
    ...goalieLines,
    ...(goalieIds.length > 1
      ? [`${strings.summary.total}: ${statLine(statsOf(game.events))}`]
      : []),
  ];
  return `${lines.join('\n')}\n`;
}
