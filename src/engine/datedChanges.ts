// Decides whether an edit needs an effective date, and which answer to preselect.
import type { IsoDate } from './dates';
import { DEDUCTION_DISPLAY_ORDER } from './deductions';
import {
  createPayCalculator,
  WITH_PLANNED,
  type PayCalculator,
  type PayCalculatorInput,
} from './payCalculator';
import { getPeriodDates } from './paySchedule';
import type { JobTerms, TaxTerms } from './records';

/** Bounds the time that a save takes. A longer history is assumed to be affected. */
const MAX_COMPARED_PERIODS = 60;

const COMPARED_FIELDS = [
  'start',
  'end',
  'payday',
  'otHours',
  'gross',
  ...DEDUCTION_DISPLAY_ORDER,
] as const;

const JOB_CORRECTION_FIELDS: readonly string[] = [
  'otRule',
  'workweekStart',
  'payFrequency',
  'anchorDate',
  'paydayOffsetDays',
] satisfies (keyof JobTerms)[];

/** Returns true when replacing the given inputs would alter a period that ended before `today`. */
export function changesEndedPeriod(
  calculator: PayCalculator,
  replacedInput: Partial<Pick<PayCalculatorInput, 'job' | 'taxProfile'>>,
  today: IsoDate
): boolean {
  const endedPeriods = calculator.listPeriodDates().filter(({ end }) => end < today);
  if (endedPeriods.length > MAX_COMPARED_PERIODS) return true;
  const editedCalculator = createPayCalculator({ ...calculator, ...replacedInput });
  return endedPeriods.some((dates) => {
    const original = calculator.getPayPeriod(dates, WITH_PLANNED);
    const editedDates = getPeriodDates(editedCalculator.job, dates.start);
    const edited = editedCalculator.getPayPeriod(editedDates, WITH_PLANNED);
    return COMPARED_FIELDS.some((field) => original[field] !== edited[field]);
  });
}

export function isLikelyJobCorrection(changes: Partial<JobTerms>): boolean {
  return Object.keys(changes).every((field) => JOB_CORRECTION_FIELDS.includes(field));
}

export function isLikelyTaxCorrection(original: TaxTerms, changes: Partial<TaxTerms>): boolean {
  const setsFirstState = original.stateCode === null && changes.stateCode !== undefined;
  return setsFirstState || Object.keys(changes).every((field) => field === 'stateRateOverride');
}
