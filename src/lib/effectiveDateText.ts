import { formatRate } from './numberFormat';
import { getChangedFields } from '../engine/collections';
import { addDays, type IsoDate } from '../engine/dates';
import { getJobTerms } from '../engine/jobs';
import type { Job } from '../engine/records';
import { getFutureStartDate, getTermsOnDate, type Versioned } from '../engine/versions';

export interface DateSuggestion {
  label: string;
  date: IsoDate;
}

/** Returns the date that the context of an edit implies, or null for an ordinary edit. */
export function findContextSuggestion<Terms extends object>(
  record: Versioned<Terms>,
  changes: Partial<Terms>,
  today: IsoDate,
  correctionDate: IsoDate | undefined
): DateSuggestion | null {
  // From an earlier version's date, the edit would overwrite every later change to its fields.
  if (correctionDate && getTermsOnDate<Terms>(record, correctionDate) === record) {
    return { label: 'From that paycheck', date: correctionDate };
  }
  const futureStartDate = getFutureStartDate(record, today);
  const upcomingChanges = getChangedFields<Terms>(getTermsOnDate<Terms>(record, today), record);
  const editsUpcomingChange = Object.keys(changes).some((field) => field in upcomingChanges);
  return futureStartDate && editsUpcomingChange
    ? { label: 'With the upcoming change', date: futureStartDate }
    : null;
}

export function describeChangeEffect(effectiveDate: IsoDate | null): string {
  return effectiveDate
    ? 'Earlier paychecks stay as they are.'
    : 'Past paychecks will be worked out again.';
}

export function describeRateChangeEffect(storedJob: Job, effectiveDate: IsoDate | null): string {
  if (effectiveDate) {
    const { hourlyRate } = getJobTerms(storedJob, addDays(effectiveDate, -1));
    const replacesLaterRate =
      getJobTerms(storedJob, effectiveDate).hourlyRate !== storedJob.hourlyRate;
    const laterText = replacesLaterRate
      ? ` Your later ${formatRate(storedJob.hourlyRate)} rate is replaced too.`
      : '';
    return `Earlier shifts keep their ${formatRate(hourlyRate)} rate.${laterText}`;
  }
  const earlierTerms = storedJob.previousVersions.findLast(
    ({ hourlyRate }) => hourlyRate !== storedJob.hourlyRate
  );
  if (!earlierTerms) return describeChangeEffect(null);
  return `This also replaces your earlier ${formatRate(earlierTerms.hourlyRate)} rate. To fix only the latest rate, pick the date it started.`;
}
