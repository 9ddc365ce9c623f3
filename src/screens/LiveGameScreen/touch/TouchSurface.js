import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { touchesOf, useIsCovered, useIsSecondHalf } from '../../../components';
import { SELF_CONTAINED } from '../liveStyles';
import { createFingers } from './fingers';
import { measureWithin } from './hostView';

export const Surface = createContext(null);

// Android sends every later finger to the view that the first one is on, wherever it lands.
const isMisdirected = ({ nativeEvent }) =>
  Platform.OS === 'android' && nativeEvent.touches.length > 1;

/**
 * Follows every finger for the LiveButtons inside it. It must fill the screen. If it `scrolls`, a
 * touch that scrolls it presses nothing.
 */
export function TouchSurface({ scrolls, style, children }) {
  const view = useRef(null);
  const scrolled = useRef(0);
  const [fingers] = useState(createFingers);
  const isSecondHalf = useIsSecondHalf();
  const isCovered = useIsCovered();
  const isInFront = useIsFocused() && !isCovered;

  // A scroll view that comes or goes with the window's height starts at the top.
  useEffect(() => {
    scrolled.current = 0;
  }, [scrolls]);

  const forButtons = useMemo(
    () => ({
      add: fingers.add,
      measure: (buttonView, report) =>
        measureWithin(view.current, buttonView, (box) =>
          report({ ...box, top: box.top - scrolled.current }),
        ),
      landOn(button, event) {
        if (isMisdirected(event)) return;
        // Fingers that land together are all listed in the event of each one's view.
        for (const touch of touchesOf(event)) {
          const isOwn = touch.target === event.nativeEvent.target;
          if (isOwn && !isSecondHalf(touch)) fingers.land(touch, button);
        }
      },
    }),
    [fingers, isSecondHalf],
  );

  const landMisdirected = (event) => {
    // Such a finger arrives here even if it landed on a sheet or a screen that lies over this one.
    if (!isMisdirected(event) || !isInFront) return;
    for (const touch of touchesOf(event)) if (!isSecondHalf(touch)) fingers.land(touch);
  };

  const lift = (event) => {
    // A browser would follow the touch with a click, which would press the button a second time.
    if (event.cancelable) event.preventDefault();
    touchesOf(event).forEach(fingers.lift);
  };

  const surface = (
    <View
      ref={view}
      collapsable={false}
      onTouchStart={landMisdirected}
      onTouchEnd={lift}
      onTouchCancel={(event) => touchesOf(event).forEach(fingers.cancel)}
      onPointerCancel={fingers.cancelAll}
      style={[!scrolls && styles.still, styles.surface, style]}
    >
      <Surface value={forButtons}>{children}</Surface>
    </View>
  );
  if (!scrolls) return surface;
  return (
    <ScrollView
      onScrollBeginDrag={fingers.cancelAll}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
    >
      {surface}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  surface: { userSelect: 'none' },
  // This stops a browser from taking a smeared tap for a scroll, or two fingers for a pinch.
  still: { ...SELF_CONTAINED, touchAction: 'none' },
});
