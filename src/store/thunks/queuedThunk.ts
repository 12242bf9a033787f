import type { AppData, Settings } from '../../storage/appData';
import { serializeAppData } from '../../storage/collectionStorage';
import type { CollectionKey } from '../../storage/keys';
import { completeRestore } from '../../storage/pendingRestore';
import { replaceCollections } from '../dataSlice';
import { updateRuntime } from '../runtimeSlice';
import type { AppDispatch, AppThunk, StoreServices } from '../store';

export interface QueuedTaskContext {
  services: StoreServices;
  /** For plain actions only. Awaiting another queued thunk would deadlock the queue. */
  dispatch: AppDispatch;
  getData(): AppData;
  /** Awaits the write and then updates the store, so a failed write changes nothing. */
  writeCollection<Key extends CollectionKey>(key: Key, value: AppData[Key]): Promise<void>;
  writeSettings(changes: Partial<Settings>): Promise<void>;
  flushPendingRestore(): Promise<void>;
}

/** For a write after an operation's commit point, whose failure leaves the data consistent. */
export async function ignoreFailure(write: Promise<void>): Promise<void> {
  await write.catch(() => undefined);
}

/** Returns a thunk that runs `task` in the write queue, after every earlier task has settled. */
export function createQueuedThunk<Result>(
  task: (context: QueuedTaskContext) => Promise<Result>
): AppThunk<Result> {
  return (dispatch, getState, { services, enqueueWrite }) => {
    function getData(): AppData {
      return getState().data;
    }

    async function flushPendingRestore(): Promise<void> {
      if (!getState().runtime.isRestorePending) return;
      await completeRestore(services.storage, getData());
      dispatch(updateRuntime({ isRestorePending: false }));
    }

    async function writeCollection<Key extends CollectionKey>(
      key: Key,
      value: AppData[Key]
    ): Promise<void> {
      // Launch replays a pending restore, which would overwrite this write.
      await flushPendingRestore();
      const texts = serializeAppData({ ...getData(), [key]: value });
      await services.storage.set(key, texts[key]);
      dispatch(replaceCollections({ [key]: value }));
    }

    function writeSettings(changes: Partial<Settings>): Promise<void> {
      return writeCollection('settings', { ...getData().settings, ...changes });
    }

    return enqueueWrite(() =>
      task({ services, dispatch, getData, writeCollection, writeSettings, flushPendingRestore })
    );
  };
}
