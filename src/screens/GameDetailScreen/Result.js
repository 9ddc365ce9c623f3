import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption, Figure, Outcome, Panel, Row, Strong } from '../../components';
import { formatDayAndTime, formatScore, seasonLabel, teamName } from '../../lacrosse';
import { selectNames } from '../../redux';
import { strings } from '../../strings';

export function Result({ game }) {
  const names = useSelector(selectNames);
  const facts = [
    formatDayAndTime(game.startedAt),
    strings.common.homeAway[game.homeAway],
    game.location,
    seasonLabel(names, game.seasonId),
  ];
  return (
    <Panel style={styles.result}>
      <Outcome game={game} />
      <Row style={styles.teams}>
        <Strong style={styles.side}>{teamName(names, game.teamId)}</Strong>
        <Figure testID="detail-score" style={styles.score}>
          {formatScore(game)}
        </Figure>
        <Strong style={styles.side}>{teamName(names, game.opponentId)}</Strong>
      </Row>
      <Caption style={styles.centered}>{facts.filter(Boolean).join(' · ')}</Caption>
      {game.untappedGoals > 0 && (
        <Caption style={styles.centered}>
          {strings.detail.untappedGoals(game.untappedGoals)}
        </Caption>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: 2, paddingVertical: 10 },
  teams: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
  side: { flex: 1, textAlign: 'center', lineHeight: 20 },
  score: { fontSize: 32, lineHeight: 40 },
});
