import { useSelector } from 'react-redux';
import { activeGoalieOf, goalieStats } from '../../lacrosse';
import { selectGame } from '../../redux';

/** `{ teamId, goalieId, savePct }` of the game or trend that the Guide was opened from, if any. */
export function useAbout({ gameId, ...params }) {
  const game = useSelector((state) => selectGame(state, gameId));
  if (!game) return params;
  const goalieId = params.goalieId ?? activeGoalieOf(game);
  return { teamId: game.teamId, goalieId, savePct: goalieStats(game, goalieId).savePct };
}
