import { useEffect } from 'react';

import { useAppDispatch } from './useAppStore';
import { useCurrentTime } from './useCurrentTime';
import { getLocalDate } from '../engine/localTime';
import { updateRuntime } from '../store/runtimeSlice';

const DATE_POLL_INTERVAL_MS = 5_000;

/** Polls, because one timer set for midnight would miss a change of clock or time zone. */
export function useTodayUpdates(): void {
  const dispatch = useAppDispatch();
  const today = getLocalDate(useCurrentTime(DATE_POLL_INTERVAL_MS));
  useEffect(() => {
    dispatch(updateRuntime({ today }));
  }, [dispatch, today]);
}
