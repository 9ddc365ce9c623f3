import { StyleSheet, View } from 'react-native';
import { splitName } from '../lacrosse';

/**
 * A name on one line, in the text component `as`. If it does not fit it loses its middle, because
 * "… 2028 White" and "… 2028 Blue" differ only at the end. It is drawn in two parts, since a browser
 * can shorten text only at its end.
 */
export function LongName({ as: Text, name, ...text }) {
  const [start, end] = splitName(name);
  return (
    <View style={styles.row}>
      <Text {...text} numberOfLines={1} style={[text.style, styles.start]}>
        {start}
      </Text>
      {end ? <Text {...text}>{end}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  start: { flexShrink: 1 },
});
