import { inheritFromPlan } from '../../engine/logging/inheritedPay';
import { filterUnrecordedCopies, UNSAVED_SHIFT_ID } from '../../engine/logging/shiftCopies';
import type { ActiveShift, Shift } from '../../engine/records';
import { compareShifts, isPlanned } from '../../engine/shifts';
import { omitDefaultShiftPay } from '../../storage/collectionCodecs';
import type { AppThunk } from '../store';
import { createQueuedThunk, ignoreFailure, type QueuedTaskContext } from './queuedThunk';

/** The records that one write removed and added. An edited shift is in both lists. */
export interface ShiftChange {
  removed: readonly Shift[];
  added: readonly Shift[];
  /** The running shift that the change logged. */
  endedActiveShift?: ActiveShift;
}

function findStoredShifts({ getData }: QueuedTaskContext, shifts: readonly Shift[]): Shift[] {
  const shiftIds = new Set(shifts.map(({ id }) => id));
  return getData().shifts.filter(({ id }) => shiftIds.has(id));
}

function listRemainingShifts({ getData }: QueuedTaskContext, removed: readonly Shift[]): Shift[] {
  const removedIds = new Set(removed.map(({ id }) => id));
  return getData().shifts.filter(({ id }) => !removedIds.has(id));
}

/** Applies the whole change in one write. */
async function writeChange(context: QueuedTaskContext, change: ShiftChange): Promise<ShiftChange> {
  if (change.removed.length === 0 && change.added.length === 0) return change;
  const shifts = listRemainingShifts(context, change.removed).concat(change.added);
  await context.writeCollection('shifts', shifts.sort(compareShifts));
  return change;
}

/** Drops the copies that are already recorded, so that a double tap adds them once. */
function assignIdsToCopies(context: QueuedTaskContext, shifts: readonly Shift[]): Shift[] {
  const identifiedShifts = shifts.filter(({ id }) => id !== UNSAVED_SHIFT_ID);
  const copies = filterUnrecordedCopies(
    shifts.filter(({ id }) => id === UNSAVED_SHIFT_ID),
    listRemainingShifts(context, identifiedShifts)
  );
  const { services } = context;
  return [
    ...identifiedShifts,
    ...copies.map((copy) => ({
      ...copy,
      id: services.generateId(),
      createdAt: services.getTimestamp(),
    })),
  ];
}

/** Inserts or updates `shifts` by ID and deletes the plans that they fulfill, in one write. */
export function saveShifts(
  shifts: readonly Shift[],
  fulfilledPlans: readonly Shift[] = []
): AppThunk<ShiftChange> {
  return createQueuedThunk(async (context) => {
    const updatedAt = context.services.getTimestamp();
    const sortedPlans = [...fulfilledPlans].sort(compareShifts);
    const added = assignIdsToCopies(context, shifts).map((shift) =>
      omitDefaultShiftPay({ ...inheritFromPlan(shift, sortedPlans), updatedAt })
    );
    const removed = findStoredShifts(context, [...added, ...fulfilledPlans]);
    const change = await writeChange(context, { removed, added });

    const { activeShift } = context.getData().settings;
    if (!activeShift || !added.some(({ id }) => id === activeShift.id)) return change;
    // `selectActiveShift` ignores a running shift that is already logged, so this write can fail.
    await ignoreFailure(context.writeSettings({ activeShift: null }));
    return { ...change, endedActiveShift: activeShift };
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
  return createQueuedThunk(async (context) => {
    if (change.endedActiveShift && !context.getData().settings.activeShift) {
      await context.writeSettings({ activeShift: change.endedActiveShift });
    }
    const removed = findStoredShifts(context, [...change.added, ...change.removed]);
    return writeChange(context, { removed, added: change.removed });
  });
}
