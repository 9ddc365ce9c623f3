import { strings } from '../strings';
import { nameKey } from './filters';

// A roster here is `{ teams, goalies, seasons }`, each an object of records by id. A name can be
// missing only while a damaged stored value is waiting for the user's decision.
export const teamName = (roster, id) => roster.teams[id]?.name ?? strings.common.unknownTeam;
export const goalieName = (roster, id) => roster.goalies[id]?.name ?? strings.common.unknownGoalie;
export const seasonLabel = (roster, id) => roster.seasons[id]?.label ?? '';

export const appearsIn = (game, id) =>
  game.teamId === id || game.opponentId === id || game.goalieIds.includes(id);

/** The saved opponent that a typed name stands for, preferring one that is not archived. */
export function opponentNamed(teams, name) {
  const key = nameKey(name);
  const matches = teams.filter((team) => team.kind === 'opponent' && nameKey(team.name) === key);
  return matches.find((team) => !team.archived) ?? matches[0];
}

/** The seasons to store so that `activeId`, or none, is the only active one. */
export const withOnlyActive = (seasons, activeId) =>
  seasons.map((season) => ({ ...season, active: season.id === activeId }));
