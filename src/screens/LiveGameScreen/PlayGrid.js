import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme';
import { PlayButton } from './PlayButton';

// The commonest plays are lowest, where the thumb rests.
const ROWS = [
  ['ground_ball', 'caused_turnover', 'turnover'],
  ['clear', 'failed_clear'],
  ['man_up_save', 'should_save_goal', 'man_down_goal_against'],
  ['save', 'goal_against'],
];

export function PlayGrid() {
  return ROWS.map((types, index) => {
    const isLarge = index === ROWS.length - 1;
    return (
      <View key={types[0]} style={[styles.row, isLarge && styles.largeRow]}>
        {types.map((type) => (
          <PlayButton key={type} type={type} isLarge={isLarge} />
        ))}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, flexBasis: 56, flexGrow: 1 },
  largeRow: { flexBasis: 128, flexGrow: 4 },
});
