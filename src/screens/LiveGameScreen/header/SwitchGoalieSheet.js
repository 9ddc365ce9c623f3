import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { OptionsSheet, pickable } from '../../../components';
import { activeGoalieOf, formatStatLine, goalieStats, nameWithJersey } from '../../../lacrosse';
import { selectGoalies, switchGoalie } from '../../../redux';
import { strings } from '../../../strings';
import { useLiveAction, useLiveGame } from '../liveGame';

export function SwitchGoalieSheet({ onClose }) {
  const act = useLiveAction();
  const navigation = useNavigation();
  const game = useLiveGame((whole) => whole);
  const goalies = pickable(useSelector(selectGoalies), game.goalieIds);
  const isOnGame = ({ id }) => game.goalieIds.includes(id);

  const options = [
    ...goalies.filter(isOnGame),
    ...goalies.filter((goalie) => !isOnGame(goalie)),
  ].map((goalie) => ({
    icon: isOnGame(goalie) ? 'account' : 'account-plus-outline',
    label: nameWithJersey(goalie),
    note: isOnGame(goalie) ? formatStatLine(goalieStats(game, goalie.id)) : strings.live.fromRoster,
    isChosen: goalie.id === activeGoalieOf(game),
    onPress: () => act(switchGoalie, goalie.id),
  }));
  const newGoalie = {
    icon: 'plus',
    label: strings.goalieForm.newTitle,
    onPress: () => navigation.navigate('GoalieForm', { joinGameId: game.id, teamId: game.teamId }),
  };
  return (
    <OptionsSheet
      title={strings.live.switchGoalie}
      options={[...options, newGoalie]}
      onClose={onClose}
    />
  );
}
