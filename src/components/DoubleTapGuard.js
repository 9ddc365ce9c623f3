import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const WINDOW_MS = 400;
const REACH = 40;
// A change later than this after a tap was not made by it.
const CAUSE_MS = 1000;
// On a busy phone the second touch may still be queued when the window has passed.
const LEAST_MS = 50;

const Guard = createContext(() => {});

/** Gives a function to call when a screen, sheet or dialog has opened or closed. */
export const useDoubleTapGuard = () => useContext(Guard);

/** An unseen disc that takes the second touch. It stays until a finger that is on it lifts. */
function Shield({ spot, onDone }) {
  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (isHeld) return undefined;
    const left = Math.max(spot.at + WINDOW_MS - performance.now(), LEAST_MS);
    const timer = setTimeout(onDone, left);
    return () => clearTimeout(timer);
  }, [spot, isHeld, onDone]);
  return (
    <View
      aria-hidden
      testID="double-tap-shield"
      collapsable={false}
      onTouchStart={() => setHeld(true)}
      onTouchEnd={() => setHeld(false)}
      onTouchCancel={() => setHeld(false)}
      style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
    />
  );
}

/** Keeps the other half of a double tap from reaching whatever the first half uncovered. */
export function DoubleTapGuard({ children }) {
  const lastTap = useRef(null);
  const [spot, setSpot] = useState(null);
  const noteTap = ({ nativeEvent }) => {
    const { pageX: x, pageY: y } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
    lastTap.current = { x, y, at: performance.now() };
  };
  const raise = useCallback(() => {
    if (performance.now() - lastTap.current?.at < CAUSE_MS) setSpot(lastTap.current);
  }, []);
  const lower = useCallback(() => setSpot(null), []);
  return (
    <Guard value={raise}>
      <View style={styles.app} onTouchEndCapture={noteTap} onMouseUp={noteTap}>
        {children}
        {spot && <Shield spot={spot} onDone={lower} />}
      </View>
    </Guard>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, borderRadius: REACH },
});
