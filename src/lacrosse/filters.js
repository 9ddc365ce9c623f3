import { isLater, withinDays } from './dates';
import { nameKey } from './names';

/** The season filter's value for games in no season. No id can look like it. */
export const NO_SEASON = '(none)';

/** Filters combine; a blank one lets every game through. */
export function filterGames(games, { goalieId, opponentId, seasonId, from, to, location, status }) {
  const inRange = withinDays(from, to);
  const locationKey = location && nameKey(location);
  return games.filter(
    (game) =>
      (!goalieId || game.goalieIds.includes(goalieId)) &&
      (!opponentId || game.opponentId === opponentId) &&
      (!seasonId || (game.seasonId ?? NO_SEASON) === seasonId) &&
      (!status || game.status === status) &&
      (!locationKey || nameKey(game.location ?? '') === locationKey) &&
      inRange(game.startedAt),
  );
}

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
