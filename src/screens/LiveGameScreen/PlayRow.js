import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { EVENT_TYPES, GRID_ROWS } from '../../lacrosse';
import { recordPlay } from '../../redux';
import { strings } from '../../strings';
import { TARGET, useColors } from '../../theme';
import { playHaptic } from './haptics';
import { useLiveAction } from './liveGame';
import { playColors, Size } from './liveStyles';
import { FixedText, font, LiveText } from './LiveText';
import { SPACE } from './sizes';
import { LiveButton } from './touch/LiveButton';

// The commonest plays are lowest, where the thumb rests, and take most of any spare height. On a
// small phone a rare play's two lines fill its tile, so it has no icon.
const RARE = {
  compact: { basis: TARGET, grow: 1, text: 13, Label: LiveText },
  roomy: { basis: 62, grow: 0.5, text: 13, icon: 20, Label: LiveText },
};
const COMMON = { basis: 68, grow: 2, text: 20, icon: 26, Label: FixedText };
const COMMONEST = { basis: 92, grow: 4, text: 24, icon: 40, Label: FixedText };

function PlayButton({ type, look: { Label, ...look } }) {
  const act = useLiveAction();
  const { label, icon, shot } = EVENT_TYPES[type];
  const { fill, ink, edge } = playColors(useColors(), type);
  return (
    <LiveButton
      label={label}
      onPress={() => act(recordPlay, type) && playHaptic(shot ?? 'other')}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
    >
      {look.icon && <Icon name={icon} size={look.icon} color={ink} />}
      <Label style={font(look.text, ink, { centered: true })}>{label}</Label>
      {type === 'team_goal' && (
        <Label style={font(12, ink, { plain: true })}>{strings.live.weScored}</Label>
      )}
    </LiveButton>
  );
}

/** One of the four rows of play buttons, counted from the top. */
export function PlayRow({ row }) {
  const rare = RARE[useContext(Size)];
  const look = [rare, rare, COMMON, COMMONEST][row];
  return (
    <View style={[styles.row, { flexBasis: look.basis, flexGrow: look.grow }]}>
      {GRID_ROWS[row].map((type) => (
        <PlayButton key={type} type={type} look={look} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE },
  button: { flex: 1, paddingHorizontal: 3, borderWidth: 1 },
});
