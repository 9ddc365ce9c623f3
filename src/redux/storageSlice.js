import { createSlice } from '@reduxjs/toolkit';
import { changesQueued, gameDeleted, queuedChangesStored, recordsLoaded } from './actions';

function keepWaiting(state, isStillWaiting) {
  state.waiting = state.waiting.filter(isStillWaiting);
  if (state.waiting.length === 0) state.trouble = null;
}

/** How Redux stands against storage: what could not be read, and what is not written yet. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    loadFailure: null,
    damaged: [],
    // Live steps, oldest first.
    waiting: [],
    // After a failed write: `{ stage: 'retrying' | 'stalled', cause, isFull }`.
    trouble: null,
  },
  reducers: {
    loadFailed: (state, { payload }) => {
      state.loadFailure = payload;
    },
    writeFailed: (state, { payload }) => {
      state.trouble = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsLoaded, (state, { payload }) => {
        state.loadFailure = null;
        state.damaged = payload.damaged;
        keepWaiting(state, ({ gameId }) => payload.games.some((game) => game.id === gameId));
      })
      .addCase(changesQueued, (state, { payload }) => {
        state.waiting.push(payload);
      })
      .addCase(queuedChangesStored, (state, { payload }) => {
        let toDrop = payload.count;
        keepWaiting(state, ({ gameId }) => gameId !== payload.gameId || toDrop-- <= 0);
      })
      .addCase(gameDeleted, (state, { payload }) => {
        keepWaiting(state, ({ gameId }) => gameId !== payload);
      }),
});

export const { loadFailed, writeFailed } = storageSlice.actions;
