import { useEffect } from 'react';

import { useAppDispatch } from './useAppStore';
import { useCurrentTime } from './useCurrentTime';
import { getLocalHour } from '../engine/localTime';
import { updateRuntime } from '../store/runtimeSlice';

const DATE_POLL_INTERVAL_MS = 5_000;

/** Polls, because one timer set for midnight would miss a change of the clock. */
export function useTodayUpdates(): void {
  const dispatch = useAppDispatch();
  const { today, hourOfDay } = getLocalHour(useCurrentTime(DATE_POLL_INTERVAL_MS));
  useEffect(() => {
    dispatch(updateRuntime({ today, hourOfDay }));
  }, [dispatch, today, hourOfDay]);
}
