import { useEffect, useReducer } from 'react';

import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

/** Re-renders every `intervalMs` and on each app state change. A null interval stops the timer. */
export function useCurrentTime(intervalMs: number | null): number {
  const { getTimestamp } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useAppStateListener(() => requestRender());
  useEffect(() => {
    if (intervalMs === null) return undefined;
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getTimestamp();
}
