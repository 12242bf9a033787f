import { MINUTES_PER_HOUR, type IsoDate } from '../../src/engine/dates';
import { calculateElapsedMinutes, createLocalInstant } from '../../src/engine/localTime';
import type { Job, Shift } from '../../src/engine/records';
import { createBlankJob } from '../../src/forms/jobForm';

export function createSampleJob(
  today: IsoDate,
  fields: Partial<Job> & Pick<Job, 'id' | 'name' | 'hourlyRate'>
): Job {
  const now = createLocalInstant(today).getTime();
  return {
    ...createBlankJob({
      id: fields.id,
      now,
      today,
      weekStart: 0,
      stateCode: null,
      existingJobs: [],
    }),
    ...fields,
  };
}

/** A job has at most one sample shift per date, and job IDs must differ in their last character. */
export function createSampleShift(
  job: Job,
  date: IsoDate,
  [startHour, endHour]: readonly [number, number],
  fields: Partial<Shift> = {}
): Shift {
  const startMinute = startHour * MINUTES_PER_HOUR;
  const endMinute = endHour * MINUTES_PER_HOUR;
  const timestamp = createLocalInstant(date).getTime();
  return {
    // Eight characters, like a generated ID, so that stored sizes are realistic.
    id: `${date.slice(2).replaceAll('-', '')}-${job.id.at(-1)}`,
    jobId: job.id,
    date,
    startMinute,
    endMinute,
    durationMinutes: calculateElapsedMinutes(date, startMinute, endMinute),
    breakMinutes: 0,
    status: 'worked',
    note: '',
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
}

/** A Lehmer generator, so that sample data is the same on every load. Values are in (0, 1). */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
