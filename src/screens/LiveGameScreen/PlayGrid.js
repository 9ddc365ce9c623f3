import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { EVENT_TYPES } from '../../lacrosse';
import { recordPlay } from '../../redux';
import { strings } from '../../strings';
import { TARGET, useColors } from '../../theme';
import { playHaptic } from './haptics';
import { useLiveAction } from './liveGame';
import { playColors, Size, tile } from './liveStyles';
import { font, LiveText } from './LiveText';
import { SPACE } from './sizes';
import { LiveButton } from './touch/LiveButton';

const RARE = { basis: TARGET, grow: 1, text: 13, icon: 20 };

// The commonest plays are lowest, where the thumb rests, and largest.
const ROWS = [
  { ...RARE, types: ['ground_ball', 'caused_turnover', 'turnover', 'failed_clear'] },
  { ...RARE, types: ['man_up_save', 'should_save_goal', 'man_down_goal_against'] },
  { basis: 60, grow: 2, text: 20, icon: 28, isSideways: true, types: ['clear', 'team_goal'] },
  { basis: 90, grow: 3, text: 24, icon: 40, types: ['save', 'goal_against'] },
];

function PlayButton({ type, row }) {
  const act = useLiveAction();
  const { label, icon, shot } = EVENT_TYPES[type];
  const colors = playColors(useColors(), type);
  // A rare play's two lines fill a small phone's tile.
  const hasIcon = useContext(Size) === 'roomy' || row.basis > TARGET;
  return (
    <LiveButton
      label={label}
      onPress={() => act(recordPlay, type) && playHaptic(shot ?? 'other')}
      style={[styles.button, row.isSideways && styles.sideways, tile(colors)]}
    >
      {hasIcon && <Icon name={icon} size={row.icon} color={colors.ink} />}
      <LiveText isLarge={row.basis > TARGET} style={font(row.text, colors.ink, { centered: true })}>
        {label}
        {type === 'team_goal' && (
          <LiveText
            style={font(13, colors.ink, { plain: true })}
          >{`\n${strings.live.weScored}`}</LiveText>
        )}
      </LiveText>
    </LiveButton>
  );
}

export function PlayGrid() {
  return ROWS.map((row) => (
    <View key={row.types[0]} style={[styles.row, { flexBasis: row.basis, flexGrow: row.grow }]}>
      {row.types.map((type) => (
        <PlayButton key={type} type={type} row={row} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE },
  button: { flex: 1, paddingHorizontal: 5 },
  sideways: { flexDirection: 'row', gap: 6 },
});
