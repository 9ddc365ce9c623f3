import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { RADIUS, TARGET, useColors } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './layout';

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

export function IconAction({ icon, label, color, onPress }) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.glyph}>
      <Icon name={icon} color={color ?? colors.caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS },
  content: { minHeight: TARGET },
  label: { fontSize: 16 },
  glyph: { alignItems: 'center', justifyContent: 'center' },
});
