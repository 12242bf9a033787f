import { createActiveShift, setBreakRunning } from '../../engine/logging/timeClock';
import type { AppThunk } from '../store';
import { createQueuedThunk } from './queuedThunk';

// Clocking out is `saveShifts` with the running shift's ID.

export function startActiveShift(jobId: string): AppThunk {
  return createQueuedThunk(({ services, writeSettings }) =>
    writeSettings({
      activeShift: createActiveShift(services.generateId(), jobId, services.getTimestamp()),
    })
  );
}

export function setActiveShiftBreak(isOnBreak: boolean): AppThunk {
  return createQueuedThunk(async ({ services, getData, writeSettings }) => {
    const { activeShift } = getData().settings;
    if (!activeShift) return;
    await writeSettings({
      activeShift: setBreakRunning(activeShift, isOnBreak, services.getTimestamp()),
    });
  });
}

export function discardActiveShift(): AppThunk {
  return createQueuedThunk(({ writeSettings }) => writeSettings({ activeShift: null }));
}
