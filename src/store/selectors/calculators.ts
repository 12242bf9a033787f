import { createSelector } from '@reduxjs/toolkit';

import { groupByKey } from '../../engine/collections';
import {
  createPayCalculator,
  type PayCalculator,
  type PayCalculatorInput,
} from '../../engine/payCalculator';
import type { Job } from '../../engine/records';
import type { RootState } from '../store';
import { selectJobs, selectShifts, selectTaxProfile, selectWeekStart } from './records';

const latestCalculators = new WeakMap<Job, PayCalculator>();

function hasSameInput(calculator: PayCalculator, input: PayCalculatorInput): boolean {
  return (
    calculator.taxProfile === input.taxProfile &&
    calculator.weekStart === input.weekStart &&
    calculator.sortedShifts.length === input.sortedShifts.length &&
    calculator.sortedShifts.every((shift, index) => shift === input.sortedShifts[index])
  );
}

/** Keeps a job's calculator, and so its cached periods, while only other jobs' shifts change. */
function getOrCreateCalculator(input: PayCalculatorInput): PayCalculator {
  const latestCalculator = latestCalculators.get(input.job);
  if (latestCalculator && hasSameInput(latestCalculator, input)) return latestCalculator;
  const calculator = createPayCalculator(input);
  latestCalculators.set(input.job, calculator);
  return calculator;
}

/** One calculator for each job, archived ones included. */
export const selectCalculators = createSelector(
  [selectJobs, selectShifts, selectTaxProfile, selectWeekStart],
  (jobs, shifts, taxProfile, weekStart) => {
    const shiftsByJobId = groupByKey(shifts, (shift) => shift.jobId);
    return jobs.map((job) =>
      getOrCreateCalculator({
        job,
        sortedShifts: shiftsByJobId.get(job.id) ?? [],
        taxProfile,
        weekStart,
      })
    );
  }
);

export function selectCalculator(state: RootState, jobId: string): PayCalculator | undefined {
  return selectCalculators(state).find(({ job }) => job.id === jobId);
}

/** A null `jobId` selects all jobs. */
export const selectFilteredCalculators = createSelector(
  [selectCalculators, (_state: RootState, jobId: string | null) => jobId],
  (calculators, jobId) => calculators.filter(({ job }) => jobId === null || job.id === jobId)
);
