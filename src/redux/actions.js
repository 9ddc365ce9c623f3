import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';

// Actions that several slices answer.

/**
 * `{ teams, goalies, seasons, preferences, games, damaged, held, waitingChanges }`, replacing what
 * Redux holds.
 */
export const recordsLoaded = createAction('records/loaded');

/** `{ changes }` that are in storage already. */
export const changesStored = createAction('records/changesStored');

/** A step, applied at once and stored next: `{ changes }` to one value, and Live Game's own fields. */
export const stepQueued = createAction('records/stepQueued', prepareAutoBatched());

/** The queued steps that have reached storage. */
export const stepsStored = createAction('records/stepsStored');

export const gameDeleted = createAction('records/gameDeleted');

export const everythingDeleted = createAction('records/everythingDeleted');
