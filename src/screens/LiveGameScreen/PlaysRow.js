import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon, remedyFor } from '../../components';
import { putPlayBack, selectSideline, selectToast, selectWriteFailure } from '../../redux';
import { strings } from '../../strings';
import { GAP, RADIUS, themedStyles, useColors } from '../../theme';
import { playHaptic } from './haptics';
import { LatestPlays } from './LatestPlays';
import { useLiveAction, useLiveGame } from './liveGame';
import { LiveButton, LiveText } from './parts';
import { PlaysSheet } from './PlaysSheet';
import { UndoButton } from './UndoButton';

function offerOf(game, state) {
  if (selectWriteFailure(state)?.isRetrying === false) return 'retry';
  const canPutBack =
    selectToast(state, game.id)?.offersPutBack && selectSideline(state, game.id).removed.length > 0;
  return canPutBack ? 'putBack' : 'allPlays';
}

/** The toast's button. It keeps its place and size whatever it offers, so nothing shifts. */
function OfferButton({ onOpenPlays }) {
  const act = useLiveAction();
  const dispatch = useDispatch();
  const colors = useColors();
  const remedy = useLiveGame(
    (game, state) => selectWriteFailure(state) && remedyFor(selectWriteFailure(state)),
  );
  const { label, icon, tone, onPress } = {
    retry: {
      label: remedy?.label,
      icon: 'refresh',
      tone: colors.plays.goal,
      onPress: () => dispatch(remedy.thunk()),
    },
    putBack: {
      label: strings.live.putBack,
      icon: 'redo-variant',
      tone: colors.chosen,
      onPress: () => act(putPlayBack) && playHaptic('other'),
    },
    allPlays: {
      label: strings.live.allPlays,
      icon: 'format-list-bulleted',
      tone: colors.control,
      onPress: onOpenPlays,
    },
  }[useLiveGame(offerOf)];
  return (
    <LiveButton label={label} fill={tone.fill} onPress={onPress} style={useStyles().offer}>
      <Icon name={icon} size={20} color={tone.ink} />
      <LiveText size={12} color={tone.ink}>
        {label}
      </LiveText>
    </LiveButton>
  );
}

export function PlaysRow() {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <LiveButton
          label={strings.live.latestPlays}
          onPress={open}
          testID="latest-plays"
          style={styles.latest}
        >
          <LatestPlays />
        </LiveButton>
        <OfferButton onOpenPlays={open} />
      </View>
      <UndoButton />
      {isOpen && <PlaysSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GAP, height: 56 },
  card: { flex: 1, flexDirection: 'row', borderRadius: RADIUS, backgroundColor: colors.card },
  latest: { flex: 1, alignItems: 'stretch', paddingLeft: 10, paddingRight: 2 },
  offer: { width: 60 },
}));
