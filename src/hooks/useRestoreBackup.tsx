import { useAppStore } from './useAppStore';
import { useDialogs } from './useDialogs';
import { useSave } from './useSave';
import { useRunAsUnfinishedTask } from './useUnfinishedTasks';
import { RestoreComparison } from '../components/settings/RestoreComparison';
import { describeBackupError } from '../lib/backupErrors';
import { formatDate } from '../lib/dateFormat';
import type { Backup } from '../storage/backupFormat';
import { selectToday } from '../store/selectors/records';
import { readBackupFile, restoreBackup } from '../store/thunks/backup';

/** Returns a function that picks a backup file, validates it, asks and then restores it. */
export function useRestoreBackup(): () => Promise<void> {
  const store = useAppStore();
  const runSave = useSave();
  const runAsUnfinishedTask = useRunAsUnfinishedTask();
  const { requestConfirmation, showMessage, showToast } = useDialogs();

  async function pickBackup(): Promise<Backup | null> {
    try {
      return await store.dispatch(readBackupFile());
    } catch (error) {
      await showMessage({
        icon: 'file-alert-outline',
        tone: 'error',
        title: 'Couldn’t restore this file',
        message: `${describeBackupError(error)} Nothing was changed.`,
      });
      return null;
    }
  }

  async function pickAndRestoreBackup(): Promise<void> {
    const backup = await pickBackup();
    if (!backup) return;
    const currentData = store.getState().data;
    const replacesRecords = currentData.jobs.length + currentData.shifts.length > 0;
    const isConfirmed = await requestConfirmation({
      icon: 'backup-restore',
      tone: replacesRecords ? 'error' : 'primary',
      title: `Restore the backup of ${formatDate(backup.date, 'monthDay', selectToday(store.getState()))}?`,
      message:
        'It replaces the jobs, shifts, pay stubs and tax profile on this phone. Your app lock stays as it is.',
      confirmLabel: replacesRecords ? 'Replace' : 'Restore',
      children: <RestoreComparison backupData={backup.data} currentData={currentData} />,
    });
    if (isConfirmed && (await runSave(restoreBackup(backup))).isSaved) {
      showToast({ message: 'Backup restored' });
    }
  }

  return () => runAsUnfinishedTask(pickAndRestoreBackup);
}
