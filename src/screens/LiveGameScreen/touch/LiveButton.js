import { useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../theme';
import { setOpacity } from './hostView';
import { Surface } from './TouchSurface';

const PRESSED_OPACITY = 0.65;

/**
 * A bare button on a TouchSurface, which presses it as a finger lifts, however long it was held.
 * A mouse, a keyboard and TalkBack click it, and VoiceOver taps it.
 */
export function LiveButton({ label, onPress, disabled, style, ...props }) {
  const surface = useContext(Surface);
  const view = useRef(null);
  const button = useRef({});
  const press = () => disabled || onPress();
  useLayoutEffect(() => {
    // A finger keeps hold of this one object while the button is drawn again, or removed.
    Object.assign(button.current, {
      press,
      measure: (report) => surface.measure(view.current, report),
      showPressed: (isPressed) =>
        view.current && setOpacity(view.current, isPressed && !disabled ? PRESSED_OPACITY : 1),
    });
  });
  useLayoutEffect(() => surface.add(button.current), [surface]);
  // With pointer events on, a phone also reports each touch as a click, with its own `pointerType`.
  const click = ({ nativeEvent }) => Object.hasOwn(nativeEvent, 'pointerType') || press();
  return (
    <View
      ref={view}
      accessible
      focusable
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      onTouchStart={(event) => surface.landOn(button.current, event)}
      onClick={click}
      onAccessibilityTap={press}
      {...props}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    cursor: 'pointer',
    // A touch that began on a label would be lost if the label were replaced under it.
    pointerEvents: 'box-only',
  },
});
