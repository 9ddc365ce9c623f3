import { dequal } from 'dequal/lite';
import {
  changeGoalies,
  idsOf,
  mergeInGame,
  patchGame,
  withGoalies,
  withoutBlanks,
} from '../lacrosse';
import { gameValueName } from './storedValues';

// A change is plain data. The same change is applied to Redux and to storage, and can wait in
// memory after a failed write. It names only what it alters, so it never carries a stale copy.

/** Adds a record or replaces the one with its id. A new event goes last unless given a position. */
export const putChange = (kind, record, position) => ({ op: 'put', kind, record, position });

export const removeChange = (kind, record) => ({ op: 'remove', kind, record });

/** Sets some fields of a record; a blank one is removed. */
export const patchChange = (kind, id, fields) => ({ op: 'patch', kind, record: { ...fields, id } });

/** Puts goalies on a game and takes others off: `{ added, removed }`. */
export const goaliesChange = (id, edit) => ({ op: 'goalies', kind: 'games', record: { id }, edit });

/** Joins two teams or goalies within a game: `{ kind, fromId, intoId }`. */
export const mergeChange = (id, edit) => ({ op: 'merge', kind: 'games', record: { id }, edit });

/** The changes that turn one state of a game into another. */
export function changesBetween(game, next) {
  // Every undo comes through here, and a Map of ids is quicker to build than an object.
  const before = new Map(game.events.map((event) => [event.id, event]));
  const kept = idsOf(next.events);
  const { events, goalieIds, updatedAt, ...fields } = { ...game, ...next };
  const changed = Object.keys(fields).filter((field) => !dequal(game[field], next[field]));
  const removed = game.goalieIds.filter((id) => !next.goalieIds.includes(id));
  // A play that goes last is given no position, so that it follows another tab's plays too.
  const positionOf = (index) => (index < next.events.length - 1 ? index : undefined);
  return [
    ...game.events.filter(({ id }) => !kept.has(id)).map((event) => removeChange('events', event)),
    ...next.events.flatMap((event, index) =>
      dequal(event, before.get(event.id)) ? [] : [putChange('events', event, positionOf(index))],
    ),
    ...changed.map((field) => patchChange('games', game.id, { [field]: next[field] })),
    ...(removed.length > 0 ? [goaliesChange(game.id, { added: [], removed })] : []),
  ];
}

/** The id of the game that a change touches, if any. */
export function gameIdOf({ kind, record }) {
  if (kind === 'events') return record.gameId;
  return kind === 'games' ? record.id : undefined;
}

/** The name of the stored value that a change touches. */
export function valueNameOf(change) {
  const gameId = gameIdOf(change);
  return gameId ? gameValueName(gameId) : change.kind;
}

function changeEvents(game, { op, record, position = game.events.length }) {
  const events = [...game.events];
  const index = events.findIndex((event) => event.id === record.id);
  if (op === 'remove') return { ...game, events: events.filter((_, other) => other !== index) };
  if (index >= 0) events[index] = record;
  else events.splice(position, 0, record);
  return withGoalies({ ...game, events }, [record.goalieId]);
}

const GAME_CHANGES = {
  patch: (game, { record }) => patchGame(game, record),
  goalies: (game, { edit }) => changeGoalies(game, edit),
  merge: (game, { edit }) => mergeInGame(game, edit),
};

/** A game, which holds its events, after a change. Null when there is no such game any more. */
export function changeGame(game, change) {
  const { op, kind, record } = change;
  if (kind === 'games' && op === 'put') {
    return { ...record, events: record.events ?? game?.events ?? [] };
  }
  if (!game) return null;
  return kind === 'events' ? changeEvents(game, change) : GAME_CHANGES[op](game, change);
}

/** A list of teams, goalies, seasons or preferences after some changes. */
export function changeList(list, changes) {
  const records = new Map(list.map((record) => [record.id, record]));
  for (const { op, kind, record } of changes) {
    const before = records.get(record.id);
    if (op === 'remove') records.delete(record.id);
    else if (op === 'put') records.set(record.id, record);
    // The preferences begin with the first choice. A patch brings no other record back.
    else if (before || kind === 'preferences') {
      records.set(record.id, withoutBlanks({ ...before, ...record }));
    }
  }
  return [...records.values()];
}
