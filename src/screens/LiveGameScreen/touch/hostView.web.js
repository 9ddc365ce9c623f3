// A browser's `measure` answers later. The page itself never scrolls, so these match a touch's.
export const boxOf = (view) => view.getBoundingClientRect();

export const setOpacity = (view, opacity) => (view.style.opacity = opacity);
