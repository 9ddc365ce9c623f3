/** Where a view is, in the coordinates of a touch. On phones `measure` answers at once. */
export function boxOf(view) {
  let box = {};
  view.measure((x, y, width, height, left, top) => (box = { left, top, width, height }));
  return box;
}
