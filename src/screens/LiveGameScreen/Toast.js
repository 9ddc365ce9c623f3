import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components';
import { EVENT_TYPE_IDS, EVENT_TYPES } from '../../lacrosse';
import { selectToast, selectWriteFailure, toastCleared } from '../../redux';
import { strings } from '../../strings';
import { useColors } from '../../theme';
import { useLiveGame } from './liveGame';
import { liveStyles, playColors, tile } from './liveStyles';
import { font, LiveText } from './LiveText';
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
  const colors = useColors();
  const tone = isFailure ? 'warning' : (type ?? 'notice');
  const { ink } = type ? playColors(colors, type) : colors[tone];
  const isLarge = type && !detail && !isNarrow;
  return (
    <View role={isFailure ? 'alert' : undefined} style={styles[tone]}>
      {!isNarrow && (
        <Icon name={icon ?? EVENT_TYPES[type].icon} size={isLarge ? 36 : 24} color={ink} />
      )}
      <View style={styles.words}>
        <LiveText
          isLarge
          testID="toast"
          numberOfLines={detail ? 1 : 3}
          style={[styles[`${tone}Ink`], isLarge ? styles.large : styles.small]}
        >
          {text}
        </LiveText>
        {detail && (
          <LiveText isLarge numberOfLines={2} style={[styles[`${tone}Ink`], styles.detail]}>
            {detail}
          </LiveText>
        )}
      </View>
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
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    // It runs to the screen's edge with square corners, so that nobody takes it for a button.
    marginLeft: -MARGIN,
    paddingLeft: MARGIN + 2,
    paddingRight: 4,
    borderLeftWidth: 0,
  };
  return {
    ...Object.fromEntries(tones.map(([name, tone]) => [name, { ...box, ...tile(tone) }])),
    ...Object.fromEntries(tones.map(([name, { ink }]) => [`${name}Ink`, { color: ink }])),
    fade: { flex: 1 },
    words: { flex: 1 },
    large: font(sizes.toastText),
    small: font(sizes.toastText * 0.7),
    detail: font(13, undefined, { plain: true }),
  };
});
