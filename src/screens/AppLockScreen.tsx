import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LockOptions } from '../components/lock/LockOptions';
import { layoutStyles } from '../components/ui/layoutStyles';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SECRET_NAMES } from '../constants/labels';
import { useAppSelector } from '../hooks/useAppStore';
import { useDialogs } from '../hooks/useDialogs';
import { useSave } from '../hooks/useSave';
import type { ScreenProps } from '../navigation/types';
import type { LockType, SecretType } from '../storage/appData';
import { CurrentSecretEntry } from './lock/CurrentSecretEntry';
import { NewSecretEntry } from './lock/NewSecretEntry';
import { selectLockConfiguration } from '../store/selectors/lock';
import { removeLock } from '../store/thunks/lock';

type Step =
  | { name: 'options' }
  | { name: 'verify'; newType: LockType }
  | { name: 'choose'; newType: SecretType };

export function AppLockScreen({ navigation }: ScreenProps<'AppLock'>): ReactElement {
  const lock = useAppSelector(selectLockConfiguration);
  const [step, setStep] = useState<Step>({ name: 'options' });
  const { showToast } = useDialogs();
  const runSave = useSave();

  function finishWithToast(message: string): void {
    showToast({ message });
    navigation.goBack();
  }

  async function startLockChange(newType: LockType): Promise<void> {
    if (newType !== 'none') setStep({ name: 'choose', newType });
    else if ((await runSave(removeLock())).isSaved) finishWithToast('App lock is off');
  }

  function selectLockType(newType: LockType): void {
    if (lock.status === 'disabled') void startLockChange(newType);
    else setStep({ name: 'verify', newType });
  }

  function renderStep(): ReactElement {
    if (step.name === 'choose') {
      return (
        <View style={layoutStyles.centered}>
          <NewSecretEntry
            secretType={step.newType}
            onSaved={() => finishWithToast(`Your ${SECRET_NAMES[step.newType]} is set`)}
          />
        </View>
      );
    }
    if (step.name === 'verify' && lock.status === 'enabled') {
      return (
        <View style={layoutStyles.centered}>
          <CurrentSecretEntry
            lock={lock}
            title={`Enter your current ${SECRET_NAMES[lock.secretType]}`}
            message={
              step.newType === 'none'
                ? 'This turns off the app lock.'
                : 'Then you can choose a new one.'
            }
            submitLabel="Continue"
            onVerified={() => startLockChange(step.newType)}
          />
        </View>
      );
    }
    return (
      <LockOptions
        currentType={lock.status === 'enabled' ? lock.secretType : 'none'}
        onSelect={selectLockType}
      />
    );
  }

  return <Screen header={<ScreenHeader title="App lock" />}>{renderStep()}</Screen>;
}
