import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

/**
 * While Live Game covers the tabs they hear of no change, so a tap costs the same however long
 * the lists behind it are. They catch up on the next move of the stack. `freezeOnBlur` would not do:
 * it stops their rendering, but their selectors would still sort every game on every tap.
 */
export function PausedDuringGame({ navigation, children }) {
  const store = useStore();
  const pausingStore = useMemo(
    () => ({
      ...store,
      subscribe(listener) {
        const notify = () => navigation.getState().routes.at(-1).name !== 'LiveGame' && listener();
        const stops = [store.subscribe(notify), navigation.addListener('state', notify)];
        return () => stops.forEach((stop) => stop());
      },
    }),
    [store, navigation],
  );
  return <Provider store={pausingStore}>{children}</Provider>;
}
