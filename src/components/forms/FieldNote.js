import { StyleSheet } from 'react-native';
import { HelperText } from 'react-native-paper';
import { useVoiceOver } from '../screenReader';

/**
 * The line under the field `label`: its `error`, or else a `warning` that does not stop a save, or
 * else a standing `hint`. A screen reader says an error or a warning as it appears.
 */
export function FieldNote({ label, error, warning, hint }) {
  const news = error || warning;
  useVoiceOver(news && label ? `${label}: ${news}` : news);
  if (!news && !hint) return null;
  return (
    <HelperText
      type={error ? 'error' : 'info'}
      role={error ? 'alert' : undefined}
      accessibilityLiveRegion={news ? 'polite' : undefined}
      style={styles.text}
    >
      {news || hint}
    </HelperText>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 14, lineHeight: 19 } });
