import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { OpenedFileHandler } from './src/app/OpenedFileHandler';
import { StartupGate } from './src/app/StartupGate';
import { StoredThemeProvider } from './src/app/StoredThemeProvider';
import { OverlayHost } from './src/components/overlay/OverlayHost';
import { OverlayProvider } from './src/components/overlay/OverlayProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ServicesContext } from './src/services/ServicesContext';
import { createStore } from './src/store/createStore';
import { ThemeProvider } from './src/theme';

function AppContent({ navigationProps }) {
  return (
    <StoredThemeProvider>
      <ErrorBoundary>
        <OverlayProvider>
          <OverlayHost>
            <AppNavigator {...navigationProps}>
              <OpenedFileHandler />
            </AppNavigator>
          </OverlayHost>
        </OverlayProvider>
      </ErrorBoundary>
    </StoredThemeProvider>
  );
}

/** `services` are the platform's implementations; `navigationProps` go to the NavigationContainer. */
export function App({ services, navigationProps }) {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ThemeProvider>
                <StartupGate>
                  <AppContent navigationProps={navigationProps} />
                </StartupGate>
              </ThemeProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
