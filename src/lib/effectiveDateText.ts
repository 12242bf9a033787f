import { formatRate } from './numberFormat';
import { addDays, type IsoDate } from '../engine/dates';
import { getJobTerms } from '../engine/jobs';
import type { Job } from '../engine/records';
import { getFutureStartDate, type Versioned } from '../engine/versions';

export interface DateSuggestion {
  label: string;
  date: IsoDate;
}

/** Returns the date that the context of an edit implies, or null for an ordinary edit. */
export function findContextSuggestion(
  record: Versioned<object>,
  today: IsoDate,
  correctionDate: IsoDate | undefined
): DateSuggestion | null {
  if (correctionDate) return { label: 'From that paycheck', date: correctionDate };
  const futureStartDate = getFutureStartDate(record, today);
  return futureStartDate ? { label: 'With the upcoming change', date: futureStartDate } : null;
}

export function describeChangeEffect(effectiveDate: IsoDate | null): string {
  return effectiveDate
    ? 'Earlier paychecks stay as they are.'
    : 'Past paychecks will be worked out again.';
}

export function describeRateChangeEffect(storedJob: Job, effectiveDate: IsoDate | null): string {
  if (effectiveDate) {
    const { hourlyRate } = getJobTerms(storedJob, addDays(effectiveDate, -1));
    return `Earlier shifts keep their ${formatRate(hourlyRate)} rate.`;
  }
  const earlierTerms = storedJob.previousVersions.findLast(
    ({ hourlyRate }) => hourlyRate !== storedJob.hourlyRate
  );
  if (!earlierTerms) return describeChangeEffect(null);
  return `This also replaces your earlier ${formatRate(earlierTerms.hourlyRate)} rate. To fix only the latest rate, pick the date it started.`;
}
