import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { EVENT_TYPES } from '../../lacrosse';
import { recordPlay } from '../../redux';
import { useColors } from '../../theme';
import { playHaptic } from './haptics';
import { useLiveAction } from './liveGame';
import { LiveButton, LiveText } from './parts';

/** Records on release. It has no long press, so a slow press counts like a quick one. */
export function PlayButton({ type, isLarge, caption }) {
  const act = useLiveAction();
  const { label, icon, tone, shot } = EVENT_TYPES[type];
  const { fill, ink } = useColors().plays[tone];
  const record = () => act(recordPlay, type) && playHaptic(shot ?? 'other');
  return (
    <LiveButton
      label={label}
      fill={fill}
      onPress={record}
      style={[styles.button, caption && styles.sideways]}
    >
      <Icon name={icon} size={isLarge ? 44 : 18} color={ink} />
      <View>
        <LiveText centred size={isLarge ? 24 : 14} color={ink} lines={2}>
          {label}
        </LiveText>
        {caption && (
          <LiveText plain centred size={12} color={ink}>
            {caption}
          </LiveText>
        )}
      </View>
    </LiveButton>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 2 },
  sideways: { flexDirection: 'row', gap: 4 },
});
