/**
 * Reports where `view` lies within `surface`. It leaves out transforms, because `measure` gives a
 * screen that is sliding in the position that it started from, until the slide ends.
 */
export const measureWithin = (surface, view, report) =>
  view.measureLayout(surface, (left, top, width, height) => report({ left, top, width, height }));

/** Dims a view without a render, which a tap would otherwise need as it lands and as it lifts. */
export const setOpacity = (view, opacity) => view.setNativeProps({ opacity });
