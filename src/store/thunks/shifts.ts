import { filterSavableCopies, UNSAVED_SHIFT_ID } from '../../engine/logging/shiftCopies';
import type { Shift } from '../../engine/records';
import { compareShifts, isPlanned } from '../../engine/shifts';
import { omitDefaultShiftPay } from '../../storage/collectionCodecs';
import type { AppThunk } from '../store';
import { createQueuedThunk, ignoreFailure, type QueuedTaskContext } from './queuedThunk';

/** The records that one write removed and added. An edited shift is in both lists. */
export interface ShiftChange {
  removed: readonly Shift[];
  added: readonly Shift[];
}

function findStoredShifts({ getData }: QueuedTaskContext, shifts: readonly Shift[]): Shift[] {
  const shiftIds = new Set(shifts.map(({ id }) => id));
  return getData().shifts.filter(({ id }) => shiftIds.has(id));
}

/** Applies the whole change in one write. `change.removed` must hold stored instances. */
async function writeChange(context: QueuedTaskContext, change: ShiftChange): Promise<ShiftChange> {
  if (change.removed.length === 0 && change.added.length === 0) return change;
  const removedShifts = new Set(change.removed);
  const remainingShifts = context.getData().shifts.filter((shift) => !removedShifts.has(shift));
  await context.writeCollection('shifts', remainingShifts.concat(change.added).sort(compareShifts));
  return change;
}

/**
 * Inserts or replaces `shifts` by ID. Copies, which have no ID yet, are checked for duplicates
 * inside the queue, so a double tap adds them once.
 */
export function saveShifts(shifts: readonly Shift[]): AppThunk<ShiftChange> {
  return createQueuedThunk(async (context) => {
    const { services, getData } = context;
    const now = services.getTimestamp();
    const identifiedShifts = shifts.filter(({ id }) => id !== UNSAVED_SHIFT_ID);
    const copies = shifts.filter(({ id }) => id === UNSAVED_SHIFT_ID);
    const identifiedCopies = filterSavableCopies(copies, getData().shifts).map((copy) => ({
      ...copy,
      id: services.generateId(),
      createdAt: now,
    }));
    const added = [...identifiedShifts, ...identifiedCopies].map((shift) =>
      omitDefaultShiftPay({ ...shift, updatedAt: now })
    );
    const change = await writeChange(context, { removed: findStoredShifts(context, added), added });

    // `selectActiveShift` ignores a running shift that is already logged, so this write can fail.
    if (added.some(({ id }) => id === getData().settings.activeShift?.id)) {
      await ignoreFailure(context.writeSettings({ activeShift: null }));
    }
    return change;
  });
}

export function deleteShifts(shifts: readonly Shift[]): AppThunk<ShiftChange> {
  return createQueuedThunk((context) =>
    writeChange(context, { removed: findStoredShifts(context, shifts), added: [] })
  );
}

export function markShiftsWorked(shifts: readonly Shift[]): AppThunk<ShiftChange> {
  return createQueuedThunk((context) => {
    const updatedAt = context.services.getTimestamp();
    const removed = findStoredShifts(context, shifts).filter(isPlanned);
    const added = removed.map((shift): Shift => ({ ...shift, status: 'worked', updatedAt }));
    return writeChange(context, { removed, added });
  });
}

/** Restores the exact records that `change` replaced, timestamps included. */
export function undoShiftChange(change: ShiftChange): AppThunk<ShiftChange> {
  return createQueuedThunk((context) => {
    const removed = findStoredShifts(context, [...change.added, ...change.removed]);
    return writeChange(context, { removed, added: change.removed });
  });
}
