import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAppStateListener } from './useAppStateListener';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import { shouldAutoLock, type ClockReading } from '../lib/lockPolicy';
import { setAuthenticated } from '../store/lockSlice';
import { selectIsLocked } from '../store/selectors/lock';
import { refreshLock } from '../store/thunks/lock';

export function useAutoLock(): void {
  const store = useAppStore();
  const services = useServices();
  const backgroundedRef = useRef<ClockReading>(null);

  useAppStateListener((appState) => {
    const now = { timestamp: services.getTimestamp(), monotonicTime: services.getMonotonicTime() };
    if (appState === 'background') backgroundedRef.current ??= now;
    if (appState !== 'active' || !backgroundedRef.current) return;

    if (shouldAutoLock(backgroundedRef.current, now)) store.dispatch(setAuthenticated(false));
    backgroundedRef.current = null;
    if (selectIsLocked(store.getState())) {
      // A hidden field would otherwise keep the keyboard and receive its input.
      Keyboard.dismiss();
      void store.dispatch(refreshLock());
    }
  });
}
