import { createAppStore } from '../../src/store/store';
import { readBackupFile, restoreBackup } from '../../src/store/thunks/backup';
import { launchApp } from '../../src/store/thunks/launch';

/** Calling it again with the same `services` is a restart. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  return store;
}

export async function restoreFromText(store, services, text) {
  services.files.pickedText = text;
  await store.dispatch(restoreBackup(await store.dispatch(readBackupFile())));
}
