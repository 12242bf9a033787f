import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';
import { useRunAsUnfinishedTask } from './useUnfinishedTasks';
import type { PickedDirectory } from '../services/types';
import { selectIsLocked } from '../store/selectors/lock';
import { selectIsOnboarded } from '../store/selectors/records';
import type { AppStore, AppThunk, RootState } from '../store/store';

type RunFileSave = (
  writeFile: (directory: PickedDirectory) => AppThunk,
  successMessage: string
) => Promise<void>;

/** Android delivers a picker's result before the app returns to the foreground and auto-locks. */
function isUnlockedInForeground(state: RootState): boolean {
  return state.lock.backgroundedAt === null && !selectIsLocked(state);
}

async function waitUntilUnlocked(store: AppStore): Promise<void> {
  if (isUnlockedInForeground(store.getState())) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (!isUnlockedInForeground(store.getState())) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Returns a function that picks a directory, writes a file there and reports the outcome. */
export function useFileSave(): RunFileSave {
  const store = useAppStore();
  const { files } = useServices();
  const { showMessage, showToast } = useDialogs();
  const runAsUnfinishedTask = useRunAsUnfinishedTask();
  return (writeFile, successMessage) =>
    runAsUnfinishedTask(async () => {
      try {
        const directory = await files.pickDirectory();
        if (!directory) return;
        // The system picker draws above the Lock screen, so anyone could have chosen the directory.
        await waitUntilUnlocked(store);
        const wasErased = !selectIsOnboarded(store.getState());
        if (wasErased) return;
        await store.dispatch(writeFile(directory));
        showToast({ message: successMessage });
      } catch {
        await showMessage({
          icon: 'file-alert-outline',
          tone: 'error',
          title: 'Couldn’t save the file',
          message: 'Try again with another folder, or free up some space on this phone.',
        });
      }
    });
}
