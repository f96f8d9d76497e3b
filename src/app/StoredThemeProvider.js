import { StatusBar } from 'react-native';
import { useGetPreferencesQuery } from '../features/preferences/preferencesApi';
import { ThemeProvider, useAppTheme } from '../theme';

function ThemedStatusBar() {
  const { scheme } = useAppTheme();
  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

/** Applies the stored theme, and renders nothing until it is known so that no other one flashes. */
export function StoredThemeProvider({ children }) {
  const { data: preferences, isLoading } = useGetPreferencesQuery();
  return isLoading ? null : (
    <ThemeProvider scheme={preferences?.theme}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}
