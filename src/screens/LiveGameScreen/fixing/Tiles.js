import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Strong } from '../../../components';
import { EVENT_TYPE_IDS, playLabel } from '../../../lacrosse';
import { RADIUS, themedStyles, useColors } from '../../../theme';
import { playColors } from '../liveStyles';

/**
 * Equal tiles in rows of `columns`, which is how the editor fits a small phone. Each is
 * `{ text, label, isChosen, colors, onPress }`, and one that can be chosen is a radio button.
 */
export function Tiles({ label, tiles, columns = 3 }) {
  const styles = useStyles();
  const { chosen, control } = useColors();
  return (
    <View role="group" aria-label={label} style={styles.tiles}>
      {tiles.map(({ text, label: spoken = text, isChosen, colors = control, onPress }, index) => {
        const { fill, ink, edge = fill } = isChosen ? chosen : colors;
        return (
          <View key={index} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <TouchableRipple
              borderless
              role={isChosen === undefined ? 'button' : 'radio'}
              aria-checked={isChosen}
              aria-label={spoken}
              onPress={onPress}
              style={[styles.tile, { backgroundColor: fill, borderColor: edge }]}
            >
              <Strong numberOfLines={2} style={[styles.text, { color: ink }]}>
                {text}
              </Strong>
            </TouchableRipple>
          </View>
        );
      })}
    </View>
  );
}

/** A tile for each kind of play: to choose among if there is a `chosen` one, else in its own color. */
export const playTiles = (colors, onPick, chosen) =>
  EVENT_TYPE_IDS.map((type) => ({
    text: playLabel(type),
    onPress: () => onPick(type),
    ...(chosen ? { isChosen: type === chosen } : { colors: playColors(colors, type) }),
  }));

const useStyles = themedStyles(() => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2 },
  tile: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  text: { fontSize: 13, lineHeight: 16, textAlign: 'center' },
}));
