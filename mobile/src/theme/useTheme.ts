import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './palettes';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet per theme once, and returns the hook that selects it. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return sheets[useTheme().mode];
  };
}
