import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { SUPPORTED_DATES, type IsoDate } from '../engine/dates';
import type { StorageKey } from '../storage/keys';

export type LaunchFailure = 'unreadable' | 'newerVersion';

interface RuntimeState {
  launchStatus: 'loading' | 'ready' | LaunchFailure;
  /** The device's local date and hour. Launch sets them. */
  today: IsoDate;
  hourOfDay: number;
  isRestorePending: boolean;
  /** The corrupt keys that the user has not been told about yet. */
  unreportedCorruptKeys: StorageKey[];
}

const INITIAL_STATE: RuntimeState = {
  launchStatus: 'loading',
  today: SUPPORTED_DATES.start,
  hourOfDay: 0,
  isRestorePending: false,
  unreportedCorruptKeys: [],
};

/** State that is never stored. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: INITIAL_STATE,
  reducers: {
    updateRuntime(state, { payload }: PayloadAction<Partial<RuntimeState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateRuntime } = runtimeSlice.actions;
