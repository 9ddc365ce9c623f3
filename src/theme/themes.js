import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StyleSheet, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { createContext, useContext } from 'react';
import { BOLD, REGULAR } from './fonts';
import { RADIUS } from './metrics';
import { darkRoles, lightRoles } from './roles';
import { usesOf } from './uses';

// Where the app's sizes differ from Material's.
const SIZES = {
  titleLarge: { fontSize: 19, lineHeight: 26 },
  headlineSmall: { fontSize: 22, lineHeight: 28 },
};

const paperFonts = (fonts) =>
  Object.fromEntries(
    Object.entries(fonts).map(([variant, font]) => {
      const face = /^(title|label|headline)/.test(variant) ? BOLD : REGULAR;
      return [variant, { ...font, ...face, ...SIZES[variant], letterSpacing: 0 }];
    }),
  );

const buildTheme = (roles, paper, navigation) => ({
  colors: usesOf(roles),
  paper: {
    ...paper,
    roundness: RADIUS,
    fonts: paperFonts(paper.fonts),
    colors: {
      ...paper.colors,
      primary: roles.primary,
      onPrimary: roles.onPrimary,
      secondaryContainer: roles.primaryTint,
      onSecondaryContainer: roles.onPrimaryTint,
      background: roles.surface,
      surface: roles.surface,
      onSurface: roles.ink,
      onSurfaceVariant: roles.softInk,
      inverseSurface: roles.ink,
      inverseOnSurface: roles.surface,
      outline: roles.outline,
      outlineVariant: roles.hairline,
      error: roles.bad,
      backdrop: 'rgba(0, 0, 0, 0.6)',
      elevation: { ...paper.colors.elevation, level2: roles.surface, level3: roles.surface },
    },
  },
  navigation: {
    ...navigation,
    fonts: { regular: REGULAR, medium: BOLD, bold: BOLD, heavy: BOLD },
    colors: {
      ...navigation.colors,
      primary: roles.primary,
      background: roles.ground,
      card: roles.surface,
      text: roles.ink,
      border: roles.hairline,
    },
  },
});

const THEMES = {
  light: buildTheme(lightRoles, MD3LightTheme, DefaultTheme),
  dark: buildTheme(darkRoles, MD3DarkTheme, DarkTheme),
};

export const useSystemTheme = () => THEMES[useColorScheme()] ?? THEMES.light;

export const ColorsContext = createContext(THEMES.light.colors);
export const useColors = () => useContext(ColorsContext);

/** Makes a hook that gives the stylesheet for the current theme, built once per theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  const sheetFor = (colors) => {
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
