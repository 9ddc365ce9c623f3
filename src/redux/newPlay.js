import { LIMITS } from '../lacrosse';
import { strings } from '../strings';
import { problemShown } from './messagesSlice';

/** Null, and a message, when the game is full. */
export function newPlay({ game, dispatch, newId }, type) {
  if (game.events.length >= LIMITS.eventsPerGame) {
    const body = strings.limits.eventsPerGame(LIMITS.eventsPerGame);
    dispatch(problemShown({ title: strings.live.gameFull, body }));
    return null;
  }
  return {
    id: newId(),
    gameId: game.id,
    goalieId: game.activeGoalieId,
    period: game.currentPeriod,
    createdAt: new Date().toISOString(),
    type,
  };
}
