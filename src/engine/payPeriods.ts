import { createPayCalculator } from './payCalculator';
import type { PayPeriod } from './payPeriod';
import type { Job, Shift, TaxProfile } from './records';
import { compareShifts, isWorked } from './shifts';

interface PayPeriodsInput {
  job: Job;
  /** Any order. Shifts of other jobs are ignored. */
  shifts: readonly Shift[];
  taxProfile: TaxProfile;
  weekStart: number;
  includesPlanned: boolean;
}

/** Returns a `PayPeriod` for each period with a counted shift, oldest first. */
export function calculatePayPeriods(input: PayPeriodsInput): PayPeriod[] {
  const { job, shifts, taxProfile, weekStart, includesPlanned } = input;
  const sortedShifts = shifts
    .filter((shift) => shift.jobId === job.id && (includesPlanned || isWorked(shift)))
    .sort(compareShifts);
  const calculator = createPayCalculator({ job, sortedShifts, taxProfile, weekStart });
  return calculator
    .listPeriodDates()
    .map((dates) => calculator.getPayPeriod(dates, { includesPlanned }));
}
