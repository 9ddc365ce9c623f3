import { createSlice } from '@reduxjs/toolkit';
import { changesQueued, queuedChangesStored } from './actions';

const FRESH = { undosInARow: 0, removed: [], lastTap: null };

// What each kind of live step does to a game's undo state.
const STEPS = {
  tap: (sideline, { tap }) => ({ ...FRESH, lastTap: tap }),
  remove: ({ undosInARow, removed }, { play }) => ({
    ...FRESH,
    undosInARow: undosInARow + Number(play.byUndo),
    removed: [...removed, play],
  }),
  putBack: ({ undosInARow, removed }) => ({
    ...FRESH,
    undosInARow: undosInARow - Number(removed.at(-1).byUndo),
    removed: removed.slice(0, -1),
  }),
};

/** What Live Game remembers until the app closes: undo runs per game, and the toast. */
export const sidelineSlice = createSlice({
  name: 'sideline',
  initialState: { games: {}, toast: null },
  reducers: {
    toastCleared: (state) => {
      state.toast = null;
    },
  },
  selectors: {
    selectSideline: (state, gameId) => state.games[gameId] ?? FRESH,
    selectToast: (state, gameId) => (state.toast?.gameId === gameId ? state.toast : null),
  },
  extraReducers: (builder) =>
    builder
      .addCase(changesQueued, (state, { payload: { gameId, step } }) => {
        if (step) state.games[gameId] = STEPS[step.kind](state.games[gameId] ?? FRESH, step);
      })
      .addCase(queuedChangesStored, (state, { payload: { gameId, toast } }) => {
        state.toast = toast ? { ...toast, gameId } : null;
      }),
});

export const { toastCleared } = sidelineSlice.actions;
export const { selectSideline, selectToast } = sidelineSlice.selectors;
