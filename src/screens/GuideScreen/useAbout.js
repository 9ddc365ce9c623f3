import { useSelector } from 'react-redux';
import { gameStats, goalieStats } from '../../lacrosse';
import { selectGame } from '../../redux';

/**
 * `{ teamId, goalieId, savePct, shots }` of the game or the totals that the Guide was opened from, if
 * any. A game with no goalie named stands for the whole game.
 */
export function useAbout({ gameId, ...params }) {
  const game = useSelector((state) => selectGame(state, gameId));
  if (!game) return params;
  const { goalieId } = params;
  const { savePct, shots } = goalieId ? goalieStats(game, goalieId) : gameStats(game);
  return { teamId: game.teamId, goalieId, savePct, shots };
}
