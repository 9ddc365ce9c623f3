import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { gameStats, MAX_GOALS, scoreOf } from '../../lacrosse';
import { selectTeamName } from '../../redux';
import { strings } from '../../strings';
import { useColors } from '../../theme';
import { IconAction } from '../buttons';
import { Grow, Row } from '../layout';
import { SheetRow } from '../SheetRow';
import { Caption, Figure } from '../Typography';

function Side({ side, teamId, goals, least, onStep }) {
  const { link } = useColors();
  const name = useSelector((state) => selectTeamName(state, teamId));
  const stepper = { size: 28, iconColor: link };
  return (
    <Grow style={styles.side}>
      <Caption numberOfLines={1}>{name}</Caption>
      <Row style={styles.stepper}>
        <IconAction
          {...stepper}
          icon="minus-circle-outline"
          label={strings.scoreboard.remove[side]}
          disabled={goals <= least}
          onPress={() => onStep(-1)}
        />
        <Figure testID={`score-${side}`} maxFontSizeMultiplier={1.2} style={styles.goals}>
          {goals}
        </Figure>
        <IconAction
          {...stepper}
          icon="plus-circle-outline"
          label={strings.scoreboard.add[side]}
          disabled={goals >= MAX_GOALS}
          onPress={() => onStep(1)}
        />
      </Row>
    </Grow>
  );
}

/** Sets a `score` of `{ team, opponent, isConfirmed }` to the scoreboard's. */
export function ScoreField({ game, score, onChange }) {
  const side = (name) => ({
    side: name,
    goals: score[name],
    onStep: (by) => onChange({ ...score, [name]: score[name] + by }),
  });
  // The box stays as goals are added, or the sheet would shrink and move + from under the finger.
  const asksAboutZero = scoreOf(game).team === 0 || score.team === 0;
  const isZero = score.team === 0;
  return (
    <>
      <Row style={styles.sides}>
        <Side {...side('team')} teamId={game.teamId} least={0} />
        <Side {...side('opponent')} teamId={game.opponentId} least={gameStats(game).goalsAgainst} />
      </Row>
      {asksAboutZero && (
        <SheetRow
          role="checkbox"
          aria-checked={isZero && score.isConfirmed}
          icon={isZero && score.isConfirmed ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label={strings.scoreboard.noGoals}
          note={strings.scoreboard.noResult}
          disabled={!isZero}
          style={!isZero && styles.off}
          onPress={() => onChange({ ...score, isConfirmed: !score.isConfirmed })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { paddingBottom: 8 },
  side: { alignItems: 'center' },
  stepper: { gap: 0 },
  goals: { minWidth: 52, fontSize: 40, lineHeight: 48, textAlign: 'center' },
  off: { opacity: 0.38 },
});
