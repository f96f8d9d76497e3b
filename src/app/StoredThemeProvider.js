import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useGetPreferencesQuery } from '../features/preferences/preferencesApi';
import { useServices } from '../services/ServicesContext';
import { ThemeProvider, useAppTheme } from '../theme';

/** Themes the status bar, and the dialogs, pickers and menus that the system draws. */
function SystemAppearance({ storedScheme }) {
  const { appearance } = useServices();
  const { scheme } = useAppTheme();

  useEffect(() => {
    appearance.setColorScheme(storedScheme);
  }, [appearance, storedScheme]);

  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

/** Applies the stored theme, and renders nothing until it is known so that no other one flashes. */
export function StoredThemeProvider({ children }) {
  const { data: preferences, isLoading } = useGetPreferencesQuery();
  const storedScheme = preferences?.theme ?? 'system';
  return isLoading ? null : (
    <ThemeProvider scheme={storedScheme}>
      <SystemAppearance storedScheme={storedScheme} />
      {children}
    </ThemeProvider>
  );
}
