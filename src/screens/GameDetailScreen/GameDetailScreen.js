import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Body,
  Caption,
  Column,
  Figure,
  Heading,
  Page,
  Panel,
  Row,
  Strong,
  Timeline,
} from '../../components';
import {
  formatDayAndTime,
  formatPeriods,
  formatScore,
  goalieName,
  goalieStats,
  outcomeOf,
  periodsInCage,
  playedIn,
  seasonLabel,
  statsOf,
  teamName,
} from '../../lacrosse';
import { selectGame, selectNames } from '../../redux';
import { strings } from '../../strings';
import { GUTTER } from '../../theme';
import { GameActions, MainAction } from './GameActions';
import { TotalsCard } from './TotalsCard';

function Result({ game, roster }) {
  const facts = [
    formatDayAndTime(game.startedAt),
    strings.common.homeAway[game.homeAway],
    game.location,
    seasonLabel(roster, game.seasonId),
  ];
  return (
    <Panel>
      <Caption style={styles.centred}>{strings.common.outcomes[outcomeOf(game)]}</Caption>
      <Row>
        <Strong style={styles.side}>{teamName(roster, game.teamId)}</Strong>
        <Figure testID="detail-score" style={styles.score}>
          {formatScore(game)}
        </Figure>
        <Strong style={styles.side}>{teamName(roster, game.opponentId)}</Strong>
      </Row>
      <Caption style={styles.centred}>{facts.filter(Boolean).join(' · ')}</Caption>
      {game.untappedGoals > 0 && (
        <Caption style={styles.centred}>{strings.detail.untappedGoals(game.untappedGoals)}</Caption>
      )}
      {game.notes && <Body>{game.notes}</Body>}
    </Panel>
  );
}

function cageNote(game, goalieId) {
  if (!playedIn(game, goalieId)) return strings.detail.didNotPlay;
  const periods = formatPeriods(periodsInCage(game, goalieId));
  return periods ? strings.detail.inCage(periods) : undefined;
}

export function GameDetailScreen({
  route: {
    params: { gameId },
  },
}) {
  const game = useSelector((state) => selectGame(state, gameId));
  const roster = useSelector(selectNames);
  if (!game) {
    return (
      <Page title={strings.detail.title}>
        <Caption style={styles.gone}>{strings.detail.gone}</Caption>
      </Page>
    );
  }

  const summary = (
    <Column style={styles.summary}>
      <Result game={game} roster={roster} />
      <MainAction game={game} />
      {game.goalieIds.map((id) => (
        <TotalsCard
          key={id}
          testID="goalie-totals"
          title={goalieName(roster, id)}
          note={cageNote(game, id)}
          stats={goalieStats(game, id)}
          explainsGgs
        />
      ))}
      {game.goalieIds.length > 1 && (
        <TotalsCard
          testID="game-totals"
          title={strings.detail.total}
          stats={statsOf(game.events)}
        />
      )}
      <GameActions game={game} opponent={teamName(roster, game.opponentId)} />
      <Heading>{strings.detail.timeline}</Heading>
    </Column>
  );
  return (
    <Page title={strings.detail.title}>
      <Timeline events={game.events} ListHeaderComponent={summary} />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: GUTTER, gap: 12 },
  centred: { textAlign: 'center' },
  side: { flex: 1, textAlign: 'center' },
  score: { fontSize: 36 },
  gone: { padding: GUTTER },
});
