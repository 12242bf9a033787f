import type { IsoDate } from './dates';
import type { Job, JobTerms } from './records';
import { getTermsOnDate, type Versioned } from './versions';

export function getJobTerms(job: Versioned<JobTerms>, date: IsoDate): JobTerms {
  return getTermsOnDate<JobTerms>(job, date);
}

/** Returns the job without the fields that are not versioned. */
export function getVersionedTerms(job: Job): Versioned<JobTerms> {
  const { id, name, color, archived, createdAt, updatedAt, ...versionedTerms } = job;
  return versionedTerms;
}

export function isTippedOnDate(job: Job, date: IsoDate): boolean {
  return getJobTerms(job, date).tippedMinimumWage !== null;
}
