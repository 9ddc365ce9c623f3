import { strings } from '../../strings';
import { formatDay, isLater, withinDays } from '../dates';
import { nameKey } from '../roster/names';
import { goalieName, seasonLabel, teamName } from '../roster/roster';
import { isFinal } from '../game/status';
import { playedIn } from '../game/stints';

/** The season filter's value for games in no season. No id can look like it. */
export const NO_SEASON = '(none)';

/** Filters combine; a blank one lets every game through. A goalie's are the games she played in. */
export function filterGames(games, { goalieId, opponentId, seasonId, from, to, location, status }) {
  const inRange = withinDays(from, to);
  const locationKey = location && nameKey(location);
  return games.filter(
    (game) =>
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
  { goalieId, opponentId, seasonId, from, to, location, status },
  names,
) =>
  [
    goalieId && goalieName(names, goalieId),
    opponentId && strings.common.against(teamName(names, opponentId)),
    seasonId === NO_SEASON ? strings.common.noSeason : seasonLabel(names, seasonId),
    (from || to) && strings.common.days(from && formatDay(from), to && formatDay(to)),
    location,
    strings.common.statuses[status],
  ].filter(Boolean);

export const countFilters = ({ from, to, ...others }) =>
  [from || to, ...Object.values(others)].filter(Boolean).length;

export const compareText = (a, b) => Number(a > b) - Number(a < b);

const compareStarts = ({ startedAt: a }, { startedAt: b }) =>
  Number(isLater(a, b)) - Number(isLater(b, a));

export const oldestFirst = (games) =>
  [...games].sort((a, b) => compareStarts(a, b) || compareText(a.id, b.id));

export function distinctLocations(games) {
  const locations = games.map((game) => game.location).filter(Boolean);
  return [...new Map(locations.map((location) => [nameKey(location), location])).values()].sort();
}
