import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { DetailRow } from '../components/ui/DetailRow';
import { Divider } from '../components/ui/Divider';
import { Emphasis } from '../components/ui/Emphasis';
import { InfoRow } from '../components/ui/InfoRow';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useAppSelector } from '../hooks/useAppStore';
import { useFileSave } from '../hooks/useFileSave';
import { useRestoreBackup } from '../hooks/useRestoreBackup';
import { summarizeData } from '../lib/dataSummary';
import { formatDate } from '../lib/dateFormat';
import { saveBackupFile } from '../store/thunks/backup';

export function BackupScreen(): ReactElement {
  const data = useAppSelector((state) => state.data);
  const { lastBackupDate } = data.settings;
  const runFileSave = useFileSave();
  const startRestore = useRestoreBackup();
  return (
    <Screen header={<ScreenHeader title="Backup and restore" />}>
      <Card>
        <InfoRow
          icon="content-save-outline"
          title="Keep a copy of your data"
          description="One file, saved to a folder you pick. Copy it somewhere safe, off this phone."
        />
        <Divider />
        <DetailRow label="Last backup">
          <Emphasis>
            {lastBackupDate ? formatDate(lastBackupDate, 'monthDayYear') : 'Never'}
          </Emphasis>
        </DetailRow>
        <DetailRow label="On this phone">
          <Emphasis>{summarizeData(data)}</Emphasis>
        </DetailRow>
        <Button label="Save a backup" onPress={() => runFileSave(saveBackupFile, 'Backup saved')} />
        {Platform.OS === 'android' && (
          <AppText variant="caption">
            Android doesn’t allow the Download folder itself. Pick Documents, or make a new folder.
          </AppText>
        )}
      </Card>
      <Card>
        <InfoRow
          icon="backup-restore"
          title="Bring your data back"
          description="You’ll see what a backup holds before it replaces anything."
        />
        <Button variant="secondary" label="Restore from a backup" onPress={startRestore} />
      </Card>
      <Notice icon="lock-open-variant-outline">
        Anyone who has a backup file can read it. It doesn’t hold your PIN or password, and
        Shiftworth never sends it anywhere.
      </Notice>
    </Screen>
  );
}
