import { StyleSheet, View } from 'react-native';
import { EVENT_TYPES } from '../lacrosse';
import { useColors } from '../theme';
import { Icon } from './Icon';
import { Strong } from './Typography';

/** A play's icon in its Live Game colour; `labelled`, a small copy of its button. */
export function PlayBadge({ type, labelled }) {
  const { icon, label, tone } = EVENT_TYPES[type];
  const { fill, ink } = useColors().plays[tone];
  return (
    <View style={[styles.badge, labelled && styles.labelled, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} color={ink} />
      {labelled && <Strong style={[styles.label, { color: ink }]}>{label}</Strong>}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 34,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  labelled: { flexShrink: 1, paddingHorizontal: 10, gap: 6 },
  label: { flexShrink: 1, fontSize: 15 },
});
