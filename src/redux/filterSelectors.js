import { createSelector } from '@reduxjs/toolkit';
import { filterGames, NO_SEASON, withoutBlanks } from '../lacrosse';
import { selectGames, selectNames } from './selectors';

/** The remembered History filters, less any whose record is gone. */
export const selectFilters = createSelector(
  [(state) => state.preferences.lastFilters, selectNames],
  ({ goalieId, opponentId, seasonId, ...others }, { teams, goalies, seasons }) =>
    withoutBlanks({
      ...others,
      goalieId: goalies[goalieId] && goalieId,
      opponentId: teams[opponentId] && opponentId,
      seasonId: seasonId === NO_SEASON || seasons[seasonId] ? seasonId : undefined,
    }),
);

export const selectFilteredGames = createSelector([selectGames, selectFilters], filterGames);
