import { StyleSheet, View } from 'react-native';
import { EVENT_TYPES } from '../lacrosse';
import { useColors } from '../theme';
import { Icon } from './Icon';
import { Strong } from './Typography';

/** A play's icon in its Live Game color; `labeled`, a small copy of its button. */
export function PlayBadge({ type, labeled, isSmall }) {
  const { icon, label, tone } = EVENT_TYPES[type];
  const { fill, ink, edge } = useColors().plays[tone];
  const colored = { backgroundColor: fill, borderColor: edge };
  return (
    <View style={[styles.badge, labeled && styles.labeled, isSmall && styles.small, colored]}>
      <Icon name={icon} size={isSmall ? 16 : 20} color={ink} />
      {labeled && <Strong style={[styles.label, { color: ink }]}>{label}</Strong>}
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
    borderWidth: 1,
  },
  small: { minWidth: 24, minHeight: 24, borderRadius: 7 },
  labeled: { flexShrink: 1, paddingHorizontal: 10, gap: 6 },
  label: { flexShrink: 1, fontSize: 15 },
});
