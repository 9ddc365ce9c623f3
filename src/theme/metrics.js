export const GUTTER = 16;
export const GAP = 8;
export const RADIUS = 14;
export const TARGET = 48;

/** Spread into the style of anything pressed. */
export const PRESSED = { opacity: 0.65 };
