import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { dataSlice } from './dataSlice';
import { lockSlice } from './lockSlice';
import { runtimeSlice } from './runtimeSlice';
import { createWriteQueue, type EnqueueWrite } from './writeQueue';
import type { Services } from '../services/types';

/** The services that thunks use. */
export type StoreServices = Pick<
  Services,
  | 'storage'
  | 'secureStorage'
  | 'files'
  | 'computeSha256'
  | 'generateSalt'
  | 'generateId'
  | 'getTimestamp'
>;

interface ThunkContext {
  services: StoreServices;
  enqueueWrite: EnqueueWrite;
}

const rootReducer = combineSlices(dataSlice, lockSlice, runtimeSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A plain thunk, which rejects on failure. Awaiting a failed `createAsyncThunk` would resolve. */
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;

export function createAppStore(services: StoreServices): AppStore {
  const extraArgument: ThunkContext = { services, enqueueWrite: createWriteQueue() };
  return configureStore({
    reducer: rootReducer,
    // Both development checks traverse every shift on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
