import { createContext, useContext, useMemo } from 'react';
import {
  createSelectorHook,
  Provider,
  shallowEqual,
  useDispatch,
  useSelector,
  useStore,
} from 'react-redux';
import { selectGame } from '../../redux';
import { heardAfterFrame } from './heardAfterFrame';

const GameId = createContext(null);
const AfterFrame = createContext(null);

export function LiveGameProvider({ gameId, children }) {
  const store = useStore();
  const laterStore = useMemo(() => heardAfterFrame(store), [store]);
  return (
    <GameId value={gameId}>
      <Provider store={laterStore} context={AfterFrame}>
        {children}
      </Provider>
    </GameId>
  );
}

const gameHookOn = (useStoreSelector) =>
  function useGame(pick) {
    const gameId = useContext(GameId);
    return useStoreSelector((state) => pick(selectGame(state, gameId), state), shallowEqual);
  };

/** Subscribes to `pick(game, state)`, and re-renders when it changes, once the header is drawn. */
export const useLiveGame = gameHookOn(createSelectorHook(AfterFrame));

/** The same within the tap's own frame. Each use of it adds to how long a tap takes to show. */
export const useLiveGameAtOnce = gameHookOn(useSelector);

/** Gives `act(thunk, ...args)`, which dispatches a live step for this game. */
export function useLiveAction() {
  const gameId = useContext(GameId);
  const dispatch = useDispatch();
  return (thunk, ...args) => dispatch(thunk(gameId, ...args));
}
