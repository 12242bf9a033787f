import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../store';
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

const selectHourOfDay = (state: RootState): number => state.runtime.hourOfDay;

/** Excludes the job that is on the clock, whose shift is already being recorded. */
export const selectUsualShifts = createSelector(
  [selectShifts, selectActiveJobs, selectActiveShift, selectToday, selectHourOfDay],
  (shifts, activeJobs, activeShift, today, hourOfDay) => {
    const jobIds = activeJobs.map(({ id }) => id).filter((jobId) => jobId !== activeShift?.jobId);
    return rankUsualShifts(shifts, jobIds, { today, hourOfDay });
  }
);

/** Excludes the plan of a shift that is still on the clock after midnight. */
export const selectPastPlannedShifts = createSelector(
  [selectShifts, selectActiveJobs, selectActiveShift, selectToday],
  (shifts, activeJobs, activeShift, today) =>
    shifts
      .filter((shift) => isPlanned(shift) && shift.date < today)
      .filter(({ jobId }) => activeJobs.some(({ id }) => id === jobId))
      .filter(({ jobId, date }) => jobId !== activeShift?.jobId || date !== activeShift.date)
);
