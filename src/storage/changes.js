import { withoutBlanks } from '../lacrosse';

// A change is plain data. The same change is applied to Redux and to storage, can wait in memory
// after a failed write, and does no harm when applied twice.

/** Adds a record or replaces the one with its id. A new event goes last unless given a position. */
export const putChange = (kind, record, position) => ({ op: 'put', kind, record, position });

export const removeChange = (kind, record) => ({ op: 'remove', kind, record });

/** Sets some fields of a game; a blank one is removed. */
export const patchingGame = (id, fields) => ({
  op: 'patch',
  kind: 'games',
  record: { ...fields, id },
});

/** The id of the game that a change touches, if any. */
export function gameIdOf({ kind, record }) {
  if (kind === 'events') return record.gameId;
  return kind === 'games' ? record.id : undefined;
}

function changeEvents(events, { op, record, position = events.length }) {
  if (op === 'remove') return events.filter((event) => event.id !== record.id);
  const changed = [...events];
  const existing = events.findIndex((event) => event.id === record.id);
  if (existing >= 0) changed[existing] = record;
  else changed.splice(position, 0, record);
  return changed;
}

/** A game, which holds its events, after a change. Null when there is no such game any more. */
export function changeGame(game, change) {
  const { op, kind, record } = change;
  if (kind === 'games' && op === 'put')
    return { ...record, events: record.events ?? game?.events ?? [] };
  if (!game || (kind === 'games' && op === 'remove')) return null;
  if (kind === 'games') return withoutBlanks({ ...game, ...record });
  return { ...game, events: changeEvents(game.events, change) };
}

/** A list of teams, goalies, seasons or preferences after some changes. */
export function changeList(list, changes) {
  const records = new Map(list.map((record) => [record.id, record]));
  for (const { op, record } of changes) {
    if (op === 'remove') records.delete(record.id);
    else records.set(record.id, record);
  }
  return [...records.values()];
}
