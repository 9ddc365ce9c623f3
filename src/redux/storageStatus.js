import { createAction } from '@reduxjs/toolkit';
import { changesQueued, gameDeleted, queuedChangesStored, recordsLoaded } from './actions';

/** With the cause, in words for the user. */
export const loadFailed = createAction('storage/loadFailed');

/** `{ stage: 'retrying' | 'stalled', cause, isFull }`. */
export const writeFailed = createAction('storage/writeFailed');

// `waiting` holds live steps, oldest first, and `trouble` the failed write that keeps them there.
const IN_STEP = { loadFailure: null, damaged: [], waiting: [], trouble: null };

function keepWaiting(state, isStillWaiting) {
  const waiting = state.waiting.filter(isStillWaiting);
  return { ...state, waiting, trouble: waiting.length > 0 ? state.trouble : null };
}

/** How Redux stands against storage: what could not be read, and what is not written yet. */
export function storageReducer(state = IN_STEP, { type, payload }) {
  switch (type) {
    case loadFailed.type:
      return { ...state, loadFailure: payload };
    case writeFailed.type:
      return { ...state, trouble: payload };
    case recordsLoaded.type:
      return keepWaiting({ ...state, loadFailure: null, damaged: payload.damaged }, ({ gameId }) =>
        payload.games.some((game) => game.id === gameId),
      );
    case changesQueued.type:
      return { ...state, waiting: [...state.waiting, payload] };
    case queuedChangesStored.type: {
      let toDrop = payload.count;
      return keepWaiting(state, ({ gameId }) => gameId !== payload.gameId || toDrop-- <= 0);
    }
    case gameDeleted.type:
      return keepWaiting(state, ({ gameId }) => gameId !== payload);
    default:
      return state;
  }
}
