import { StyleSheet } from 'react-native';
import { Button, IconButton } from 'react-native-paper';
import { RADIUS, TARGET, useColors } from '../theme';

/** Paper's button at thumb size. `mode` is Paper's: contained, contained-tonal, outlined or text. */
export function ActionButton({ label, danger, mode = 'contained-tonal', style, ...props }) {
  const colors = useColors();
  return (
    <Button
      accessibilityLabel={label}
      mode={mode}
      textColor={danger ? colors.error : undefined}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      maxFontSizeMultiplier={1.4}
      {...props}
    >
      {label}
    </Button>
  );
}

export function IconAction({ label, ...props }) {
  return <IconButton accessibilityLabel={label} hitSlop={0} style={iconTarget} {...props} />;
}

export const iconTarget = { width: TARGET, height: TARGET, margin: 0, borderRadius: TARGET / 2 };

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS },
  content: { minHeight: TARGET },
  label: { fontSize: 16 },
});
