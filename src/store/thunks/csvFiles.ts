import { getYearRange, type DateRange } from '../../engine/dates';
import type { PayCalculator } from '../../engine/payCalculator';
import { listPaycheckRows, listShiftRows, serializeCsv, type CsvRow } from '../../lib/csvExport';
import { createFileName } from '../../lib/fileNames';
import type { PickedDirectory } from '../../services/types';
import type { AppThunk } from '../store';

function saveCsvFile(directory: PickedDirectory, subject: string, rows: CsvRow[]): AppThunk {
  return async (_dispatch, _getState, { services }) =>
    directory.writeFile({
      name: createFileName(subject, services.getTimestamp(), 'csv'),
      mimeType: 'text/csv',
      text: serializeCsv(rows),
    });
}

export function saveTimesheetFile(
  directory: PickedDirectory,
  calculators: readonly PayCalculator[],
  range: DateRange
): AppThunk {
  return saveCsvFile(
    directory,
    `timesheet-from-${range.start}-saved`,
    listShiftRows(calculators, range)
  );
}

export function savePaychecksFile(
  directory: PickedDirectory,
  calculators: readonly PayCalculator[],
  year: number
): AppThunk {
  return saveCsvFile(
    directory,
    `paychecks-${year}-saved`,
    listPaycheckRows(calculators, getYearRange(year))
  );
}
