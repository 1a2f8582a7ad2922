import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { colorsByScheme, type Colors, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return colorsByScheme[use(ColorSchemeContext)];
}

/** Creates the style sheets of both schemes once, and returns a hook for the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(getStyles(colorsByScheme.dark)),
    light: StyleSheet.create(getStyles(colorsByScheme.light)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
