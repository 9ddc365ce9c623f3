import { pickable } from '../../components';
import {
  selectGame,
  selectGames,
  selectGoalies,
  selectOwnTeams,
  selectSeasons,
  selectTeamName,
} from '../../redux';

const BLANKS = { opponentId: '', opponentName: '', location: '', seasonId: '', notes: '' };

/** A new game is like the last one, less whoever has been archived since. */
function likeLastGame(state) {
  const [last] = selectGames(state);
  const teamIds = pickable(selectOwnTeams(state)).map((team) => team.id);
  const rosterIds = pickable(selectGoalies(state)).map((goalie) => goalie.id);
  const returning = last?.goalieIds.filter((id) => rosterIds.includes(id)) ?? [];
  const goalieIds = rosterIds.length === 1 ? rosterIds : returning;
  // If the wrong goalie was started, the first play gets corrected and the switch does not.
  const lastStarter = (last?.events[0] ?? last?.switches?.[0])?.goalieId;
  return {
    teamId: teamIds.includes(last?.teamId) ? last.teamId : (teamIds[0] ?? ''),
    startedAt: new Date().toISOString(),
    location: last?.location ?? '',
    seasonId: selectSeasons(state).find((season) => season.active)?.id ?? '',
    homeAway: last?.homeAway ?? 'home',
    goalieIds,
    activeGoalieId: goalieIds.includes(lastStarter) ? lastStarter : (goalieIds[0] ?? ''),
  };
}

export function startingValues(state, gameId) {
  if (!gameId) return { ...BLANKS, ...likeLastGame(state) };
  const { events, switches, ...game } = selectGame(state, gameId);
  return { ...BLANKS, ...game, opponentName: selectTeamName(state, game.opponentId) };
}
