import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

const LIGHT_THEME = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME = {isDark: true, colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

/** Follows the system appearance unless `colorScheme` is given. */
export function ThemeProvider({colorScheme, children}) {
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme ?? systemColorScheme) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
