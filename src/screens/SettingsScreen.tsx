import type { ReactElement } from 'react';

import { ListCard } from '../components/ui/Card';
import { MenuRow } from '../components/ui/MenuRow';
import { WEEKDAY_OPTIONS } from '../components/ui/options';
import { SectionLabel } from '../components/ui/SectionLabel';
import { TabScreen } from '../components/ui/TabScreen';
import { SECRET_TYPE_LABELS, WEEKDAY_NAMES } from '../constants/labels';
import { getYear } from '../engine/dates';
import { getTaxTable } from '../engine/tax/taxTables';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useDialogs } from '../hooks/useDialogs';
import { useEraseAllData } from '../hooks/useEraseAllData';
import { useSave } from '../hooks/useSave';
import { formatDate } from '../lib/dateFormat';
import { summarizeTaxTerms } from '../lib/termsFormat';
import { selectLockConfiguration } from '../store/selectors/lock';
import { selectSettings, selectCurrentTaxTerms, selectToday } from '../store/selectors/records';
import { updateSettings } from '../store/thunks/settings';

export function SettingsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const today = useAppSelector(selectToday);
  const taxTerms = useAppSelector(selectCurrentTaxTerms);
  const { weekStart, lastBackupDate } = useAppSelector(selectSettings);
  const lock = useAppSelector(selectLockConfiguration);
  const { requestChoice } = useDialogs();
  const runSave = useSave();
  const startErase = useEraseAllData();

  async function pickWeekStart(): Promise<void> {
    const weekday = await requestChoice({
      title: 'Week starts on',
      message:
        'This sets the calendar. It also sets the overtime week, past and future, of jobs that don’t have their own.',
      options: WEEKDAY_OPTIONS,
      selectedValue: weekStart,
    });
    if (weekday !== null) await runSave(updateSettings({ weekStart: weekday }));
  }

  return (
    <TabScreen title="Settings">
      <SectionLabel>Taxes</SectionLabel>
      <ListCard>
        <MenuRow
          icon="bank-outline"
          label="Tax profile"
          value={summarizeTaxTerms(taxTerms)}
          onPress={() => navigate('TaxProfile')}
        />
        <MenuRow
          icon="table-large"
          label="Tax tables"
          value={String(getTaxTable(getYear(today)).year)}
          onPress={() => navigate('TaxTables')}
        />
      </ListCard>
      <SectionLabel>Preferences</SectionLabel>
      <ListCard>
        <MenuRow
          icon="lock-outline"
          label="App lock"
          value={lock.status === 'enabled' ? SECRET_TYPE_LABELS[lock.secretType] : 'Off'}
          valueTone={lock.status === 'enabled' ? 'success' : undefined}
          onPress={() => navigate('AppLock')}
        />
        <MenuRow
          icon="calendar-week-begin"
          label="Week starts on"
          value={WEEKDAY_NAMES[weekStart]}
          onPress={pickWeekStart}
        />
        <MenuRow icon="currency-usd" label="Currency" value="US dollar" />
      </ListCard>
      <SectionLabel>Your data</SectionLabel>
      <ListCard>
        <MenuRow
          icon="content-save-outline"
          label="Backup and restore"
          value={
            lastBackupDate
              ? `Saved ${formatDate(lastBackupDate, 'monthDay', today)}`
              : 'No backup yet'
          }
          onPress={() => navigate('Backup')}
        />
        <MenuRow
          icon="file-delimited-outline"
          label="Save a timesheet"
          onPress={() => navigate('Timesheet')}
        />
        <MenuRow
          icon="shield-check-outline"
          label="Privacy and about"
          onPress={() => navigate('About')}
        />
      </ListCard>
      <ListCard>
        <MenuRow
          variant="destructive"
          icon="trash-can-outline"
          label="Erase all data"
          onPress={startErase}
        />
      </ListCard>
    </TabScreen>
  );
}
