import { shallowEqual, useSelector } from 'react-redux';
import {
  ActionButton,
  Column,
  EmptyState,
  GameRow,
  GuideButton,
  Heading,
  ImportButton,
  ImportedNamesakes,
  ScrollPage,
} from '../../components';
import { isFinal, isInProgress } from '../../lacrosse';
import { selectGames } from '../../redux';
import { strings } from '../../strings';
import { routeTo, selectStepsLeft } from '../firstSteps';
import { BackupReminder } from './BackupReminder';
import { HeldCopyNotice, UnreadableNotice } from './DamageNotices';
import { ResumeCard } from './ResumeCard';

const RECENT_GAMES = 5;

export function HomeScreen({ navigation }) {
  const games = useSelector(selectGames);
  const stepsLeft = useSelector(selectStepsLeft, shallowEqual);
  const isReady = stepsLeft.length === 0;
  const recent = games.filter(isFinal).slice(0, RECENT_GAMES);
  const cog = {
    icon: 'cog',
    label: strings.settings.title,
    onPress: () => navigation.navigate('Settings'),
  };
  const newGame = (
    <ActionButton
      mode="contained"
      icon="plus"
      label={strings.home.newGame}
      disabled={!isReady}
      onPress={() => navigation.navigate('GameForm')}
    />
  );

  return (
    <ScrollPage isTab title={strings.home.title} actions={[cog]} footer={newGame}>
      <HeldCopyNotice />
      <UnreadableNotice />
      <ImportedNamesakes />
      {games.filter(isInProgress).map((game) => (
        <ResumeCard key={game.id} game={game} />
      ))}
      {!isReady && (
        <EmptyState icon="shield-account" title={strings.home.emptyPrompt}>
          {stepsLeft.map((step, index) => (
            <ActionButton
              key={step.screen}
              mode={index === 0 ? 'contained' : 'contained-tonal'}
              label={step.label}
              onPress={() => navigation.navigate(...routeTo(step))}
            />
          ))}
          <ImportButton mode="text" />
        </EmptyState>
      )}
      {isReady && games.length === 0 && (
        <EmptyState icon="whistle" title={strings.home.noGamesTitle} body={strings.home.noGames}>
          <GuideButton />
        </EmptyState>
      )}
      <BackupReminder />
      {recent.length > 0 && (
        <Column>
          <Heading>{strings.home.recent}</Heading>
          {recent.map((game) => (
            <GameRow key={game.id} game={game} />
          ))}
        </Column>
      )}
    </ScrollPage>
  );
}
