import { createAction } from '@reduxjs/toolkit';
import { LIMITS } from '../lacrosse';
import { gameIdOf } from '../storage';
import { changesStored, recordsLoaded, stepQueued, stepsStored } from './actions';

/** What Live Game remembers of a game until the app closes. Each step replaces it whole. */
export const FRESH_SESSION = {
  undosInARow: 0,
  /** Newest last, each `{ game, undosInARow, label, removedType }` from before a step. */
  waysBack: [],
  /** Where? gives its place to the way back from an undo or a fix. */
  offersWhere: true,
  isCageOpen: false,
  /** The latest taps, oldest first, if they look like one play. */
  repeatIds: null,
  /** The goalie whom a break offers to put in. */
  swapId: null,
  /** The goalie line that the last step offers to give a time. */
  untimedId: null,
};

export const toastCleared = createAction('live/toastCleared');

export const toggleCage = createAction('live/cageToggled', (gameId, isCageOpen) => ({
  payload: { gameId, isCageOpen },
}));

/** Takes the game's id. It ends the offers of an earlier visit, since their toast is gone. */
export const liveGameOpened = createAction('live/opened');

const withSession = (state, gameId, session) => ({
  ...state,
  sessions: { ...state.sessions, [gameId]: session },
});

/** A way back restores the whole game, so it would also undo a later edit, merge or import. */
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
    case toggleCage.type: {
      const { gameId, isCageOpen } = payload;
      return withSession(state, gameId, {
        ...FRESH_SESSION,
        ...state.sessions[gameId],
        isCageOpen,
      });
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
