import { pickable } from '../../components';
import { filterGames, starterOf, toDay } from '../../lacrosse';
import {
  selectGame,
  selectGames,
  selectGoalies,
  selectOwnTeams,
  selectSeasons,
  selectTeamName,
} from '../../redux';

const periodValues = (game) => ({
  periodFormat: game?.periodFormat ?? '',
  periodMinutes: String(game?.periodMinutes ?? ''),
});

/** The goalies and periods of a team's last game, less whoever has been archived since. */
export function likeLastGameOf(state, teamId) {
  const last = selectGames(state).find((game) => game.teamId === teamId);
  const roster = pickable(selectGoalies(state));
  const onTeam = roster.filter((goalie) => goalie.teamId === teamId);
  const onlyChoice = [onTeam, roster].find((goalies) => goalies.length === 1) ?? [];
  const returning = last?.goalieIds.filter((id) => roster.some((goalie) => goalie.id === id)) ?? [];
  const goalieIds = returning.length > 0 ? returning : onlyChoice.map((goalie) => goalie.id);
  const starterId = last && starterOf(last);
  return {
    goalieIds,
    activeGoalieId: goalieIds.includes(starterId) ? starterId : (goalieIds[0] ?? ''),
    ...periodValues(last),
  };
}

/** The location of another game on the same day, since a tournament stays in one place. */
export function locationOn(state, iso) {
  const day = toDay(iso);
  const sameDay = filterGames(selectGames(state), { from: day, to: day });
  return (day && sameDay.find((game) => game.location)?.location) ?? '';
}

function newGameValues(state) {
  const [last] = selectGames(state);
  const teamIds = pickable(selectOwnTeams(state)).map((team) => team.id);
  const teamId = teamIds.includes(last?.teamId) ? last.teamId : (teamIds[0] ?? '');
  const startedAt = new Date().toISOString();
  return {
    teamId,
    opponentId: '',
    opponentName: '',
    startedAt,
    location: locationOn(state, startedAt),
    seasonId: selectSeasons(state).find((season) => season.active)?.id ?? '',
    homeAway: last?.homeAway ?? 'home',
    notes: '',
    ...likeLastGameOf(state, teamId),
  };
}

function savedGameValues(state, game) {
  return {
    teamId: game.teamId,
    opponentId: game.opponentId,
    opponentName: selectTeamName(state, game.opponentId),
    startedAt: game.startedAt,
    location: game.location ?? '',
    seasonId: game.seasonId ?? '',
    homeAway: game.homeAway,
    notes: game.notes ?? '',
    goalieIds: game.goalieIds,
    activeGoalieId: starterOf(game),
    ...periodValues(game),
  };
}

export const startingValues = (state, gameId) =>
  gameId ? savedGameValues(state, selectGame(state, gameId)) : newGameValues(state);
