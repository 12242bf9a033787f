import { createSelector } from '@reduxjs/toolkit';

import type { IsoDate } from '../../engine/dates';
import type { Job, PayStub, Shift, TaxProfile, TaxTerms } from '../../engine/records';
import { getTermsOnDate } from '../../engine/versions';
import type { Settings } from '../../storage/appData';
import type { RootState } from '../store';

export const selectToday = (state: RootState): IsoDate => state.runtime.today;
export const selectJobs = (state: RootState): readonly Job[] => state.data.jobs;
export const selectPayStubs = (state: RootState): readonly PayStub[] => state.data.payStubs;
export const selectTaxProfile = (state: RootState): TaxProfile => state.data.taxProfile;
export const selectSettings = (state: RootState): Settings => state.data.settings;
export const selectWeekStart = (state: RootState): number => state.data.settings.weekStart;

/** Includes the shifts whose job is missing. */
const selectStoredShifts = (state: RootState): readonly Shift[] => state.data.shifts;

export const selectActiveJobs = createSelector([selectJobs], (jobs) =>
  jobs.filter((job) => !job.archived)
);

export const selectJobsById = createSelector(
  [selectJobs],
  (jobs): ReadonlyMap<string, Job> => new Map(jobs.map((job) => [job.id, job]))
);

/** The shifts whose job exists, in `compareShifts` order. */
export const selectShifts = createSelector(
  [selectStoredShifts, selectJobsById],
  (shifts, jobsById) => shifts.filter((shift) => jobsById.has(shift.jobId))
);

/** Null when the running shift's job is missing or an interrupted clock-out has logged it. */
export const selectActiveShift = createSelector(
  [selectSettings, selectStoredShifts, selectJobsById],
  ({ activeShift }, shifts, jobsById) => {
    if (!activeShift || !jobsById.has(activeShift.jobId)) return null;
    return shifts.some(({ id }) => id === activeShift.id) ? null : activeShift;
  }
);

/** A job implies completed onboarding, even when `settings` was lost. */
export const selectIsOnboarded = (state: RootState): boolean =>
  state.data.settings.onboarded || state.data.jobs.length > 0;

export const selectCurrentTaxTerms = (state: RootState): TaxTerms =>
  getTermsOnDate<TaxTerms>(selectTaxProfile(state), selectToday(state));
