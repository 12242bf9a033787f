import type { Job } from '../engine/records';

/** Returns the first code point, so that a leading emoji is not split. */
export function getJobInitial({ name }: Job): string {
  return [...name][0].toUpperCase();
}

/** True when only color would tell this job's avatar from another's. */
export function hasAmbiguousInitial(job: Job, jobs: readonly Job[]): boolean {
  return jobs.some((other) => other.id !== job.id && getJobInitial(other) === getJobInitial(job));
}
