import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import { getTeamColors } from './teamColors';

export const THEMES = {
  dark: { scheme: 'dark', colors: darkColors, isTextScalable: true },
  light: { scheme: 'light', colors: lightColors, isTextScalable: true },
};

const ThemeContext = createContext(THEMES.dark);

/** `scheme` is "light", "dark" or "system". */
export function ThemeProvider({ scheme = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[scheme] ?? THEMES[systemScheme] ?? THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

function createImageTheme(teamColor) {
  const { fill, text, textOnDark } = getTeamColors(teamColor);
  const accentColors = {
    accent: fill,
    onAccent: text,
    accentText: textOnDark,
    accentTintStrong: `${textOnDark}33`,
  };
  return { scheme: 'dark', colors: { ...darkColors, ...accentColors }, isTextScalable: false };
}

/**
 * The theme of a shared image: dark, with `teamColor` as its accent, and unaffected by the system's
 * text size. The accent reaches useAppTheme, but not the style sheets of createStyleHook.
 */
export function ImageThemeProvider({ teamColor, children }) {
  const theme = useMemo(() => createImageTheme(teamColor), [teamColor]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useAppTheme() {
  return useContext(ThemeContext);
}
