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
  isInProgress,
  outcomeOf,
  gameStats,
  teamName,
} from '../lacrosse';
import { selectNames } from '../redux';
import { strings } from '../strings';
import { useColors } from '../theme';
import { LongName } from './LongName';
import { ListRow } from './surfaces';
import { Caption, Figure, Strong } from './Typography';

/** A list row that says which game it is: the opponent, the own team, the day and the time. */
export function GameListRow({ game, heading, note, ...row }) {
  const names = useSelector(selectNames);
  const versus = strings.common.versus(game.homeAway, teamName(names, game.opponentId));
  const title = () => (
    <>
      {heading && <Strong>{heading}</Strong>}
      <LongName as={Strong} name={versus} />
      <LongName as={Caption} name={teamName(names, game.teamId)} />
      <Caption>{formatDayAndTime(game.startedAt)}</Caption>
      {note && <Caption>{note}</Caption>}
    </>
  );
  return <ListRow title={title} isRunning={isInProgress(game)} {...row} />;
}

/** "Final · Won", filled for a win so that a list can be read without the words. */
export function Outcome({ game }) {
  const outcome = outcomeOf(game);
  const { fill, ink } = useColors().outcomes[outcome];
  return (
    <Caption style={[styles.outcome, { backgroundColor: fill, color: ink }]}>
      {strings.common.outcomes[outcome]}
    </Caption>
  );
}

/** A game and its result. With `goalieId`, a shared game also shows that goalie's own save %. */
export const GameRow = memo(function GameRow({ game, goalieId, testID }) {
  const navigation = useNavigation();
  const names = useSelector(selectNames);
  const ownLine =
    goalieId &&
    game.goalieIds.length > 1 &&
    `${goalieName(names, goalieId)}: ${formatPercent(goalieStats(game, goalieId).savePct)}`;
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
      note={ownLine}
      right={result}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  outcome: { paddingHorizontal: 6, borderRadius: 6, overflow: 'hidden' },
});
