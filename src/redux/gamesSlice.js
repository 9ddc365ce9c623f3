import { byId } from '../lacrosse';
import { changeGame, gameIdOf } from '../storage';
import { stepQueued, changesStored, gameDeleted, recordsLoaded } from './actions';

function gamesAfter(games, changes) {
  const gameChanges = changes.filter(gameIdOf);
  if (gameChanges.length === 0) return games;
  const next = { ...games };
  for (const change of gameChanges) {
    const id = gameIdOf(change);
    const game = changeGame(next[id], change);
    if (game) next[id] = game;
  }
  return next;
}

/** Games by id, each holding its events. */
export function gamesReducer(games = {}, { type, payload }) {
  switch (type) {
    case recordsLoaded.type:
      return gamesAfter(byId(payload.games), payload.waitingChanges ?? []);
    case stepQueued.type:
    case changesStored.type:
      return gamesAfter(games, payload.changes);
    case gameDeleted.type: {
      const { [payload]: deleted, ...others } = games;
      return others;
    }
    default:
      return games;
  }
}
