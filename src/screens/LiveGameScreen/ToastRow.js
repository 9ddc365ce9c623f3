import { memo } from 'react';
import { Platform, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { remedyFor, useDoubleTapGuard } from '../../components';
import {
  toggleCage,
  selectGoalieName,
  selectSession,
  selectWriteFailure,
  stepBack,
  swapAtBreak,
} from '../../redux';
import { strings } from '../../strings';
import { ControlButton } from './ControlButton';
import { playHaptic } from './haptics';
import { selectIsCageOpen } from './LiveCage';
import { useLiveAction, useLiveGame } from './liveGame';
import { liveStyles, SELF_CONTAINED } from './liveStyles';
import { SPACE } from './sizes';
import { Toast } from './Toast';

function offerOf(game, state) {
  const failure = selectWriteFailure(state);
  if (failure && !failure.isRetrying) return failure.isDamaged ? 'storeCopy' : 'retry';
  const { waysBack, shotId, isCageOpen } = selectSession(state, game.id);
  if (waysBack.length > 0) return waysBack.at(-1).isRemoval ? 'putBack' : 'takeBack';
  if (!shotId) return null;
  return isCageOpen ? 'closeCage' : 'where';
}

const OfferButton = memo(function OfferButton({ offer }) {
  const styles = useStyles();
  const act = useLiveAction();
  const dispatch = useDispatch();
  const guardDoubleTap = useDoubleTapGuard();

  const back = (label, icon) => ({
    label,
    icon,
    onPress: () => act(stepBack) && playHaptic('other'),
  });
  const cage = (label, icon, isCageOpen) => ({
    label,
    icon,
    onPress() {
      if (act(toggleCage, isCageOpen)) guardDoubleTap();
    },
  });
  const remedy = (isDamaged) => {
    const { label, thunk } = remedyFor({ isDamaged });
    return { label, onPress: () => dispatch(thunk()) };
  };
  const button = {
    retry: () => remedy(false),
    storeCopy: () => remedy(true),
    putBack: () => back(strings.live.putBack, 'redo-variant'),
    takeBack: () => back(strings.live.takeBack, 'arrow-u-left-top'),
    where: () => cage(strings.placement.where, 'grid', true),
    closeCage: () => cage(strings.placement.skip, 'close', false),
  }[offer]();
  return <ControlButton {...button} style={styles.offer} />;
});

/**
 * What the last step offers. It has a place of its own, so that it never replaces another button.
 * Where? comes and goes with every other play, so it is hidden and not drawn anew.
 */
function Offer() {
  const styles = useStyles();
  const offer = useLiveGame(offerOf);
  return (
    <View style={offer ? styles.slot : styles.emptySlot}>
      <OfferButton offer={offer ?? 'where'} />
    </View>
  );
}

function swapName(game, state) {
  const { swapId } = selectSession(state, game.id);
  return swapId && !selectWriteFailure(state) ? selectGoalieName(state, swapId) : null;
}

export function ToastRow() {
  const styles = useStyles();
  const act = useLiveAction();
  const reliever = useLiveGame(swapName);
  const isCageOpen = useLiveGame(selectIsCageOpen);
  return (
    <View style={styles.row}>
      <View style={isCageOpen ? styles.besideCage : styles.toast}>
        <Toast isNarrow={isCageOpen || Boolean(reliever)} />
      </View>
      {reliever && (
        <ControlButton
          label={strings.live.putIn(reliever)}
          onPress={() => act(swapAtBreak) && playHaptic('other')}
          style={styles.swap}
        />
      )}
      <View style={styles.slotFrame}>
        <Offer />
      </View>
    </View>
  );
}

const useStyles = liveStyles((colors, sizes) => ({
  row: { height: sizes.toast, flexDirection: 'row', justifyContent: 'space-between', gap: SPACE },
  toast: { flex: 1, pointerEvents: 'none' },
  besideCage: { width: sizes.left, pointerEvents: 'none' },
  swap: { width: sizes.right },
  slotFrame: { width: sizes.right },
  slot: SELF_CONTAINED,
  emptySlot: {
    ...SELF_CONTAINED,
    ...Platform.select({ web: { visibility: 'hidden' }, default: { display: 'none' } }),
  },
  offer: { flex: 1 },
}));
