import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ThemeProvider } from './components/app/ThemeProvider';
import { DialogProvider } from './components/ui/DialogProvider';
import { ChangedFormsContext } from './hooks/useChangedForms';
import { ServicesContext } from './hooks/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import { LaunchGate } from './navigation/LaunchGate';
import { LockGate } from './navigation/LockGate';
import type { Services } from './services/types';
import { createAppStore } from './store/store';

function AppContent(): ReactElement {
  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      <LaunchGate>
        <LockGate>
          <ErrorBoundary>
            <DialogProvider>
              <AppNavigation />
            </DialogProvider>
          </ErrorBoundary>
        </LockGate>
      </LaunchGate>
    </ThemeProvider>
  );
}

/** Call at module scope in an entry point, so that the splash screen is held before it can hide. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const store = createAppStore(services);
  const changedForms = new Set<string>();

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ChangedFormsContext value={changedForms}>
                <AppContent />
              </ChangedFormsContext>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
