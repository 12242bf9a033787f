// Each selector takes the History job filter as `jobId`; null selects all jobs.
import { createSelector } from '@reduxjs/toolkit';

import { getMonthRange } from '../../engine/dates';
import { calculateMonthlyNet } from '../../engine/reports/monthTotals';
import { getWorkedPaydayRange, listPeriodReferences } from '../../engine/reports/periodEstimates';
import { summarizeYear } from '../../engine/reports/yearSummary';
import type { RootState } from '../store';
import { selectFilteredCalculators } from './calculators';
import { selectToday } from './records';

const CHART_MONTH_COUNT = 6;

/** Newest payday first. Pay is not calculated until a row is rendered. */
export const selectHistoryPeriods = createSelector([selectFilteredCalculators], (calculators) =>
  listPeriodReferences(calculators).reverse()
);

export const selectWorkedPaydayRange = createSelector(
  [selectFilteredCalculators, selectToday],
  getWorkedPaydayRange
);

/** Page 0 ends with the latest payday month; each further page is `CHART_MONTH_COUNT` months earlier. */
export const selectChartPage = createSelector(
  [
    selectFilteredCalculators,
    selectWorkedPaydayRange,
    (_state: RootState, _jobId: string | null, pageIndex: number) => pageIndex,
  ],
  (calculators, paydayRange, pageIndex) => {
    const firstMonthOffset = 1 - CHART_MONTH_COUNT * (pageIndex + 1);
    const months = Array.from({ length: CHART_MONTH_COUNT }, (_value, index) =>
      calculateMonthlyNet(calculators, getMonthRange(paydayRange.end, firstMonthOffset + index))
    );
    return {
      months,
      hasEarlier: paydayRange.start < months[0].month.start,
      hasLater: pageIndex > 0,
    };
  }
);

export const selectYearSummary = createSelector(
  [selectFilteredCalculators, (_state: RootState, _jobId: string | null, year: number) => year],
  (calculators, year) => ({
    total: summarizeYear(calculators, year),
    jobSummaries: calculators
      .map((calculator) => ({ job: calculator.job, summary: summarizeYear([calculator], year) }))
      .filter(({ summary }) => summary.paycheckCount > 0),
  })
);
