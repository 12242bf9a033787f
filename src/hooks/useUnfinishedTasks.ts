import { createContext, useEffect } from 'react';

import { useRequiredContext } from './useRequiredContext';

/**
 * Holds one token for each changed form and each running file operation. While it is not empty, an
 * auto-lock keeps the current screen and its dialogs instead of resetting to Home.
 */
export const UnfinishedTasksContext = createContext<Set<symbol> | null>(null);

export function useUnfinishedTasks(): Set<symbol> {
  return useRequiredContext(UnfinishedTasksContext, 'UnfinishedTasksContext');
}

/** Returns the function that unregisters the task. */
function registerTask(tasks: Set<symbol>): () => void {
  const token = Symbol();
  tasks.add(token);
  return () => void tasks.delete(token);
}

export function useRegisterChangedForm(isChanged: boolean): void {
  const tasks = useUnfinishedTasks();
  useEffect(() => (isChanged ? registerTask(tasks) : undefined), [tasks, isChanged]);
}

/** For a task that opens a system picker, which sends the app to the background on Android. */
export function useRunAsUnfinishedTask(): (runTask: () => Promise<void>) => Promise<void> {
  const tasks = useUnfinishedTasks();
  return (runTask) => {
    const unregisterTask = registerTask(tasks);
    return runTask().finally(unregisterTask);
  };
}
