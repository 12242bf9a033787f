import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_APP_DATA, type AppData } from '../storage/appData';

/** Mirrors storage. It changes only after the corresponding write has succeeded. */
export const dataSlice = createSlice({
  name: 'data',
  initialState: EMPTY_APP_DATA,
  reducers: {
    replaceCollections(state, { payload }: PayloadAction<Partial<AppData>>) {
      // Immer deep-freezes every record of a new collection unless the collection is already frozen.
      Object.values(payload).forEach(Object.freeze);
      Object.assign(state, payload);
    },
  },
});

export const { replaceCollections } = dataSlice.actions;
