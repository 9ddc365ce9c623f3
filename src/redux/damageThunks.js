import { recoverRoster } from '../lacrosse';
import { putChange } from '../storage';
import { strings } from '../strings';
import { stepsStored } from './actions';
import { copyOf, reload } from './loadThunks';
import { attempt, storeChanges } from './saving';
import { selectAllRecords } from './selectors';
import {
  damageGone,
  selectHeldValues,
  selectMissingValues,
  selectWaitingSteps,
  valueNameOfStep,
} from './storageStatusSlice';

// What the user can do about stored values that can't be read.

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
