import { upsertRecord } from '../../engine/collections';
import type { Job } from '../../engine/records';
import type { AppThunk } from '../store';
import { createQueuedThunk, ignoreFailure } from './queuedThunk';

export function saveJob(job: Job): AppThunk {
  return createQueuedThunk(async ({ services, getData, writeCollection, writeSettings }) => {
    const { jobs, settings } = getData();
    await writeCollection(
      'jobs',
      upsertRecord(jobs, { ...job, updatedAt: services.getTimestamp() })
    );
    if (!settings.onboarded) await ignoreFailure(writeSettings({ onboarded: true }));
  });
}

/** Commits by writing `jobs`. Records that a later failed write leaves behind stay hidden. */
export function deleteJob(jobId: string): AppThunk {
  return createQueuedThunk(async ({ getData, writeCollection, writeSettings }) => {
    const { jobs, shifts, payStubs, settings } = getData();
    await writeCollection(
      'jobs',
      jobs.filter((job) => job.id !== jobId)
    );
    await ignoreFailure(
      writeCollection(
        'shifts',
        shifts.filter((shift) => shift.jobId !== jobId)
      )
    );
    await ignoreFailure(
      writeCollection(
        'payStubs',
        payStubs.filter((stub) => stub.jobId !== jobId)
      )
    );
    if (settings.activeShift?.jobId === jobId) {
      await ignoreFailure(writeSettings({ activeShift: null }));
    }
  });
}
