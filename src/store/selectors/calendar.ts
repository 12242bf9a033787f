import { createSelector } from '@reduxjs/toolkit';

import { groupByKey } from '../../engine/collections';
import { getMonthRange, type IsoDate } from '../../engine/dates';
import { calculateCalendarTotals } from '../../engine/reports/monthTotals';
import { listPeriodReferences } from '../../engine/reports/periodEstimates';
import { sliceShiftsByDate } from '../../engine/shifts';
import type { RootState } from '../store';
import { selectCalculators } from './calculators';
import { selectShifts } from './records';

export const selectCalendarMonth = createSelector(
  [selectCalculators, selectShifts, (_state: RootState, monthStart: IsoDate) => monthStart],
  (calculators, shifts, monthStart) => {
    const month = getMonthRange(monthStart);
    return {
      shiftsByDate: groupByKey(sliceShiftsByDate(shifts, month), (shift) => shift.date),
      periodsByPayday: groupByKey(
        listPeriodReferences(calculators, month),
        ({ dates }) => dates.payday
      ),
      totals: calculateCalendarTotals(calculators, month),
    };
  }
);
