import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ThemeProvider } from './components/app/ThemeProvider';
import { DialogProvider } from './components/ui/DialogProvider';
import { ServicesContext } from './hooks/useServices';
import { UnfinishedTasksContext } from './hooks/useUnfinishedTasks';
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

  return function App(): ReactElement {
    // Android can remount the root in a surviving JS runtime, and a new store starts locked.
    const [store] = useState(() => createAppStore(services));
    const [unfinishedTasks] = useState(() => new Set<string>());
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <UnfinishedTasksContext value={unfinishedTasks}>
                <AppContent />
              </UnfinishedTasksContext>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
