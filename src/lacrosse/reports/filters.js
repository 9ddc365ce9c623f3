import { strings } from '../../strings';
import { formatDay, withinDays } from '../dates';
import { compareTimes } from '../roster/changeTimes';
import { isolated, nameKey } from '../roster/names';
import { goalieName, seasonLabel, teamName } from '../roster/roster';
import { isFinal } from '../game/status';
import { playedIn } from '../game/stints';

/** The season filter's value for games in no season. No id can look like it. */
export const NO_SEASON = '(none)';

/**
 * The games that pass every filter. A blank filter lets all games through, and the goalie filter
 * passes the games that she played in.
 */
export function filterGames(games, filters) {
  const { teamId, goalieId, opponentId, seasonId, from, to, location, status } = filters;
  const inRange = withinDays(from, to);
  const locationKey = location && nameKey(location);
  return games.filter(
    (game) =>
      (!teamId || game.teamId === teamId) &&
      (!opponentId || game.opponentId === opponentId) &&
      (!seasonId || (game.seasonId ?? NO_SEASON) === seasonId) &&
      (!status || game.status === status) &&
      (!locationKey || nameKey(game.location ?? '') === locationKey) &&
      inRange(game.startedAt) &&
      (!goalieId || playedIn(game, goalieId)),
  );
}

/** The final games among those that match, oldest first. */
export const finalGames = (games, filters = {}) =>
  oldestFirst(filterGames(games, filters).filter(isFinal));

/** Filters in words, such as ["Sam", "Spring 2026", "From May 1, 2026"]. */
export const describeFilters = (
  { teamId, goalieId, opponentId, seasonId, from, to, location, status },
  names,
) =>
  [
    teamId && teamName(names, teamId),
    goalieId && goalieName(names, goalieId),
    opponentId && strings.common.against(teamName(names, opponentId)),
    seasonId === NO_SEASON ? strings.common.noSeason : seasonLabel(names, seasonId),
    (from || to) && strings.common.days(from && formatDay(from), to && formatDay(to)),
    location,
    strings.common.statuses[status],
  ]
    .filter(Boolean)
    .map(isolated);

export const countFilters = ({ from, to, ...others }) =>
  [from || to, ...Object.values(others)].filter(Boolean).length;

export const compareText = (a, b) => Number(a > b) - Number(a < b);

export const oldestFirst = (games) =>
  [...games].sort((a, b) => compareTimes(a.startedAt, b.startedAt) || compareText(a.id, b.id));

export function distinctLocations(games) {
  const locations = games.map((game) => game.location).filter(Boolean);
  return [...new Map(locations.map((location) => [nameKey(location), location])).values()].sort();
}
