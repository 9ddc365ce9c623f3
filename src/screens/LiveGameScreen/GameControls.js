import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentPeriodOf, OVERTIME } from '../../lacrosse';
import { nextPeriod } from '../../redux';
import { strings } from '../../strings';
import { TARGET } from '../../theme';
import { ControlButton } from './ControlButton';
import { GameId, useLiveAction, useLiveGame } from './liveGame';
import { SPACE } from './sizes';
import { SwitchGoalieSheet } from './SwitchGoalieSheet';

export function GameControls() {
  const act = useLiveAction();
  const navigation = useNavigation();
  const gameId = useContext(GameId);
  const [isSwitching, setSwitching] = useState(false);
  const isOvertime = useLiveGame((game) => currentPeriodOf(game) === OVERTIME);
  return (
    <View style={styles.row}>
      <ControlButton
        label={strings.live.switchGoalie}
        onPress={() => setSwitching(true)}
        style={styles.wide}
      />
      <ControlButton
        label={strings.live.nextPeriod}
        disabled={isOvertime}
        onPress={() => act(nextPeriod)}
        style={styles.wide}
      />
      <ControlButton
        icon="help-circle-outline"
        label={strings.common.guide}
        onPress={() => navigation.navigate('Guide', { entry: 'whichButton', gameId })}
        style={styles.narrow}
      />
      {isSwitching && <SwitchGoalieSheet onClose={() => setSwitching(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE, height: TARGET },
  wide: { flex: 1 },
  narrow: { width: 80 },
});
