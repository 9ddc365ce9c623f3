import { createSelector } from '@reduxjs/toolkit';
import {
  appearsIn,
  benchmarkFor,
  compareText,
  filterGames,
  goalieName,
  nameKey,
  NO_SEASON,
  oldestFirst,
  teamName,
  withoutBlanks,
} from '../lacrosse';
import { strings } from '../strings';
import { goaliesSlice, seasonsSlice, teamsSlice } from './rosterSlices';

const byName = (records) =>
  [...records].sort((a, b) => compareText(nameKey(a.name), nameKey(b.name)));

export const selectTeams = createSelector([teamsSlice.selectors.selectAll], byName);
const selectTeamsOfKind = (kind) =>
  createSelector([selectTeams], (teams) => teams.filter((team) => team.kind === kind));
export const selectOwnTeams = selectTeamsOfKind('own');
export const selectOpponents = selectTeamsOfKind('opponent');
export const selectGoalies = createSelector([goaliesSlice.selectors.selectAll], byName);
export const selectSeasons = createSelector([seasonsSlice.selectors.selectAll], (seasons) =>
  [...seasons].sort((a, b) => compareText(b.startDate, a.startDate)),
);

export const selectRoster = createSelector(
  [
    (state) => state.teams.entities,
    (state) => state.goalies.entities,
    (state) => state.seasons.entities,
  ],
  (teams, goalies, seasons) => ({ teams, goalies, seasons }),
);
export const selectTeamName = (state, id) => teamName(selectRoster(state), id);
export const selectGoalieName = (state, id) => goalieName(selectRoster(state), id);

export const selectGame = (state, gameId) => state.games[gameId];

/** Newest first. */
export const selectGames = createSelector([(state) => state.games], (games) =>
  oldestFirst(Object.values(games)).reverse(),
);

export const selectIsInAGame = (state, id) =>
  selectGames(state).some((game) => appearsIn(game, id));

export const selectPreferences = (state) => state.preferences;
export const selectBenchmark = (state) => benchmarkFor(state.preferences);

/** The remembered History filters, less any whose record is gone. */
export const selectFilters = createSelector(
  [(state) => state.preferences.lastFilters, selectRoster],
  ({ goalieId, opponentId, seasonId, ...others }, { teams, goalies, seasons }) =>
    withoutBlanks({
      ...others,
      goalieId: goalies[goalieId]?.id,
      opponentId: teams[opponentId]?.id,
      seasonId: seasonId === NO_SEASON ? seasonId : seasons[seasonId]?.id,
    }),
);

export const selectFilteredGames = createSelector([selectGames, selectFilters], filterGames);

/** Everything a backup holds, in stored order. */
export const selectAllRecords = (state) => ({
  teams: teamsSlice.selectors.selectAll(state),
  goalies: goaliesSlice.selectors.selectAll(state),
  seasons: seasonsSlice.selectors.selectAll(state),
  games: Object.values(state.games),
  preferences: state.preferences,
});

/** What to say while a failed write has left taps only in memory, or null. */
export const selectWriteTrouble = createSelector(
  [(state) => state.storage.trouble, (state) => state.storage.waiting.length],
  (trouble, waiting) => {
    if (!trouble) return null;
    const isStalled = trouble.stage === 'stalled';
    const headline = isStalled ? strings.storage.waiting(waiting) : strings.storage.retrying;
    return { ...trouble, isStalled, headline };
  },
);
