/**
 * The touches that an event is about, each `{ id, x, y, at, target }`. `at` is when the screen felt
 * the touch, which on a busy phone is long before the app hears of it.
 */
export const touchesOf = ({ nativeEvent: { changedTouches, timeStamp } }) =>
  Array.from(changedTouches, (touch) => ({
    id: touch.identifier,
    x: touch.pageX,
    y: touch.pageY,
    // A phone stamps each touch, and a browser stamps the event.
    at: touch.timestamp ?? timeStamp,
    target: touch.target,
  }));

export const distance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);
