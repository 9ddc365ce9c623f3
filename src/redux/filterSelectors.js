import { createSelector } from '@reduxjs/toolkit';
import { filterGames, NO_SEASON, withoutBlanks } from '../lacrosse';
import { selectGames, selectNames, selectOwnTeams } from './selectors';

/** With only one own team, no screen offers a choice of team or repeats its name. */
export const selectHasSeveralTeams = (state) => selectOwnTeams(state).length > 1;

/** The remembered History filters, without any that the filter sheet could no longer show. */
export const selectFilters = createSelector(
  [(state) => state.preferences.lastFilters, selectNames, selectHasSeveralTeams],
  ({ teamId, goalieId, opponentId, seasonId, ...others }, names, hasSeveralTeams) =>
    withoutBlanks({
      ...others,
      teamId: hasSeveralTeams && names.teams[teamId] ? teamId : undefined,
      goalieId: names.goalies[goalieId] && goalieId,
      opponentId: names.teams[opponentId] && opponentId,
      seasonId: seasonId === NO_SEASON || names.seasons[seasonId] ? seasonId : undefined,
    }),
);

export const selectFilteredGames = createSelector([selectGames, selectFilters], filterGames);
