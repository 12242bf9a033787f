import { serializeCsv, type CsvRow } from '../../lib/csvExport';
import { createFileName } from '../../lib/fileNames';
import type { AppThunk } from '../store';

/** Resolves to false when the user cancels. */
export function saveCsvFile(subject: string, rows: CsvRow[]): AppThunk<boolean> {
  return (_dispatch, _getState, { services }) =>
    services.files.saveFile({
      name: createFileName(subject, services.getTimestamp(), 'csv'),
      mimeType: 'text/csv',
      text: serializeCsv(rows),
    });
}
