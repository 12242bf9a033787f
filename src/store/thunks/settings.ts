import type { TaxProfile } from '../../engine/records';
import type { Settings } from '../../storage/appData';
import type { AppThunk } from '../store';
import { createQueuedThunk } from './queuedThunk';

export function saveTaxProfile(taxProfile: TaxProfile): AppThunk {
  return createQueuedThunk(({ writeCollection }) => writeCollection('taxProfile', taxProfile));
}

export function updateSettings(
  changes: Partial<Pick<Settings, 'weekStart' | 'onboarded' | 'lastBackupDate'>>
): AppThunk {
  return createQueuedThunk(({ writeSettings }) => writeSettings(changes));
}
