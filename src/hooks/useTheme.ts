import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { getJobColorPair, type ColorPair } from '../constants/dataColors';
import { THEMES, type Colors, type Theme } from '../constants/theme';
import type { Job } from '../engine/records';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useJobColors(job: Job): ColorPair {
  return getJobColorPair(job.color, useTheme().scheme);
}

/** Builds the style sheet once for each color scheme and returns a hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(defineStyles(THEMES.light.colors)),
    dark: StyleSheet.create<Styles>(defineStyles(THEMES.dark.colors)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
