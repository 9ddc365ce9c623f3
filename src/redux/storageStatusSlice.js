import { createAction, createSelector } from '@reduxjs/toolkit';
import { gameValueName, isGameValue, valueNameOf } from '../storage';
import { strings } from '../strings';
import { gameDeleted, recordsLoaded, stepQueued, stepsStored } from './actions';

// Where Redux and storage differ: what could not be read, and what is not written yet.

/** The payload is the cause, in words for the user. */
export const loadFailed = createAction('storage/loadFailed');

/** The payload is `{ isRetrying, cause, isFull }`. */
export const writeFailed = createAction('storage/writeFailed');

/** The payload is the name of a stored value that a write found unreadable. */
export const damageFound = createAction('storage/damageFound');

export const damageGone = createAction('storage/damageGone');

// Of the values that can't be read, Redux has a whole copy of the `held` ones and none of the
// `missing`. `waiting` holds steps, oldest first, and `writeFailure` is what keeps them there.
const IN_STEP = { loadFailure: null, missing: [], held: [], waiting: [], writeFailure: null };

export const valueNameOfStep = (step) => valueNameOf(step.changes[0]);

function keepWaiting(state, isStillWaiting) {
  const waiting = state.waiting.filter(isStillWaiting);
  return { ...state, waiting, writeFailure: waiting.length > 0 ? state.writeFailure : null };
}

const without = (names, name) =>
  names.includes(name) ? names.filter((other) => other !== name) : names;

const withoutDamage = (state, name) => ({
  ...state,
  missing: without(state.missing, name),
  held: without(state.held, name),
});

export function storageStatusReducer(state = IN_STEP, { type, payload }) {
  switch (type) {
    case loadFailed.type:
      return { ...state, loadFailure: payload };
    case writeFailed.type:
      return state.waiting.length > 0 ? { ...state, writeFailure: payload } : state;
    case recordsLoaded.type: {
      const { damaged, held = [], games } = payload;
      const missing = damaged.filter((name) => !held.includes(name));
      return keepWaiting(
        { ...state, loadFailure: null, missing, held },
        ({ gameId }) => !gameId || games.some((game) => game.id === gameId),
      );
    }
    case damageFound.type:
      // A missing value stays missing. Preferences are the exception, since the defaults and the
      // choices made since are enough to store in their place.
      if (state.missing.includes(payload) && payload !== 'preferences') return state;
      return { ...withoutDamage(state, payload), held: [...new Set([...state.held, payload])] };
    case damageGone.type:
      return withoutDamage(state, payload);
    case stepQueued.type:
      return { ...state, waiting: [...state.waiting, payload] };
    case stepsStored.type:
      return keepWaiting(
        withoutDamage(state, valueNameOfStep(payload[0])),
        (step) => !payload.includes(step),
      );
    case gameDeleted.type:
      return keepWaiting(
        withoutDamage(state, gameValueName(payload)),
        ({ gameId }) => gameId !== payload,
      );
    default:
      return state;
  }
}

export const selectLoadFailure = (state) => state.storage.loadFailure;
export const selectWaitingSteps = (state) => state.storage.waiting;
export const selectHasUnsavedSteps = (state) => state.storage.waiting.length > 0;
export const selectMissingValues = (state) => state.storage.missing;
export const selectHeldValues = (state) => state.storage.held;

/** Some stored values in words: "2 games, seasons". */
export function describeValues(names) {
  const lists = names.filter((name) => !isGameValue(name));
  return strings.storage.values(names.length - lists.length, lists);
}

const describeWriteFailure = createSelector(
  [(state) => state.storage.writeFailure, selectWaitingSteps, selectHeldValues],
  (failure, waiting, held) => ({
    ...failure,
    isDamaged: waiting.some((step) => held.includes(valueNameOfStep(step))),
    headline: failure.isRetrying
      ? strings.storage.retrying
      : strings.storage.waiting(waiting.length),
  }),
);

/** What to say while a failed or slow write has left taps only in memory, or null. */
export const selectWriteFailure = (state) =>
  state.storage.writeFailure && describeWriteFailure(state);
