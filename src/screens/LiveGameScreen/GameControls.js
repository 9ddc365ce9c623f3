import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { OptionsSheet, pickable } from '../../components';
import { formatStatLine, goalieStats, OVERTIME } from '../../lacrosse';
import { movePeriod, selectGoalies, switchGoalie } from '../../redux';
import { strings } from '../../strings';
import { GAP, TARGET, themedStyles, useColors } from '../../theme';
import { useLiveAction, useLiveGame } from './liveGame';
import { LiveButton, LiveText } from './parts';
import { PlayButton } from './PlayButton';

function SwitchGoalieSheet({ onClose }) {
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
    label: strings.common.withJersey(goalie.name, goalie.jersey),
    note: isOnGame(goalie) ? formatStatLine(goalieStats(game, goalie.id)) : strings.live.fromRoster,
    isChosen: goalie.id === game.activeGoalieId,
    onPress: () => act(switchGoalie, goalie.id),
  }));
  const newGoalie = {
    icon: 'plus',
    label: strings.goalieForm.newTitle,
    onPress: () => navigation.navigate('GoalieForm', { joinGameId: game.id }),
  };
  return (
    <OptionsSheet
      title={strings.live.switchGoalie}
      options={[...options, newGoalie]}
      onClose={onClose}
    />
  );
}

function ControlButton({ label, ...button }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LiveButton label={label} fill={colors.control.fill} style={styles.control} {...button}>
      <LiveText
        centred
        size={14}
        lines={2}
        color={button.disabled ? colors.caption : colors.control.ink}
      >
        {label}
      </LiveText>
    </LiveButton>
  );
}

export function GameControls() {
  const act = useLiveAction();
  const [isSwitching, setSwitching] = useState(false);
  const isOvertime = useLiveGame((game) => game.currentPeriod === OVERTIME);
  return (
    <View style={useStyles().row}>
      <ControlButton label={strings.live.switchGoalie} onPress={() => setSwitching(true)} />
      <ControlButton
        label={strings.live.nextPeriod}
        disabled={isOvertime}
        onPress={() => act(movePeriod, 1)}
      />
      <PlayButton type="team_goal" caption={strings.live.weScored} />
      {isSwitching && <SwitchGoalieSheet onClose={() => setSwitching(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GAP, height: TARGET },
  control: { flex: 1, paddingHorizontal: 1, borderWidth: 1, borderColor: colors.fieldBorder },
}));
