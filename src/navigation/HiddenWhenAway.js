import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/** A browser keeps the tabs that are not showing within reach of the Tab key unless they are hidden. */
export function HiddenWhenAway({ children }) {
  const isAway = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.tab, isAway && styles.away]}>{children}</View>;
}

const styles = StyleSheet.create({ tab: { flex: 1 }, away: { visibility: 'hidden' } });
