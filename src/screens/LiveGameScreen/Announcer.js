import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { selectToast, selectWriteFailure } from '../../redux';
import { strings } from '../../strings';
import { activeStats } from './figures';
import { useLiveGame } from './liveGame';

function nextAnnouncement(game, state) {
  const trouble = selectWriteFailure(state);
  const toast = selectToast(state, game.id);
  if (trouble) return { message: trouble.headline };
  // While a write is under way, the toast is still the last play's and the figure is the new one's.
  if (!toast || state.storage.waiting.length > 0) return { message: '' };
  return {
    toast,
    message: strings.live.announcement(toast.text, activeStats(game).savePct),
  };
}

/** Tells a screen reader of each stored play and the new save %. */
export function Announcer() {
  const { toast, message } = useLiveGame(nextAnnouncement);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [toast, message]);
  // In a browser that call does nothing, and a live region does the job.
  if (Platform.OS !== 'web') return null;
  return (
    <Text role="status" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
