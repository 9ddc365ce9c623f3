import { LIMITS } from '../lacrosse';
import { strings } from '../strings';
import { problemShown } from './messagesSlice';

/** A play that is not in the timeline yet. When the game is full, this says so and gives null. */
export function newPlay({ game, dispatch, newId }, type) {
  if (game.tapOrder.length >= LIMITS.eventsPerGame) {
    const body = strings.limits.eventsPerGame(LIMITS.eventsPerGame);
    dispatch(problemShown({ title: strings.live.gameFull, body }));
    return null;
  }
  return {
    id: newId(),
    gameId: game.id,
    createdAt: new Date().toISOString(),
    type,
  };
}
