import { createContext, useEffect, useId } from 'react';

import { useRequiredContext } from './useRequiredContext';

/**
 * Holds one ID for each changed form and each running file operation. While it is not empty, an
 * auto-lock keeps the current screen and its dialogs instead of resetting to Home.
 */
export const UnfinishedTasksContext = createContext<Set<string> | null>(null);

export function useUnfinishedTasks(): Set<string> {
  return useRequiredContext(UnfinishedTasksContext, 'UnfinishedTasksContext');
}

export function useRegisterChangedForm(isChanged: boolean): void {
  const tasks = useUnfinishedTasks();
  const taskId = useId();
  useEffect(() => {
    if (isChanged) tasks.add(taskId);
    return () => void tasks.delete(taskId);
  }, [tasks, taskId, isChanged]);
}

/**
 * For a task that opens a system picker, which sends the app to the background on Android. A call
 * during a running task is ignored, because a second picker leaves the first one's promise pending.
 */
export function useRunAsUnfinishedTask(): (runTask: () => Promise<void>) => Promise<void> {
  const tasks = useUnfinishedTasks();
  const taskId = useId();
  return async (runTask) => {
    if (tasks.has(taskId)) return;
    tasks.add(taskId);
    await runTask().finally(() => tasks.delete(taskId));
  };
}
