/** `store`, with subscribers who hear once of all its changes after the next frame is drawn. */
export const heardAfterFrame = (store) => ({
  ...store,
  subscribe(listener) {
    let frame = null;
    let timer;
    const tell = () => {
      frame = null;
      listener();
    };
    // A frame's callback runs just before it is drawn, and a timer set there just after.
    const unsubscribe = store.subscribe(() => {
      frame ??= requestAnimationFrame(() => (timer = setTimeout(tell)));
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  },
});
