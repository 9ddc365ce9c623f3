import { UserError } from '../lacrosse';
import { explainFailure, gameIdIn, isGameValue } from '../storage';
import { strings } from '../strings';
import { recordsLoaded } from './actions';
import { selectAllRecords, selectGame } from './selectors';
import {
  describeValues,
  loadFailed,
  selectLoadFailure,
  selectMissingValues,
  selectWaitingSteps,
  valueNameOfStep,
} from './storageStatusSlice';

/** The action that says what storage holds, or why it could not be read. */
export const readStorage = ({ load }) =>
  load().then(recordsLoaded, (error) => loadFailed(explainFailure(error)));

/** Redux's copy of a stored value. */
export function copyOf(state, name) {
  if (isGameValue(name)) return selectGame(state, gameIdIn(name));
  return [selectAllRecords(state)[name]].flat();
}

/** What was read, with Redux's copy of each value that has become unreadable since the last read. */
function withHeldCopies(stored, state) {
  const wasRead = (name) => !selectLoadFailure(state) && !selectMissingValues(state).includes(name);
  const held = stored.damaged.filter((name) => wasRead(name) && copyOf(state, name));
  const lists = held.filter((name) => !isGameValue(name));
  return {
    ...stored,
    ...Object.fromEntries(lists.map((name) => [name, copyOf(state, name)])),
    games: [...stored.games, ...held.filter(isGameValue).map((name) => copyOf(state, name))],
    held,
    waitingChanges: selectWaitingSteps(state)
      .filter((step) => !held.includes(valueNameOfStep(step)))
      .flatMap((step) => step.changes),
  };
}

/** Reads storage again, keeping on top of it whatever only Redux has. */
export const reload =
  () =>
  (dispatch, getState, { database }) =>
    database.inTurn(async (operations) => {
      const action = await readStorage(operations);
      const isLoaded = recordsLoaded.match(action);
      dispatch(isLoaded ? recordsLoaded(withHeldCopies(action.payload, getState())) : action);
    });

/** For work that would go wrong without a sight of every value that `matters`. */
export function refuseWhileMissing(state, matters) {
  const missing = selectMissingValues(state).filter(matters);
  if (missing.length > 0)
    throw new UserError(strings.storage.needsMissing(describeValues(missing)));
}
