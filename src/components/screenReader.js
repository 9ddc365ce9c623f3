import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Marks a button as the chosen one of several. A browser reads the first prop, a phone the second. */
export const chosenProps = (isChosen) => ({
  'aria-current': isChosen,
  accessibilityState: { selected: isChosen },
});

/**
 * Has VoiceOver say `text` when it appears or changes. Android and browsers do that for a live
 * region, which iOS does not have.
 */
export function useVoiceOver(text) {
  useEffect(() => {
    if (!text || Platform.OS !== 'ios') return;
    // Unless they are queued, each of a form's errors cuts off the one before it.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
