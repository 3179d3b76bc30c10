import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

const LIGHT_THEME = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME = {isDark: true, colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({children}) {
  const isDark = useColorScheme() === 'dark';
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
