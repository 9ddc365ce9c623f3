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

function lastPlayWords(game, state) {
  const play = eventsOf(game).at(-1);
  if (!play) return NO_PLAYS;
  const caption = strings.live.lastPlay(describePlace(game, play, selectNames(state)));
  return { icon: EVENT_TYPES[play.type].icon, text: playLabel(play.type), caption };
}

function failureMessage({ headline, isRetrying, isFull, isDamaged }) {
  const cause = isDamaged ? strings.storage.heldInBrief : strings.storage.keepOpen;
  const caption = isFull ? strings.storage.fullInBrief : cause;
  const words = { icon: 'alert', text: headline, caption: isRetrying ? undefined : caption };
  return { look: 'failure', role: 'alert', ...words };
}

const lookOf = ({ shot, tone }) => shot ?? (tone === 'lost' ? 'lost' : 'won');

const toastMessage = ({ type, icon = EVENT_TYPES[type].icon, text, detail, caption }) => ({
  look: type ? lookOf(EVENT_TYPES[type]) : 'notice',
  icon,
  text,
  detail,
  caption,
});

/** What was just stored, or else why it was not. It fades to a quiet line about the last play. */
export function Toast({ offerCount }) {
  const toast = useLiveGame((game, state) => selectToast(state, game.id));
  const [expired, setExpired] = useState(undefined);
  useEffect(() => {
    if (!toast || toast.stays) return undefined;
    const timer = setTimeout(() => setExpired(toast), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // One Message shows all three, so that a tap changes its words and builds nothing. A toast
  // appears at full strength, since a glance cannot wait for a fade-in.
  const message = useLiveGame((game, state) => {
    const failure = selectWriteFailure(state);
    if (failure) return failureMessage(failure);
    if (toast && toast !== expired) return toastMessage(toast);
    return { look: 'idle', testID: 'last-play', ...lastPlayWords(game, state) };
  }, shallowEqual);
  return (
    <>
      <Message offerCount={offerCount} {...message} />
      {toast === expired && message.look === 'idle' && (
        <Fade>
          <Message offerCount={offerCount} {...toastMessage(toast)} />
        </Fade>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
