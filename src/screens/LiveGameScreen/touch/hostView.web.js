/** A browser's `measureLayout` waits for a timer, which would let a later tap be recorded first. */
export function measureWithin(surface, view, report) {
  const [origin, box] = [surface, view].map((each) => each.getBoundingClientRect());
  const { width, height } = box;
  report({ left: box.left - origin.left, top: box.top - origin.top, width, height });
}

export const setOpacity = (view, opacity) => (view.style.opacity = opacity);
