export const GUTTER = 16;
export const GAP = 8;
export const RADIUS = 14;
export const TARGET = 48;
