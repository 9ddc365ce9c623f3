import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { remedyFor, useDoubleTapGuard } from '../../components';
import {
  cageToggled,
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
import { liveStyles } from './liveStyles';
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

/** What the last step offers. It has a place of its own, so that it never replaces another button. */
function Offer() {
  const styles = useStyles();
  const act = useLiveAction();
  const dispatch = useDispatch();
  const guardDoubleTap = useDoubleTapGuard();
  const offer = useLiveGame(offerOf);
  if (!offer) return null;

  const back = (label, icon) => ({
    label,
    icon,
    onPress: () => act(stepBack) && playHaptic('other'),
  });
  const cage = (label, icon, isCageOpen) => ({
    label,
    icon,
    onPress() {
      act((gameId) => cageToggled({ gameId, isCageOpen }));
      guardDoubleTap();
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
      <View style={styles.slot}>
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
  slot: { width: sizes.right },
  offer: { flex: 1 },
}));
