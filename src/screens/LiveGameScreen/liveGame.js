import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectGame } from '../../redux';

export const GameId = createContext(null);

/** Subscribes to `pick(game, state)`. Each use adds to a tap's work, and more so if it changes. */
export function useLiveGame(pick, isEqual) {
  const gameId = useContext(GameId);
  return useSelector((state) => pick(selectGame(state, gameId), state), isEqual);
}

/** Gives `act(thunk, ...args)`, which dispatches a step for this game. */
export function useLiveAction() {
  const gameId = useContext(GameId);
  const dispatch = useDispatch();
  return (thunk, ...args) => dispatch(thunk(gameId, ...args));
}
