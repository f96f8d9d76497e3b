import { StyleSheet } from 'react-native';
import { THEMES, useAppTheme } from './ThemeProvider';

/** Builds a style sheet per theme from `defineStyles(colors)`, and returns a hook that selects it. */
export function createStyleHook(defineStyles) {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(THEMES.dark.colors)),
    light: StyleSheet.create(defineStyles(THEMES.light.colors)),
  };
  return function useStyles() {
    return styleSheets[useAppTheme().scheme];
  };
}
