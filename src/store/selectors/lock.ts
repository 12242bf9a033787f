import type { LockConfiguration } from '../lockSlice';
import type { RootState } from '../store';

export const selectLockConfiguration = (state: RootState): LockConfiguration =>
  state.lock.configuration;

export const selectHasLock = (state: RootState): boolean =>
  state.lock.configuration.status !== 'disabled';

export const selectIsLocked = (state: RootState): boolean =>
  selectHasLock(state) && !state.lock.isAuthenticated;
