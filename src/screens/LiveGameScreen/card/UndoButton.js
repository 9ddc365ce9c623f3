import { View } from 'react-native';
import { Icon } from '../../../components';
import { activeGoalieOf, eventsOf, isGoaliePlay, LIMITS, playLabel } from '../../../lacrosse';
import { selectGoalieName, selectIsAtUndoLimit, undoPlay } from '../../../redux';
import { strings } from '../../../strings';
import { themedStyles, useColors } from '../../../theme';
import { playHaptic } from '../haptics';
import { useLiveAction, useLiveGame } from '../liveGame';
import { SELF_CONTAINED } from '../liveStyles';
import { FixedText, font, Value } from '../LiveText';
import { LiveButton } from '../touch/LiveButton';

function whyNoUndo(game, state) {
  if (eventsOf(game).length === 0) return strings.live.nothingToUndo;
  return selectIsAtUndoLimit(state, game.id) ? strings.live.undoLimit(LIMITS.undosInARow) : null;
}

/** What Undo would take, or why it can't. */
const nextUndo = (game, state) => whyNoUndo(game, state) ?? playLabel(eventsOf(game).at(-1).type);

/** Names the goalie whose play Undo would take, unless she is the one in the cage. */
function otherGoalie(game, state) {
  if (whyNoUndo(game, state)) return '';
  const play = eventsOf(game).at(-1);
  const isAnothers = isGoaliePlay(play) && play.goalieId !== activeGoalieOf(game);
  return isAnothers ? `· ${selectGoalieName(state, play.goalieId)}` : '';
}

/** It has no label of its own: a screen reader reads the words on it. */
export function UndoButton() {
  const styles = useStyles();
  const act = useLiveAction();
  const isOff = useLiveGame((game, state) => whyNoUndo(game, state) !== null);
  const { undo, caption } = useColors();
  return (
    <LiveButton
      disabled={isOff}
      onPress={() => act(undoPlay) && playHaptic('undo')}
      style={[styles.button, isOff && styles.off]}
    >
      <View style={styles.lines}>
        <FixedText style={[styles.label, isOff && styles.offLabel]}>{strings.live.undo}</FixedText>
        <View style={styles.whatFrame}>
          <FixedText numberOfLines={1} style={[styles.what, isOff && styles.offLabel]}>
            <Value of={nextUndo} />
          </FixedText>
        </View>
        <FixedText numberOfLines={1} style={styles.whose}>
          <Value of={otherGoalie} />
        </FixedText>
      </View>
      <Icon name="undo-variant" size={22} color={isOff ? caption : undo.ink} style={styles.icon} />
    </LiveButton>
  );
}

const useStyles = themedStyles(({ undo, page, caption }) => ({
  button: { flex: 1, flexDirection: 'row-reverse', backgroundColor: undo.fill },
  off: { backgroundColor: page },
  offLabel: { color: caption },
  icon: { marginLeft: 8, marginRight: 5 },
  lines: { flex: 1, marginRight: 2 },
  label: font(18, undo.ink),
  whatFrame: { height: 15 },
  what: { ...font(12, undo.ink, { plain: true }), ...SELF_CONTAINED },
  // The play's name can fill the second line, so the goalie's follows "Undo" on the first.
  whose: {
    ...font(12, undo.ink, { plain: true }),
    position: 'absolute',
    top: 6,
    left: 47,
    right: 4,
  },
}));
