import { useRef } from 'react';

function liftedInside({ currentTarget, changedTouches }) {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return [...changedTouches].some(
    ({ clientX: x, clientY: y }) => x >= left && x <= right && y >= top && y <= bottom,
  );
}

/**
 * Props that make a Pressable fire as the finger lifts, as it does on a phone. Left alone it waits
 * for the browser's click, which comes late, and never comes after a touch that smeared.
 */
export function usePressOnRelease(onPress) {
  const isScrolling = useRef(false);
  return {
    // The mouse, the keyboard and screen readers still click.
    onPress,
    onPointerDown: () => (isScrolling.current = false),
    onPointerCancel: () => (isScrolling.current = true),
    onTouchEnd(event) {
      if (!onPress || isScrolling.current || !liftedInside(event)) return;
      // Or the click would count the play again. A smear can't be cancelled, but brings no click.
      if (event.cancelable) event.preventDefault();
      onPress();
    },
  };
}
