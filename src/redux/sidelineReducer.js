import { createAction } from '@reduxjs/toolkit';
import { LIMITS } from '../lacrosse';
import { stepQueued, stepsStored } from './actions';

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

export const toastCleared = createAction('sideline/toastCleared');

/** What Live Game remembers until the app closes: undo runs per game, and the toast. */
export function sidelineReducer(state = { games: {}, toast: null }, { type, payload }) {
  switch (type) {
    case stepQueued.type: {
      const { gameId, step } = payload;
      if (!step) return state;
      const sideline = STEPS[step.kind](state.games[gameId] ?? FRESH, step);
      return { ...state, games: { ...state.games, [gameId]: sideline } };
    }
    case stepsStored.type: {
      const { toast, gameId } = payload.at(-1);
      return { ...state, toast: toast ? { ...toast, gameId } : null };
    }
    case toastCleared.type:
      return { ...state, toast: null };
    default:
      return state;
  }
}

export const selectSideline = ({ sideline }, gameId) => sideline.games[gameId] ?? FRESH;
export const selectIsAtUndoLimit = (state, gameId) =>
  selectSideline(state, gameId).undosInARow >= LIMITS.undosInARow;
export const selectToast = ({ sideline: { toast } }, gameId) =>
  toast?.gameId === gameId ? toast : null;
