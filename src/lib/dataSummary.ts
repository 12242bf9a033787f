import { formatCount } from './numberFormat';
import { joinDetails } from './text';
import type { AppData } from '../storage/appData';

/** Counts the records that the user can see, which excludes those whose job is missing. */
export function summarizeData({ jobs, shifts, payStubs }: AppData): string {
  const jobIds = new Set(jobs.map(({ id }) => id));
  const shiftCount = shifts.filter(({ jobId }) => jobIds.has(jobId)).length;
  const stubCount = payStubs.filter(({ jobId }) => jobIds.has(jobId)).length;
  return joinDetails(
    formatCount(jobs.length, 'job'),
    formatCount(shiftCount, 'shift'),
    stubCount > 0 && formatCount(stubCount, 'pay stub')
  );
}
