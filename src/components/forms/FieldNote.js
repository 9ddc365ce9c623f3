import { StyleSheet } from 'react-native';
import { HelperText } from 'react-native-paper';

/** The line under a field: its `error`, or else a `hint`. */
export function FieldNote({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <HelperText
      type={error ? 'error' : 'info'}
      role={error ? 'alert' : undefined}
      style={styles.text}
    >
      {error || hint}
    </HelperText>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 14, lineHeight: 19 } });
