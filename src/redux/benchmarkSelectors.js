import { benchmarkFor, isBenchmarkChosen } from '../lacrosse';
import { selectRecord } from './selectors';

export const selectBenchmark = (state, teamId) =>
  benchmarkFor(selectRecord(state, 'teams', teamId), state.preferences);
export const selectIsBenchmarkChosen = (state, teamId) =>
  isBenchmarkChosen(selectRecord(state, 'teams', teamId), state.preferences);

/** The team's benchmark, or undefined until the user has chosen one. */
export const selectChosenBenchmark = (state, teamId) =>
  selectIsBenchmarkChosen(state, teamId) ? selectBenchmark(state, teamId) : undefined;
