import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SecretType } from '../storage/appData';

export type LockFailure = 'recordUnreadable' | 'recordMissing';

/** What the UI needs of the secure record. The hash and salt never enter the store. */
export interface EnabledLock {
  status: 'enabled';
  secretType: SecretType;
  failedAttempts: number;
  lockedUntil: number | null;
}

export type LockConfiguration = EnabledLock | { status: 'disabled' } | { status: LockFailure };

interface LockState {
  configuration: LockConfiguration;
  isAuthenticated: boolean;
}

/** Fails closed: the app is locked until launch has read the secure record. */
const INITIAL_STATE: LockState = {
  configuration: { status: 'recordUnreadable' },
  isAuthenticated: false,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState: INITIAL_STATE,
  reducers: {
    setLockConfiguration(state, { payload }: PayloadAction<LockConfiguration>) {
      state.configuration = payload;
    },
    setAuthenticated(state, { payload }: PayloadAction<boolean>) {
      state.isAuthenticated = payload;
    },
  },
});

export const { setLockConfiguration, setAuthenticated } = lockSlice.actions;
