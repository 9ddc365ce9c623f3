import { groupBy, UserError } from '../lacrosse';
import { DamagedError, explainFailure, isStoreFull, LateWriteError, valueNameOf } from '../storage';
import { strings } from '../strings';
import { changesStored, stepQueued, stepsStored } from './actions';
import { reload } from './loadThunks';
import { busyShown, noteShown, problemShown, selectMessages } from './messagesSlice';
import {
  damageFound,
  selectHasUnsavedSteps,
  selectWaitingSteps,
  selectWriteFailure,
  valueNameOfStep,
  writeFailed,
} from './storageStatusSlice';

// There are two ways to store. A step (a tap in Live Game, or a preference) shows at once and waits
// in Redux until it is written. Anything else is written first and shown after, so a failed form
// keeps what was typed.

const RETRY_DELAY_MS = 600;
const SLOW_WRITE_MS = 2000;
const PAINT_MS = 30;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function noteDamage(dispatch, error) {
  if (error instanceof DamagedError) dispatch(damageFound(error.valueName));
}

/** Writes each value's waiting steps in order. Gives the errors by value name. */
async function writeWaiting(dispatch, getState, operations) {
  const failures = new Map();
  for (const [name, steps] of groupBy(selectWaitingSteps(getState()), valueNameOfStep)) {
    try {
      await operations.apply(steps.flatMap((step) => step.changes));
    } catch (error) {
      noteDamage(dispatch, error);
      failures.set(name, error ?? new Error());
      continue;
    }
    dispatch(stepsStored(steps));
  }
  return failures;
}

/** Taps that pile up behind a slow write share one turn, instead of each waiting out its own. */
function writeInTurn(dispatch, getState, { database, nextWrite }) {
  nextWrite.current ??= database.inTurn(async (operations) => {
    nextWrite.current = null;
    const [error] = (await writeWaiting(dispatch, getState, operations)).values();
    return error;
  });
  return nextWrite.current;
}

export const storeWaiting = () => async (dispatch, getState, device) => {
  if (!selectHasUnsavedSteps(getState())) return;
  const report = (error, isRetrying) => {
    const cause = error instanceof DamagedError ? strings.storage.held : explainFailure(error);
    dispatch(writeFailed({ isRetrying, cause, isFull: isStoreFull(error) }));
  };
  const isStalled = () => selectWriteFailure(getState())?.isRetrying === false;
  const slow = setTimeout(
    () => isStalled() || report(new UserError(strings.storage.slow), false),
    SLOW_WRITE_MS,
  );

  let error = await writeInTurn(dispatch, getState, device);
  if (error && !isStalled()) {
    report(error, true);
    await pause(RETRY_DELAY_MS);
    error = await writeInTurn(dispatch, getState, device);
  }
  clearTimeout(slow);
  if (error) report(error, false);
};

export const queueStep = (step) => (dispatch) => {
  dispatch(stepQueued(step));
  return dispatch(storeWaiting());
};

/** Says that a write's result is not known yet, and shows what is stored once it answers. */
const followLateWrite =
  ({ answer, accept }) =>
  async (dispatch, getState, { database }) => {
    const { notKnown, answered } = strings.storage;
    dispatch(problemShown(notKnown));
    const hasLanded = await answer.then(
      () => true,
      () => false,
    );
    // These two turns are next to each other, so no write is based on what Redux showed before.
    if (hasLanded) database.inTurn(accept);
    await dispatch(reload());
    // A dialog that the user has closed stays closed, since a game may be under way by now.
    const isStillOpen = selectMessages(getState()).problem === notKnown;
    dispatch(isStillOpen ? problemShown(answered) : noteShown(answered.body));
  };

/** Runs `work(operations)` after every earlier write. Resolves to whether it worked, and shows why not. */
export const attempt =
  (failureTitle, work) =>
  async (dispatch, getState, { database }) => {
    try {
      await database.inTurn(work);
      return true;
    } catch (error) {
      noteDamage(dispatch, error);
      if (error instanceof LateWriteError) dispatch(followLateWrite(error));
      else dispatch(problemShown({ title: failureTitle, body: explainFailure(error) }));
      return false;
    }
  };

/** Stores, all or nothing, the changes that `changesFor(state)` gives when its turn comes. */
export const storeChanges =
  (changesFor, failureTitle = strings.storage.notSaved) =>
  (dispatch, getState) =>
    dispatch(
      attempt(failureTitle, async (operations) => {
        const failures = await writeWaiting(dispatch, getState, operations);
        const changes = changesFor(getState());
        // A waiting step written later would undo a newer change to the same value.
        const blocked = changes.map(valueNameOf).find((name) => failures.has(name));
        if (blocked) {
          throw new UserError(strings.storage.playsFirst(explainFailure(failures.get(blocked))));
        }
        await operations.apply(changes);
        dispatch(changesStored({ changes }));
      }),
    );

/** The id for a record that a form is about to add. */
export const newRecordId =
  () =>
  (dispatch, getState, { newId }) =>
    newId();

/** Covers the app with `message` while a thunk runs, so that nothing can be started meanwhile. */
export const whileBusy = (message, thunk) => async (dispatch) => {
  dispatch(busyShown(message));
  try {
    // The work may block the thread, so the message has to be drawn first.
    await pause(PAINT_MS);
    return await dispatch(thunk);
  } finally {
    dispatch(busyShown(null));
  }
};
