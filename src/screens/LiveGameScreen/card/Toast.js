import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { shallowEqual, useDispatch } from 'react-redux';
import { describePlace, EVENT_TYPES, eventsOf, playLabel } from '../../../lacrosse';
import { selectNames, selectToast, selectWriteFailure, toastCleared } from '../../../redux';
import { strings } from '../../../strings';
import { useLiveGame } from '../liveGame';
import { Message } from './Message';

const TOAST_MS = 3000;
const FADE_MS = 250;

const NO_PLAYS = {
  icon: 'gesture-tap',
  text: strings.live.noPlays,
  caption: strings.live.firstHint,
};

function lastPlayWords(game, state) {
  const play = eventsOf(game).at(-1);
  if (!play) return NO_PLAYS;
  const caption = strings.live.lastPlay(describePlace(game, play, selectNames(state)));
  return { icon: EVENT_TYPES[play.type].icon, text: playLabel(play.type), caption };
}

function LastPlay({ offerCount }) {
  const words = useLiveGame(lastPlayWords, shallowEqual);
  return <Message look="idle" testID="last-play" offerCount={offerCount} {...words} />;
}

/** It is mounted only for the fade, so that a tap starts no animation. */
function Fade({ children }) {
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

function failureWords({ headline, isRetrying, isFull, isDamaged }) {
  const cause = isDamaged ? strings.storage.heldInBrief : strings.storage.keepOpen;
  const caption = isFull ? strings.storage.fullInBrief : cause;
  return { icon: 'alert', text: headline, caption: isRetrying ? undefined : caption };
}

/** What was just stored, or else why it was not. It fades to a quiet line about the last play. */
export function Toast({ offerCount }) {
  const toast = useLiveGame((game, state) => selectToast(state, game.id));
  const failure = useLiveGame((game, state) => selectWriteFailure(state));
  const [expired, setExpired] = useState(null);
  useEffect(() => {
    if (!toast || toast.stays) return undefined;
    const timer = setTimeout(() => setExpired(toast), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const shared = { testID: 'toast', offerCount };
  if (failure)
    return <Message look="failure" role="alert" {...shared} {...failureWords(failure)} />;
  if (!toast) return <LastPlay offerCount={offerCount} />;
  // It appears at full strength, since a glance cannot wait for a fade-in.
  const message = (
    <Message
      look={toast.type ?? 'notice'}
      icon={EVENT_TYPES[toast.type]?.icon}
      {...shared}
      {...toast}
    />
  );
  if (expired !== toast) return message;
  return (
    <>
      <LastPlay offerCount={offerCount} />
      <Fade>{message}</Fade>
    </>
  );
}

const styles = StyleSheet.create({ fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
