import type { ReactElement } from 'react';
import { BackHandler, View } from 'react-native';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { layoutStyles } from '../components/ui/layoutStyles';
import { Screen } from '../components/ui/Screen';
import { TextButton } from '../components/ui/TextButton';
import { APP_NAME, SECRET_NAMES } from '../constants/labels';
import { useAppSelector } from '../hooks/useAppStore';
import { useBackInterceptor } from '../hooks/useBackInterceptor';
import { useDialogs } from '../hooks/useDialogs';
import { useEraseAllData } from '../hooks/useEraseAllData';
import type { LockFailure } from '../store/lockSlice';
import { CurrentSecretEntry } from './lock/CurrentSecretEntry';
import { selectLockConfiguration } from '../store/selectors/lock';

const FAILURE_CONTENT: Record<LockFailure, { title: string; message: string }> = {
  recordUnreadable: {
    title: 'Can’t check your app lock',
    message:
      'This phone’s secure storage isn’t responding, so Shiftworth stays locked. Restarting your phone often fixes it. If it doesn’t, erase all data and restore a backup.',
  },
  recordMissing: {
    title: 'Your app lock was lost',
    message:
      'This phone no longer has the record of your PIN or password, so Shiftworth can’t be unlocked. Erase all data to start again, then restore a backup if you have one.',
  },
};

export function LockScreen(): ReactElement | null {
  const lock = useAppSelector(selectLockConfiguration);
  const { requestConfirmation } = useDialogs();
  const startErase = useEraseAllData();
  // Back must not reach the hidden navigator or its dialogs.
  useBackInterceptor(() => BackHandler.exitApp());

  if (lock.status === 'disabled') return null;
  if (lock.status !== 'enabled') {
    return (
      <Screen>
        <EmptyState image="lock-alert-outline" tone="warning" {...FAILURE_CONTENT[lock.status]}>
          <Button variant="destructive" label="Erase all data" onPress={startErase} />
        </EmptyState>
      </Screen>
    );
  }

  const secretName = SECRET_NAMES[lock.secretType];

  async function offerErase(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'lock-question',
      tone: 'error',
      title: `Your ${secretName} can’t be reset`,
      message:
        'There’s no account to recover it from. You can erase all data and start again, then restore a backup if you have one.',
      confirmLabel: 'Erase all data',
    });
    if (isConfirmed) await startErase();
  }

  return (
    <Screen>
      <View style={layoutStyles.centered}>
        <CurrentSecretEntry
          lock={lock}
          title={`Enter your ${secretName}`}
          message={`${APP_NAME} is locked`}
          submitLabel="Unlock"
        />
        <TextButton label={`Forgot your ${secretName}?`} alignSelf="center" onPress={offerErase} />
      </View>
    </Screen>
  );
}
