import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  formatDay,
  formatPercent,
  formatScore,
  goalieName,
  goalieStats,
  outcomeOf,
  statsOf,
  teamName,
} from '../lacrosse';
import { selectRoster } from '../redux';
import { strings } from '../strings';
import { themedStyles } from '../theme';
import { Grow, Panel } from './layout';
import { Caption, Figure, Strong } from './Typography';

/** A game in a list. With `goalieId`, a shared game also shows that goalie's own save %. */
export const GameRow = memo(function GameRow({ game, goalieId, testID }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const roster = useSelector(selectRoster);
  return (
    <Panel
      testID={testID}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      style={[styles.row, game.status === 'in_progress' && styles.running]}
    >
      <Grow>
        <Strong numberOfLines={1}>
          {strings.common.versus(game.homeAway, teamName(roster, game.opponentId))}
        </Strong>
        <Caption>{`${formatDay(game.startedAt)} · ${strings.common.outcomes[outcomeOf(game)]}`}</Caption>
        {goalieId && game.goalieIds.length > 1 && (
          <Caption>{`${goalieName(roster, goalieId)}: ${formatPercent(goalieStats(game, goalieId).savePct)}`}</Caption>
        )}
      </Grow>
      <View style={styles.figures}>
        <Figure>{formatScore(game)}</Figure>
        <Caption>{strings.stats.saved(formatPercent(statsOf(game.events).savePct))}</Caption>
      </View>
    </Panel>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  running: { backgroundColor: colors.running.fill },
  figures: { alignItems: 'flex-end' },
}));
