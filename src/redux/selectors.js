import { createSelector } from '@reduxjs/toolkit';
import {
  rosterNames,
  usesRecord,
  compareText,
  gamesNotBackedUp,
  goalieName,
  isOwnTeam,
  nameKey,
  namesakeGroups,
  oldestFirst,
  teamName,
} from '../lacrosse';
import { isGameValue } from '../storage';
import { goaliesSlice, seasonsSlice, teamsSlice } from './rosterSlices';
import { selectMissingValues } from './storageStatusSlice';

const byName = (records) =>
  [...records].sort((a, b) => compareText(nameKey(a.name), nameKey(b.name)));

export const selectTeams = createSelector([teamsSlice.selectors.selectAll], byName);
export const selectOwnTeams = createSelector([selectTeams], (teams) => teams.filter(isOwnTeam));
export const selectOpponents = createSelector([selectTeams], (teams) =>
  teams.filter((team) => !isOwnTeam(team)),
);
export const selectGoalies = createSelector([goaliesSlice.selectors.selectAll], byName);
export const selectSeasons = createSelector([seasonsSlice.selectors.selectAll], (seasons) =>
  [...seasons].sort((a, b) => compareText(b.startDate, a.startDate)),
);

/** A team, goalie or season. */
export const selectRecord = (state, kind, id) => state[kind].entities[id];

export const selectNames = createSelector(
  [selectTeams, selectGoalies, selectSeasons],
  (teams, goalies, seasons) => rosterNames({ teams, goalies, seasons }),
);
export const selectTeamName = (state, id) => teamName(selectNames(state), id);
export const selectGoalieName = (state, id) => goalieName(selectNames(state), id);

const selectRecordsWithNamesakes = createSelector(
  [selectTeams, selectGoalies, selectSeasons],
  (...lists) => new Set(lists.flatMap(namesakeGroups).flat()),
);
export const selectHasNamesake = (state, record) => selectRecordsWithNamesakes(state).has(record);

/** The names that the last import brought a second record of, until one is merged or renamed. */
export const selectImportedNamesakes = createSelector(
  [(state) => state.messages.namesakes, selectRecordsWithNamesakes],
  (ids, records) =>
    [...records].filter(({ id }) => ids.includes(id)).map(({ name, label }) => name ?? label),
);

export const selectGame = (state, gameId) => state.games[gameId];

/** Newest first. */
export const selectGames = createSelector([(state) => state.games], (games) =>
  oldestFirst(Object.values(games)).reverse(),
);

const selectIsInAGame = (state, kind, id) =>
  selectGames(state).some((game) => usesRecord(game, kind, id));

export const selectGameCount = (state, kind, id) =>
  selectGames(state).filter((game) => usesRecord(game, kind, id)).length;

/** A game that can't be read may use any record. */
export const selectMayBeInAGame = (state, kind, id) =>
  selectMissingValues(state).some(isGameValue) || selectIsInAGame(state, kind, id);

export const selectPreferences = (state) => state.preferences;

export const selectGamesNotBackedUp = createSelector(
  [selectGames, (state) => state.preferences.lastBackupAt],
  gamesNotBackedUp,
);

/** Everything a backup holds, in stored order. */
export const selectAllRecords = (state) => ({
  teams: teamsSlice.selectors.selectAll(state),
  goalies: goaliesSlice.selectors.selectAll(state),
  seasons: seasonsSlice.selectors.selectAll(state),
  games: Object.values(state.games),
  preferences: state.preferences,
});
