import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';
import { THEMES, type Theme } from '../constants/theme';
import { useAppSelector } from '../hooks/useAppStore';
import { useCorruptDataNotice } from '../hooks/useCorruptDataNotice';
import { useDialogs } from '../hooks/useDialogs';
import { useTheme } from '../hooks/useTheme';
import { useUnfinishedTasks } from '../hooks/useUnfinishedTasks';
import { selectIsLocked } from '../store/selectors/lock';
import { selectIsOnboarded } from '../store/selectors/records';

function createNavigationTheme(baseTheme: NavigationTheme, { colors }: Theme): NavigationTheme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, THEMES.light),
  dark: createNavigationTheme(DarkTheme, THEMES.dark),
};

export function AppNavigation(): ReactElement {
  const { scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { closeAllOverlays } = useDialogs();
  const unfinishedTasks = useUnfinishedTasks();
  const isLocked = useAppSelector(selectIsLocked);
  const isOnboarded = useAppSelector(selectIsOnboarded);

  // Resetting while still hidden makes unlocking open on Home without a visible transition.
  useEffect(() => {
    if (!isLocked || !isOnboarded || unfinishedTasks.size > 0 || !navigationRef.isReady()) return;
    closeAllOverlays();
    navigationRef.resetRoot({ index: 0, routes: [{ name: 'Tabs' }] });
  }, [isLocked, isOnboarded, unfinishedTasks, closeAllOverlays, navigationRef]);

  // An erase from the Lock screen must also remove a sheet that was kept open behind it.
  useEffect(() => {
    if (!isOnboarded) closeAllOverlays();
  }, [isOnboarded, closeAllOverlays]);

  useCorruptDataNotice();

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEMES[scheme]}>
      <RootNavigator />
    </NavigationContainer>
  );
}
