import { StyleSheet, Text } from 'react-native';
import { Touchable } from '../../components';
import { BOLD, RADIUS, REGULAR } from '../../theme';
import { usePressOnRelease } from './usePressOnRelease';

// Rows have fixed heights so that no control ever moves. Past this, large text would not fit them.
const MAX_FONT_SCALE = 1.15;

export function LiveText({ size, color, plain, centred, lines = 1, style, ...props }) {
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={size > 20 ? 1 : MAX_FONT_SCALE}
      {...props}
      style={[
        plain ? styles.plain : styles.bold,
        centred && styles.centred,
        { color, fontSize: size, lineHeight: Math.round(size * 1.15) },
        style,
      ]}
    />
  );
}

export function LiveButton({ label, fill, onPress, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      {...usePressOnRelease(props.disabled ? undefined : onPress)}
      {...props}
      style={[styles.button, { backgroundColor: fill }, style]}
    />
  );
}

const styles = StyleSheet.create({
  bold: BOLD,
  plain: REGULAR,
  centred: { textAlign: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    // A touch that began on a label would be lost if the label were replaced under it.
    pointerEvents: 'box-only',
  },
});
