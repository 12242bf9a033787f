import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { shouldAutoLock, type ClockReading } from '../lib/lockPolicy';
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
  /** Null in the foreground. */
  backgroundedAt: ClockReading | null;
}

/** Fails closed: the app is locked until launch has read the secure record. */
const INITIAL_STATE: LockState = {
  configuration: { status: 'recordUnreadable' },
  isAuthenticated: false,
  backgroundedAt: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState: INITIAL_STATE,
  reducers: {
    setLockConfiguration(state, { payload }: PayloadAction<LockConfiguration>) {
      state.configuration = payload;
    },
    markAuthenticated(state) {
      state.isAuthenticated = true;
    },
    enterBackground(state, { payload }: PayloadAction<ClockReading>) {
      state.backgroundedAt ??= payload;
    },
    enterForeground(state, { payload }: PayloadAction<ClockReading>) {
      if (state.backgroundedAt && shouldAutoLock(state.backgroundedAt, payload)) {
        state.isAuthenticated = false;
      }
      state.backgroundedAt = null;
    },
  },
});

export const { setLockConfiguration, markAuthenticated, enterBackground, enterForeground } =
  lockSlice.actions;
