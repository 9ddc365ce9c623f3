export { BOLD, FONT_FILES, REGULAR } from './fonts';
export { GAP, GUTTER, RADIUS, TARGET } from './metrics';
export { ColorsContext, themedStyles, useColors, useSystemTheme } from './themes';
