import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const PULSE_GAP_MS = 110;

// These Android effects need no permission and exist on every version. They differ little, so
// the number of pulses tells them apart.
const pulses = (effect, times) => async () => {
  for (let pulse = 0; pulse < times; pulse += 1) {
    if (pulse > 0) await new Promise((resolve) => setTimeout(resolve, PULSE_GAP_MS));
    await Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics[effect]);
  }
};

const HAPTICS = Platform.select({
  ios: {
    save: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    goal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
    undo: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
    other: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  },
  android: {
    save: pulses('Long_Press', 1),
    goal: pulses('Long_Press', 3),
    undo: pulses('Context_Click', 2),
    other: pulses('Virtual_Key', 1),
  },
  default: {},
});

/** A phone that cannot vibrate must still record the tap, so failures are dropped. */
export const playHaptic = (kind) => HAPTICS[kind]?.().catch(() => {});
