import { createAction } from '@reduxjs/toolkit';

// Actions that several slices answer.

/** `{ teams, goalies, seasons, preferences, games, damaged }`, replacing what Redux holds. */
export const recordsLoaded = createAction('records/loaded');

/** `{ changes }` that are in storage already. */
export const changesStored = createAction('records/changesStored');

/** A live step, shown at once and stored next: `{ gameId, changes, toast, step }`. */
export const changesQueued = createAction('records/changesQueued');

/** `{ gameId, count, toast }`: that game's oldest `count` live steps are in storage. */
export const queuedChangesStored = createAction('records/queuedChangesStored');

export const gameDeleted = createAction('records/gameDeleted');

export const everythingDeleted = createAction('records/everythingDeleted');
