import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  Caption,
  Column,
  Heading,
  Page,
  ShotMap,
  StatTable,
  Timeline,
} from '../../components';
import { isFinal } from '../../lacrosse';
import { selectGame, selectNames } from '../../redux';
import { strings } from '../../strings';
import { GUTTER } from '../../theme';
import { columnsOf, OTHER_PLAY_ROWS } from './boxScore';
import { useGameActions } from './GameActions';
import { GameNotes } from './GameNotes';
import { GoalieLines } from './GoalieLines';
import { PeriodTable } from './PeriodTable';
import { PlaceShots } from './PlaceShots';
import { Result } from './Result';
import { WhatIsMissing } from './WhatIsMissing';
import { WhyThisGgs } from './WhyThisGgs';

function BoxScore({ game, navigation, openScoreAndTimes }) {
  const columns = columnsOf(game, useSelector(selectNames));
  const goalies = columns.filter(({ goalieId }) => goalieId);
  // The total's column has no goalie, which tells the Guide to show the whole game's figure.
  const onExplain = (entry, column = columns.at(-1)) =>
    navigation.navigate('Guide', { entry, gameId: game.id, goalieId: column?.goalieId });
  const resume = () => navigation.replace('LiveGame', { gameId: game.id });
  return (
    <Column>
      <Result game={game} />
      {!isFinal(game) && (
        <ActionButton mode="contained" icon="play" label={strings.home.resume} onPress={resume} />
      )}
      <GoalieLines {...{ game, columns, onExplain }} />
      <WhatIsMissing game={game} onPress={openScoreAndTimes} />
      <PeriodTable game={game} onPress={() => onExplain('saves')} />
      <StatTable
        title={strings.detail.otherPlays}
        across="goalies"
        rows={OTHER_PLAY_ROWS}
        {...{ columns, onExplain }}
      />
      <WhyThisGgs teamId={game.teamId} {...{ goalies, onExplain }} />
      {isFinal(game) && !game.periodMinutes && (
        <Caption>{strings.detail.lacksPeriodLength}</Caption>
      )}
      <GameNotes game={game} />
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
  const { actions, menu, overlays, openScoreAndTimes } = useGameActions(game);
  return (
    <Page title={strings.detail.title} actions={actions} menu={menu}>
      {game ? (
        <Timeline
          game={game}
          ListHeaderComponent={<BoxScore {...{ game, navigation, openScoreAndTimes }} />}
          // The box score leaves room for only a few lines on the first screen.
          initialNumToRender={4}
          windowSize={3}
        />
      ) : (
        <Caption style={styles.gone}>{strings.detail.gone}</Caption>
      )}
      {overlays}
    </Page>
  );
}

const styles = StyleSheet.create({ gone: { padding: GUTTER } });
