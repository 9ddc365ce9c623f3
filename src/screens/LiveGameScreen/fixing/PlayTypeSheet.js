import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, Row, Sheet, Strong } from '../../../components';
import { EVENT_TYPES, GRID_ROWS } from '../../../lacrosse';
import { RADIUS, useColors } from '../../../theme';

function Tile({ type, onPress }) {
  const { label, icon, tone } = EVENT_TYPES[type];
  const { fill, ink, edge } = useColors().plays[tone];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill, borderColor: edge }]}
    >
      <>
        <Icon name={icon} size={20} color={ink} />
        <Strong style={[styles.label, { color: ink }]}>{label}</Strong>
      </>
    </TouchableRipple>
  );
}

/** Asks for one of the 11 plays, each in the place and color that it has in Live Game. */
export function PlayTypeSheet({ onPick, ...sheet }) {
  return (
    <Sheet {...sheet} contentStyle={styles.grid}>
      {GRID_ROWS.map((types) => (
        <Row key={types[0]} style={styles.row}>
          {types.map((type) => (
            <Tile key={type} type={type} onPress={() => onPick(type)} />
          ))}
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  row: { gap: 6, alignItems: 'stretch' },
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  label: { fontSize: 13, lineHeight: 16, textAlign: 'center' },
});
