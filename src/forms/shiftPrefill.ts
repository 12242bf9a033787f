import { FIRST_SHIFT_TIMES, type ShiftTimes } from './shiftForm';
import type { IsoDate } from '../engine/dates';
import { recalculateDuration } from '../engine/logging/shiftCopies';
import type { Job, Shift } from '../engine/records';
import { isPaidLeave } from '../engine/shifts';

export interface NewShiftOptions {
  jobId?: string;
  /** Defaults to today. A shift that is opened on a future date starts as planned. */
  date?: IsoDate;
}

interface PrefillContext {
  id: string;
  now: number;
  today: IsoDate;
  /** Must not be empty unless `NewShiftOptions.jobId` is given. */
  activeJobs: readonly Job[];
  sortedShifts: readonly Shift[];
}

/** Returns the latest work shift of `jobIds` through `today`, or else the first one after it. */
function findLastShift(
  sortedShifts: readonly Shift[],
  jobIds: readonly string[],
  today: IsoDate
): Shift | undefined {
  function isCandidate(shift: Shift): boolean {
    return jobIds.includes(shift.jobId) && !isPaidLeave(shift);
  }
  return (
    sortedShifts.findLast((shift) => shift.date <= today && isCandidate(shift)) ??
    sortedShifts.find(isCandidate)
  );
}

export function getPrefilledTimes(
  sortedShifts: readonly Shift[],
  jobId: string,
  today: IsoDate
): ShiftTimes {
  const { startMinute, endMinute, durationMinutes, breakMinutes } =
    findLastShift(sortedShifts, [jobId], today) ?? FIRST_SHIFT_TIMES;
  return { startMinute, endMinute, durationMinutes, breakMinutes };
}

export function createPrefilledShift(options: NewShiftOptions, context: PrefillContext): Shift {
  const { id, now, today, activeJobs, sortedShifts } = context;
  const { date = today } = options;
  const status = date > today ? 'planned' : 'worked';
  const activeJobIds = activeJobs.map((job) => job.id);
  const jobId =
    options.jobId ?? findLastShift(sortedShifts, activeJobIds, today)?.jobId ?? activeJobIds[0];
  const times = getPrefilledTimes(sortedShifts, jobId, today);
  return recalculateDuration({
    id,
    jobId,
    date,
    ...times,
    status,
    note: '',
    createdAt: now,
    updatedAt: now,
  });
}
