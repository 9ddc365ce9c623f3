import { createContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SELF_CONTAINED } from '../liveStyles';
import { createFingers } from './fingers';

export const Fingers = createContext(null);

/** Takes every touch for the LiveButtons inside it. A touch that `scrolls` it presses nothing. */
export function TouchSurface({ scrolls, style, children }) {
  const [fingers] = useState(createFingers);
  const surface = (
    <View
      collapsable={false}
      onTouchStart={fingers.onTouchStart}
      onTouchEnd={fingers.onTouchEnd}
      onTouchCancel={fingers.onTouchCancel}
      onPointerCancel={fingers.cancelAll}
      style={[!scrolls && styles.still, styles.surface, style]}
    >
      <Fingers value={fingers}>{children}</Fingers>
    </View>
  );
  return scrolls ? (
    <ScrollView onScrollBeginDrag={fingers.cancelAll}>{surface}</ScrollView>
  ) : (
    surface
  );
}

const styles = StyleSheet.create({
  surface: { userSelect: 'none' },
  // Stops a browser from taking a smeared tap for a scroll, or two fingers for a pinch.
  still: { ...SELF_CONTAINED, touchAction: 'none' },
});
