import type { ReactElement } from 'react';

import { SECRET_NAMES } from '../../constants/labels';
import { SECRET_TYPES, type LockType, type SecretType } from '../../storage/appData';
import { Card, ListCard } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';

interface LockOptionsProps {
  currentType: LockType;
  onSelect: (lockType: LockType) => void;
}

export function LockOptions({ currentType, onSelect }: LockOptionsProps): ReactElement {
  const isEnabled = currentType !== 'none';

  function getOptionLabel(secretType: SecretType): string {
    const name = SECRET_NAMES[secretType];
    if (secretType === currentType) return `Change your ${name}`;
    return isEnabled ? `Use a ${name} instead` : `Set a ${name}`;
  }

  return (
    <>
      <Card>
        <InfoRow
          icon={isEnabled ? 'lock-check-outline' : 'lock-open-variant-outline'}
          tone={isEnabled ? 'success' : 'primary'}
          title={isEnabled ? `Locked with a ${SECRET_NAMES[currentType]}` : 'App lock is off'}
          description="A PIN or password is asked for when you open Shiftworth, and when you come back after a minute away."
        />
      </Card>
      <ListCard>
        {SECRET_TYPES.map((secretType) => (
          <MenuRow
            key={secretType}
            icon={secretType === 'pin' ? 'dialpad' : 'form-textbox-password'}
            label={getOptionLabel(secretType)}
            onPress={() => onSelect(secretType)}
          />
        ))}
        {isEnabled && (
          <MenuRow
            variant="destructive"
            icon="lock-off-outline"
            label="Turn off app lock"
            onPress={() => onSelect('none')}
          />
        )}
      </ListCard>
      <Notice icon="alert-outline" tone="warning">
        A forgotten PIN or password can’t be reset. The only way back in is to erase all data, so
        keep a backup.
      </Notice>
    </>
  );
}
