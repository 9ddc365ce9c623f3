import { createContext, useContext } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectGame } from '../../redux';

export const GameIdContext = createContext(null);

/** Subscribes to `pick(game, state)`, re-rendering only when what it picks changes. */
export function useLiveGame(pick) {
  const gameId = useContext(GameIdContext);
  return useSelector((state) => pick(selectGame(state, gameId), state), shallowEqual);
}

/** Gives `act(thunk, ...args)`, which dispatches a live step for this game. */
export function useLiveAction() {
  const gameId = useContext(GameIdContext);
  const dispatch = useDispatch();
  return (thunk, ...args) => dispatch(thunk(gameId, ...args));
}
