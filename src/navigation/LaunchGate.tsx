import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useAppFonts } from '../hooks/useAppFonts';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useTodayUpdates } from '../hooks/useTodayUpdates';
import { LaunchFailureScreen } from '../screens/LaunchFailureScreen';
import { launchApp } from '../store/thunks/launch';

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector((state) => state.runtime.launchStatus);
  const isLoading = !useAppFonts() || launchStatus === 'loading';
  useTodayUpdates();

  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (launchStatus === 'ready') return children;
  return <LaunchFailureScreen failure={launchStatus} onRetry={() => dispatch(launchApp())} />;
}
