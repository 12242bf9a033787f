import { object } from 'yup';

import { createNumberSchema, createTextSchema, formatInput, readNumber } from './fields';
import type { FormDefinition } from './formDefinition';
import { JOB_COLORS } from '../constants/dataColors';
import { MAX_JOB_NAME_LENGTH, NUMBER_LIMITS } from '../constants/limits';
import { getChangedFields } from '../engine/collections';
import { getStartOfWeek, getWeekday, type IsoDate } from '../engine/dates';
import { OPTIONAL_JOB_DEFAULTS } from '../engine/defaults';
import { getVersionedTerms } from '../engine/jobs';
import type { Job, JobTerms } from '../engine/records';
import { applyDatedChange } from '../engine/versions';

/** `name` and `hourlyRate` hold typed text. */
export type JobFormValues = Job;

interface NewJobInput {
  id: string;
  now: number;
  today: IsoDate;
  weekStart: number;
  stateCode: string | null;
  existingJobs: readonly Job[];
}

/** Indexes of `JOB_COLORS`, ordered so that consecutive jobs get contrasting hues. */
const DEFAULT_COLOR_INDEXES = [0, 4, 2, 1, 3, 5, 6];

/** Pays on Friday for a period that ends on Saturday. */
const DEFAULT_PAYDAY_OFFSET_DAYS = 6;

function pickDefaultColor(existingJobs: readonly Job[]): string {
  const colors = DEFAULT_COLOR_INDEXES.map((index) => JOB_COLORS[index].light.solid);
  return colors.find((color) => existingJobs.every((job) => job.color !== color)) ?? colors[0];
}

/** The result is not valid until the form has set `name` and `hourlyRate`. */
export function createBlankJob({
  id,
  now,
  today,
  weekStart,
  stateCode,
  existingJobs,
}: NewJobInput): Job {
  return {
    id,
    name: '',
    color: pickDefaultColor(existingJobs),
    archived: false,
    createdAt: now,
    updatedAt: now,
    hourlyRate: '0',
    payFrequency: 'weekly',
    anchorDate: getStartOfWeek(today, weekStart),
    paydayOffsetDays: DEFAULT_PAYDAY_OFFSET_DAYS,
    otRule: stateCode === 'CA' ? 'california' : 'weekly40',
    otMultiplier: '1.5',
    preTaxPerPeriod: '0',
    ...OPTIONAL_JOB_DEFAULTS,
    previousVersions: [],
  };
}

function findNameError(name: string): string | null {
  if (name === '') return 'Enter a name.';
  return name.length > MAX_JOB_NAME_LENGTH
    ? `Use at most ${MAX_JOB_NAME_LENGTH} characters.`
    : null;
}

export const JOB_FORM: FormDefinition<Job, JobFormValues> = {
  createValues: (job) => ({ ...job, hourlyRate: formatInput(job.hourlyRate, 'dollars') }),
  schema: object({
    name: createTextSchema(findNameError),
    hourlyRate: createNumberSchema(NUMBER_LIMITS.hourlyRate, 'Enter your rate.'),
  }),
  readValues: (values) => ({
    ...values,
    name: values.name.trim(),
    hourlyRate: readNumber(values.hourlyRate, 'dollars'),
  }),
};

/** Sets the workweek to match, unless the job has its own and the anchor keeps its weekday. */
export function changeAnchorDate(
  values: JobFormValues,
  anchorDate: IsoDate,
  weekStart: number
): JobFormValues {
  const weekday = getWeekday(anchorDate);
  if (values.workweekStart !== null && weekday === getWeekday(values.anchorDate)) {
    return { ...values, anchorDate };
  }
  return { ...values, anchorDate, workweekStart: weekday === weekStart ? null : weekday };
}

export function getChangedJobTerms(storedJob: Job, editedJob: Job): Partial<JobTerms> {
  // The round trip normalizes `hourlyRate`, so "24.00" and "24" are not a change.
  const uneditedJob = JOB_FORM.readValues(JOB_FORM.createValues(storedJob));
  const { previousVersions, ...editedTerms } = getVersionedTerms(editedJob);
  return getChangedFields<JobTerms>(uneditedJob, editedTerms);
}

/** A null `effectiveDate` applies the changed terms to every version. */
export function applyJobEdit(storedJob: Job, editedJob: Job, effectiveDate: IsoDate | null): Job {
  const changes = getChangedJobTerms(storedJob, editedJob);
  // A weekly anchor fixes the weekday only; unedited, it could halve the first bi-weekly period.
  const becomesBiweekly = changes.payFrequency === 'biweekly' && !changes.anchorDate;
  if (
    becomesBiweekly &&
    effectiveDate &&
    getWeekday(effectiveDate) === getWeekday(storedJob.anchorDate)
  ) {
    changes.anchorDate = effectiveDate;
  }
  const terms = applyDatedChange<JobTerms>(getVersionedTerms(storedJob), changes, effectiveDate);
  return { ...storedJob, ...terms, name: editedJob.name, color: editedJob.color };
}
