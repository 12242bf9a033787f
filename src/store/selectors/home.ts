import { createSelector } from '@reduxjs/toolkit';

import { selectCalculators } from './calculators';
import { selectActiveJobs, selectActiveShift, selectShifts, selectToday } from './records';
import { rankUsualShifts } from '../../engine/logging/usualShifts';
import {
  estimatePeriod,
  estimatePeriodOfDate,
  findNextPaycheck,
  listUnpaidPeriods,
  sumEstimates,
} from '../../engine/reports/periodEstimates';
import { isPlanned } from '../../engine/shifts';

const MAX_UPCOMING_PAYCHECK_COUNT = 6;

export const selectHomeFigures = createSelector(
  [selectCalculators, selectToday],
  (calculators, today) => {
    const unpaidPeriods = listUnpaidPeriods(calculators, today);
    const currentEstimates = calculators
      .filter(({ job }) => !job.archived)
      .map((calculator) => estimatePeriodOfDate(calculator, today));
    return {
      nextPaycheck: findNextPaycheck(unpaidPeriods),
      currentEstimates,
      currentTotals: sumEstimates(currentEstimates),
      endedUnpaidEstimates: unpaidPeriods
        .filter(({ dates }) => dates.end < today)
        .map(estimatePeriod),
      upcomingEstimates: unpaidPeriods.slice(0, MAX_UPCOMING_PAYCHECK_COUNT).map(estimatePeriod),
      laterPaycheckCount: Math.max(0, unpaidPeriods.length - MAX_UPCOMING_PAYCHECK_COUNT),
    };
  }
);

/** Excludes the job that is on the clock, whose shift today is already being recorded. */
export const selectUsualShifts = createSelector(
  [selectShifts, selectActiveJobs, selectActiveShift, selectToday],
  (shifts, activeJobs, activeShift, today) => {
    const jobIds = activeJobs.map(({ id }) => id).filter((jobId) => jobId !== activeShift?.jobId);
    return rankUsualShifts(shifts, jobIds, today);
  }
);

export const selectPastPlannedShifts = createSelector(
  [selectShifts, selectActiveJobs, selectToday],
  (shifts, activeJobs, today) =>
    shifts.filter(
      (shift) =>
        isPlanned(shift) && shift.date < today && activeJobs.some(({ id }) => id === shift.jobId)
    )
);
