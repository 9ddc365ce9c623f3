// Touches on the whole app, delivered in the order of React Native's event system.
import { act, screen } from '@testing-library/react-native';

const hostsAround = (node) =>
  node ? [...hostsAround(node.parent), ...(typeof node.type === 'string' ? [node] : [])] : [];

/** A finger that the screen felt on the button named `label` from `at` until 50 ms later. */
export function touch(label, { at, x = 100, y = 100 }) {
  const downward = hostsAround(screen.getByLabelText(label)).map((view) => view.props);
  const upward = [...downward].reverse();
  const eventAt = (timestamp) => {
    const finger = { identifier: 0, target: 1, pageX: x, pageY: y, timestamp };
    const nativeEvent = { ...finger, changedTouches: [finger], touches: [finger] };
    return { nativeEvent, currentTarget: { measure() {} }, persist() {} };
  };
  const send = (name, event) => {
    for (const view of downward) view[`${name}Capture`]?.(event);
    for (const view of upward) view[name]?.(event);
  };

  const [start, end] = [eventAt(at), eventAt(at + 50)];
  act(() => {
    const responder =
      downward.find((view) => view.onStartShouldSetResponderCapture?.(start)) ??
      upward.find((view) => view.onStartShouldSetResponder?.(start));
    responder?.onResponderGrant?.(start);
    send('onTouchStart', start);
    responder?.onResponderRelease?.(end);
    send('onTouchEnd', end);
  });
}
