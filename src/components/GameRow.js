import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  formatDayAndTime,
  formatPercent,
  formatScore,
  goalieName,
  goalieStats,
  goaliesWhoPlayed,
  isInProgress,
  isolated,
  outcomeOf,
  gameStats,
  teamName,
} from '../lacrosse';
import { selectHasSeveralTeams, selectNames } from '../redux';
import { strings } from '../strings';
import { useColors } from '../theme';
import { LongName } from './LongName';
import { ListRow } from './surfaces';
import { Caption, Figure, Strong } from './Typography';

/** A list row that says which game it is. The own team is named only where there are several. */
export function GameListRow({ game, heading, note, ...row }) {
  const names = useSelector(selectNames);
  const hasSeveralTeams = useSelector(selectHasSeveralTeams);
  const versus = strings.common.versus(game.homeAway, isolated(teamName(names, game.opponentId)));
  const title = () => (
    <>
      {heading && <Strong>{heading}</Strong>}
      <LongName as={Strong} name={versus} />
      {hasSeveralTeams && <LongName as={Caption} name={teamName(names, game.teamId)} />}
      {note ? <Caption>{note}</Caption> : null}
      <Caption>{formatDayAndTime(game.startedAt)}</Caption>
    </>
  );
  return <ListRow title={title} isRunning={isInProgress(game)} {...row} />;
}

/** "Final · Won", filled for a win so that a list can be read without the words. */
function Outcome({ game }) {
  const outcome = outcomeOf(game);
  const { fill, ink } = useColors().outcomes[outcome];
  return (
    <Caption style={[styles.outcome, { backgroundColor: fill, color: ink }]}>
      {strings.common.outcomes[outcome]}
    </Caption>
  );
}

/** A game, its goalies and its result. Where `goalieId` shared it, her own save % follows her name. */
export const GameRow = memo(function GameRow({ game, goalieId, testID }) {
  const navigation = useNavigation();
  const names = useSelector(selectNames);
  const goalies = goaliesWhoPlayed(game).map((id, _, played) => {
    const name = isolated(goalieName(names, id));
    const hasOwnFigure = id === goalieId && played.length > 1;
    return hasOwnFigure ? `${name}: ${formatPercent(goalieStats(game, id).savePct)}` : name;
  });
  const result = (
    <View style={styles.figures}>
      <Figure>{formatScore(game)}</Figure>
      <Outcome game={game} />
      <Caption>{strings.stats.saved(gameStats(game).savePct)}</Caption>
    </View>
  );
  return (
    <GameListRow
      testID={testID}
      game={game}
      note={goalies.join(', ')}
      right={result}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  outcome: { paddingHorizontal: 6, borderRadius: 6, overflow: 'hidden' },
});
