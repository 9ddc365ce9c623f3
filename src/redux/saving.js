import { groupBy, UserError } from '../lacrosse';
import { explainFailure, isStoreFull } from '../storage';
import { strings } from '../strings';
import { changesQueued, changesStored, queuedChangesStored } from './actions';
import { problemShown } from './messagesSlice';
import { writeFailed } from './storageReducer';

// There are two ways to store. A live step shows at once and waits in Redux until it is written.
// Anything else is written first and shown after, so a failed form keeps what was typed.

const RETRY_DELAY_MS = 600;

/** Writes each game's waiting steps in order, one key a game. Returns the error if any failed. */
async function writeWaiting(dispatch, getState, database) {
  let failure = null;
  for (const [gameId, steps] of groupBy(getState().storage.waiting, (step) => step.gameId)) {
    try {
      await database.apply(steps.flatMap((step) => step.changes));
    } catch (error) {
      failure = error ?? new Error();
      continue;
    }
    dispatch(queuedChangesStored({ gameId, count: steps.length, toast: steps.at(-1).toast }));
  }
  return failure;
}

export const storeWaiting =
  () =>
  (dispatch, getState, { database, inOrder }) =>
    inOrder(async () => {
      const report = (stage, error) =>
        dispatch(writeFailed({ stage, cause: explainFailure(error), isFull: isStoreFull(error) }));

      let failure = await writeWaiting(dispatch, getState, database);
      if (failure && getState().storage.trouble?.stage !== 'stalled') {
        report('retrying', failure);
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
        failure = await writeWaiting(dispatch, getState, database);
      }
      if (failure) report('stalled', failure);
    });

export const queueLiveStep = (step) => (dispatch) => {
  dispatch(changesQueued(step));
  return dispatch(storeWaiting());
};

/** Runs `work` after every earlier write. Resolves to whether it worked, and shows why not. */
export const attempt =
  (failureTitle, work) =>
  async (dispatch, getState, { inOrder, database }) => {
    try {
      await inOrder(() => work(database));
      return true;
    } catch (error) {
      dispatch(problemShown({ title: failureTitle, body: explainFailure(error) }));
      return false;
    }
  };

/** Stores, all or nothing, the changes that `changesFor(state)` gives when its turn comes. */
export const storeChanges =
  (changesFor, failureTitle = strings.storage.notSaved) =>
  (dispatch, getState) =>
    dispatch(
      attempt(failureTitle, async (database) => {
        // A waiting step written later would undo a newer change to the same game.
        const failure = await writeWaiting(dispatch, getState, database);
        if (failure) throw new UserError(strings.storage.playsFirst(explainFailure(failure)));
        const changes = changesFor(getState());
        await database.apply(changes);
        dispatch(changesStored({ changes }));
      }),
    );
