import { DAYS_PER_WEEK, MINUTES_PER_HOUR, type IsoDate } from './dates';
import { getJobTerms } from './jobs';
import type { Job, JobTerms, OvertimeRule, Shift, ShiftPay } from './records';
import { getPaidMinutes, getShiftPay, isPaidLeave } from './shifts';

/** The three minute counts sum to the shift's paid minutes. */
export interface AllocatedShift {
  shift: Shift;
  pay: ShiftPay;
  /** The job terms in force on the shift's date. */
  terms: JobTerms;
  /** Minutes paid according to `pay.payType`. */
  baseMinutes: number;
  overtimeMinutes: number;
  doubleTimeMinutes: number;
}

interface ThresholdHours {
  weekly: number;
  daily: number;
  doubleTime: number;
}

export const WEEKLY_THRESHOLD_HOURS = 40;

const THRESHOLDS: Record<OvertimeRule, ThresholdHours> = {
  none: { weekly: Infinity, daily: Infinity, doubleTime: Infinity },
  weekly40: { weekly: WEEKLY_THRESHOLD_HOURS, daily: Infinity, doubleTime: Infinity },
  daily8: { weekly: Infinity, daily: 8, doubleTime: Infinity },
  both: { weekly: WEEKLY_THRESHOLD_HOURS, daily: 8, doubleTime: Infinity },
  california: { weekly: WEEKLY_THRESHOLD_HOURS, daily: 8, doubleTime: 12 },
};

// California Labor Code section 510(a).
const SEVENTH_DAY_THRESHOLDS: ThresholdHours = {
  ...THRESHOLDS.california,
  daily: 0,
  doubleTime: 8,
};

/** Returns the part of `addedMinutes` that exceeds `thresholdHours`, given `priorMinutes`. */
export function countMinutesOverThreshold(
  priorMinutes: number,
  addedMinutes: number,
  thresholdHours: number
): number {
  const excessMinutes = priorMinutes + addedMinutes - thresholdHours * MINUTES_PER_HOUR;
  return Math.min(addedMinutes, Math.max(0, excessMinutes));
}

function findSeventhWorkDate(workweekShifts: readonly Shift[]): IsoDate | undefined {
  const workShifts = workweekShifts.filter((shift) => !isPaidLeave(shift));
  return [...new Set(workShifts.map((shift) => shift.date))][DAYS_PER_WEEK - 1];
}

/** `workweekShifts` are one job's shifts of one workweek, in `compareShifts` order. */
export function allocateOvertime(job: Job, workweekShifts: readonly Shift[]): AllocatedShift[] {
  const seventhWorkDate = findSeventhWorkDate(workweekShifts);
  const minutesByDate = new Map<IsoDate, number>();
  let weekMinutes = 0;

  return workweekShifts.map((shift) => {
    const pay = getShiftPay(shift);
    const terms = getJobTerms(job, shift.date);
    const minutes = getPaidMinutes(shift);
    if (pay.payType !== 'regular') {
      return { shift, pay, terms, baseMinutes: minutes, overtimeMinutes: 0, doubleTimeMinutes: 0 };
    }

    const isSeventhDay = terms.otRule === 'california' && shift.date === seventhWorkDate;
    const thresholds = isSeventhDay ? SEVENTH_DAY_THRESHOLDS : THRESHOLDS[terms.otRule];
    const dayMinutes = minutesByDate.get(shift.date) ?? 0;
    const doubleTimeMinutes = countMinutesOverThreshold(dayMinutes, minutes, thresholds.doubleTime);
    const dailyExcess = countMinutesOverThreshold(dayMinutes, minutes, thresholds.daily);
    // Only minutes under the daily threshold count toward the weekly one.
    const weeklyExcess = countMinutesOverThreshold(
      weekMinutes,
      minutes - dailyExcess,
      thresholds.weekly
    );
    const baseMinutes = minutes - dailyExcess - weeklyExcess;
    const overtimeMinutes = dailyExcess + weeklyExcess - doubleTimeMinutes;

    minutesByDate.set(shift.date, dayMinutes + minutes);
    weekMinutes += baseMinutes;
    return { shift, pay, terms, baseMinutes, overtimeMinutes, doubleTimeMinutes };
  });
}
