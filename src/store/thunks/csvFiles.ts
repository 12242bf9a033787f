// Both thunks resolve to false when the user cancels.
import { getYearRange, type DateRange } from '../../engine/dates';
import type { PayCalculator } from '../../engine/payCalculator';
import { listPaycheckRows, listShiftRows, serializeCsv, type CsvRow } from '../../lib/csvExport';
import { createFileName } from '../../lib/fileNames';
import type { AppThunk } from '../store';

function saveCsvFile(subject: string, rows: CsvRow[]): AppThunk<boolean> {
  return (_dispatch, _getState, { services }) =>
    services.files.saveFile({
      name: createFileName(subject, services.getTimestamp(), 'csv'),
      mimeType: 'text/csv',
      text: serializeCsv(rows),
    });
}

export function saveTimesheetFile(
  calculators: readonly PayCalculator[],
  range: DateRange
): AppThunk<boolean> {
  return saveCsvFile(`timesheet-from-${range.start}-saved`, listShiftRows(calculators, range));
}

export function savePaychecksFile(
  calculators: readonly PayCalculator[],
  year: number
): AppThunk<boolean> {
  return saveCsvFile(`paychecks-${year}-saved`, listPaycheckRows(calculators, getYearRange(year)));
}
