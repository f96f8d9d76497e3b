import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

export const THEMES = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

const ThemeContext = createContext(THEMES.dark);

/** `scheme` is "light", "dark" or "system". */
export function ThemeProvider({ scheme = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[scheme] ?? THEMES[systemScheme] ?? THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useAppTheme() {
  return useContext(ThemeContext);
}
