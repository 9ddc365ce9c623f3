/** Where a view is, in the coordinates of a touch. On phones `measure` answers at once. */
export function boxOf(view) {
  let box = {};
  view.measure((x, y, width, height, left, top) => (box = { left, top, width, height }));
  return box;
}

/** Without a render, which a tap would otherwise need both as it lands and as it lifts. */
export const setOpacity = (view, opacity) => view.setNativeProps({ opacity });
