import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { selectHasUnsavedSteps, selectToast, selectWriteFailure } from '../../redux';
import { strings } from '../../strings';
import { activeStats } from './activeStats';
import { useLiveGame } from './liveGame';
import { SELF_CONTAINED } from './liveStyles';
import { Value } from './LiveText';

function announcement(game, state) {
  const failure = selectWriteFailure(state);
  if (failure) return failure.headline;
  const toast = selectToast(state, game.id);
  // During a write the toast still names the play before, while the save % already counts the new one.
  if (!toast || selectHasUnsavedSteps(state)) return '';
  const text = [toast.text, toast.detail].filter(Boolean).join('. ');
  return strings.live.announcement(text, activeStats(game).savePct);
}

function Spoken() {
  const message = useLiveGame(announcement);
  // The same words are said again for a new toast.
  const toast = useLiveGame((game, state) => selectToast(state, game.id));
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [toast, message]);
  return null;
}

/** Tells a screen reader of each stored play and the new save %. A browser needs a live region. */
export function Announcer() {
  if (Platform.OS !== 'web') return <Spoken />;
  return (
    <Text role="status" numberOfLines={1} style={styles.unseen}>
      <Value of={announcement} />
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { ...SELF_CONTAINED, width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
