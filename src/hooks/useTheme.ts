import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, type ColorScheme, PALETTES } from '../config';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}

/** Returns a hook that selects the style sheet for the active color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(defineStyles(PALETTES.light)),
    dark: StyleSheet.create<Styles>(defineStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
