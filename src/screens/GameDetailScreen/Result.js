import { useSelector } from 'react-redux';
import { Figure, Row, Strong } from '../../components';
import { HeaderBand } from '../../components/HeaderBand';
import { formatDayAndTime, formatScore, outcomeOf, teamName } from '../../lacrosse';
import { selectNames } from '../../redux';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';

export function Result({ game }) {
  const styles = useStyles();
  const names = useSelector(selectNames);
  const facts = [
    strings.common.outcomes[outcomeOf(game)],
    formatDayAndTime(game.startedAt),
    strings.common.homeAway[game.homeAway],
  ];
  return (
    <HeaderBand facts={facts}>
      <Row style={styles.teams}>
        <Strong style={[styles.team, styles.ours]}>{teamName(names, game.teamId)}</Strong>
        <Figure testID="detail-score" style={styles.score}>
          {formatScore(game)}
        </Figure>
        <Strong style={styles.team}>{teamName(names, game.opponentId)}</Strong>
      </Row>
    </HeaderBand>
  );
}

const useStyles = themedStyles((colors) => ({
  teams: { gap: 12 },
  team: { flex: 1, fontSize: 14, lineHeight: 18, textAlign: 'left', color: colors.header.ink },
  ours: { textAlign: 'right' },
  score: { fontSize: 30, lineHeight: 34, color: colors.header.ink },
}));
