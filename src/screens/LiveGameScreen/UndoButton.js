import { View } from 'react-native';
import { activeGoalieOf, eventsOf, isGoaliePlay, LIMITS, playLabel } from '../../lacrosse';
import { selectGoalieName, selectIsAtUndoLimit, undoPlay } from '../../redux';
import { strings } from '../../strings';
import { controlStyles } from './ControlButton';
import { playHaptic } from './haptics';
import { useLiveAction, useLiveGame } from './liveGame';
import { liveStyles, SELF_CONTAINED } from './liveStyles';
import { font, LiveText, Value } from './LiveText';
import { LiveButton } from './touch/LiveButton';

function whyNoUndo(game, state) {
  if (eventsOf(game).length === 0) return strings.live.nothingToUndo;
  return selectIsAtUndoLimit(state, game.id) ? strings.live.undoLimit(LIMITS.undosInARow) : null;
}

/** What Undo would take, or why it can't. */
function nextUndo(game, state) {
  const reason = whyNoUndo(game, state);
  if (reason) return reason;
  const play = eventsOf(game).at(-1);
  const isAnothers = isGoaliePlay(play) && play.goalieId !== activeGoalieOf(game);
  return strings.live.undoWhat(
    playLabel(play.type),
    isAnothers && selectGoalieName(state, play.goalieId),
  );
}

/** It has no label of its own: a screen reader reads its two lines. */
export function UndoButton() {
  const styles = useStyles();
  const act = useLiveAction();
  const isOff = useLiveGame((game, state) => whyNoUndo(game, state) !== null);
  return (
    <LiveButton
      disabled={isOff}
      onPress={() => act(undoPlay) && playHaptic('undo')}
      style={[styles.button, isOff && styles.off]}
    >
      <View style={styles.face}>
        <LiveText isLarge style={[styles.label, isOff && styles.offLabel]}>
          {strings.live.undo}
        </LiveText>
        <LiveText isLarge style={[styles.what, isOff && styles.offLabel]}>
          <Value of={nextUndo} />
        </LiveText>
      </View>
    </LiveButton>
  );
}

const useStyles = liveStyles((colors, sizes) => {
  const { control, ...shared } = controlStyles(colors);
  return {
    ...shared,
    button: { ...control, width: sizes.right },
    face: { ...SELF_CONTAINED, justifyContent: 'center', paddingHorizontal: 2 },
    what: {
      ...font(12, colors.control.ink, { plain: true, centered: true }),
      maxHeight: 28,
      overflow: 'hidden',
    },
  };
});
