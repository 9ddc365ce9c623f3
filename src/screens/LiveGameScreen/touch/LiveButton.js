import { useContext, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../theme';
import { boxOf, setOpacity } from './hostView';
import { Fingers } from './TouchSurface';

const PRESSED_OPACITY = 0.65;

/**
 * A bare button on a TouchSurface, which presses it as a finger lifts, however long it was held.
 * A mouse, a keyboard and TalkBack click it, and VoiceOver taps it.
 */
export function LiveButton({ label, onPress, disabled, style, ...props }) {
  const fingers = useContext(Fingers);
  const view = useRef(null);
  const activate = () => disabled || onPress();
  // With pointer events on, a phone also reports each touch as a click, with its own `pointerType`.
  const click = ({ nativeEvent }) => Object.hasOwn(nativeEvent, 'pointerType') || activate();
  const press = useEffectEvent(activate);
  useLayoutEffect(
    () =>
      fingers.add({
        box: () => boxOf(view.current),
        // A button may go from under a finger.
        showPressed: (isPressed) =>
          view.current && setOpacity(view.current, isPressed ? PRESSED_OPACITY : 1),
        press: () => press(),
      }),
    [fingers],
  );
  return (
    <View
      ref={view}
      accessible
      focusable
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      onClick={click}
      onAccessibilityTap={activate}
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
