import { recoverRoster, UserError } from '../lacrosse';
import { explainFailure, gameIdIn, isGameValue, putChange } from '../storage';
import { strings } from '../strings';
import { everythingDeleted, recordsLoaded, stepsStored } from './actions';
import { noteShown, problemShown } from './messagesSlice';
import { attempt, storeChanges, whileBusy } from './saving';
import { selectAllRecords, selectGame } from './selectors';
import {
  damageGone,
  describeValues,
  loadFailed,
  selectHeldValues,
  selectLoadFailure,
  selectMissingValues,
  selectWaitingSteps,
  valueNameOfStep,
} from './storageStatusSlice';

/** The action that says what storage holds, or why it could not be read. */
export const readStorage = ({ load }) =>
  load().then(recordsLoaded, (error) => loadFailed(explainFailure(error)));

/** Redux's copy of a stored value. */
function copyOf(state, name) {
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

/** Writes Redux's copy, waiting steps and all, over each damaged value that it has one of. */
export const storeHeldCopies = () => (dispatch, getState) =>
  dispatch(
    attempt(strings.storage.notSaved, async (operations) => {
      for (const name of selectHeldValues(getState())) {
        const state = getState();
        const steps = selectWaitingSteps(state).filter((step) => valueNameOfStep(step) === name);
        await operations.overwrite(name, copyOf(state, name));
        dispatch(steps.length > 0 ? stepsStored(steps) : damageGone(name));
      }
    }),
  );

/** For work that would go wrong without a sight of every value that `matters`. */
export function refuseWhileMissing(state, matters) {
  const missing = selectMissingValues(state).filter(matters);
  if (missing.length > 0)
    throw new UserError(strings.storage.needsMissing(describeValues(missing)));
}

/** Gives up on the unreadable values. Games whose roster was in one get "Team 1" and "Goalie 1". */
export const discardDamaged = () => async (dispatch, getState) => {
  const discarded = await dispatch(
    attempt(strings.storage.notDeleted, async (operations) => {
      for (const name of selectMissingValues(getState())) await operations.removeValue(name);
    }),
  );
  await dispatch(reload());
  if (!discarded) return;
  await dispatch(
    storeChanges((state) =>
      Object.entries(recoverRoster({ ...selectAllRecords(state), events: [] })).flatMap(
        ([kind, records]) => records.map((record) => putChange(kind, record)),
      ),
    ),
  );
};

export const deleteEverything = () =>
  whileBusy(strings.settings.deleting, (dispatch, getState, { files }) =>
    dispatch(
      attempt(strings.storage.notDeleted, async (operations) => {
        files.deleteExports();
        const isErased = await operations.clear();
        dispatch(everythingDeleted());
        if (isErased) dispatch(noteShown(strings.settings.deleted));
        else dispatch(problemShown(strings.settings.notErased));
      }),
    ),
  );
