import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { EVENT_TYPES } from '../../lacrosse';
import { themedStyles } from '../../theme';
import { SIZES } from './sizes';

export const Size = createContext('compact');

/** `themedStyles` for a part whose stylesheet is `describe(colors, sizes)`. */
export function liveStyles(describe) {
  const useSheets = Object.fromEntries(
    Object.entries(SIZES).map(([name, sizes]) => [
      name,
      themedStyles((colors) => describe(colors, sizes)),
    ]),
  );
  return function useStyles() {
    return useSheets[useContext(Size)]();
  };
}

export const playColors = (colors, type) => colors.plays[EVENT_TYPES[type].tone];

/** Fills a parent of fixed size, so that a change inside it lays out nothing else. */
export const SELF_CONTAINED = {
  ...StyleSheet.absoluteFill,
  ...Platform.select({ web: { contain: 'size layout style' } }),
};
