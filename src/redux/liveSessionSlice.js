import { createAction } from '@reduxjs/toolkit';
import { LIMITS } from '../lacrosse';
import { gameIdOf } from '../storage';
import { changesStored, recordsLoaded, stepQueued, stepsStored } from './actions';

/** What Live Game remembers of a game until the app closes. Each step replaces it whole. */
export const FRESH_SESSION = {
  undosInARow: 0,
  /** Newest last, each `{ game, undosInARow, isRemoval, toast }` as it was before a step. */
  waysBack: [],
  /** `{ type, at, repeats }`. */
  lastTap: null,
  /** The shot just recorded, which Where? places. */
  shotId: null,
  isCageOpen: false,
  /** The goalie whom a break offers to put in. */
  swapId: null,
};

export const toastCleared = createAction('live/toastCleared');

const cageToggled = createAction('live/cageToggled');

/** Does nothing unless the last play was a shot. */
export const toggleCage = (gameId, isCageOpen) => (dispatch, getState) =>
  selectSession(getState(), gameId).shotId && dispatch(cageToggled({ gameId, isCageOpen }));

/** With the game's id. What was offered on an earlier visit no longer has its toast to explain it. */
export const liveGameOpened = createAction('live/opened');

const withSession = (state, gameId, session) => ({
  ...state,
  sessions: { ...state.sessions, [gameId]: session },
});

/** A way back to a state from before someone else's change would undo that change too. */
const withoutOffers = (state, gameIds) =>
  gameIds
    .filter((id) => state.sessions[id])
    .reduce(
      (next, id) =>
        withSession(next, id, { ...FRESH_SESSION, undosInARow: state.sessions[id].undosInARow }),
      state,
    );

export function liveSessionReducer(state = { sessions: {}, toast: null }, { type, payload }) {
  switch (type) {
    case stepQueued.type:
      return payload.session ? withSession(state, payload.gameId, payload.session) : state;
    case stepsStored.type: {
      const { toast, gameId } = payload.at(-1);
      return gameId ? { ...state, toast: toast ? { ...toast, gameId } : null } : state;
    }
    case cageToggled.type: {
      const { gameId, isCageOpen } = payload;
      return withSession(state, gameId, { ...state.sessions[gameId], isCageOpen });
    }
    case toastCleared.type:
      return { ...state, toast: null };
    case liveGameOpened.type:
      return withoutOffers({ ...state, toast: null }, [payload]);
    case changesStored.type:
      return withoutOffers(state, payload.changes.map(gameIdOf));
    case recordsLoaded.type:
      return withoutOffers(state, Object.keys(state.sessions));
    default:
      return state;
  }
}

export const selectSession = ({ live }, gameId) => live.sessions[gameId] ?? FRESH_SESSION;
export const selectIsAtUndoLimit = (state, gameId) =>
  selectSession(state, gameId).undosInARow >= LIMITS.undosInARow;
export const selectToast = ({ live: { toast } }, gameId) =>
  toast?.gameId === gameId ? toast : null;
