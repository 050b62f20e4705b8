import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, THEMES } from './theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

/** The writer's multiplier for the `manuscript` text variant. */
export const ManuscriptScaleContext = createContext(1);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once for each color scheme, and returns a hook that selects the current set. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
