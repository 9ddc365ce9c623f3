import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import { EVENT_TYPE_IDS, EVENT_TYPES } from '../../lacrosse';
import { selectToast, selectWriteFailure, toastCleared } from '../../redux';
import { strings } from '../../strings';
import { iconCharacter, iconFont } from './iconText';
import { useLiveGame } from './liveGame';
import { liveStyles, playColors, SELF_CONTAINED, tile } from './liveStyles';
import { font } from './LiveText';
import { MARGIN } from './sizes';

const TOAST_MS = 3000;
const FADE_MS = 250;

/** Mounted only for the fade, so that a tap starts no animation. */
function Fade({ children }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withTiming(0, { duration: FADE_MS }));
    const timer = setTimeout(() => dispatch(toastCleared()), FADE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.fade, fading]}>{children}</Animated.View>;
}

function failureToast({ headline, isRetrying, isFull, isDamaged }) {
  const cause = isDamaged ? strings.storage.heldInBrief : strings.storage.keepOpen;
  const detail = isFull ? strings.storage.fullInBrief : cause;
  return { icon: 'alert', text: headline, detail: isRetrying ? undefined : detail };
}

/** Short of room, it drops the icon and shrinks. */
function Message({ message: { type, icon, text, detail }, isFailure, isNarrow }) {
  const styles = useStyles();
  const tone = isFailure ? 'warning' : (type ?? 'notice');
  const size = type && !detail && !isNarrow ? 'large' : 'small';
  const words = (
    <Text
      testID="toast"
      maxFontSizeMultiplier={1}
      numberOfLines={detail ? 1 : undefined}
      style={styles[`${tone}-${size}`]}
    >
      {text}
    </Text>
  );
  return (
    <View role={isFailure ? 'alert' : undefined} style={styles[tone]}>
      {!isNarrow && (
        <Text aria-hidden maxFontSizeMultiplier={1} style={styles[`${tone}-icon`]}>
          {iconCharacter(icon ?? EVENT_TYPES[type].icon)}
        </Text>
      )}
      {detail ? (
        <View style={styles.lines}>
          {words}
          <Text maxFontSizeMultiplier={1} numberOfLines={2} style={styles[`${tone}-detail`]}>
            {detail}
          </Text>
        </View>
      ) : (
        words
      )}
    </View>
  );
}

/** What was just stored, in the play's own color, or else why it was not. */
export function Toast({ isNarrow }) {
  const toast = useLiveGame((game, state) => selectToast(state, game.id));
  const failure = useLiveGame((game, state) => selectWriteFailure(state));
  const [expired, setExpired] = useState(null);
  useEffect(() => {
    if (!toast || toast.stays) return undefined;
    const timer = setTimeout(() => setExpired(toast), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (failure) return <Message isFailure message={failureToast(failure)} />;
  if (!toast) return null;
  // It appears at full strength, since a glance cannot wait for a fade-in.
  const message = <Message message={toast} isNarrow={isNarrow} />;
  return expired === toast ? <Fade>{message}</Fade> : message;
}

const useStyles = liveStyles((colors, sizes) => {
  const tones = [
    ...EVENT_TYPE_IDS.map((type) => [type, playColors(colors, type)]),
    ['notice', colors.notice],
    ['warning', colors.warning],
  ];
  const box = {
    ...SELF_CONTAINED,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    // It runs to the screen's edge with square corners, so that nobody takes it for a button.
    marginLeft: -MARGIN,
    paddingLeft: MARGIN + 2,
    paddingRight: 4,
    borderLeftWidth: 0,
  };
  // Every look is built here, so that a tap only picks one.
  const looks = tones.flatMap(([name, tone]) => [
    [name, { ...box, ...tile(tone) }],
    [`${name}-icon`, iconFont(EVENT_TYPES[name] ? 36 : 24, tone.ink)],
    [`${name}-large`, { ...font(sizes.toastText, tone.ink), flexShrink: 1 }],
    [`${name}-small`, { ...font(sizes.toastText * 0.7, tone.ink), flexShrink: 1 }],
    [`${name}-detail`, font(13, tone.ink, { plain: true })],
  ]);
  return { ...Object.fromEntries(looks), fade: { flex: 1 }, lines: { flex: 1 } };
});
