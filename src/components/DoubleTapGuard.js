import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createTapLog } from './doubleTaps/tapLog';
import { shieldSpot, TapWatcher } from './doubleTaps/TapWatcher';

const TapLog = createContext(createTapLog());

/**
 * Gives a function to call when a tap has changed what lies under the finger, as a screen or a
 * sheet does. The second half of a double tap then does nothing.
 */
export function useDoubleTapGuard() {
  const taps = useContext(TapLog);
  return useCallback(() => {
    const tap = taps.guardLatest();
    if (tap) shieldSpot(tap);
  }, [taps]);
}

/** Gives `isSecondHalf(touch)`, for a part that reads touches by itself. */
export const useIsSecondHalf = () => useContext(TapLog).isSecondHalf;

export function DoubleTapGuard({ children }) {
  const [taps] = useState(createTapLog);
  return (
    <TapLog value={taps}>
      <TapWatcher taps={taps} style={styles.app}>
        {children}
      </TapWatcher>
    </TapLog>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, overflow: 'hidden' } });
