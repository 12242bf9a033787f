import { Keyboard } from 'react-native';

import { useAppStateListener } from './useAppStateListener';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import { enterBackground, enterForeground } from '../store/lockSlice';
import { selectIsLocked } from '../store/selectors/lock';
import { refreshLock } from '../store/thunks/lock';

export function useAutoLock(): void {
  const store = useAppStore();
  const services = useServices();

  useAppStateListener((appState) => {
    const now = { timestamp: services.getTimestamp(), monotonicTime: services.getMonotonicTime() };
    if (appState === 'background') store.dispatch(enterBackground(now));
    if (appState !== 'active') return;

    store.dispatch(enterForeground(now));
    if (selectIsLocked(store.getState())) {
      // A hidden field would otherwise keep the keyboard and receive its input.
      Keyboard.dismiss();
      void store.dispatch(refreshLock());
    }
  });
}
