import { dequal } from 'dequal/lite';
import {
  indexOfEntry,
  mergeInGame,
  patchGame,
  playOf,
  withGoalieList,
  withoutBlanks,
  withoutPlay,
  withPlayTapped,
  withTimeline,
} from '../lacrosse';
import { spliceBetween, withSplice } from './splices';
import { gameValueName } from './storedValues';

// A change is plain data. The same change is applied to Redux and to storage, and can wait in
// memory after a failed write. It names only what it alters, so it never carries a stale copy.

/** Adds a record or replaces the one with its id. A new event goes at the end of its game's timeline. */
export const putChange = (kind, record) => ({ op: 'put', kind, record });

export const removeChange = (kind, record) => ({ op: 'remove', kind, record });

/** Sets some fields of a record; a blank one is removed. */
export const patchChange = (kind, id, fields) => ({ op: 'patch', kind, record: { ...fields, id } });

const gameChange = (op) => (id, edit) => ({ op, kind: 'games', record: { id }, edit });

/** Puts goalies on a game and takes others off: `{ added, removed }`. */
export const goaliesChange = gameChange('goalies');

/** Joins two teams or goalies within a game: `{ kind, fromId, intoId }`. */
export const mergeChange = gameChange('merge');

/** Replaces a run of entries in each of a game's two lists: `{ timeline, tapOrder }`. */
const timelineChange = gameChange('timeline');

/** The changes that turn one state of a game into another. */
export function changesBetween(game, next) {
  const { timeline, tapOrder, goalieIds, updatedAt, ...fields } = { ...game, ...next };
  const changed = Object.keys(fields).filter((field) => !dequal(game[field], next[field]));
  const removed = game.goalieIds.filter((id) => !goalieIds.includes(id));
  return [
    timelineChange(game.id, {
      timeline: spliceBetween(game.timeline, timeline),
      tapOrder: spliceBetween(game.tapOrder, tapOrder),
    }),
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

function changeEvents(game, { op, record }) {
  if (op === 'remove') return withoutPlay(game, record.id);
  if (indexOfEntry(game, record.id) < 0) return withPlayTapped(game, record);
  return {
    ...game,
    timeline: game.timeline.map((entry) => (entry.id === record.id ? playOf(record) : entry)),
  };
}

const GAME_CHANGES = {
  patch: (game, { record }) => patchGame(game, record),
  goalies: (game, { edit }) => withGoalieList(game, edit),
  timeline: (game, { edit }) =>
    withTimeline(
      { ...game, tapOrder: withSplice(game.tapOrder, edit.tapOrder) },
      withSplice(game.timeline, edit.timeline),
    ),
  merge: (game, { edit }) => mergeInGame(game, edit),
};

/** A game, which holds its plays, after a change. Null when there is no such game any more. */
export function changeGame(game, change) {
  const { op, kind, record } = change;
  if (kind === 'games' && op === 'put') return record;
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
