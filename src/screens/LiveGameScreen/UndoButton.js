import { Icon, Row } from '../../components';
import { LIMITS, playLabel } from '../../lacrosse';
import { selectGoalieName, selectIsAtUndoLimit, undoPlay } from '../../redux';
import { strings } from '../../strings';
import { themedStyles, useColors } from '../../theme';
import { playHaptic } from './haptics';
import { useLiveAction, useLiveGame, useLiveGameAtOnce } from './liveGame';
import { LiveButton, LiveText } from './parts';

function whyNoUndo(game, state) {
  if (game.events.length === 0) return strings.live.nothingToUndo;
  return selectIsAtUndoLimit(state, game.id) ? strings.live.undoLimit(LIMITS.undosInARow) : null;
}

/** What Undo would take, or why it can't. */
function nextUndo(game, state) {
  const reason = whyNoUndo(game, state);
  if (reason) return { what: reason };
  const { type, goalieId } = game.events.at(-1);
  const goalie = goalieId === game.activeGoalieId ? undefined : selectGoalieName(state, goalieId);
  return { what: playLabel(type), goalie };
}

export function UndoButton() {
  const styles = useStyles();
  const colors = useColors();
  const act = useLiveAction();
  // At once, or an Undo straight after the first play would meet a disabled button.
  const isEnabled = !useLiveGameAtOnce(whyNoUndo);
  const { what, goalie } = useLiveGame(nextUndo);
  const ink = isEnabled ? colors.control.ink : colors.caption;
  return (
    <LiveButton
      label={`${strings.live.undo} ${strings.live.undoWhat(what, goalie)}`}
      fill={isEnabled ? colors.control.fill : undefined}
      disabled={!isEnabled}
      onPress={() => act(undoPlay) && playHaptic('undo')}
      style={styles.button}
    >
      <Row style={styles.title}>
        <Icon name="undo-variant" size={16} color={ink} />
        <LiveText size={15} color={ink}>
          {strings.live.undo}
        </LiveText>
      </Row>
      <LiveText plain centred size={12} lines={goalie ? 1 : 2} color={ink} style={styles.what}>
        {what}
      </LiveText>
      {goalie && (
        <LiveText plain size={12} color={ink} style={styles.what}>
          {goalie}
        </LiveText>
      )}
    </LiveButton>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { width: 109, paddingHorizontal: 2, borderWidth: 1, borderColor: colors.fieldBorder },
  title: { gap: 3 },
  what: { maxWidth: '100%' },
}));
