import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components';
import { playLabel } from '../../lacrosse';
import { selectToast, selectWriteFailure, toastCleared } from '../../redux';
import { strings } from '../../strings';
import { useColors } from '../../theme';
import { useLiveGame } from './liveGame';
import { LiveText } from './parts';

const PLAYS_SHOWN = 4;
const TOAST_MS = 3000;
const FADE_MS = 250;

/** Appears at full strength, since a glance cannot wait for a fade-in, and then fades out. */
function Toast({ toast }) {
  const dispatch = useDispatch();
  const { saveMark } = useColors();
  const opacity = useSharedValue(1);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    // An offer to put a play back stays until the next step.
    if (toast.offersPutBack) return undefined;
    const fade = setTimeout(() => opacity.set(withTiming(0, { duration: FADE_MS })), TOAST_MS);
    const end = setTimeout(() => dispatch(toastCleared()), TOAST_MS + FADE_MS);
    return () => {
      clearTimeout(fade);
      clearTimeout(end);
      opacity.set(1);
    };
  }, [toast, dispatch, opacity]);
  return (
    <Animated.View style={[styles.toast, fading]}>
      <Icon name="check-bold" size={14} color={saveMark} />
      <LiveText testID="toast" size={14} lines={2} color={saveMark} style={styles.toastText}>
        {toast.text}
      </LiveText>
    </Animated.View>
  );
}

function Trouble({ trouble: { headline, isRetrying, isFull } }) {
  const { error } = useColors();
  return (
    <View role="alert">
      <LiveText testID="toast" size={14} lines={2} color={error}>
        {headline}
      </LiveText>
      {!isRetrying && (
        <LiveText plain size={12} color={error}>
          {isFull ? strings.storage.fullInBrief : strings.storage.keepOpen}
        </LiveText>
      )}
    </View>
  );
}

function Headline() {
  const { caption } = useColors();
  // Inside an object the toast is compared by identity, so a second "Save" restarts its timer.
  const { toast, trouble } = useLiveGame((game, state) => ({
    toast: selectToast(state, game.id),
    trouble: selectWriteFailure(state),
  }));
  if (trouble) return <Trouble trouble={trouble} />;
  if (toast) return <Toast toast={toast} />;
  return (
    <LiveText plain size={12} color={caption}>
      {strings.live.latestPlays}
    </LiveText>
  );
}

function PlayNames() {
  const { text } = useColors();
  const { names, hasRoom } = useLiveGame((game, state) => ({
    names: game.events
      .slice(-PLAYS_SHOWN)
      .reverse()
      .map((event) => playLabel(event.type))
      .join(' · '),
    hasRoom: !selectToast(state, game.id) && !state.storage.writeFailure,
  }));
  return (
    <LiveText plain size={13} lines={hasRoom ? 2 : 1} color={text}>
      {names || strings.live.noPlays}
    </LiveText>
  );
}

/** The toast over the newest plays, newest first. */
export function LatestPlays() {
  return (
    <>
      <Headline />
      <PlayNames />
    </>
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  toastText: { flexShrink: 1 },
});
