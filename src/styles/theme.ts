import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tones,
} from './colors';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
  tones: Tones;
}

export const themes: Record<Theme['scheme'], Theme> = {
  dark: {scheme: 'dark', colors: darkColors, tones: darkTones},
  light: {scheme: 'light', colors: lightColors, tones: lightTones},
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one StyleSheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
