import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Figure, HeaderBand, Row, Strong } from '../../components';
import { formatDayAndTime, formatScore, outcomeOf, teamName } from '../../lacrosse';
import { selectNames } from '../../redux';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';

// With text larger than this, the teams' names no longer fit beside the score.
const LARGE_TEXT = 1.3;

export function Result({ game }) {
  const styles = useStyles();
  const names = useSelector(selectNames);
  const isStacked = useWindowDimensions().fontScale > LARGE_TEXT;
  const facts = [
    strings.common.outcomes[outcomeOf(game)],
    formatDayAndTime(game.startedAt),
    strings.common.homeAway[game.homeAway],
  ];
  return (
    <HeaderBand facts={facts}>
      <Row style={isStacked ? styles.stacked : styles.teams}>
        <Strong style={[styles.team, !isStacked && styles.ours]}>
          {teamName(names, game.teamId)}
        </Strong>
        <Figure testID="detail-score" style={styles.score}>
          {formatScore(game)}
        </Figure>
        <Strong style={[styles.team, !isStacked && styles.theirs]}>
          {teamName(names, game.opponentId)}
        </Strong>
      </Row>
    </HeaderBand>
  );
}

const useStyles = themedStyles((colors) => ({
  teams: { gap: 12 },
  stacked: { flexDirection: 'column', gap: 0 },
  team: { fontSize: 14, lineHeight: 18, textAlign: 'center', color: colors.header.ink },
  ours: { flex: 1, textAlign: 'right' },
  theirs: { flex: 1, textAlign: 'left' },
  score: { fontSize: 30, lineHeight: 34, color: colors.header.ink },
}));
