import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Body,
  Caption,
  Column,
  Heading,
  Page,
  Panel,
  ShotMap,
  StatTable,
  Timeline,
} from '../../components';
import { isFinal, lacksTime } from '../../lacrosse';
import { selectGame, selectNames } from '../../redux';
import { strings } from '../../strings';
import { GUTTER } from '../../theme';
import { columnsOf, otherRows, periodRows } from './boxScore';
import { MainAction, useGameActions } from './GameActions';
import { GoalieLines } from './GoalieLines';
import { PlaceShots } from './PlaceShots';
import { Result } from './Result';
import { WhyThisGgs } from './WhyThisGgs';

function BoxScore({ game, navigation }) {
  const columns = columnsOf(game, useSelector(selectNames));
  const goalies = columns.filter(({ goalieId }) => goalieId);
  const lacks = game.periodMinutes
    ? goalies.some(({ goalieId }) => lacksTime(game, goalieId)) && 'time'
    : isFinal(game) && 'periodLength';
  const onExplain = (entry, { goalieId = goalies[0].goalieId }) =>
    navigation.navigate('Guide', { entry, gameId: game.id, goalieId });
  const totals = columns.map((column) => ({
    ...column,
    testID: column.goalieId ? 'goalie-totals' : 'game-totals',
  }));
  return (
    <Column style={styles.boxScore}>
      <Result game={game} />
      <MainAction game={game} />
      <GoalieLines {...{ game, columns, onExplain }} />
      {game.notes && (
        <Panel>
          <Body>{game.notes}</Body>
        </Panel>
      )}
      {goalies.length > 0 && (
        <>
          <WhyThisGgs {...{ goalies, onExplain }} />
          <StatTable
            title={strings.detail.byPeriod}
            rows={periodRows(game)}
            {...{ columns, onExplain }}
          />
          <StatTable
            title={strings.detail.totals}
            rows={otherRows(columns)}
            columns={totals}
            onExplain={onExplain}
          />
          {lacks && <Caption>{strings.detail.minutesLack[lacks]}</Caption>}
        </>
      )}
      {goalies.map(({ goalieId, events }) => (
        <ShotMap key={goalieId} {...{ goalieId, events }} />
      ))}
      <PlaceShots game={game} />
      <Heading>{strings.detail.timeline}</Heading>
    </Column>
  );
}

export function GameDetailScreen({ navigation, route }) {
  const game = useSelector((state) => selectGame(state, route.params.gameId));
  const { actions, dialog } = useGameActions(game);
  return (
    <Page title={strings.detail.title} actions={actions}>
      {game ? (
        <Timeline game={game} ListHeaderComponent={<BoxScore {...{ game, navigation }} />} />
      ) : (
        <Caption style={styles.gone}>{strings.detail.gone}</Caption>
      )}
      {dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  boxScore: { paddingTop: 8 },
  gone: { padding: GUTTER },
});
