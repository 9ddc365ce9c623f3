import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Body,
  Caption,
  Column,
  GoalieChangeEditor,
  Heading,
  Page,
  Panel,
  ShotMap,
  StatTable,
  Timeline,
} from '../../components';
import { cageTimeOf, isFinal } from '../../lacrosse';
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
  const lacks = isFinal(game) && cageTimeOf(game).lacks;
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
  const [changeNumber, setChangeNumber] = useState(null);
  const closeEditor = () => setChangeNumber(null);
  return (
    <Page title={strings.detail.title} actions={actions}>
      {game ? (
        <Timeline
          game={game}
          onPressChange={setChangeNumber}
          ListHeaderComponent={<BoxScore {...{ game, navigation }} />}
        />
      ) : (
        <Caption style={styles.gone}>{strings.detail.gone}</Caption>
      )}
      {game?.goalieChanges?.[changeNumber] && (
        <GoalieChangeEditor
          game={game}
          number={changeNumber}
          onDone={closeEditor}
          onClose={closeEditor}
        />
      )}
      {dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  boxScore: { paddingTop: 8 },
  gone: { padding: GUTTER },
});
